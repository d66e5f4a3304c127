import { type CleanedEntry, cleanEntries, type ImportProblem } from "./address-book-cleaning";
import {
  type AddressBookDate,
  type AddressBookEntry,
  convertToCalendarDate,
} from "./address-book-entry";
import {
  completeDate,
  createContactFinder,
  getContactBirthday,
  mergeDuplicateEntries,
} from "./address-book-matching";
import { sortByName } from "./alphabetical";
import { groupBy } from "./collections";
import { buildSaveContactEdits, createEmptyContact } from "./edits";
import { MAX_CONTACT_COUNT } from "./limits";
import type { OccasionRecords } from "./occasions";
import type { Contact, Draft, Edit, Occasion } from "./records";

export interface ImportCandidate extends CleanedEntry {
  /** "has_new_details" means that the person is a contact already, and the entry fills an empty field. */
  status: "new" | "has_new_details" | "imported";
}

const CANDIDATE_GROUPS = ["with_birthday", "without_birthday", "imported"] as const;

export type CandidateGroup = (typeof CANDIDATE_GROUPS)[number];

export interface ImportSummary {
  addedCount: number;
  /** Existing contacts that gained a value. */
  updatedCount: number;
  /** Selected people who were left out because the account reached `MAX_CONTACT_COUNT`. */
  overLimitCount: number;
  /** Whether an added or updated contact has a birthday or an anniversary. */
  hasDates: boolean;
  problems: { problem: ImportProblem; names: string[] }[];
}

export interface ImportPlan {
  edits: Edit[];
  summary: ImportSummary;
}

interface ImportOptions {
  /** Epoch milliseconds. */
  now: number;
  generateId: () => string;
}

const FILLABLE_FIELDS = ["birth_day", "birth_year", "phone", "address"] as const;

function fillEmptyFields(contact: Draft<Contact>, entry: CleanedEntry): Draft<Contact> {
  const birthday = completeDate(getContactBirthday(contact), entry.birthday);
  return {
    ...contact,
    name: contact.name || entry.name,
    birth_day: birthday?.day ?? null,
    birth_month: birthday?.month ?? null,
    birth_year: birthday?.year ?? null,
    phone: contact.phone ?? entry.phones[0] ?? null,
    address: contact.address ?? entry.address,
    address_book_id: contact.address_book_id ?? entry.id,
  };
}

function hasAnniversary(occasions: readonly Occasion[]): boolean {
  return occasions.some(({ kind }) => kind === "anniversary");
}

function hasNewDetails(
  entry: CleanedEntry,
  contact: Contact,
  occasions: readonly Occasion[],
): boolean {
  if (entry.anniversary && !hasAnniversary(occasions)) return true;
  const filledContact = fillEmptyFields(contact, entry);
  return FILLABLE_FIELDS.some((field) => filledContact[field] !== contact[field]);
}

export function getCandidateGroup({ status, birthday }: ImportCandidate): CandidateGroup {
  if (status === "imported") return "imported";
  return birthday ? "with_birthday" : "without_birthday";
}

function getGroupIndex(candidate: ImportCandidate): number {
  return CANDIDATE_GROUPS.indexOf(getCandidateGroup(candidate));
}

/**
 * One candidate per person: those with a birthday, then those without, then those that are already
 * imported, each group in alphabetical order.
 */
export function listImportCandidates(
  entries: readonly AddressBookEntry[],
  records: OccasionRecords,
  today: string,
): ImportCandidate[] {
  const findContact = createContactFinder(records.contacts);
  const occasionsByContactId = groupBy(records.occasions, (occasion) => occasion.contact_id);

  function getStatus(entry: CleanedEntry): ImportCandidate["status"] {
    const contact = findContact(entry);
    if (!contact) return "new";
    const occasions = occasionsByContactId.get(contact.id) ?? [];
    return hasNewDetails(entry, contact, occasions) ? "has_new_details" : "imported";
  }

  return sortByName(mergeDuplicateEntries(cleanEntries(entries, today)))
    .map((entry) => ({ ...entry, status: getStatus(entry) }))
    .sort((first, second) => getGroupIndex(first) - getGroupIndex(second));
}

function buildAnniversaryEdit(
  date: AddressBookDate,
  fields: Pick<Occasion, "id" | "contact_id" | "lead_days">,
): Edit {
  return {
    type: "occasion",
    record: {
      ...fields,
      kind: "anniversary",
      title: "",
      date: convertToCalendarDate(date),
      has_year: date.year !== null,
      repeats_yearly: true,
    },
  };
}

function summarizeProblems(entries: readonly CleanedEntry[]): ImportSummary["problems"] {
  const problems = new Set(entries.flatMap((entry) => entry.problems));
  return [...problems].map((problem) => ({
    problem,
    names: entries.filter((entry) => entry.problems.includes(problem)).map(({ name }) => name),
  }));
}

/**
 * Adds the selected people, and fills the empty fields of those who are contacts already. Matches
 * against `records` again, because a sync can change them while the user selects.
 */
export function planImport(
  selection: readonly ImportCandidate[],
  records: OccasionRecords,
  { now, generateId }: ImportOptions,
): ImportPlan {
  const { settings, contacts } = records;
  const occasionsByContactId = groupBy(records.occasions, (occasion) => occasion.contact_id);

  function buildEdits(contact: Draft<Contact>, entries: readonly CleanedEntry[]): Edit[] {
    const occasions = occasionsByContactId.get(contact.id) ?? [];
    const filledContact = entries.reduce(fillEmptyFields, contact);
    const edits = buildSaveContactEdits(filledContact, { settings, occasions });
    const anniversary = entries.find((entry) => entry.anniversary)?.anniversary;
    if (!anniversary || hasAnniversary(occasions)) return edits;
    const fields = {
      id: generateId(),
      contact_id: contact.id,
      lead_days: settings.default_lead_days,
    };
    return [...edits, buildAnniversaryEdit(anniversary, fields)];
  }

  const entriesByContact = groupBy(selection, createContactFinder(contacts));
  const newEntries = entriesByContact.get(undefined) ?? [];
  const remainingCapacity = Math.max(0, MAX_CONTACT_COUNT - contacts.length);
  const additions = newEntries.slice(0, remainingCapacity).map((entry) => ({
    contact: { ...createEmptyContact(generateId(), now), relation: "other" as const },
    entries: [entry],
  }));
  const updates = contacts.flatMap((contact) => {
    const occasions = occasionsByContactId.get(contact.id) ?? [];
    const entries = entriesByContact.get(contact) ?? [];
    return entries.some((entry) => hasNewDetails(entry, contact, occasions))
      ? { contact, entries }
      : [];
  });

  const changes = [...additions, ...updates];
  const importedEntries = changes.flatMap(({ entries }) => entries);
  return {
    edits: changes.flatMap(({ contact, entries }) => buildEdits(contact, entries)),
    summary: {
      addedCount: additions.length,
      updatedCount: updates.length,
      overLimitCount: newEntries.length - additions.length,
      hasDates: importedEntries.some((entry) => entry.birthday || entry.anniversary),
      problems: summarizeProblems(importedEntries),
    },
  };
}
