import { expect, it } from "vitest";
import { getAgeOnDate, getBirthFields } from "./birthdays";

it.each([
  ["1990-05-12", "2026-05-11", 35],
  ["1990-05-12", "2026-05-12", 36],
  ["2000-02-29", "2027-02-28", 27],
  ["2000-02-29", "2028-02-28", 27],
  ["2026-03-01", "2026-04-20", 0],
])("a person born %s is on %s aged %i", (birthDate, date, expected) => {
  expect(getAgeOnDate(getBirthFields({ date: birthDate, has_year: true }), date)).toBe(expected);
});

it("returns no age without a birth year", () => {
  expect(
    getAgeOnDate({ birth_day: 29, birth_month: 2, birth_year: null }, "2027-01-08"),
  ).toBeNull();
});
