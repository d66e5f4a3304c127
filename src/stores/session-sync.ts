import { focusManager, type QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import type { Api } from "@/services/api/api";
import { ApiError } from "@/services/api/api-error";
import { startLiveUpdates } from "@/services/sync/live-updates";
import type { Replica } from "@/services/sync/replica";
import { type SyncClient, startSyncClient } from "@/services/sync/sync-client";
import type { LocalAccount } from "./local-account";
import type { RecordsState } from "./records-store";
import type { StoreServices } from "./store-services";
import type { SyncConditions } from "./sync-store";

interface SessionSyncOptions {
  services: StoreServices;
  api: Api;
  queryClient: QueryClient;
  replica: Replica;
  account: LocalAccount;
  records: StoreApi<RecordsState>;
  conditions: StoreApi<SyncConditions>;
  flushStorage(): Promise<void>;
}

/** Runs the sync client and the live updates of one signed-in session. */
export function startSessionSync(options: SessionSyncOptions): SyncClient {
  const { services, api, queryClient, replica, account, conditions, flushStorage } = options;
  let stopLiveUpdates: (() => void) | null = null;

  const syncClient = startSyncClient({
    api,
    queryClient,
    replica,
    flushStorage,
    clock: services.clock,
    hasStorageFailed: () => conditions.getState().hasStorageFailed,
    onTokenRenewed: account.setToken,
    onFullUploadQueued: () =>
      conditions.setState(({ fullUploadCount }) => ({ fullUploadCount: fullUploadCount + 1 })),
    onPullCompleted: () => updateTimeZone(options),
    onSuccess: () => conditions.setState({ hasSyncFailed: false }),
    onFailure(error) {
      const isFirstFailure = !conditions.getState().hasSyncFailed;
      if (isFirstFailure && !(error instanceof ApiError)) services.crashReporter.reportError(error);
      conditions.setState({ hasSyncFailed: true });
    },
  });

  async function handleRevision(revision: number): Promise<void> {
    // The running attempt usually caused this revision, and pulls it anyway.
    await syncClient.waitForAttempt();
    const isUpToDate = revision === replica.getCheckpoint().cursor;
    if (!isUpToDate || conditions.getState().hasSyncFailed) syncClient.requestSync();
  }

  // A socket can die unnoticed in the background or without a network, so it is opened anew.
  function restartLiveUpdates(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = null;
    if (!conditions.getState().isOnline || !focusManager.isFocused()) return;
    stopLiveUpdates = startLiveUpdates(services, {
      getToken: account.getToken,
      onRevision: handleRevision,
      // After a database restore, an equal revision number can stand for different records.
      onReconnected: syncClient.requestSync,
      // Only an HTTP response tells a deleted account from an expired session.
      onUnauthorized: syncClient.requestSync,
    });
  }

  const unsubscribeFromFocus = focusManager.subscribe(restartLiveUpdates);
  const unsubscribeFromConditions = conditions.subscribe(({ isOnline }, previous) => {
    if (isOnline === previous.isOnline) return;
    restartLiveUpdates();
    // react-query would wait for the rest of a running retry delay.
    if (isOnline) syncClient.requestSync();
  });
  restartLiveUpdates();

  return {
    ...syncClient,
    stop() {
      unsubscribeFromFocus();
      unsubscribeFromConditions();
      stopLiveUpdates?.();
      syncClient.stop();
      conditions.setState({ hasSyncFailed: false });
    },
  };
}

/** Writes the phone's time zone only when it has changed, so that two phones do not alternate. */
function updateTimeZone({ services, replica, records }: SessionSyncOptions): void {
  const deviceTimeZone = services.device.getTimeZone();
  if (deviceTimeZone === replica.getCheckpoint().deviceTimeZone) return;

  const { settings } = records.getState().records;
  if (settings.timezone !== deviceTimeZone) {
    const record = { ...settings, timezone: deviceTimeZone };
    records.getState().applyEdits([{ type: "settings", record }]);
  }
  replica.updateCheckpoint({ deviceTimeZone });
}
