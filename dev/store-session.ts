import type { Change } from "@/logic/records";
import type { AppServices } from "@/services/app-services";
import { createAppStorage } from "@/services/storage/app-storage";
import { createWriteQueue } from "@/services/storage/write-queue";
import { createReplica } from "@/services/sync/replica";
import { mergeServerChanges } from "@/services/sync/server-changes";

interface StoredSession {
  email: string;
  token: string;
  /** The records that the phone has already pulled. They include the settings. */
  changes: readonly Change[];
}

/** Writes what the app stores after sign-in and a first pull, so that it starts signed in. */
export async function storeSession(
  services: Pick<AppServices, "keyValueStorage" | "tokenStorage">,
  { email, token, changes }: StoredSession,
): Promise<void> {
  const writeQueue = createWriteQueue({
    onBlocked(error) {
      throw error;
    },
    onRecovered() {},
  });
  const storage = createAppStorage(services, writeQueue);
  const replica = createReplica(storage);

  storage.writeOwner(email);
  storage.writeToken(token);
  replica.updateRecords((table) => mergeServerChanges(table, changes));
  replica.updateCheckpoint({ hasCompletedFirstPull: true });
  await writeQueue.flush();
}
