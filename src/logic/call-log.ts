import { buildLogCallEdits, buildMarkDoneEdits } from "./edits";
import type { Contact, Edit } from "./records";
import { computeReminders, type OccurrenceReminder, type ReminderRecords } from "./reminders";

interface CallLogPlan {
  /** The contact's `last_called_at` after the edits. */
  lastCallDate: string;
  /** The occasions of the call's date and the missed ones: the call counts as the greeting. */
  completedOccasions: OccurrenceReminder[];
  edits: Edit[];
}

/** What changes when the user confirms a call made on `callDate`. A later logged call is kept. */
export function planCallLog(
  contact: Contact,
  records: ReminderRecords,
  callDate: string,
): CallLogPlan {
  const loggedDate = contact.last_called_at;
  const lastCallDate = loggedDate !== null && loggedDate > callDate ? loggedDate : callDate;
  const completedOccasions = computeReminders({ ...records, contacts: [contact] }, callDate, 0)
    .filter((reminder) => reminder.type !== "call")
    .filter(({ type, status }) => type === "occasion" && status !== "done");
  const edits = [
    ...buildLogCallEdits(contact, lastCallDate),
    ...completedOccasions.flatMap((reminder) => buildMarkDoneEdits(reminder, callDate)),
  ];
  return { lastCallDate, completedOccasions, edits };
}
