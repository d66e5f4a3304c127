import type { Change } from "@/logic/records";
import type { Api } from "../api/api";
import type { ErrorBody } from "../api/api-error";
import type { Clock } from "../platform/clock";
import { getRecordKey, listEarlierUpdatedAts } from "./local-record";
import { applyPushResults } from "./push-results";
import type { Replica } from "./replica";
import { flattenChanges, mergeServerChanges } from "./server-changes";

export interface SyncContext {
  api: Pick<Api, "pullChanges" | "pushChanges">;
  replica: Replica;
  clock: Clock;
  onTokenRenewed(token: string): void;
}

export async function pushBatch(
  { api, replica, clock }: SyncContext,
  changes: Change[],
  signal: AbortSignal,
): Promise<void> {
  const sentAtMs = clock.getTime();
  const { knownRevision } = replica.getCheckpoint();
  const response = await api.pushChanges({ known_revision: knownRevision, changes }, signal);
  throwIfAborted(signal);
  if (response.results.length !== changes.length) {
    throw new Error(`expected ${changes.length} results, received ${response.results.length}`);
  }
  // The revision is stored first: it reveals a database restore that loses these changes.
  replica.updateCheckpoint({ knownRevision: response.revision });
  replica.updateRecords((table) => applyPushResults(table, { changes, sentAtMs, response }));
}

export async function pullPage(
  { api, replica, onTokenRenewed }: SyncContext,
  signal: AbortSignal,
): Promise<{ hasMore: boolean }> {
  const { cursor, knownRevision } = replica.getCheckpoint();
  const page = await api.pullChanges({ cursor, known_revision: knownRevision }, signal);
  throwIfAborted(signal);
  const changes = flattenChanges(page);
  if (page.renewed_token) onTokenRenewed(page.renewed_token);

  replica.updateCheckpoint({ knownRevision: page.revision });
  replica.updateRecords((table) => mergeServerChanges(table, changes));
  // Discarding a rejected change resets the cursor, possibly during this request.
  if (replica.getCheckpoint().cursor !== cursor) return { hasMore: true };
  // The cursor is stored last, so that a page whose write is interrupted is pulled again.
  replica.updateCheckpoint({ cursor: page.cursor });
  return { hasMore: page.has_more };
}

/** Queues every record and tombstone, because the server may lack any of them. */
export function queueFullUpload(replica: Replica): void {
  replica.updateRecords((table) => {
    for (const local of table.listAll()) {
      table.set({
        change: local.change,
        isPending: true,
        serverUpdatedAt: null,
        unacknowledgedUpdatedAts: local.isPending ? listEarlierUpdatedAts(local) : undefined,
      });
    }
  });
  replica.updateCheckpoint({ cursor: 0, knownRevision: 0 });
}

/** Marks `change` as rejected, unless the user has edited its record since. */
export function rejectChange(
  replica: Replica,
  change: Change,
  { code, field, limit }: ErrorBody,
): void {
  replica.updateRecords((table) => {
    const local = table.get(getRecordKey(change));
    if (local?.change === change) table.set({ ...local, rejection: { code, field, limit } });
  });
}

/** Keeps a stopped sync from touching the replica, which may now hold another account. */
export function throwIfAborted(signal: AbortSignal): void {
  // React Native's AbortSignal has no throwIfAborted method.
  if (signal.aborted) throw new Error("sync was aborted");
}
