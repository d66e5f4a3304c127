import type { Change } from "@/logic/records";
import type { AppServices } from "@/services/app-services";
import { type AppStorage, createAppStorage } from "@/services/storage/app-storage";
import { createWriteQueue } from "@/services/storage/write-queue";
import { getRecordKey, type LocalRecord } from "@/services/sync/local-record";
import { createReplica } from "@/services/sync/replica";
import { mergeServerChanges } from "@/services/sync/server-changes";

type StorageServices = Pick<AppServices, "keyValueStorage" | "tokenStorage">;

export type PendingChange = Pick<LocalRecord, "change"> & Partial<LocalRecord>;

interface StoredSession {
  email: string;
  token: string;
  /** The records that the phone has already pulled. They include the settings. */
  changes: readonly Change[];
}

async function seedStorage(
  services: StorageServices,
  enqueueWrites: (storage: AppStorage) => void,
): Promise<void> {
  const writeQueue = createWriteQueue({
    onBlocked(error) {
      throw error;
    },
    onRecovered() {},
  });
  enqueueWrites(createAppStorage(services, writeQueue));
  await writeQueue.flush();
}

/** Writes what the app stores after sign-in and a first pull, so that it starts signed in. */
export function storeSession(
  services: StorageServices,
  { email, token, changes }: StoredSession,
): Promise<void> {
  return seedStorage(services, (storage) => {
    const replica = createReplica(storage);
    storage.writeOwner(email);
    storage.writeToken(token);
    replica.updateRecords((table) => mergeServerChanges(table, changes));
    replica.updateCheckpoint({ hasCompletedFirstPull: true });
  });
}

/** Queues changes for the app's next start, including invalid ones that no form would accept. */
export function storePendingChanges(
  services: StorageServices,
  pendingChanges: readonly PendingChange[],
): Promise<void> {
  const recordsByKey = new Map(
    pendingChanges.map((pendingChange) => [
      getRecordKey(pendingChange.change),
      { isPending: true, serverUpdatedAt: null, ...pendingChange },
    ]),
  );
  return seedStorage(services, (storage) => storage.writeRecords(recordsByKey));
}
