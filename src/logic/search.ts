import { sortByName } from "./alphabetical";
import { groupBy } from "./collections";
import type { Contact, Note } from "./records";
import { cleanText, foldText, foldTextWithDigraphs } from "./text";

const MAX_EXCERPT_PREFIX_LENGTH = 24;
const TEXT_SEPARATOR = "\0";

interface SearchIndexEntry {
  contact: Contact;
  nameText: string;
  notes: { note: Note; text: string }[];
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

/** Folds `texts` as one string, because a call costs more than a short text does. */
function getSearchTexts(texts: readonly string[]): string[] {
  const joinedText = texts.map((text) => text.replaceAll(TEXT_SEPARATOR, " ")).join(TEXT_SEPARATOR);
  const plainTexts = foldText(joinedText).split(TEXT_SEPARATOR);
  const expandedTexts = foldTextWithDigraphs(joinedText).split(TEXT_SEPARATOR);
  return plainTexts.map((text, index) =>
    text === expandedTexts[index] ? text : `${text}\n${expandedTexts[index]}`,
  );
}

/** The searchable form of `text`, with each umlaut in both spellings. Compute it once per text. */
export function getSearchText(text: string): string {
  return getSearchTexts([text]).join("");
}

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
  const noteTexts = getSearchTexts(notes.map(({ body }) => body));
  const notesByContactId = groupBy(
    notes.map((note, index) => ({ note, text: noteTexts[index] ?? "" })),
    ({ note }) => note.contact_id,
  );
  const sortedContacts = sortByName(contacts);
  const nameTexts = getSearchTexts(sortedContacts.map(({ name }) => name));
  return sortedContacts.map((contact, index) => ({
    contact,
    nameText: nameTexts[index] ?? "",
    notes: notesByContactId.get(contact.id) ?? [],
  }));
}

/** Null unless the notes contain every term that the name lacks. Prefers a note with all of them. */
function findMatchedNote(
  { nameText, notes }: SearchIndexEntry,
  terms: readonly SearchTerm[],
): Note | null {
  const noteTerms = terms.filter((term) => !matchesTerm(nameText, term));
  if (!noteTerms.every((term) => notes.some(({ text }) => matchesTerm(text, term)))) return null;
  const match =
    notes.find(({ text }) => matchesQuery(text, noteTerms)) ??
    notes.find(({ text }) => noteTerms.some((term) => matchesTerm(text, term)));
  return match?.note ?? null;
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
