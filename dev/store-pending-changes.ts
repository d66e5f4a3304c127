import type { AppServices } from "@/services/app-services";
import { createAppStorage } from "@/services/storage/app-storage";
import { createWriteQueue } from "@/services/storage/write-queue";
import { getRecordKey, type LocalRecord } from "@/services/sync/local-record";

export type PendingChange = Pick<LocalRecord, "change"> & Partial<LocalRecord>;

/** Queues changes for the app's next start, including invalid ones that no form would accept. */
export async function storePendingChanges(
  services: Pick<AppServices, "keyValueStorage" | "tokenStorage">,
  pendingChanges: readonly PendingChange[],
): Promise<void> {
  const writeQueue = createWriteQueue({
    onBlocked(error) {
      throw error;
    },
    onRecovered() {},
  });
  const recordsByKey = new Map(
    pendingChanges.map((pendingChange) => [
      getRecordKey(pendingChange.change),
      { isPending: true, serverUpdatedAt: null, ...pendingChange },
    ]),
  );
  createAppStorage(services, writeQueue).writeRecords(recordsByKey);
  await writeQueue.flush();
}
