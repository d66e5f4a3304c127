import { groupBy } from "./collections";
import type { Contact, Relation } from "./records";

// A name containing one of these words describes a role or a group, so no single word can replace it.
const ROLE_WORDS = new Set(
  `oma omi opa opi uroma uropa großmutter großvater mama mami mutti mutter papa papi vati vater
  eltern schwiegermutter schwiegervater schwiegermama schwiegerpapa schwiegereltern schwager
  schwägerin tante onkel großtante großonkel patentante patenonkel patenkind pate patin cousin
  cousine nichte neffe bruder schwester sohn tochter enkel enkelin freund freundin nachbar nachbarin
  kollege kollegin chef chefin trainer trainerin pfarrer pfarrerin herr frau familie doktor
  grandma grandpa granny gran grandad granddad grandmother grandfather nana nan mum mummy mom mommy
  mother dad daddy father parents aunt auntie aunty uncle godmother godfather niece nephew brother
  sister daughter wife husband friend neighbour neighbor boss coach pastor baby family doctor
  professor dr prof mr mrs ms mx miss sir lady lord und and & +`.split(/\s+/),
);

// Articles, adjectives and surname particles: as a first word they are not a given name.
const LEADING_WORDS = new Set(
  `der die das mein meine unser unsere klein kleine kleiner große großer von van de
  the my our little big old great`.split(/\s+/),
);

const LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;
const EMOJI = /\p{Extended_Pictographic}\uFE0F?/u;
const PARENTHESIZED_TEXT = /\([^)]*\)/g;

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter((word) => LETTER_OR_DIGIT.test(word));
}

function getFirstLetter(word: string): string {
  return word.toUpperCase().match(LETTER_OR_DIGIT)?.[0] ?? "";
}

/** "Dr." and "Prof.", but not the initial "J.". */
function isAbbreviatedTitle(word: string): boolean {
  return /^[^.]{2,}\.$/.test(word);
}

/** One or two whole characters for an avatar: "AB" for "Anna Berger". */
export function getInitials(name: string): string {
  const nameWords = splitWords(name.replace(PARENTHESIZED_TEXT, " ")).filter(
    (word) => !isAbbreviatedTitle(word),
  );
  const [firstWord, ...otherWords] = nameWords.length > 0 ? nameWords : splitWords(name);
  if (firstWord === undefined) return name.match(EMOJI)?.[0] ?? "?";
  return getFirstLetter(firstWord) + getFirstLetter(otherWords.at(-1) ?? "");
}

function isGivenName(word: string): boolean {
  return /^\p{L}[\p{L}\p{M}-]+$/u.test(word) && !LEADING_WORDS.has(word.toLowerCase());
}

/** The given name where it is unmistakable ("Anna" for "Anna Berger"), else the whole name. */
export function getShortName(name: string): string {
  const lowerCaseWords = name.toLowerCase().split(/[\s.,]+/);
  if (lowerCaseWords.some((word) => ROLE_WORDS.has(word))) return name;
  const [firstWord = ""] = splitWords(name);
  return isGivenName(firstWord) ? firstWord : name;
}

/** Per contact the first that no other shares: the short name, the whole name, or that with the relation. */
export function getDistinctNameById(
  contacts: readonly Contact[],
  formatRelation: (relation: Relation) => string,
): Map<string, string> {
  const entries = contacts.map((contact) => ({ contact, shortName: getShortName(contact.name) }));
  const entriesByShortName = groupBy(entries, ({ shortName }) => shortName.toLowerCase());
  const contactsByName = groupBy(contacts, ({ name }) => name.toLowerCase());

  function getDistinctName({ name, relation }: Contact, shortName: string): string {
    if (entriesByShortName.get(shortName.toLowerCase())?.length === 1) return shortName;
    if (contactsByName.get(name.toLowerCase())?.length === 1) return name;
    return `${name} (${formatRelation(relation)})`;
  }

  return new Map(
    entries.map(({ contact, shortName }) => [contact.id, getDistinctName(contact, shortName)]),
  );
}
