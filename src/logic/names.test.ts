import { SEEDED } from "@dev/arbitraries";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getInitials, getShortName } from "./names";

describe("getInitials", () => {
  it.each([
    ["Anna Berger", "AB"],
    ["Anna Maria von Berg", "AB"],
    ["Oma Hilde", "OH"],
    ["Dr. Karl Brandt", "KB"],
    ["J. Weber", "JW"],
    ["özlem", "Ö"],
    ["Anna (work)", "A"],
    ["(Anna)", "A"],
    ["🎉 Anna Berger", "AB"],
    [`🎉${"a".repeat(79)}`, "A"],
    ["𠮷田", "𠮷"],
    ["❤️", "❤️"],
    ["👩‍👩‍👧", "👩"],
    ["🇩🇪", "?"],
  ])("of %s are %s", (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });

  it("never splits a surrogate pair", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (name) => getInitials(name).isWellFormed()),
      SEEDED,
    );
  });
});

describe("getShortName", () => {
  it.each([
    ["Anna Berger", "Anna"],
    ["Hans-Peter Roth", "Hans-Peter"],
    ["🎉 Zoë Klein", "Zoë"],
  ])("shortens %s to %s", (name, expected) => {
    expect(getShortName(name)).toBe(expected);
  });

  it.each([
    "Oma Hilde",
    "Dr. Karl Brandt",
    "Dr Brandt",
    "Aunt May",
    "Frau Müller",
    "The Millers",
    "Anna & Tom Berger",
    "Annas Mutter",
    "J. R. Smith",
    "Berger, Anna",
    "Mama",
    "❤️",
  ])("keeps %s whole", (name) => {
    expect(getShortName(name)).toBe(name);
  });
});
