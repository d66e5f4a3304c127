import { focusManager } from "@tanstack/react-query";

interface DeferredTask {
  /** Runs the task after the delay. Requests that precede a run share it. */
  requestRun(): void;
  /** True from a request until its run starts. */
  isRunRequested(): boolean;
  /** Skips the delay, and resolves when no run is active or requested. */
  flushRuns(): Promise<void>;
  cancelRequest(): void;
}

/** Runs `runTask`, which must not reject, one run at a time. */
export function createDeferredTask(runTask: () => Promise<void>, delayMs: number): DeferredTask {
  let isRequested = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  function cancelRequest(): void {
    isRequested = false;
    clearTimeout(timer);
  }

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      cancelRequest();
      await runTask();
    }
  }

  function flushRuns(): Promise<void> {
    lastRun = lastRun.then(runWhileRequested);
    return lastRun;
  }

  function requestRun(): void {
    if (isRequested) return;
    isRequested = true;
    // Timers do not fire reliably in the background.
    if (focusManager.isFocused()) timer = setTimeout(flushRuns, delayMs);
    else void flushRuns();
  }

  return { requestRun, isRunRequested: () => isRequested, flushRuns, cancelRequest };
}
