import { instantArbitrary, recordsArbitrary, SEEDED } from "@dev/arbitraries";
import { buildContact, buildGift, buildRecords, buildSettings } from "@dev/builders";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays, getLocalDate } from "./dates";
import { compareReminders, computeReminders } from "./reminders";

const TODAY = "2026-04-20";
const anna = buildContact({ id: "anna", birth_day: 12, birth_month: 5, birth_year: 1990 });

function listReminders(fields, today = TODAY, horizonDays = undefined) {
  const records = buildRecords({ contacts: [anna], ...fields });
  return computeReminders(records, today, horizonDays).sort(compareReminders);
}

function listGiftAlertDates(fields, today = TODAY) {
  return listReminders(fields, today)
    .filter(({ type }) => type === "gift_search")
    .map(({ date }) => date);
}

describe("occasions", () => {
  it("plans every birthday and gift alert of the next 400 days", () => {
    expect(listReminders({})).toMatchObject([
      { id: "gift_search:anna:2026-05-12", date: "2026-04-28" },
      { id: "occasion:anna:2026-05-12", date: "2026-05-12", occurrence: { yearCount: 36 } },
      { id: "gift_search:anna:2027-05-12", date: "2027-04-28" },
      { id: "occasion:anna:2027-05-12", date: "2027-05-12", occurrence: { yearCount: 37 } },
    ]);
  });

  it("moves 29 February to the 28th before subtracting lead days", () => {
    const contacts = [buildContact({ birth_day: 29, birth_month: 2, birth_year: 2000 })];
    const dates = listReminders({ contacts }, "2027-01-31").map(({ date }) => date);
    expect(dates).toEqual(["2027-02-14", "2027-02-28", "2028-02-15", "2028-02-29"]);
  });

  it("alerts in December for a January birthday, with next year's age", () => {
    const contacts = [buildContact({ birth_day: 5, birth_month: 1, birth_year: 1990 })];
    expect(listReminders({ contacts }, "2026-12-20")[0]).toMatchObject({
      date: "2026-12-22",
      occurrence: { yearCount: 37 },
    });
  });

  it("returns nothing for a paused contact", () => {
    const contacts = [{ ...anna, call_frequency_days: 7, reminders_paused: true }];
    expect(listReminders({ contacts })).toEqual([]);
  });
});

describe("gift alerts", () => {
  it("has none with 0 lead days", () => {
    expect(listGiftAlertDates({ settings: buildSettings({ default_lead_days: 0 }) })).toEqual([]);
  });

  it.each([
    ["ordered", ["2027-04-28"]],
    ["given", ["2027-04-28"]],
    ["idea", ["2026-04-28", "2027-04-28"]],
  ])("with a 2026 gift of status %s alerts on %j", (status, expected) => {
    const gift = buildGift({
      contact_id: "anna",
      occasion_id: "anna",
      occurrence_date: "2026-05-12",
      status,
    });
    expect(listGiftAlertDates({ gifts: [gift] })).toEqual(expected);
  });

  it.each([
    ["2026-05-12", "2026-04-28"],
    ["2026-05-13", "2027-04-28"],
  ])("keeps a passed alert until the occasion passes: on %s the first is %s", (today, expected) => {
    expect(listGiftAlertDates({}, today)[0]).toBe(expected);
  });

  it("includes an alert whose occasion is beyond the horizon", () => {
    expect(listReminders({}, TODAY, 10)).toMatchObject([{ type: "gift_search" }]);
  });

  it.each([
    ["2026-05-01", "2026-05-01"],
    ["2026-05-14", "2026-05-12"],
    ["2026-04-22", "2026-04-28"],
  ])("snoozed until %s is due on %s", (snoozedUntil, expected) => {
    const override = {
      id: "gift_search:anna:2026-05-12",
      status: "snoozed",
      snoozed_until: snoozedUntil,
    };
    expect(listGiftAlertDates({ reminderOverrides: [override] })[0]).toBe(expected);
  });

  it("has none for an occurrence that is marked done", () => {
    const override = { id: "occasion:anna:2026-05-12", status: "done", snoozed_until: null };
    expect(listGiftAlertDates({ reminderOverrides: [override] })).toEqual(["2027-04-28"]);
  });
});

it("returns for a shorter horizon the start of the full result", () => {
  const property = fc.property(
    recordsArbitrary,
    instantArbitrary,
    fc.nat(400),
    (records, now, horizonDays) => {
      const today = getLocalDate(now, "UTC");
      const expected = listReminders(records, today).filter(
        ({ date }) => date <= addDays(today, horizonDays),
      );
      expect(listReminders(records, today, horizonDays)).toEqual(expected);
    },
  );
  fc.assert(property, SEEDED);
});
