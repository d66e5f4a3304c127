import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Change } from "@/logic/records";
import { isUploadable } from "@/services/sync/push-batch";
import {
  discardRejectedChange,
  listRejectedChanges,
  type RejectedChange,
} from "@/services/sync/rejected-changes";
import type { Replica } from "@/services/sync/replica";

/** `failed` means that the last attempt failed or that `rejectedChanges` is not empty. */
export type SyncStatus = "saved" | "saving" | "offline" | "failed" | "storage_failed";

/** The sync state that the replica does not hold. */
export interface SyncConditions {
  isOnline: boolean;
  hasSyncFailed: boolean;
  hasStorageFailed: boolean;
  /** Increases each time that the server may have lost data, as after a database restore. */
  fullUploadCount: number;
}

interface SyncProgress {
  /** The changes that the server has not stored, rejected ones included. */
  pendingCount: number;
  rejectedChanges: readonly RejectedChange[];
  hasCompletedFirstPull: boolean;
  /** The server revision that the local records equal apart from rejected changes, else null. */
  syncedRevision: number | null;
}

interface SyncSummary extends SyncProgress, Pick<SyncConditions, "isOnline" | "fullUploadCount"> {
  status: SyncStatus;
}

export interface SyncState extends SyncSummary {
  /** Retries storage and syncs. Resolves after one attempt and never rejects: read the state. */
  syncNow(): Promise<void>;
  listPendingChanges(): Change[];
  discardChange(key: RejectedChange["key"]): void;
}

export function createSyncStore(
  replica: Replica,
  conditions: StoreApi<SyncConditions>,
  syncNow: () => Promise<void>,
): StoreApi<SyncState> {
  function getSummary(): SyncSummary {
    const progress = getProgress(replica);
    const status = getStatus(conditions.getState(), progress);
    const { isOnline, fullUploadCount } = conditions.getState();
    return { ...progress, status, isOnline, fullUploadCount };
  }

  const store = createStore<SyncState>(() => ({
    ...getSummary(),
    syncNow,
    listPendingChanges: () => replica.table.listPending().map(({ change }) => change),
    discardChange(key) {
      discardRejectedChange(replica, key);
      void syncNow();
    },
  }));

  function updateSummary(): void {
    store.setState((state) => replaceEqualDeep(state, { ...state, ...getSummary() }));
  }
  replica.subscribe(updateSummary);
  conditions.subscribe(updateSummary);

  return store;
}

function getProgress(replica: Replica): SyncProgress {
  const { cursor, knownRevision, hasCompletedFirstPull } = replica.getCheckpoint();
  const pendingRecords = replica.table.listPending();
  const hasUploadableChange = pendingRecords.some((record) => isUploadable(replica.table, record));
  const isSynced = hasCompletedFirstPull && !hasUploadableChange && cursor === knownRevision;
  return {
    pendingCount: pendingRecords.length,
    rejectedChanges: listRejectedChanges(replica.table),
    hasCompletedFirstPull,
    syncedRevision: isSynced ? cursor : null,
  };
}

function getStatus(conditions: SyncConditions, progress: SyncProgress): SyncStatus {
  if (conditions.hasStorageFailed) return "storage_failed";
  if (!conditions.isOnline) return "offline";
  if (conditions.hasSyncFailed || progress.rejectedChanges.length > 0) return "failed";
  return progress.syncedRevision === null ? "saving" : "saved";
}
