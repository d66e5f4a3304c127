import { expect, it } from "vitest";
import { getAlphabeticalSections, sortByName } from "./alphabetical";

function buildItems(...names) {
  return names.map((name) => ({ name }));
}

it("sorts without regard to case and accents", () => {
  expect(sortByName(buildItems("Zoe", "Özlem", "otto", "Paul"))).toEqual(
    buildItems("otto", "Özlem", "Paul", "Zoe"),
  );
});

it.each([
  ["Özlem", "O"],
  ["Łukasz", "L"],
  ["🎉 Anna", "A"],
  ["Ольга", "О"],
  ["1. FC Köln", "#"],
  ["❤️", "#"],
])("puts %s in section %s", (name, expected) => {
  expect(getAlphabeticalSections(buildItems(name))[0].title).toBe(expected);
});

it("orders the sections alphabetically with # last", () => {
  expect(getAlphabeticalSections(buildItems("4b", "Zoe", "Özlem", "otto"))).toEqual([
    { title: "O", data: buildItems("otto", "Özlem") },
    { title: "Z", data: buildItems("Zoe") },
    { title: "#", data: buildItems("4b") },
  ]);
});
