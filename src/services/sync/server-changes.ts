import { replaceEqualDeep } from "@tanstack/react-query";
import type { Change } from "@/logic/records";
import type { Schemas } from "../api/api";
import { getRecordKey, isContactTombstone } from "./local-record";
import { cascadeContactTombstones, hasDeletedParent, type RecordTable } from "./record-table";

/** Records in one array per type, as a pull delivers them. */
export type GroupedChanges = Omit<
  Schemas["PullResponse"],
  "revision" | "cursor" | "has_more" | "renewed_token"
>;

export function flattenChanges(groups: GroupedChanges): Change[] {
  return [
    ...(groups.settings ? [{ type: "settings", record: groups.settings } as const] : []),
    ...groups.contacts.map((record): Change => ({ type: "contact", record })),
    ...groups.occasions.map((record): Change => ({ type: "occasion", record })),
    ...groups.notes.map((record): Change => ({ type: "note", record })),
    ...groups.gifts.map((record): Change => ({ type: "gift", record })),
    ...groups.reminder_overrides.map((record): Change => ({ type: "reminder_override", record })),
    ...groups.tombstones.map((record): Change => ({ type: "tombstone", record })),
  ];
}

export function groupChanges(changes: readonly Change[]): GroupedChanges {
  const groups: GroupedChanges = {
    contacts: [],
    occasions: [],
    notes: [],
    gifts: [],
    reminder_overrides: [],
    tombstones: [],
  };
  for (const { type, record } of changes) {
    if (type === "settings") groups.settings = record;
    else if (type === "contact") groups.contacts.push(record);
    else if (type === "occasion") groups.occasions.push(record);
    else if (type === "note") groups.notes.push(record);
    else if (type === "gift") groups.gifts.push(record);
    else if (type === "reminder_override") groups.reminder_overrides.push(record);
    else groups.tombstones.push(record);
  }
  return groups;
}

/** Stores the server's versions. Only a contact's tombstone replaces a pending edit. */
export function mergeServerChanges(table: RecordTable, changes: readonly Change[]): void {
  for (const change of changes) {
    if (hasDeletedParent(table, change)) continue;

    const local = table.get(getRecordKey(change));
    const serverUpdatedAt = change.record.updated_at;
    if (local?.isPending && !isContactTombstone(change)) {
      table.set({ ...local, serverUpdatedAt });
    } else if (!local || local.isPending || !isSameChange(local.change, change)) {
      table.set({ change, isPending: false, serverUpdatedAt });
    }
  }
  cascadeContactTombstones(table, changes);
}

/** Detects the echo of this phone's own upload, which must not be stored or rendered again. */
function isSameChange(first: Change, second: Change): boolean {
  const firstRecord = normalizeTimestamps(first.record);
  return replaceEqualDeep(firstRecord, normalizeTimestamps(second.record)) === firstRecord;
}

/** The server formats an instant in its own time zone and without trailing zeros. */
function normalizeTimestamps(record: Change["record"]): object {
  return {
    ...record,
    updated_at: Date.parse(record.updated_at),
    created_at: "created_at" in record ? Date.parse(record.created_at) : null,
  };
}
