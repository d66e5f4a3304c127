import { getBirthdayOccasion, isBirthdayOccasion } from "./birthdays";
import { compareStrings, indexById } from "./collections";
import { getNextRecurrence, getYear } from "./dates";
import {
  type Contact,
  type Draft,
  OCCASION_KINDS,
  type Occasion,
  type OccasionKind,
  type Records,
} from "./records";

const AGE_OF_MAJORITY = 18;

export type OccasionRecords = Pick<Records, "settings" | "contacts" | "occasions">;

export interface ContactOccasion {
  contact: Contact;
  /** A draft, because a birthday is derived from its contact and may have no stored record. */
  occasion: Draft<Occasion>;
}

/** An occasion on one particular date. */
export interface Occurrence extends ContactOccasion {
  date: string;
  /** The age or number of years reached on `date`. Null without a year and on the original date. */
  yearCount: number | null;
}

/** Every occasion with its contact. Read occasions through this: it makes birthdays follow the contact. */
export function resolveOccasions(records: OccasionRecords): ContactOccasion[] {
  const contactsById = indexById(records.contacts);
  const storedBirthdays = new Map<string, Occasion>();
  const resolved: ContactOccasion[] = [];
  for (const occasion of records.occasions) {
    const contact = contactsById.get(occasion.contact_id);
    if (isBirthdayOccasion(occasion)) storedBirthdays.set(occasion.id, occasion);
    else if (contact) resolved.push({ contact, occasion });
  }
  const defaultLeadDays = records.settings.default_lead_days;
  for (const contact of records.contacts) {
    const occasion = getBirthdayOccasion(contact, storedBirthdays.get(contact.id), defaultLeadDays);
    if (occasion) resolved.push({ contact, occasion });
  }
  return resolved;
}

/** The first occurrence on or after `fromDate`, or null when a one-time occasion has passed. */
export function findNextOccurrence(
  { contact, occasion }: ContactOccasion,
  fromDate: string,
): Occurrence | null {
  if (occasion.has_year) {
    if (occasion.date >= fromDate)
      return { contact, occasion, date: occasion.date, yearCount: null };
    if (!occasion.repeats_yearly) return null;
  }
  const date = getNextRecurrence(occasion.date, fromDate);
  const yearCount = occasion.has_year ? getYear(date) - getYear(occasion.date) : null;
  return { contact, occasion, date, yearCount };
}

function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.contact.name, second.contact.name) ||
    compareStrings(first.occasion.id, second.occasion.id)
  );
}

/**
 * One entry per occasion of `contact`: the upcoming ones by date, then the one-time occasions that
 * have passed, whose `date` is before `today`.
 */
export function listContactOccurrences(
  contact: Contact,
  { settings, occasions }: Pick<Records, "settings" | "occasions">,
  today: string,
): Occurrence[] {
  const upcoming: Occurrence[] = [];
  const passed: Occurrence[] = [];
  for (const entry of resolveOccasions({ settings, occasions, contacts: [contact] })) {
    const occurrence = findNextOccurrence(entry, today);
    if (occurrence) upcoming.push(occurrence);
    else passed.push({ ...entry, date: entry.occasion.date, yearCount: null });
  }
  return [...upcoming.sort(compareOccurrences), ...passed.sort(compareOccurrences).reverse()];
}

/** Contacts without an upcoming occasion have no entry. Includes paused contacts. */
export function getNextOccurrenceByContactId(
  records: OccasionRecords,
  today: string,
): Map<string, Occurrence> {
  const occurrencesByContactId = new Map<string, Occurrence>();
  for (const entry of resolveOccasions(records)) {
    const occurrence = findNextOccurrence(entry, today);
    const earliest = occurrencesByContactId.get(entry.contact.id);
    if (occurrence && (!earliest || compareOccurrences(occurrence, earliest) < 0)) {
      occurrencesByContactId.set(entry.contact.id, occurrence);
    }
  }
  return occurrencesByContactId;
}

/** The next occurrence of every occasion, by date. Leaves out paused contacts. */
export function listUpcomingOccurrences(records: OccasionRecords, today: string): Occurrence[] {
  return resolveOccasions(records)
    .filter(({ contact }) => !contact.reminders_paused)
    .flatMap((entry) => findNextOccurrence(entry, today) ?? [])
    .sort(compareOccurrences);
}

/** The 18th and every tenth birthday; every tenth and every 25th anniversary. */
export function isMilestone({ occasion, yearCount }: Occurrence): boolean {
  if (yearCount === null) return false;
  if (occasion.kind === "birthday") return yearCount === AGE_OF_MAJORITY || yearCount % 10 === 0;
  return occasion.kind === "anniversary" && (yearCount % 10 === 0 || yearCount % 25 === 0);
}

/** A contact has one birthday, and it keeps its kind. `occasion` is null for a new occasion. */
export function getSelectableOccasionKinds(
  contact: Contact,
  occasion: Draft<Occasion> | null,
): OccasionKind[] {
  if (occasion && isBirthdayOccasion(occasion)) return ["birthday"];
  return OCCASION_KINDS.filter((kind) => kind !== "birthday" || contact.birth_day === null);
}
