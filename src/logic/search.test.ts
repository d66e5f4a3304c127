import { SEEDED } from "@dev/arbitraries";
import { buildContact, buildNote } from "@dev/builders";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildSearchIndex, getNoteExcerpt, searchContacts } from "./search";
import { cleanText } from "./text";

function findsName(query, name) {
  return searchContacts(buildSearchIndex([buildContact({ name })], []), query).length === 1;
}

describe("names", () => {
  it.each([
    ["muller", "Eva Müller"],
    ["mueller", "Eva Müller"],
    ["müller", "Eva Mueller"],
    ["MÜLLER", "Eva Muller"],
    ["mueller", "Eva Mu\u0308ller"],
    ["zoe", "Zoë"],
    ["zoë", "Zoe"],
    ["özlem", "Özlem"],
    ["strauss", "Strauß"],
    ["yilmaz", "Yılmaz"],
    ["o’neil", "O'Neil"],
    [" berger  anna ", "Anna Berger"],
    ["", "Anna Berger"],
  ])("%j finds %s", (query, name) => {
    expect(findsName(query, name)).toBe(true);
  });

  it.each(["jonas", "anna roth", ".*"])("%j does not find Anna Berger", (query) => {
    expect(findsName(query, "Anna Berger")).toBe(false);
  });

  it("finds every name by itself", () => {
    const nameArbitrary = fc.string({ unit: "grapheme" }).map(cleanText);
    fc.assert(
      fc.property(nameArbitrary, (name) => findsName(name, name)),
      SEEDED,
    );
  });
});

describe("notes", () => {
  const anna = buildContact({ name: "Anna" });
  const matteo = buildContact({ name: "Matteo" });
  const classNote = buildNote({ contact_id: anna.id, body: "Yoga on Mondays" });
  const matNote = buildNote({ contact_id: anna.id, body: "Wants a yoga mat" });
  const index = buildSearchIndex([matteo, anna], [classNote, matNote]);

  it("lists name matches before note matches", () => {
    expect(searchContacts(index, "mat")).toEqual([
      { contact: matteo, matchedNote: null },
      { contact: anna, matchedNote: matNote },
    ]);
  });

  it("keeps the notes apart when one contains a NUL character", () => {
    const notes = [{ ...classNote, body: "Yoga\0on Mondays" }, matNote];

    const actual = searchContacts(buildSearchIndex([anna], notes), "wants");

    expect(actual).toEqual([{ contact: anna, matchedNote: matNote }]);
  });

  it("finds words that are spread over several notes", () => {
    expect(searchContacts(index, "mondays wants")).toEqual([
      { contact: anna, matchedNote: classNote },
    ]);
  });

  it("returns the note that contains every word missing from the name", () => {
    expect(searchContacts(index, "anna yoga mat")).toEqual([
      { contact: anna, matchedNote: matNote },
    ]);
  });
});

describe("getNoteExcerpt", () => {
  it("splits the note around the matching word", () => {
    expect(getNoteExcerpt("Mag\ngrünen Tee", "Anna", "gruen")).toEqual({
      prefix: "Mag ",
      match: "grünen",
      suffix: " Tee",
    });
  });

  it.each([
    ["She said that she would love a good head torch", "… would love a good head "],
    ["Eine Kaffeemaschinenentkalkung, torch", "… "],
  ])("starts shortly before the late match in %j", (body, expected) => {
    expect(getNoteExcerpt(body, "Anna", "torch").prefix).toBe(expected);
  });

  it("skips the words of the query that match the name", () => {
    expect(getNoteExcerpt("Anna wants a torch", "Anna Berger", "anna torch").match).toBe("torch");
  });
});
