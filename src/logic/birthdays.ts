import { formatDate, getOccurrenceInYear, getYear, parseDate } from "./dates";
import type { Contact, Draft, Occasion } from "./records";

/** The year stored in an occasion whose `has_year` is false. A leap year, so 29 February fits. */
export const PLACEHOLDER_YEAR = 2000;

export type BirthFields = Pick<Contact, "birth_day" | "birth_month" | "birth_year">;

/** Whether `occasion` is the one that its contact's birth fields own. */
export function isBirthdayOccasion(occasion: Pick<Occasion, "id" | "contact_id">): boolean {
  return occasion.id === occasion.contact_id;
}

/**
 * The contact's birth fields decide the date; `storedOccasion` adds only its title and lead days.
 * Returns `storedOccasion` itself when it agrees with the contact, and null without a birth date.
 */
export function getBirthdayOccasion(
  contact: BirthFields & Pick<Contact, "id">,
  storedOccasion: Draft<Occasion> | undefined,
  defaultLeadDays: number,
): Draft<Occasion> | null {
  const { birth_day: day, birth_month: month, birth_year: year } = contact;
  if (day === null || month === null) return null;
  const date = formatDate({ year: year ?? PLACEHOLDER_YEAR, month, day });
  const hasYear = year !== null;
  if (storedOccasion?.date === date && storedOccasion.has_year === hasYear) return storedOccasion;
  return {
    id: contact.id,
    contact_id: contact.id,
    kind: "birthday",
    title: storedOccasion?.title ?? "",
    date,
    has_year: hasYear,
    repeats_yearly: true,
    lead_days: storedOccasion?.lead_days ?? defaultLeadDays,
  };
}

export function getBirthFields(occasion: Pick<Occasion, "date" | "has_year"> | null): BirthFields {
  if (occasion === null) return { birth_day: null, birth_month: null, birth_year: null };
  const { year, month, day } = parseDate(occasion.date);
  return { birth_day: day, birth_month: month, birth_year: occasion.has_year ? year : null };
}

/** Null when the birth year is unknown. */
export function getBirthDate(contact: BirthFields): string | null {
  const { birth_day: day, birth_month: month, birth_year: year } = contact;
  return day === null || month === null || year === null ? null : formatDate({ year, month, day });
}

/** The completed years on `date`, or null when the birth year is unknown. */
export function getAgeOnDate(contact: BirthFields, date: string): number | null {
  const { birth_day: day, birth_month: month, birth_year: birthYear } = contact;
  if (day === null || month === null || birthYear === null) return null;
  const year = getYear(date);
  const isBeforeBirthday = date < getOccurrenceInYear({ month, day }, year);
  return Math.max(0, year - birthYear - (isBeforeBirthday ? 1 : 0));
}
