import type { AddressBookDate, AddressBookEntry } from "./address-book-entry";
import { getYear } from "./dates";
import { createOccasionSchema } from "./form-schemas";
import { MAX_AGE, MAX_NAME_LENGTH } from "./limits";
import type { Address, OccasionKind } from "./records";
import { cleanText } from "./text";
import { addressSchema, phoneSchema } from "./text-schemas";

/** A way in which the import departs from an entry. With "year_invalid", day and month remain. */
export type ImportProblem =
  | "date_unreadable"
  | "year_invalid"
  | "name_shortened"
  | "phone_invalid"
  | "address_invalid"
  | "duplicate_merged";

/** An entry whose values all pass the contact and occasion forms. */
export interface CleanedEntry extends Omit<AddressBookEntry, "hasUnreadableDate"> {
  problems: readonly ImportProblem[];
}

type DateValidator = (date: AddressBookDate) => boolean;

function createDateValidator(kind: OccasionKind, today: string): DateValidator {
  const schema = createOccasionSchema(today);
  // Some address books store 1900 for an unknown year, which the form would accept.
  const minYear = getYear(today) - MAX_AGE;
  return ({ year, month, day }) => {
    if (year !== null && year < minYear) return false;
    const dateValues = { monthDay: { month, day }, year: String(year ?? "") };
    return schema.safeParse({ ...dateValues, kind, title: "", repeats_yearly: true, lead_days: 0 })
      .success;
  };
}

function cleanDate(date: AddressBookDate | null, isValid: DateValidator): AddressBookDate | null {
  if (date === null) return null;
  return [date, { ...date, year: null }].find(isValid) ?? null;
}

function cleanName(name: string): string {
  const codePoints = Array.from(cleanText(name));
  if (codePoints.length <= MAX_NAME_LENGTH) return codePoints.join("");
  const prefix = codePoints.slice(0, MAX_NAME_LENGTH - 1).join("");
  return `${prefix.trimEnd()}…`;
}

function cleanAddress(address: Address | null): Address | null {
  if (address === null) return null;
  const street = address.street.trim().replace(/,?\s*\n/g, ", ");
  return addressSchema.safeParse({ ...address, street }).data ?? null;
}

function listProblems(
  entry: AddressBookEntry,
  cleaned: Omit<CleanedEntry, "problems">,
): ImportProblem[] {
  const problems = new Set<ImportProblem>();
  if (entry.hasUnreadableDate) problems.add("date_unreadable");
  for (const field of ["birthday", "anniversary"] as const) {
    if (entry[field] && !cleaned[field]) problems.add("date_unreadable");
    else if (entry[field]?.year !== cleaned[field]?.year) problems.add("year_invalid");
  }
  if (cleanText(entry.name) !== cleaned.name) problems.add("name_shortened");
  if (entry.phones.length > 0 && cleaned.phones.length === 0) problems.add("phone_invalid");
  if (entry.address && !cleaned.address) problems.add("address_invalid");
  return [...problems];
}

/** Removes each invalid value and keeps the rest of its entry. Omits entries without a name. */
export function cleanEntries(entries: readonly AddressBookEntry[], today: string): CleanedEntry[] {
  const isValidBirthday = createDateValidator("birthday", today);
  const isValidAnniversary = createDateValidator("anniversary", today);
  return entries.flatMap((entry) => {
    const cleaned = {
      id: entry.id,
      name: cleanName(entry.name),
      birthday: cleanDate(entry.birthday, isValidBirthday),
      anniversary: cleanDate(entry.anniversary, isValidAnniversary),
      phones: entry.phones.flatMap((phone) => phoneSchema.safeParse(phone).data ?? []),
      address: cleanAddress(entry.address),
    };
    return cleaned.name === "" ? [] : { ...cleaned, problems: listProblems(entry, cleaned) };
  });
}
