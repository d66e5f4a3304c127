import type { Change, Records } from "@/logic/records";
import { flattenChanges } from "@/services/sync/server-changes";

/** Lists contacts before the records that refer to them. */
export function convertToChanges(records: Partial<Records>): Change[] {
  return flattenChanges({
    settings: records.settings,
    contacts: [...(records.contacts ?? [])],
    occasions: [...(records.occasions ?? [])],
    notes: [...(records.notes ?? [])],
    gifts: [...(records.gifts ?? [])],
    reminder_overrides: [...(records.reminderOverrides ?? [])],
    tombstones: [],
  });
}
