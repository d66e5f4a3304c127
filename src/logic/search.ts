import { sortByName } from "./alphabetical";
import { groupBy, memoize } from "./collections";
import type { Contact, Note } from "./records";
import { cleanText, foldText, foldTextWithDigraphs } from "./text";

const MAX_EXCERPT_PREFIX_LENGTH = 24;

interface SearchIndexEntry {
  contact: Contact;
  nameText: string;
  notes: readonly Note[];
}

export type SearchIndex = readonly SearchIndexEntry[];

export interface SearchResult {
  contact: Contact;
  /** The note to show as the reason for the match. Null when the name alone matches. */
  matchedNote: Note | null;
}

/** Concatenated, the three parts give the excerpt. `match` is a whole word. */
interface NoteExcerpt {
  prefix: string;
  match: string;
  suffix: string;
}

/** One word of a query, folded with its umlauts as "u" and as "ue". */
interface SearchTerm {
  plain: string;
  expanded: string;
}

/** The searchable form of `text`, with each umlaut in both spellings. Compute it once per text. */
export function getSearchText(text: string): string {
  const plainText = foldText(text);
  const expandedText = foldTextWithDigraphs(text);
  return expandedText === plainText ? plainText : `${plainText}\n${expandedText}`;
}

// An edit replaces only its own record, so every other text stays cached.
const getNameText = memoize(({ name }: Contact): string => getSearchText(name), new WeakMap());
const getNoteText = memoize(({ body }: Note): string => getSearchText(body), new WeakMap());

export function parseSearchQuery(query: string): SearchTerm[] {
  return cleanText(query)
    .split(" ")
    .map((word) => ({ plain: foldText(word), expanded: foldTextWithDigraphs(word) }));
}

function matchesTerm(searchText: string, term: SearchTerm): boolean {
  return searchText.includes(term.plain) || searchText.includes(term.expanded);
}

/** Whether `searchText` (from `getSearchText`) contains every term. An empty query matches all. */
export function matchesQuery(searchText: string, terms: readonly SearchTerm[]): boolean {
  return terms.every((term) => matchesTerm(searchText, term));
}

/** Build once per change of the records, not per keystroke. */
export function buildSearchIndex(
  contacts: readonly Contact[],
  notes: readonly Note[],
): SearchIndex {
  const notesByContactId = groupBy(notes, (note) => note.contact_id);
  return sortByName(contacts).map((contact) => ({
    contact,
    nameText: getNameText(contact),
    notes: notesByContactId.get(contact.id) ?? [],
  }));
}

/** Null unless the notes contain every term that the name lacks. Prefers a note with all of them. */
function findMatchedNote(
  { nameText, notes }: SearchIndexEntry,
  terms: readonly SearchTerm[],
): Note | null {
  const noteTerms = terms.filter((term) => !matchesTerm(nameText, term));
  if (!matchesQuery(notes.map(getNoteText).join("\n"), noteTerms)) return null;
  return (
    notes.find((note) => matchesQuery(getNoteText(note), noteTerms)) ??
    notes.find((note) => noteTerms.some((term) => matchesTerm(getNoteText(note), term))) ??
    null
  );
}

/** Contacts whose name and notes contain every word of `query`: name matches first, each alphabetical. */
export function searchContacts(index: SearchIndex, query: string): SearchResult[] {
  const terms = parseSearchQuery(query);
  const nameMatches: SearchResult[] = [];
  const noteMatches: SearchResult[] = [];
  for (const entry of index) {
    if (matchesQuery(entry.nameText, terms)) {
      nameMatches.push({ contact: entry.contact, matchedNote: null });
      continue;
    }
    const matchedNote = findMatchedNote(entry, terms);
    if (matchedNote) noteMatches.push({ contact: entry.contact, matchedNote });
  }
  return [...nameMatches, ...noteMatches];
}

/** Keeps the last whole words of `prefix`, which ends in a space. */
function shortenPrefix(prefix: string): string {
  const excessLength = prefix.length - MAX_EXCERPT_PREFIX_LENGTH;
  return excessLength > 0 ? `…${prefix.slice(prefix.indexOf(" ", excessLength))}` : prefix;
}

/** `body` on one line, from shortly before its first word that matches `query` where `name` does not. */
export function getNoteExcerpt(body: string, name: string, query: string): NoteExcerpt {
  const nameText = getSearchText(name);
  const terms = parseSearchQuery(query).filter((term) => !matchesTerm(nameText, term));
  const words = cleanText(body).split(" ");
  const matchIndex = words.findIndex((word) =>
    terms.some((term) => matchesTerm(getSearchText(word), term)),
  );
  return {
    prefix: shortenPrefix([...words.slice(0, matchIndex), ""].join(" ")),
    match: words[matchIndex] ?? "",
    suffix: ["", ...words.slice(matchIndex + 1)].join(" "),
  };
}
