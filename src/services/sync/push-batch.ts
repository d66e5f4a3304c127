import { MAX_CHANGES_PER_REQUEST } from "@/logic/limits";
import type { Change } from "@/logic/records";
import { isContactTombstone, type LocalRecord } from "./local-record";
import { getParent, type ReadonlyRecordTable } from "./record-table";

/** Far below the server's 4 MiB, so that a batch meets its timeout on a slow connection. */
const MAX_BATCH_BYTES = 512 * 1024;

// Tombstones free capacity under the account's limits, and a child needs its contact stored.
const UPLOAD_ORDER: Record<Change["type"], number> = {
  tombstone: 0,
  contact: 1,
  settings: 2,
  occasion: 2,
  note: 2,
  gift: 2,
  reminder_override: 2,
};

/** Returns the pending changes for the next `PUT /sync`, bounded by count and size. */
export function selectPushBatch(table: ReadonlyRecordTable): Change[] {
  const candidates = table
    .listPending()
    .filter((record) => isUploadable(table, record))
    .map((record) => record.change)
    .sort((first, second) => UPLOAD_ORDER[first.type] - UPLOAD_ORDER[second.type])
    .slice(0, MAX_CHANGES_PER_REQUEST);

  const deletesContact = candidates.some(isContactTombstone);
  const encoder = new TextEncoder();
  const batch: Change[] = [];
  let byteCount = 0;
  for (const change of candidates) {
    // The server counts a deleted contact's children against the limit until the request ends.
    if (deletesContact && change.type !== "tombstone") break;
    byteCount += encoder.encode(JSON.stringify(change)).length;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

/** False for a rejected change, and for the children of a rejected contact that was never stored. */
export function isUploadable(table: ReadonlyRecordTable, record: LocalRecord): boolean {
  const parent = getParent(table, record.change);
  const isBlockedByParent = parent?.rejection !== undefined && parent.serverUpdatedAt === null;
  return record.rejection === undefined && !isBlockedByParent;
}
