import { once } from "node:events";
import { type CleanupStack, createCleanupStack } from "@dev/support/cleanup-stack";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/**
 * Runs `launch` until it settles or a stop signal arrives, then runs its cleanups and exits.
 * A failure is printed without a stack trace.
 */
export async function runLauncher(
  launch: (addCleanup: CleanupStack["addCleanup"]) => Promise<void>,
): Promise<never> {
  const { addCleanup, runCleanups } = createCleanupStack();
  const stopController = new AbortController();
  // The listeners stay registered, because npm and tsx can each forward the terminal's signal again.
  for (const signalName of STOP_SIGNALS) {
    process.on(signalName, () => stopController.abort());
  }
  try {
    await Promise.race([launch(addCleanup), once(stopController.signal, "abort")]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  await runCleanups();
  process.exit();
}
