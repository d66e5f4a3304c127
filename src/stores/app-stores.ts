import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Api, createApi } from "@/services/api/api";
import { createQueryClient } from "@/services/api/query-client";
import { createAppStorage } from "@/services/storage/app-storage";
import { createWriteQueue } from "@/services/storage/write-queue";
import { createReplica } from "@/services/sync/replica";
import type { SyncClient } from "@/services/sync/sync-client";
import { createLocalAccount } from "./local-account";
import { createLocalValueStore, type LocalValues } from "./local-values";
import { createRecordsStore, type RecordsState } from "./records-store";
import { createSessionController, type SessionState } from "./session-store";
import { startSessionSync } from "./session-sync";
import type { StoreServices } from "./store-services";
import { createSyncStore, type SyncConditions, type SyncState } from "./sync-store";

/** The data layer of one app instance. Several can run in one process. */
export interface AppStores {
  api: Api;
  queryClient: QueryClient;
  session: StoreApi<SessionState>;
  records: StoreApi<RecordsState>;
  sync: StoreApi<SyncState>;
  localValues: LocalValues;
  /**
   * Calls `listener` after sign-out, account deletion or the sign-in of another address has
   * cleared the local data. An expired session clears nothing. Returns the unsubscribe function.
   */
  subscribeToAccountCleared(listener: () => void): () => void;
  /** Resolves when every edit and local value so far is stored, or a write has failed. */
  flushStorage(): Promise<void>;
  /** Resolves when the running sync attempt, if any, has succeeded or failed. */
  waitForSyncAttempt(): Promise<void>;
  /** Loads the stored state, and syncs while signed in until the returned function is called. */
  start(): () => void;
}

export function createAppStores(services: StoreServices): AppStores {
  const { clock, device, crashReporter } = services;
  let syncClient: SyncClient | null = null;

  const conditions = createStore<SyncConditions>(() => ({
    isOnline: true,
    hasSyncFailed: false,
    hasStorageFailed: false,
    fullUploadCount: 0,
  }));
  const writeQueue = createWriteQueue({
    onBlocked(error) {
      crashReporter.reportError(error);
      conditions.setState({ hasStorageFailed: true });
    },
    onRecovered: () => conditions.setState({ hasStorageFailed: false }),
  });
  const flushStorage = writeQueue.flush;
  const storage = createAppStorage(services, writeQueue);
  const replica = createReplica(storage);
  const localValues = createLocalValueStore(storage, hasAccount);
  const account = createLocalAccount(storage, replica, localValues);

  const queryClient = createQueryClient();
  account.subscribeToCleared(() => queryClient.removeQueries());
  const api: Api = createApi(services, {
    isOnline: () => conditions.getState().isOnline,
    getToken: account.getToken,
    onUnauthorized: (errorCode) =>
      session.endSession(errorCode === "account_deleted" ? "account_deleted" : "expired"),
  });

  const session = createSessionController({ api, account, device, crashReporter, flushStorage });
  // Created before `records`, so that no records listener sees an edit beside a stale syncedRevision.
  const sync = createSyncStore(replica, conditions, syncNow);
  const records = createRecordsStore({
    replica,
    clock,
    device,
    hasAccount,
    onEdited: () => syncClient?.requestSync(),
  });

  function hasAccount(): boolean {
    return account.getEmail() !== null;
  }

  async function waitForSyncAttempt(): Promise<void> {
    await syncClient?.waitForAttempt();
  }

  async function syncNow(): Promise<void> {
    syncClient?.requestSync();
    await waitForSyncAttempt();
    await flushStorage();
  }

  function stopSync(): void {
    syncClient?.stop();
    syncClient = null;
  }

  function startOrStopSync(): void {
    if (session.store.getState().status !== "signed_in") {
      stopSync();
      return;
    }
    syncClient ??= startSessionSync({
      services,
      api,
      queryClient,
      replica,
      account,
      records,
      conditions,
      flushStorage,
    });
  }

  function setOnline(isOnline: boolean): void {
    if (isOnline === conditions.getState().isOnline) return;
    conditions.setState({ isOnline, hasSyncFailed: false });
  }

  function start(): () => void {
    queryClient.mount();
    const stopRetryingWrites = writeQueue.startRetrying();
    const unsubscribeFromNetwork = services.networkMonitor.subscribe(setOnline);
    const unsubscribeFromSession = session.store.subscribe(startOrStopSync);
    startOrStopSync();
    void session.loadSession();

    return () => {
      unsubscribeFromSession();
      unsubscribeFromNetwork();
      stopSync();
      stopRetryingWrites();
      queryClient.unmount();
    };
  }

  return {
    api,
    queryClient,
    session: session.store,
    records,
    sync,
    localValues,
    subscribeToAccountCleared: account.subscribeToCleared,
    flushStorage,
    waitForSyncAttempt,
    start,
  };
}
