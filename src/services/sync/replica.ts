import { shallow } from "zustand/vanilla/shallow";
import type { AppStorage } from "../storage/app-storage";
import { type Checkpoint, INITIAL_CHECKPOINT } from "./checkpoint";
import { getRecordKey, type LocalRecord } from "./local-record";
import type { ReadonlyRecordTable, RecordTable } from "./record-table";

/** `hasContentChanged` is false when only sync state changed, such as a pending flag. */
type ReplicaListener = (event: { hasContentChanged: boolean }) => void;

/** The phone's copy of one account. Updates apply in memory at once and are stored in order. */
export interface Replica {
  table: ReadonlyRecordTable;
  getCheckpoint(): Checkpoint;
  updateRecords(update: (table: RecordTable) => void): void;
  updateCheckpoint(fields: Partial<Checkpoint>): void;
  /** Replaces the state in memory without writing to storage. */
  reset(records: readonly LocalRecord[], checkpoint: Checkpoint): void;
  subscribe(listener: ReplicaListener): void;
}

export function createReplica(
  storage: Pick<AppStorage, "writeRecords" | "writeCheckpoint">,
): Replica {
  const records = new Map<string, LocalRecord>();
  // An index, so that the cost of a sync does not grow with the account.
  const pendingRecords = new Map<string, LocalRecord>();
  const listeners: ReplicaListener[] = [];
  let checkpoint = INITIAL_CHECKPOINT;

  const table: ReadonlyRecordTable = {
    get: (key) => records.get(key),
    listAll: () => [...records.values()],
    listPending: () => [...pendingRecords.values()],
  };

  function setRecord(key: string, record: LocalRecord | undefined): void {
    if (record) records.set(key, record);
    else records.delete(key);
    if (record?.isPending) pendingRecords.set(key, record);
    else pendingRecords.delete(key);
  }

  function notifyListeners(event: { hasContentChanged: boolean }): void {
    for (const listener of listeners) listener(event);
  }

  return {
    table,
    getCheckpoint: () => checkpoint,
    updateRecords(update) {
      const updatedRecords = new Map<string, LocalRecord | undefined>();
      let hasContentChanged = false;
      function updateRecord(key: string, record: LocalRecord | undefined): void {
        hasContentChanged ||= record?.change !== records.get(key)?.change;
        updatedRecords.set(key, record);
        setRecord(key, record);
      }

      update({
        ...table,
        set: (record) => updateRecord(getRecordKey(record.change), record),
        delete: (key) => updateRecord(key, undefined),
      });
      if (updatedRecords.size === 0) return;
      storage.writeRecords(updatedRecords);
      notifyListeners({ hasContentChanged });
    },
    updateCheckpoint(fields) {
      const nextCheckpoint = { ...checkpoint, ...fields };
      if (shallow(checkpoint, nextCheckpoint)) return;
      checkpoint = nextCheckpoint;
      storage.writeCheckpoint(checkpoint);
      notifyListeners({ hasContentChanged: false });
    },
    reset(nextRecords, nextCheckpoint) {
      records.clear();
      pendingRecords.clear();
      for (const record of nextRecords) setRecord(getRecordKey(record.change), record);
      checkpoint = nextCheckpoint;
      notifyListeners({ hasContentChanged: true });
    },
    subscribe(listener) {
      listeners.push(listener);
    },
  };
}
