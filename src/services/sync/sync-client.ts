import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import type { Change } from "@/logic/records";
import { getErrorBody } from "../api/api-error";
import { selectPushBatch } from "./push-batch";
import {
  pullPage,
  pushBatch,
  queueFullUpload,
  rejectChange,
  type SyncContext,
  throwIfAborted,
} from "./sync-requests";

interface SyncClientOptions extends SyncContext {
  queryClient: QueryClient;
  flushStorage(): Promise<void>;
  hasStorageFailed(): boolean;
  onFullUploadQueued(): void;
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
  let hasUnstoredFullUpload = false;

  async function pullNextPage(signal: AbortSignal): Promise<void> {
    isSyncRequested = false;
    const { hasMore } = await pullPage(options, signal);
    throwIfAborted(signal);
    if (hasMore) {
      isSyncRequested = true;
      return;
    }
    options.onPullCompleted();
    replica.updateCheckpoint({ hasCompletedFirstPull: true });
    // Pulling the server's version of a rejected contact unblocks its children.
    isSyncRequested ||= selectPushBatch(replica.table).length > 0;
  }

  async function sendNextRequest(signal: AbortSignal): Promise<void> {
    const batch = selectPushBatch(replica.table);
    try {
      await (batch.length > 0 ? pushBatch(options, batch, signal) : pullNextPage(signal));
    } catch (error) {
      throwIfAborted(signal);
      recoverOrThrow(error, batch);
    }
  }

  function recoverOrThrow(error: unknown, batch: readonly Change[]): void {
    const errorBody = getErrorBody(error);
    const onlyChange = batch.length === 1 ? batch[0] : undefined;
    if (errorBody?.code === "revision_conflict") {
      queueFullUpload(replica);
      hasUnstoredFullUpload = true;
      isSyncRequested = true;
      options.onFullUploadQueued();
    } else if (errorBody?.code === "limit_exceeded" && onlyChange) {
      // A change that is too large for any request would block those behind it.
      rejectChange(replica, onlyChange, errorBody);
    } else {
      throw error;
    }
  }

  /** Stores a corrected timestamp or a queued full upload before the server acts on it. */
  async function storeReplica(): Promise<void> {
    await options.flushStorage();
    hasUnstoredFullUpload &&= options.hasStorageFailed();
    // Another request could raise the session's revision above the stored checkpoint's. After a
    // restart of the app, the server would then accept that checkpoint and hide the conflict.
    if (hasUnstoredFullUpload) throw new Error("the queued full upload could not be stored");
  }

  async function runAttempt(signal: AbortSignal): Promise<null> {
    isSyncRequested = true;
    try {
      while (isSyncRequested) {
        await storeReplica();
        throwIfAborted(signal);
        await sendNextRequest(signal);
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
