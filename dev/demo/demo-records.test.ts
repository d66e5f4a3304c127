import { expect, it } from "vitest";
import { buildDemoRecords } from "./demo-records";

it.each([
  { today: "2026-04-20", expected: { birth_year: 1990, birth_month: 5, birth_day: 12 } },
  { today: "2026-12-20", expected: { birth_year: 1991, birth_month: 1, birth_day: 11 } },
])("dates Anna's 36th birthday 22 days after $today", ({ today, expected }) => {
  const { contacts } = buildDemoRecords(today);

  expect(contacts.find(({ name }) => name === "Anna Berger")).toMatchObject(expected);
});

it("moves a birth date from 29 February to the 28th in a common birth year", () => {
  const { contacts } = buildDemoRecords("2028-02-24");

  const expected = { birth_year: 1998, birth_month: 2, birth_day: 28 };
  expect(contacts.find(({ name }) => name === "Lena Vogel")).toMatchObject(expected);
});

it("gives each contact with a birth date a birthday occasion of the same id", () => {
  const { contacts, occasions } = buildDemoRecords("2026-04-20");

  const expected = contacts.filter(({ birth_day }) => birth_day !== null).map(({ id }) => id);
  expect(occasions.filter(({ kind }) => kind === "birthday").map(({ id }) => id)).toEqual(expected);
});

it("links every gift but the home-made one to a demo product", () => {
  const { gifts } = buildDemoRecords("2026-04-20");

  expect(gifts.filter(({ product_id }) => product_id === null)).toMatchObject([
    { title: "Photo album of the Sylt holiday" },
  ]);
});
