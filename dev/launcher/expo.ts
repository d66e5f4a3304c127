import { spawn } from "node:child_process";
import { once } from "node:events";
import { DEMO_EMAIL, FIXED_CODE, FIXED_CODE_DOMAIN } from "@dev/demo/demo-login";
import type { CleanupStack } from "@dev/support/cleanup-stack";
import { ROOT_DIRECTORY } from "@dev/support/paths";
import { stopProcess } from "@dev/support/processes";
import type { Ports } from "./ports";

/** Runs `expo start dev` with this script's arguments and resolves when it exits. */
export async function runExpo(ports: Ports, addCleanup: CleanupStack["addCleanup"]): Promise<void> {
  console.log(`
  Browser preview  http://localhost:${ports.expo}
  Phone            scan the QR code below with Expo Go, on the same network
  Demo login       ${DEMO_EMAIL}, code ${FIXED_CODE}
  Empty account    any other @${FIXED_CODE_DOMAIN} address, same code
`);
  const expoArguments = ["start", "dev", "--port", String(ports.expo), ...process.argv.slice(2)];
  // Expo prints its QR code and reads key commands, Ctrl-C included, only on a terminal.
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(ports.api) },
    stdio: "inherit",
  });
  addCleanup(() => stopProcess(expo));
  const [exitCode] = await once(expo, "exit");
  if (exitCode) {
    throw new Error(`Expo exited with code ${exitCode}.`);
  }
}
