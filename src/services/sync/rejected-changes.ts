import type { Change } from "@/logic/records";
import type { ErrorCode } from "../api/api-error";
import { getRecordKey, type LocalRecord } from "./local-record";
import { deleteChildren, type ReadonlyRecordTable } from "./record-table";
import type { Replica } from "./replica";

/** A change that the server refused. Editing the record again queues the correction. */
export interface RejectedChange {
  key: string;
  change: Change;
  hasServerVersion: boolean;
  code: ErrorCode;
  field?: string;
  /** Set with `limit_exceeded`. */
  limit?: number;
}

function hasServerVersion({ change, serverUpdatedAt }: LocalRecord): boolean {
  // The server always has a settings record.
  return serverUpdatedAt !== null || change.type === "settings";
}

export function listRejectedChanges(table: ReadonlyRecordTable): RejectedChange[] {
  return table.listPending().flatMap((local) => {
    const { change, rejection } = local;
    if (!rejection) return [];
    return {
      key: getRecordKey(change),
      change,
      hasServerVersion: hasServerVersion(local),
      ...rejection,
    };
  });
}

/** Removes a record that the server never stored. Otherwise the next pull restores its version. */
export function discardRejectedChange(replica: Replica, key: string): void {
  const local = replica.table.get(key);
  if (!local?.rejection) return;
  const { change, serverUpdatedAt } = local;

  if (!hasServerVersion(local)) {
    replica.updateRecords((table) => {
      deleteChildren(table, new Set([key]));
      table.delete(key);
    });
    return;
  }
  // The cursor is stored first, so that an interruption cannot leave the discarded content as synced.
  replica.updateCheckpoint({ cursor: 0 });
  replica.updateRecords((table) => table.set({ change, isPending: false, serverUpdatedAt }));
}
