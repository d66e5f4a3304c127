import { MAX_CONTACT_COUNT, MAX_RECORD_COUNT } from "@/logic/limits";
import type { Edit } from "@/logic/records";
import {
  getParentKey,
  getRecordKey,
  getUpdatedAtMs,
  isContactTombstone,
  stampEdit,
} from "./local-record";
import {
  cascadeContactTombstones,
  hasDeletedParent,
  type ReadonlyRecordTable,
  type RecordTable,
} from "./record-table";

export interface ExceededLimit {
  limit: "contacts" | "records";
  maxCount: number;
}

/** Stores `edits` as pending changes. Edits to a deleted contact or its children are dropped. */
export function writeEdits(table: RecordTable, edits: readonly Edit[], nowMs: number): void {
  for (const edit of edits) {
    const previous = table.get(getRecordKey(edit));
    const isDeletedContact = previous !== undefined && isContactTombstone(previous.change);
    if (isDeletedContact || hasDeletedParent(table, edit)) continue;

    // An edit must be newer than the version that it replaces, also when the clock is slow.
    const updatedAtMs = previous ? Math.max(nowMs, getUpdatedAtMs(previous.change) + 1) : nowMs;
    table.set({
      change: stampEdit(edit, updatedAtMs),
      isPending: true,
      serverUpdatedAt: previous?.serverUpdatedAt ?? null,
      unacknowledgedUpdatedAts: previous?.isPending
        ? [...(previous.unacknowledgedUpdatedAts ?? []), previous.change.record.updated_at]
        : undefined,
    });
  }
  cascadeContactTombstones(table, edits);
}

/** Returns the edits that restore `table` after `edits`. A contact's deletion has no inverse. */
export function getInverseEdits(table: ReadonlyRecordTable, edits: readonly Edit[]): Edit[] {
  return edits.flatMap((edit): Edit[] => {
    if (isContactTombstone(edit)) return [];
    const previous = table.get(getRecordKey(edit));
    if (previous) return [previous.change];
    if (edit.type === "settings" || edit.type === "tombstone") return [];

    // The tombstone of a contact that `edits` creates also covers its children.
    const parentKey = getParentKey(edit);
    if (parentKey !== null && !table.get(parentKey)) return [];
    return [{ type: "tombstone", record: { record_type: edit.type, id: edit.record.id } }];
  });
}

/** Returns the account limit that the records created by `edits` would exceed, else null. */
export function findExceededLimit(
  table: ReadonlyRecordTable,
  edits: readonly Edit[],
): ExceededLimit | null {
  const lastEditByKey = new Map(edits.map((edit) => [getRecordKey(edit), edit]));

  function exceedsCount(maxCount: number, isCounted: (change: Edit) => boolean): boolean {
    let addedCount = 0;
    for (const [key, edit] of lastEditByKey) {
      const previous = table.get(key);
      if (isCounted(edit)) addedCount += 1;
      if (previous && isCounted(previous.change)) addedCount -= 1;
    }
    if (addedCount <= 0) return false;
    const currentCount = table.listAll().filter(({ change }) => isCounted(change)).length;
    return currentCount + addedCount > maxCount;
  }

  if (exceedsCount(MAX_CONTACT_COUNT, ({ type }) => type === "contact")) {
    return { limit: "contacts", maxCount: MAX_CONTACT_COUNT };
  }
  if (exceedsCount(MAX_RECORD_COUNT, ({ type }) => type !== "tombstone" && type !== "settings")) {
    return { limit: "records", maxCount: MAX_RECORD_COUNT };
  }
  return null;
}
