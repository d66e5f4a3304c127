// Writes the browser preview to build/preview. It calls the API at /api on its own origin.
import { execSync } from "node:child_process";
import path from "node:path";
import { ROOT_DIRECTORY } from "../support/paths";

execSync("expo export --platform web --no-minify --output-dir ../build/preview", {
  cwd: path.join(ROOT_DIRECTORY, "dev"),
  stdio: "inherit",
  env: { ...process.env, EXPO_PUBLIC_API_PATH: "/api", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
