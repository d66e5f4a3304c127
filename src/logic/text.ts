import { memoize } from "./collections";

// Control characters other than tab and line feed, and the invisible marks that pasted text carries.
// Joiners (U+200C, U+200D) stay, because emoji and some scripts need them.
const INVISIBLE_CHARACTERS =
  /(?![\t\n])[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
const NON_ASCII_CHARACTERS = /[\u0080-\uFFFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

// Characters that Unicode normalisation does not reduce to ASCII.
const ASCII_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  "’": "'",
};
const UMLAUT_DIGRAPHS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue" };

/** Trims `text` and removes control characters, keeping line breaks. */
export function cleanMultilineText(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim();
}

/** Trims `text`, removes control characters and reduces each run of white space to one space. */
export function cleanText(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, " ");
}

/** The length as the server counts it. `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const foldCharacter = memoize((character: string): string => {
  const baseCharacter = character.normalize("NFD").replace(COMBINING_ACCENTS, "");
  return ASCII_REPLACEMENTS[baseCharacter] ?? baseCharacter;
});

/** Lower case without accents, for searching and sorting. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_CHARACTERS, foldCharacter);
}

/** Like `foldText`, but spells umlauts as "ae", "oe" and "ue". */
export function foldTextWithDigraphs(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(
      NON_ASCII_CHARACTERS,
      (character) => UMLAUT_DIGRAPHS[character] ?? foldCharacter(character),
    );
}
