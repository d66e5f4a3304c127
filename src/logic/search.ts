import { sortByName } from "./alphabetical";
import { groupBy } from "./collections";
import type { Contact, Note } from "./records";
import { cleanText, foldText } from "./text";

const MAX_EXCERPT_PREFIX_LENGTH = 24;

interface SearchIndexEntry {
  contact: Contact;
  nameText: string;
  notes: { note: Note; text: string }[];
  /** The name and every note, so that one scan rejects a contact. */
  fullText: string;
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

function expandUmlauts(text: string): string {
  return text.replace(/[äöü]/gi, "$&e");
}

/** The searchable form of `text`, with each umlaut in both spellings. Compute it once per text. */
export function getSearchText(text: string): string {
  const composedText = text.normalize("NFC");
  const expandedText = expandUmlauts(composedText);
  return foldText(expandedText === composedText ? text : `${text}\n${expandedText}`);
}

export function parseSearchQuery(query: string): SearchTerm[] {
  return cleanText(query)
    .split(" ")
    .map((word) => ({ plain: foldText(word), expanded: foldText(expandUmlauts(word)) }));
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
  const notesByContactId = groupBy(
    notes.map((note) => ({ note, text: getSearchText(note.body) })),
    ({ note }) => note.contact_id,
  );
  return sortByName(contacts).map((contact) => {
    const nameText = getSearchText(contact.name);
    const contactNotes = notesByContactId.get(contact.id) ?? [];
    const fullText = [nameText, ...contactNotes.map(({ text }) => text)].join("\n");
    return { contact, nameText, notes: contactNotes, fullText };
  });
}

function findMatchedNote(
  { nameText, notes }: SearchIndexEntry,
  terms: readonly SearchTerm[],
): Note | null {
  const noteTerms = terms.filter((term) => !matchesTerm(nameText, term));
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
    } else if (matchesQuery(entry.fullText, terms)) {
      noteMatches.push({ contact: entry.contact, matchedNote: findMatchedNote(entry, terms) });
    }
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
