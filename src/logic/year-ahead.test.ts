import { instantArbitrary, recordsArbitrary, SEEDED } from "@dev/arbitraries";
import { buildContact, buildRecords } from "@dev/builders";
import fc from "fast-check";
import { expect, it } from "vitest";
import { getLocalDate } from "./dates";
import { getYearAhead } from "./year-ahead";

const TODAY = "2026-04-20";

it("returns twelve months from the current one", () => {
  const startDates = getYearAhead(buildRecords(), TODAY).map(({ startDate }) => startDate);
  expect([startDates.length, startDates[0], startDates.at(-1)]).toEqual([
    12,
    "2026-04-01",
    "2027-03-01",
  ]);
});

it("adds a thirteenth month for an occasion that passed this month", () => {
  const records = buildRecords({ contacts: [buildContact({ birth_day: 5, birth_month: 4 })] });
  expect(getYearAhead(records, TODAY)[12].occurrences).toMatchObject([{ date: "2027-04-05" }]);
});

it("leaves out paused contacts", () => {
  const contact = buildContact({ birth_day: 12, birth_month: 5, reminders_paused: true });
  const months = getYearAhead(buildRecords({ contacts: [contact] }), TODAY);
  expect(months.flatMap(({ occurrences }) => occurrences)).toEqual([]);
});

it("contains every yearly occasion once", () => {
  const property = fc.property(recordsArbitrary, instantArbitrary, (records, now) => {
    const months = getYearAhead(records, getLocalDate(now, "UTC"));
    const expectedCount = records.contacts.length + records.occasions.length;
    expect(months.flatMap(({ occurrences }) => occurrences)).toHaveLength(expectedCount);
  });
  fc.assert(property, SEEDED);
});
