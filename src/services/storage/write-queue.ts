import { getBackoffDelayMs } from "../backoff";

/** Must be idempotent: a write that fails is repeated from its start. */
type Write = () => Promise<void>;

/** Runs storage writes in order. A failed write is retried and blocks the writes behind it. */
export interface WriteQueue {
  enqueue(write: Write): void;
  /** Resolves when the queue is empty or a write has failed. Retries a failed write at once. */
  flush(): Promise<void>;
  /** Empties the queue if a failed write blocks it. */
  dropBlockedWrites(): void;
  /** Retries failed writes with backoff until the returned function is called. */
  startRetrying(): () => void;
}

interface WriteQueueListeners {
  onBlocked(error: unknown): void;
  onRecovered(): void;
}

export function createWriteQueue(listeners: WriteQueueListeners): WriteQueue {
  const writes: Write[] = [];
  let activeFlush: Promise<void> | null = null;
  let failureCount = 0;
  let isRetryEnabled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    activeFlush ??= Promise.resolve().then(runWrites);
    return activeFlush;
  }

  async function runWrites(): Promise<void> {
    try {
      for (let write = writes[0]; write; write = writes[0]) {
        await write();
        // dropBlockedWrites may have removed this write while it ran.
        if (writes[0] === write) writes.shift();
      }
    } catch (error) {
      activeFlush = null;
      handleFailure(error);
      return;
    }
    activeFlush = null;
    if (failureCount > 0) listeners.onRecovered();
    failureCount = 0;
  }

  function handleFailure(error: unknown): void {
    if (isRetryEnabled) retryTimer = setTimeout(flush, getBackoffDelayMs(failureCount));
    failureCount += 1;
    if (failureCount === 1) listeners.onBlocked(error);
  }

  return {
    flush,
    enqueue(write) {
      writes.push(write);
      void flush();
    },
    dropBlockedWrites() {
      if (failureCount > 0) writes.length = 0;
    },
    startRetrying() {
      isRetryEnabled = true;
      void flush();
      return () => {
        isRetryEnabled = false;
        clearTimeout(retryTimer);
      };
    },
  };
}
