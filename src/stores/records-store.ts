import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Edit, Records } from "@/logic/records";
import type { ReminderRecords } from "@/logic/reminders";
import type { Clock } from "@/services/platform/clock";
import type { Device } from "@/services/platform/device";
import { createDefaultSettings } from "@/services/sync/default-settings";
import {
  type ExceededLimit,
  findExceededLimit,
  getInverseEdits,
  writeEdits,
} from "@/services/sync/local-edits";
import type { Replica } from "@/services/sync/replica";
import { buildSnapshot } from "@/services/sync/snapshot";

export type ApplyEditsResult =
  /** Applying `inverseEdits` undoes the edits, except a contact's deletion, which is final. */
  | { status: "applied"; inverseEdits: Edit[] }
  /** No edit was applied. */
  | ({ status: "limit_exceeded" } & ExceededLimit);

export type ApplyEdits = (edits: readonly Edit[]) => ApplyEditsResult;

export interface RecordsState {
  records: Records;
  /** The only write path. Updates `records` synchronously, then stores and syncs the edits. */
  applyEdits: ApplyEdits;
}

interface RecordsStoreOptions {
  replica: Replica;
  clock: Clock;
  device: Pick<Device, "getLocale" | "getTimeZone">;
  hasAccount(): boolean;
  onEdited(): void;
}

export function selectReminderRecords({ records }: RecordsState): ReminderRecords {
  const { notes, ...reminderRecords } = records;
  return reminderRecords;
}

export function createRecordsStore(options: RecordsStoreOptions): StoreApi<RecordsState> {
  const { replica, clock, device } = options;
  const defaultSettings = createDefaultSettings(device.getLocale(), device.getTimeZone());

  function applyEdits(edits: readonly Edit[]): ApplyEditsResult {
    // A screen that saves while it unmounts after sign-out must not leave data for the next account.
    if (!options.hasAccount() || edits.length === 0) return { status: "applied", inverseEdits: [] };

    const exceededLimit = findExceededLimit(replica.table, edits);
    if (exceededLimit) return { status: "limit_exceeded", ...exceededLimit };

    const inverseEdits = getInverseEdits(replica.table, edits);
    replica.updateRecords((table) => writeEdits(table, edits, clock.getTime()));
    options.onEdited();
    return { status: "applied", inverseEdits };
  }

  const store = createStore<RecordsState>(() => ({
    records: buildSnapshot([], defaultSettings),
    applyEdits,
  }));

  replica.subscribe(({ hasContentChanged }) => {
    if (!hasContentChanged) return;
    const previous = store.getState().records;
    const changes = replica.table.listAll().map((record) => record.change);
    const records = buildSnapshot(changes, defaultSettings, previous);
    if (!shallow(previous, records)) store.setState({ records });
  });

  return store;
}
