import { type CallReminder, getCallReminder } from "./calls";
import { compareStrings, indexById } from "./collections";
import { addDays } from "./dates";
import { createOccurrenceMatcher, type GiftOccasion, isGiftArranged } from "./gift-occurrences";
import { MAX_LEAD_DAYS } from "./limits";
import { findNextOccurrence, type Occurrence, resolveOccasions } from "./occasions";
import { applySnooze, getReminderId, type OverridesById } from "./overrides";
import type { Contact, Records, ReminderOverride, ReminderType } from "./records";

export const REMINDER_HORIZON_DAYS = 400;
export const BELATED_DAYS = 3;
const DAYS_PER_COMMON_YEAR = 365;
const TYPE_ORDER: Record<ReminderType, number> = { occasion: 0, gift_search: 1, call: 2 };

export type ReminderRecords = Omit<Records, "notes">;

/** The reminder on the day of an occasion, or the gift alert before it. */
export interface OccurrenceReminder {
  type: "occasion" | "gift_search";
  id: string;
  contact: Contact;
  /** The due date, after any snooze. */
  date: string;
  status: "scheduled" | "snoozed" | "done";
  occurrence: Occurrence;
}

export type Reminder = OccurrenceReminder | CallReminder;

function listOccurrences(
  records: ReminderRecords,
  firstDate: string,
  lastDate: string,
): Occurrence[] {
  const lastRecurringDate = addDays(lastDate, -DAYS_PER_COMMON_YEAR);
  const occurrences: Occurrence[] = [];
  for (const entry of resolveOccasions(records)) {
    if (entry.contact.reminders_paused) continue;
    let occurrence = findNextOccurrence(entry, firstDate);
    while (occurrence && occurrence.date <= lastDate) {
      occurrences.push(occurrence);
      if (occurrence.date > lastRecurringDate) break;
      occurrence = findNextOccurrence(entry, addDays(occurrence.date, 1));
    }
  }
  return occurrences;
}

export function getOccasionReminder(
  occurrence: Occurrence,
  overridesById: OverridesById = new Map(),
): OccurrenceReminder {
  const { contact, occasion, date } = occurrence;
  const id = getReminderId("occasion", occasion.id, date);
  const status = overridesById.get(id)?.status === "done" ? "done" : "scheduled";
  return { type: "occasion", id, contact, date, status, occurrence };
}

function getGiftAlert(occurrence: Occurrence, overridesById: OverridesById): OccurrenceReminder {
  const { contact, occasion } = occurrence;
  const id = getReminderId("gift_search", occasion.id, occurrence.date);
  const override = overridesById.get(id);
  const alertDate = applySnooze(addDays(occurrence.date, -occasion.lead_days), override);
  const passesOccasion = alertDate > occurrence.date;
  const date = passesOccasion ? occurrence.date : alertDate;
  const status = override?.status ?? "scheduled";
  return { type: "gift_search", id, contact, date, status, occurrence };
}

function listDoneGiftAlerts(overrides: readonly ReminderOverride[]): GiftOccasion[] {
  return overrides
    .filter(({ id, status }) => status === "done" && id.startsWith("gift_search:"))
    .map(({ id }) => {
      const [, occasionId = null, occurrenceDate = null] = id.split(":");
      return { occasion_id: occasionId, occurrence_date: occurrenceDate };
    });
}

/** By date, then occasions before gift alerts before calls. Independent of the order of the records. */
export function compareReminders(first: Reminder, second: Reminder): number {
  return (
    compareStrings(first.date, second.date) ||
    TYPE_ORDER[first.type] - TYPE_ORDER[second.type] ||
    compareStrings(first.contact.name, second.contact.name) ||
    compareStrings(first.id, second.id)
  );
}

/**
 * The reminders due up to `horizonDays` after `today`, in no particular order. Those with a past
 * date are overdue calls, gift alerts for an upcoming occasion and occasions of the last three days.
 */
export function computeReminders(
  records: ReminderRecords,
  today: string,
  horizonDays: number = REMINDER_HORIZON_DAYS,
): Reminder[] {
  const lastDate = addDays(today, horizonDays);
  const overridesById = indexById(records.reminderOverrides);
  const hasGift = createOccurrenceMatcher(records.gifts.filter(isGiftArranged));
  const isGiftAlertDone = createOccurrenceMatcher(listDoneGiftAlerts(records.reminderOverrides));
  // An occasion beyond the horizon can have its gift alert within it.
  const occurrences = listOccurrences(
    records,
    addDays(today, -BELATED_DAYS),
    addDays(lastDate, MAX_LEAD_DAYS),
  );

  const reminders: Reminder[] = [];
  for (const occurrence of occurrences) {
    if (addDays(occurrence.date, -occurrence.occasion.lead_days) > lastDate) continue;
    const occasionReminder = getOccasionReminder(occurrence, overridesById);
    reminders.push(occasionReminder);
    const isUpcoming = occurrence.date >= today && occasionReminder.status !== "done";
    if (!isUpcoming || occurrence.occasion.lead_days === 0 || hasGift(occurrence)) continue;
    const giftAlert = getGiftAlert(occurrence, overridesById);
    reminders.push(isGiftAlertDone(occurrence) ? { ...giftAlert, status: "done" } : giftAlert);
  }
  for (const contact of records.contacts) {
    const call = getCallReminder(contact, overridesById, records.settings.timezone);
    if (call) reminders.push(call);
  }
  return reminders.filter(({ date }) => date <= lastDate);
}
