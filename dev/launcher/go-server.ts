import { type ChildProcess, spawn } from "node:child_process";
import path from "node:path";
import { FIXED_CODE, FIXED_CODE_DOMAIN } from "@dev/demo/demo-login";
import type { CleanupStack } from "@dev/support/cleanup-stack";
import { LOOPBACK_HOST } from "@dev/support/http-server";
import { BUILD_DIRECTORY, SERVER_DIRECTORY } from "@dev/support/paths";
import { runProgram, stopProcess, waitUntilHealthy } from "@dev/support/processes";
import { watchSources } from "./watch-sources";

const DEVELOPMENT_BINARY_PATH = path.join(BUILD_DIRECTORY, "dearday-dev");
// A constant secret keeps sessions valid across restarts.
const JWT_SECRET = "development-secret-of-at-least-32-bytes";

export async function buildGoBinary(packagePath: string, outputPath: string): Promise<void> {
  try {
    await runProgram("go", ["-C", SERVER_DIRECTORY, "build", "-o", outputPath, packagePath]);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") {
      throw new Error('Go is not on PATH. Install it, or use "npm run dev:app".');
    }
    throw error;
  }
}

/** Runs server/dev, replaces the process after each edit that compiles, and returns the API's URL. */
export async function startGoServer(
  databaseUrl: string,
  port: number,
  addCleanup: CleanupStack["addCleanup"],
): Promise<string> {
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;

  function spawnServer(): ChildProcess {
    return spawn(
      DEVELOPMENT_BINARY_PATH,
      ["--fixed-code", FIXED_CODE, "--fixed-code-domain", FIXED_CODE_DOMAIN],
      {
        env: {
          JWT_SECRET,
          LOG_LEVEL: "warn",
          PUBLIC_URL: apiUrl,
          ...process.env,
          DATABASE_URL: databaseUrl,
          HTTP_ADDRESS: `:${port}`,
          IMAGE_ALLOW_LOOPBACK: "true",
        },
        stdio: ["ignore", "inherit", "inherit"],
      },
    );
  }

  await buildGoBinary("./dev", DEVELOPMENT_BINARY_PATH);
  let serverProcess = spawnServer();
  addCleanup(() => stopProcess(serverProcess));
  await waitUntilHealthy(serverProcess, apiUrl);

  const stopWatching = watchSources(SERVER_DIRECTORY, async () => {
    await buildGoBinary("./dev", DEVELOPMENT_BINARY_PATH);
    await stopProcess(serverProcess);
    serverProcess = spawnServer();
    await waitUntilHealthy(serverProcess, apiUrl);
    console.log("Restarted the server.");
  });
  addCleanup(stopWatching);
  return apiUrl;
}
