import type { Edit } from "@/logic/records";
import { getParentKey, getRecordKey, isContactTombstone, type LocalRecord } from "./local-record";

/** The phone's records by record key. */
export interface ReadonlyRecordTable {
  get(key: string): LocalRecord | undefined;
  listAll(): LocalRecord[];
  listPending(): LocalRecord[];
}

export interface RecordTable extends ReadonlyRecordTable {
  set(record: LocalRecord): void;
  delete(key: string): void;
}

export function getParent(table: ReadonlyRecordTable, change: Edit): LocalRecord | undefined {
  const parentKey = getParentKey(change);
  return parentKey === null ? undefined : table.get(parentKey);
}

export function hasDeletedParent(table: ReadonlyRecordTable, change: Edit): boolean {
  return getParent(table, change)?.change.type === "tombstone";
}

export function deleteChildren(table: RecordTable, parentKeys: ReadonlySet<string>): void {
  if (parentKeys.size === 0) return;
  for (const { change } of table.listAll()) {
    const parentKey = getParentKey(change);
    if (parentKey !== null && parentKeys.has(parentKey)) table.delete(getRecordKey(change));
  }
}

/** Deletes the children of each contact that `changes` deletes. Its tombstone covers them. */
export function cascadeContactTombstones(table: RecordTable, changes: readonly Edit[]): void {
  deleteChildren(table, new Set(changes.filter(isContactTombstone).map(getRecordKey)));
}
