import { getBirthdayOccasion, getBirthFields, isBirthdayOccasion } from "./birthdays";
import { type CallRecords, getCallCycle } from "./calls";
import { addDays } from "./dates";
import type { ContactFields } from "./form-schemas";
import type { Contact, DeletableRecordType, Draft, Edit, Occasion, Records } from "./records";
import type { Reminder } from "./reminders";

const SNOOZE_DAYS = [1, 3] as const;

export type SnoozeDays = (typeof SNOOZE_DAYS)[number];

export const EMPTY_CONTACT_FIELDS: ContactFields = {
  name: "",
  relation: "friend",
  ...getBirthFields(null),
  interests: [],
  call_frequency_days: null,
  address: null,
  phone: null,
};

function buildTombstoneEdit(recordType: DeletableRecordType, id: string): Edit {
  return { type: "tombstone", record: { record_type: recordType, id } };
}

/** A contact's tombstone also deletes its other records. See `buildDeleteOccasionEdits` for occasions. */
export function buildDeleteEdits(
  recordType: Exclude<DeletableRecordType, "occasion">,
  id: string,
): Edit[] {
  return [buildTombstoneEdit(recordType, id)];
}

/** The defaults of a contact created at `now` (epoch milliseconds). Spread the entered fields over it. */
export function createEmptyContact(id: string, now: number): Draft<Contact> {
  return {
    id,
    ...EMPTY_CONTACT_FIELDS,
    last_called_at: null,
    address_book_id: null,
    reminders_paused: false,
    created_at: new Date(now).toISOString(),
  };
}

/** Saves `contact`, and creates, updates or deletes its birthday occasion where that differs. */
export function buildSaveContactEdits(
  contact: Draft<Contact>,
  { settings, occasions }: Pick<Records, "settings" | "occasions">,
): Edit[] {
  const edits: Edit[] = [{ type: "contact", record: contact }];
  const storedBirthday = occasions.find(({ id }) => id === contact.id);
  const birthday = getBirthdayOccasion(contact, storedBirthday, settings.default_lead_days);
  if (birthday && birthday !== storedBirthday) edits.push({ type: "occasion", record: birthday });
  if (!birthday && storedBirthday) edits.push(buildTombstoneEdit("occasion", contact.id));
  return edits;
}

function buildSaveBirthdayEdits(contact: Contact, occasion: Draft<Occasion>): Edit[] {
  const occasionEdit: Edit = {
    type: "occasion",
    record: { ...occasion, id: contact.id, kind: "birthday", repeats_yearly: true },
  };
  const birthFields = getBirthFields(occasion);
  const isDateUnchanged =
    birthFields.birth_day === contact.birth_day &&
    birthFields.birth_month === contact.birth_month &&
    birthFields.birth_year === contact.birth_year;
  if (isDateUnchanged) return [occasionEdit];
  return [{ type: "contact", record: { ...contact, ...birthFields } }, occasionEdit];
}

/**
 * Saving the birthday updates `contact`. When the contact has none, an occasion of that kind
 * becomes its birthday and moves to the contact's id, with its gifts.
 */
export function buildSaveOccasionEdits(
  contact: Contact,
  occasion: Draft<Occasion>,
  { occasions, gifts }: Pick<Records, "occasions" | "gifts">,
): Edit[] {
  if (isBirthdayOccasion(occasion)) return buildSaveBirthdayEdits(contact, occasion);
  const becomesBirthday = occasion.kind === "birthday" && contact.birth_day === null;
  if (!becomesBirthday) return [{ type: "occasion", record: occasion }];

  const edits = buildSaveBirthdayEdits(contact, occasion);
  const isStored = occasions.some(({ id }) => id === occasion.id);
  if (!isStored) return edits;
  const giftEdits = gifts
    .filter((gift) => gift.occasion_id === occasion.id)
    .map((gift): Edit => ({ type: "gift", record: { ...gift, occasion_id: contact.id } }));
  return [...edits, ...giftEdits, buildTombstoneEdit("occasion", occasion.id)];
}

/** Deleting the birthday also clears the birth fields of `contact`. */
export function buildDeleteOccasionEdits(contact: Contact, occasionId: string): Edit[] {
  const tombstoneEdit = buildTombstoneEdit("occasion", occasionId);
  if (occasionId !== contact.id) return [tombstoneEdit];
  return [{ type: "contact", record: { ...contact, ...getBirthFields(null) } }, tombstoneEdit];
}

/** "Called today", or a correction of the last call's date. */
export function buildLogCallEdits(contact: Contact, date: string): Edit[] {
  return [{ type: "contact", record: { ...contact, last_called_at: date } }];
}

/** The snoozes, counted from `today`, that delay `reminder` without passing its occasion. */
export function getSnoozeOptions(reminder: Reminder, today: string): SnoozeDays[] {
  if (reminder.type === "occasion") return [];
  return SNOOZE_DAYS.filter((dayCount) => {
    const date = addDays(today, dayCount);
    return date > reminder.date && (reminder.type === "call" || date <= reminder.occurrence.date);
  });
}

export function buildSnoozeEdits(reminder: Reminder, dayCount: number, today: string): Edit[] {
  const { id, contact } = reminder;
  const snoozedUntil = addDays(today, dayCount);
  return [
    {
      type: "reminder_override",
      record: { id, contact_id: contact.id, status: "snoozed", snoozed_until: snoozedUntil },
    },
  ];
}

/** A call is done by logging it on `today`, which starts its next cycle. */
export function buildMarkDoneEdits({ type, id, contact }: Reminder, today: string): Edit[] {
  if (type === "call") return buildLogCallEdits(contact, today);
  return [
    {
      type: "reminder_override",
      record: { id, contact_id: contact.id, status: "done", snoozed_until: null },
    },
  ];
}

export function buildPauseEdits(contact: Contact): Edit[] {
  return [{ type: "contact", record: { ...contact, reminders_paused: true } }];
}

/** An overdue call is snoozed for one interval, so that `last_called_at` stays true. */
export function buildResumeEdits(contact: Contact, records: CallRecords, today: string): Edit[] {
  const resumedContact = { ...contact, reminders_paused: false };
  const contactEdit: Edit = { type: "contact", record: resumedContact };
  const cycle = getCallCycle(resumedContact, records, today);
  if (cycle?.status !== "overdue") return [contactEdit];
  return [contactEdit, ...buildSnoozeEdits(cycle.reminder, cycle.intervalDays, today)];
}
