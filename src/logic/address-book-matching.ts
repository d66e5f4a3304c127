import type { CleanedEntry } from "./address-book-cleaning";
import type { AddressBookDate } from "./address-book-entry";
import { groupBy } from "./collections";
import { isSamePhoneNumber } from "./phone-numbers";
import type { Contact, Draft } from "./records";
import { foldText } from "./text";

type PersonalDetails = Pick<CleanedEntry, "birthday" | "phones">;

/** Equal for "Karl Müller", "Mueller, Karl" and "karl muller". */
function getNameKey(name: string): string {
  const words = foldText(name)
    .replace(/([aou])e/g, "$1")
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return words?.sort().join(" ") ?? name;
}

export function getContactBirthday(contact: Draft<Contact>): AddressBookDate | null {
  const { birth_day: day, birth_month: month, birth_year: year } = contact;
  return day === null || month === null ? null : { year, month, day };
}

/** A missing year equals any year. */
function isSameDate(first: AddressBookDate, second: AddressBookDate): boolean {
  const isSameYear = first.year === null || second.year === null || first.year === second.year;
  return isSameYear && first.month === second.month && first.day === second.day;
}

/** Returns `date`, with the whole date or its year taken from `other` where it is missing. */
export function completeDate(
  date: AddressBookDate | null,
  other: AddressBookDate | null,
): AddressBookDate | null {
  if (date === null || other === null) return date ?? other;
  return isSameDate(date, other) ? { ...date, year: date.year ?? other.year } : date;
}

// Birthdays take precedence, because a parent and a child can share a name and a landline.
function haveSameDetails(first: PersonalDetails, second: PersonalDetails): boolean {
  if (first.birthday && second.birthday) return isSameDate(first.birthday, second.birthday);
  return first.phones.some((phone) =>
    second.phones.some((other) => isSamePhoneNumber(phone, other)),
  );
}

function hasDetailsOf(contact: Contact, entry: CleanedEntry): boolean {
  const phones = contact.phone === null ? [] : [contact.phone];
  return haveSameDetails({ birthday: getContactBirthday(contact), phones }, entry);
}

function mergeEntries(first: CleanedEntry, second: CleanedEntry): CleanedEntry {
  return {
    ...first,
    birthday: completeDate(first.birthday, second.birthday),
    anniversary: completeDate(first.anniversary, second.anniversary),
    phones: [...first.phones, ...second.phones],
    address: first.address ?? second.address,
    problems: [...new Set([...first.problems, ...second.problems, "duplicate_merged" as const])],
  };
}

function addOrMergeEntry(
  distinctEntries: readonly CleanedEntry[],
  entry: CleanedEntry,
): CleanedEntry[] {
  const duplicate = distinctEntries.find((other) => haveSameDetails(other, entry));
  if (!duplicate) return [...distinctEntries, entry];
  // The merged entry has more details, so it can match another entry.
  const otherEntries = distinctEntries.filter((other) => other !== duplicate);
  return addOrMergeEntry(otherEntries, mergeEntries(duplicate, entry));
}

/** Combines entries that have the same name and the same birthday or phone number. */
export function mergeDuplicateEntries(entries: readonly CleanedEntry[]): CleanedEntry[] {
  const entriesByNameKey = groupBy(entries, ({ name }) => getNameKey(name));
  return [...entriesByNameKey.values()].flatMap((group) => group.reduce(addOrMergeEntry, []));
}

/**
 * Returns a function that finds an entry's contact. Two of three must be equal: the address-book id,
 * the name, and the birthday or phone number. Ids collide between phones, and people share names.
 */
export function createContactFinder(
  contacts: readonly Contact[],
): (entry: CleanedEntry) => Contact | undefined {
  const contactsByNameKey = groupBy(contacts, ({ name }) => getNameKey(name));
  const contactsByEntryId = groupBy(contacts, (contact) => contact.address_book_id);
  return (entry) => {
    const sameNameContacts = contactsByNameKey.get(getNameKey(entry.name)) ?? [];
    const sameIdContacts = contactsByEntryId.get(entry.id) ?? [];
    return (
      sameIdContacts.find((contact) => sameNameContacts.includes(contact)) ??
      [...sameIdContacts, ...sameNameContacts].find((contact) => hasDetailsOf(contact, entry))
    );
  };
}
