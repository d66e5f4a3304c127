import { buildContact, buildOccasion, buildRecords } from "@dev/builders";
import { describe, expect, it } from "vitest";
import {
  findNextOccurrence,
  getNextOccurrenceByContactId,
  getSelectableOccasionKinds,
  isMilestone,
  listContactOccurrences,
  resolveOccasions,
} from "./occasions";

const TODAY = "2026-04-20";
const contact = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const birthday = buildOccasion({
  id: contact.id,
  contact_id: contact.id,
  kind: "birthday",
  date: "1990-05-12",
  lead_days: 30,
});

describe("resolveOccasions", () => {
  it("derives the birthday when its record is missing", () => {
    const [{ occasion }] = resolveOccasions(buildRecords({ contacts: [contact] }));
    expect(occasion).toMatchObject({ id: contact.id, date: "1990-05-12", lead_days: 14 });
  });

  it("takes the contact's date and the record's lead days when the two differ", () => {
    const records = buildRecords({
      contacts: [{ ...contact, birth_day: 13 }],
      occasions: [birthday],
    });
    expect(resolveOccasions(records)).toMatchObject([
      { occasion: { date: "1990-05-13", lead_days: 30 } },
    ]);
  });

  it("ignores a birthday record whose contact has no birth date", () => {
    const records = buildRecords({
      contacts: [buildContact({ id: contact.id })],
      occasions: [birthday],
    });
    expect(resolveOccasions(records)).toEqual([]);
  });
});

describe("findNextOccurrence", () => {
  it.each([
    ["the years reached on the date", { date: "1990-05-12" }, "2026-05-12", 36],
    ["28 February for a leap day", { date: "2000-02-29" }, "2027-02-28", 27],
    ["no years without a year", { date: "2000-02-29", has_year: false }, "2027-02-28", null],
    ["the start of a yearly occasion in the future", { date: "2028-06-01" }, "2028-06-01", null],
    ["a one-time occasion on its day", { date: TODAY, repeats_yearly: false }, TODAY, null],
  ])("returns %s", (_, fields, date, yearCount) => {
    const occasion = buildOccasion({ contact_id: contact.id, ...fields });
    expect(findNextOccurrence({ contact, occasion }, TODAY)).toMatchObject({ date, yearCount });
  });

  it("returns null for a one-time occasion that has passed", () => {
    const occasion = buildOccasion({ contact_id: contact.id, repeats_yearly: false });
    expect(findNextOccurrence({ contact, occasion }, TODAY)).toBeNull();
  });
});

describe("a contact with several occasions", () => {
  const records = buildRecords({
    contacts: [contact],
    occasions: [
      buildOccasion({ contact_id: contact.id, date: "2025-07-01", repeats_yearly: false }),
      buildOccasion({ contact_id: contact.id, date: "2016-08-08" }),
      buildOccasion({ contact_id: "another-contact", date: "2016-04-21" }),
    ],
  });

  it("lists upcoming occasions by date before passed ones", () => {
    const dates = listContactOccurrences(contact, records, TODAY).map(({ date }) => date);
    expect(dates).toEqual(["2026-05-12", "2026-08-08", "2025-07-01"]);
  });

  it("has the earliest as its next occurrence", () => {
    expect(getNextOccurrenceByContactId(records, TODAY).get(contact.id).date).toBe("2026-05-12");
  });
});

it.each([
  ["birthday", 18, true],
  ["birthday", 40, true],
  ["birthday", 25, false],
  ["birthday", null, false],
  ["anniversary", 10, true],
  ["anniversary", 25, true],
  ["anniversary", 50, true],
  ["anniversary", 18, false],
  ["name_day", 10, false],
])("isMilestone for %s number %s is %s", (kind, yearCount, expected) => {
  expect(isMilestone({ occasion: { kind }, yearCount })).toBe(expected);
});

describe("getSelectableOccasionKinds", () => {
  it("offers a birthday to a contact without one", () => {
    expect(getSelectableOccasionKinds(buildContact(), null)).toContain("birthday");
  });

  it("offers no second birthday", () => {
    expect(getSelectableOccasionKinds(contact, null)).not.toContain("birthday");
  });

  it("fixes the kind of the birthday", () => {
    expect(getSelectableOccasionKinds(contact, birthday)).toEqual(["birthday"]);
  });
});
