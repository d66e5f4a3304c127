import { type ChildProcess, execFile } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;

/** Runs a program to completion. The error of a failed run includes its standard error. */
export const runProgram = promisify(execFile);

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = "SIGTERM",
): Promise<void> {
  if (hasExited(child)) {
    return;
  }
  child.kill(signal);
  await once(child, "exit");
}

/** Resolves when the server process `child` answers `GET /health` at `apiUrl`. */
export async function waitUntilHealthy(child: ChildProcess, apiUrl: string): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!timeoutSignal.aborted) {
    if (hasExited(child)) {
      throw new Error(
        `The server exited during startup with ${child.exitCode ?? child.signalCode}.`,
      );
    }
    const response = await fetch(`${apiUrl}/health`, { signal: timeoutSignal }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${apiUrl}/health did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
}
