import { expect, it } from "vitest";
import { de } from "./de";
import { en } from "./en";

const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/g;
// English grammar needs these inflected forms of values that German uses unchanged.
const BASE_FORMS = { "{{possessive}}": "{{name}}", "{{lowerCaseInterest}}": "{{interest}}" };

function flattenTexts(translations, prefix = "") {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(key, text) {
  const placeholders = (text.match(PLACEHOLDER_PATTERN) ?? []).map(
    (placeholder) => BASE_FORMS[placeholder] ?? placeholder,
  );
  // A singular text may spell out its count.
  if (key.endsWith("_one")) placeholders.push("{{count}}");
  return [...new Set(placeholders)].sort();
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTexts(translations).map(([key, text]) => [key, listPlaceholders(key, text)]),
  );
}

it("has the same placeholders in the German and the English text of each key", () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});
