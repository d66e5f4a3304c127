import type { CallReminder } from "./calls";
import { compareStrings, groupBy } from "./collections";
import { addDays, getDaysBetween, getLocalDate, getReminderInstant } from "./dates";
import { getReminderId } from "./overrides";
import {
  compareReminders,
  computeReminders,
  REMINDER_HORIZON_DAYS,
  type Reminder,
  type ReminderRecords,
} from "./reminders";

const CALL_REPEAT_INTERVAL_DAYS = 7;
const CALL_REPEAT_COUNT = 4;

export interface ReminderDay {
  date: string;
  /** Epoch milliseconds of the reminder time on `date`. */
  dueAt: number;
  /** Occasions first, then gift alerts, then calls. */
  reminders: Reminder[];
}

interface ReminderDays {
  /** The days that have a reminder, ascending. */
  days: ReminderDay[];
  /** The last date of the computed period. */
  lastDate: string;
}

/** A missed call notifies weekly. Returns the next repeats of `call` on or after `firstDate`. */
function listCallRepeats(call: CallReminder, firstDate: string): CallReminder[] {
  const overdueDays = getDaysBetween(call.date, firstDate);
  const firstWeek = Math.max(1, Math.ceil(overdueDays / CALL_REPEAT_INTERVAL_DAYS));
  const repeats: CallReminder[] = [];
  for (let week = firstWeek; week < firstWeek + CALL_REPEAT_COUNT; week++) {
    const date = addDays(call.date, week * CALL_REPEAT_INTERVAL_DAYS);
    const id = getReminderId("call", call.contact.id, date);
    repeats.push({ type: "call", id, contact: call.contact, date, status: "scheduled" });
  }
  return repeats;
}

/** The reminders due after `now` (epoch milliseconds): the basis of notifications and e-mails. */
export function computeReminderDays(records: ReminderRecords, now: number): ReminderDays {
  const { reminder_time: time, timezone: timeZone } = records.settings;
  const today = getLocalDate(now, timeZone);
  const firstDate = getReminderInstant(today, time, timeZone) > now ? today : addDays(today, 1);
  const lastDate = addDays(today, REMINDER_HORIZON_DAYS);

  const reminders = computeReminders(records, today);
  const callRepeats = reminders
    .filter((reminder) => reminder.type === "call")
    .flatMap((call) => listCallRepeats(call, firstDate));
  const futureReminders = [...reminders, ...callRepeats].filter(
    ({ date }) => date >= firstDate && date <= lastDate,
  );

  const days = Array.from(
    groupBy(futureReminders, ({ date }) => date),
    ([date, dayReminders]) => ({
      date,
      dueAt: getReminderInstant(date, time, timeZone),
      reminders: dayReminders.sort(compareReminders),
    }),
  );
  return { days: days.sort((first, second) => compareStrings(first.date, second.date)), lastDate };
}
