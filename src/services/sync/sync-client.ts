import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import { getErrorBody } from "../api/api-error";
import { selectPushBatch } from "./push-batch";
import {
  pullPage,
  pushBatch,
  queueFullUpload,
  type SyncContext,
  throwIfAborted,
} from "./sync-requests";

interface SyncClientOptions extends SyncContext {
  queryClient: QueryClient;
  flushStorage(): Promise<void>;
  onPullCompleted(): void;
  onSuccess(): void;
  onFailure(error: unknown): void;
}

export interface SyncClient {
  /** Starts an attempt at once, or extends the running one by another push and pull. */
  requestSync(): void;
  /** Resolves when the running attempt, if any, has succeeded or failed. */
  waitForAttempt(): Promise<void>;
  stop(): void;
}

/** Runs sync as a query, which react-query retries and refetches on foreground and reconnect. */
export function startSyncClient(options: SyncClientOptions): SyncClient {
  const { replica } = options;
  let activeAttempt: Promise<null> | null = null;
  let isSyncRequested = false;

  async function sendNextRequest(signal: AbortSignal): Promise<void> {
    const batch = selectPushBatch(replica.table);
    if (batch.length > 0) return pushBatch(options, batch, signal);

    isSyncRequested = false;
    const { hasMore } = await pullPage(options, signal);
    throwIfAborted(signal);
    if (hasMore) {
      isSyncRequested = true;
      return;
    }
    options.onPullCompleted();
    replica.updateCheckpoint({ hasCompletedFirstPull: true });
  }

  function recoverFromConflict(error: unknown, signal: AbortSignal): void {
    if (signal.aborted || getErrorBody(error)?.code !== "revision_conflict") throw error;
    queueFullUpload(replica);
    isSyncRequested = true;
  }

  async function runAttempt(signal: AbortSignal): Promise<null> {
    isSyncRequested = true;
    try {
      while (isSyncRequested) {
        // A corrected timestamp or a queued full upload is stored before the server acts on it.
        await options.flushStorage();
        throwIfAborted(signal);
        await sendNextRequest(signal).catch((error) => recoverFromConflict(error, signal));
      }
    } catch (error) {
      activeAttempt = null;
      if (!signal.aborted) options.onFailure(error);
      throw error;
    }
    activeAttempt = null;
    options.onSuccess();
    return null;
  }

  const queryKey = ["sync"];
  const observer = new QueryObserver(options.queryClient, {
    queryKey,
    queryFn: ({ signal }) => {
      activeAttempt = runAttempt(signal);
      return activeAttempt;
    },
    // refetch() interrupts a retry delay only when the query has data.
    initialData: null,
    networkMode: "offlineFirst",
    retry: true,
    refetchOnMount: "always",
    refetchOnReconnect: "always",
    refetchOnWindowFocus: "always",
  });
  const unsubscribe = observer.subscribe(() => {});

  return {
    requestSync() {
      isSyncRequested = true;
      const isStopped = !observer.hasListeners();
      if (activeAttempt === null && !isStopped) void observer.refetch();
    },
    async waitForAttempt() {
      // onFailure has received the error.
      await activeAttempt?.catch(() => {});
    },
    stop() {
      unsubscribe();
      options.queryClient.removeQueries({ queryKey, exact: true });
    },
  };
}
