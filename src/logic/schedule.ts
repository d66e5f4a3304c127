import type { TFunction } from "i18next";
import type { components } from "@/services/api/schema.gen";
import { memoize } from "./collections";
import { addDays, getReminderInstant } from "./dates";
import { MAX_REQUEST_BODY_BYTES, MAX_SCHEDULED_REMINDER_COUNT } from "./limits";
import type { Contact } from "./records";
import { computeReminderDays, type ReminderDay } from "./reminder-days";
import { createReminderFormatter } from "./reminder-texts";
import type { Reminder, ReminderRecords } from "./reminders";

type Coverage = components["schemas"]["Coverage"];
type ScheduledReminder = components["schemas"]["ScheduledReminder"];

// Upper bounds, so that the schedule can be cut without localising any text.
const MAX_BYTES_WITHOUT_USER_TEXT = 360;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** What `PUT /reminders` would upload, without the texts, which are slow to localise. */
export interface SchedulePlan {
  days: ReminderDay[];
  contacts: readonly Contact[];
  /** Equal on every phone, and over time, while the reminders are equal. */
  hash: string;
  /** The end of the period that `days` covers completely, in epoch milliseconds. */
  endsAt: number;
}

function estimateBytes(reminder: Reminder): number {
  const titleLength = reminder.type === "call" ? 0 : reminder.occurrence.occasion.title.length;
  const userTextLength = reminder.contact.name.length + titleLength;
  return MAX_BYTES_WITHOUT_USER_TEXT + userTextLength * MAX_UTF8_BYTES_PER_CODE_UNIT;
}

/** Cuts at a day boundary, because the server sends one e-mail per day. */
function takeDaysWithinLimits(days: readonly ReminderDay[]): ReminderDay[] {
  const includedDays: ReminderDay[] = [];
  let reminderCount = 0;
  let byteCount = 0;
  for (const day of days) {
    reminderCount += day.reminders.length;
    for (const reminder of day.reminders) byteCount += estimateBytes(reminder);
    if (reminderCount > MAX_SCHEDULED_REMINDER_COUNT || byteCount > MAX_REQUEST_BODY_BYTES) break;
    includedDays.push(day);
  }
  return includedDays;
}

/** One step of FNV-1a. The hash only detects changes; it protects nothing. */
function mixHash(hash: number, value: number): number {
  return Math.imul(hash ^ value, FNV_PRIME);
}

function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) hash = mixHash(hash, text.charCodeAt(index));
  return hash;
}

/** The values that decide a reminder's id, status and text. */
function listHashedValues(reminder: Reminder): string[] {
  const { type, status, date, contact } = reminder;
  const values = [type, status, date, contact.id, contact.name, contact.relation];
  if (reminder.type !== "call") {
    const { occasion, date: occurrenceDate, yearCount } = reminder.occurrence;
    values.push(occasion.id, occasion.kind, occasion.title, occurrenceDate, String(yearCount));
  }
  return values;
}

function hashSchedule(days: readonly ReminderDay[], { settings }: ReminderRecords): string {
  // Most values recur in many reminders.
  const hashValue = memoize(hashText);
  let hash = hashText(`${settings.locale} ${settings.reminder_time} ${settings.timezone}`);
  for (const reminder of days.flatMap((day) => day.reminders)) {
    for (const value of listHashedValues(reminder)) hash = mixHash(hash, hashValue(value));
  }
  return (hash >>> 0).toString(16);
}

/** The reminders due after `now` (epoch milliseconds) that fit into one request. */
export function planSchedule(records: ReminderRecords, now: number): SchedulePlan {
  const { settings, contacts } = records;
  const { days: allDays, lastDate } = computeReminderDays(records, now);
  const days = takeDaysWithinLimits(allDays);
  const firstOmittedDay = allDays[days.length];
  const endDate = firstOmittedDay ? addDays(firstOmittedDay.date, -1) : lastDate;
  const endsAt = getReminderInstant(endDate, settings.reminder_time, settings.timezone);
  return { days, contacts, hash: hashSchedule(days, records), endsAt };
}

/** `scheduledUntil` comes from the notification plan, and is null without permission. */
export function buildCoverage(plan: SchedulePlan, scheduledUntil: number | null): Coverage {
  return {
    schedule_hash: plan.hash,
    schedule_ends_at: new Date(plan.endsAt).toISOString(),
    scheduled_until: scheduledUntil === null ? null : new Date(scheduledUntil).toISOString(),
  };
}

/** Localises every reminder, so call it only when the server lacks the schedule with `plan.hash`. */
export function buildScheduledReminders(plan: SchedulePlan, t: TFunction): ScheduledReminder[] {
  const { formatText } = createReminderFormatter(t, plan.contacts);
  return plan.days.flatMap((day) => {
    const dueAt = new Date(day.dueAt).toISOString();
    return day.reminders.map((reminder) => ({
      id: reminder.id,
      contact_id: reminder.contact.id,
      type: reminder.type,
      status: reminder.status,
      due_at: dueAt,
      local_date: day.date,
      text: formatText(reminder),
    }));
  });
}
