import { buildContact, buildProduct, buildRecords } from "@dev/builders";
import { describe, expect, it } from "vitest";
import {
  getPrefilledFilters,
  getProductQuery,
  getSimilarSearch,
  listFitReasons,
  UNLIMITED_BUDGET,
} from "./gift-search";
import { getRecipient } from "./gifts";

const BUDGET = { minCents: 2000, maxCents: 5000 };
const NO_FILTERS = getPrefilledFilters(null, UNLIMITED_BUDGET);
const anna = buildContact({
  birth_day: 12,
  birth_month: 5,
  birth_year: 1990,
  interests: ["hiking", "reading"],
});

function prefillFilters(contact) {
  return getPrefilledFilters(getRecipient(contact, buildRecords(), "2026-04-20"), BUDGET);
}

describe("getPrefilledFilters", () => {
  it("takes the contact's interests", () => {
    expect(prefillFilters(anna).interests).toEqual(["hiking", "reading"]);
  });

  it.each([
    [1990, 36],
    [null, null],
    [1900, 120],
  ])("maps the birth year %s to the age %s", (birth_year, expected) => {
    expect(prefillFilters({ ...anna, birth_year }).age).toBe(expected);
  });
});

describe("getSimilarSearch", () => {
  it("replaces only the interests and the category", () => {
    const search = { id: "search-id", filters: prefillFilters(anna) };

    const actual = getSimilarSearch(
      search,
      buildProduct({ interests: ["tea"], category: "kitchen" }),
    );

    expect(actual).toEqual({
      id: "search-id",
      filters: { ...search.filters, interests: ["tea"], category: "kitchen" },
    });
  });
});

describe("getProductQuery", () => {
  it("sends the age 0", () => {
    expect(getProductQuery({ id: "", filters: { ...NO_FILTERS, age: 0 } }).age).toBe(0);
  });

  it.each([
    ["books", true, true],
    ["books", false, false],
    [null, true, false],
  ])(
    "maps the category %s with isCategoryOnly %s to only_category %s",
    (category, isCategoryOnly, expected) => {
      const filters = { ...NO_FILTERS, category, isCategoryOnly };

      expect(getProductQuery({ id: "", filters }).only_category).toBe(expected);
    },
  );
});

describe("listFitReasons", () => {
  it("names only the shared interests when there are any", () => {
    const product = buildProduct({ interests: ["camping", "hiking"] });

    expect(listFitReasons(product, NO_FILTERS, anna)).toEqual([
      { type: "contactInterest", interest: "hiking" },
    ]);
  });

  it("does not attribute a filter's interest to the contact", () => {
    const filters = { ...NO_FILTERS, interests: ["tea"] };

    const actual = listFitReasons(buildProduct({ interests: ["tea"] }), filters, anna);

    expect(actual).toEqual([{ type: "productInterest", interest: "tea" }]);
  });

  it.each([
    [{}, ["age", "budget"]],
    [{ max_age: 17 }, ["budget"]],
    [{ price_cents: 5001 }, ["age"]],
    [{ price_cents: 1999 }, ["age"]],
  ])("checks the age and the budget of the product %j", (fields, expected) => {
    const product = buildProduct({ interests: [], ...fields });

    const actual = listFitReasons(product, prefillFilters(anna), anna).map(({ type }) => type);

    expect(actual).toEqual(expected);
  });
});
