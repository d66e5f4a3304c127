import type { ReminderOverride, ReminderType } from "./records";

export type OverridesById = ReadonlyMap<string, ReminderOverride>;

/** Also the id of the reminder's override. `sourceId` is the occasion's id, or the contact's for a call. */
export function getReminderId(type: ReminderType, sourceId: string, date: string): string {
  return `${type}:${sourceId}:${date}`;
}

/** The date of a reminder after its snooze. A snooze never moves `date` earlier. */
export function applySnooze(date: string, override: ReminderOverride | undefined): string {
  const snoozedUntil = override?.status === "snoozed" ? override.snoozed_until : null;
  return snoozedUntil !== null && snoozedUntil > date ? snoozedUntil : date;
}
