import { indexById } from "./collections";
import { addDays, getDaysBetween, getLocalDate } from "./dates";
import { applySnooze, getReminderId, type OverridesById } from "./overrides";
import type { Contact, Records } from "./records";

const DUE_SOON_PROGRESS = 0.8;

/** The values of `call_frequency_days`; each `name` is a key of `labels.callFrequency`. */
export const CALL_FREQUENCIES = [
  { name: "never", days: null },
  { name: "weekly", days: 7 },
  { name: "biweekly", days: 14 },
  { name: "monthly", days: 30 },
  { name: "quarterly", days: 90 },
] as const;

type CallFrequencyName = (typeof CALL_FREQUENCIES)[number]["name"];

export type CallStatus = "on_track" | "due_soon" | "overdue";
export type CallRecords = Pick<Records, "settings" | "reminderOverrides">;

export interface CallReminder {
  type: "call";
  id: string;
  contact: Contact;
  /** The due date, after any snooze. */
  date: string;
  status: "scheduled" | "snoozed";
}

export interface CallCycle {
  /** Its `date` is the due date. */
  reminder: CallReminder;
  intervalDays: number;
  /** Negative when overdue. */
  daysUntilDue: number;
  /** The elapsed share of the interval, from 0 to 1. */
  progress: number;
  status: CallStatus;
}

export function getCallFrequencyName(frequencyDays: number | null): CallFrequencyName {
  return CALL_FREQUENCIES.find(({ days }) => days === frequencyDays)?.name ?? "never";
}

/** Null when `contact` is paused or has no call frequency. */
export function getCallReminder(
  contact: Contact,
  overridesById: OverridesById,
  timeZone: string,
): CallReminder | null {
  if (contact.call_frequency_days === null || contact.reminders_paused) return null;
  const startDate =
    contact.last_called_at ?? getLocalDate(Date.parse(contact.created_at), timeZone);
  const dueDate = addDays(startDate, contact.call_frequency_days);
  const id = getReminderId("call", contact.id, dueDate);
  const date = applySnooze(dueDate, overridesById.get(id));
  const status = date === dueDate ? "scheduled" : "snoozed";
  return { type: "call", id, contact, date, status };
}

function getCallStatus(daysUntilDue: number, progress: number): CallStatus {
  if (daysUntilDue < 0) return "overdue";
  return progress < DUE_SOON_PROGRESS ? "on_track" : "due_soon";
}

/** Paused contacts and those without a call frequency have no entry. */
export function getCallCycleByContactId(
  records: CallRecords & Pick<Records, "contacts">,
  today: string,
): Map<string, CallCycle> {
  const overridesById = indexById(records.reminderOverrides);
  const cyclesByContactId = new Map<string, CallCycle>();
  for (const contact of records.contacts) {
    const intervalDays = contact.call_frequency_days;
    const reminder = getCallReminder(contact, overridesById, records.settings.timezone);
    if (intervalDays === null || reminder === null) continue;
    const daysUntilDue = getDaysBetween(today, reminder.date);
    const progress = Math.min(1, Math.max(0, (intervalDays - daysUntilDue) / intervalDays));
    const status = getCallStatus(daysUntilDue, progress);
    cyclesByContactId.set(contact.id, { reminder, intervalDays, daysUntilDue, progress, status });
  }
  return cyclesByContactId;
}

/** Null when `contact` is paused or has no call frequency. */
export function getCallCycle(
  contact: Contact,
  records: CallRecords,
  today: string,
): CallCycle | null {
  return (
    getCallCycleByContactId({ ...records, contacts: [contact] }, today).get(contact.id) ?? null
  );
}
