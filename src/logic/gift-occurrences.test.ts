import { buildContact, buildGift, buildOccasion, buildRecords } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { findArrangedGift } from "./gift-occurrences";
import { computeReminders } from "./reminders";

const TODAY = "2026-04-20";
const order = buildGift({ contact_id: "anna", occasion_id: "anna", occurrence_date: "2026-05-12" });

describe("findArrangedGift", () => {
  const occurrence = { occasion: { id: "anna" }, date: "2026-05-12" };

  it.each([
    [{ status: "ordered" }, true],
    [{ status: "given" }, true],
    [{ status: "idea" }, false],
    [{ occurrence_date: "2026-05-09" }, true],
    [{ occurrence_date: "2025-05-12" }, false],
    [{ occurrence_date: null }, false],
    [{ occasion_id: "anniversary" }, false],
  ])("with %j finds the gift: %s", (fields, expected) => {
    const gift = { ...order, ...fields };

    expect(findArrangedGift([gift], occurrence) === gift).toBe(expected);
  });
});

describe("after an occasion's date is corrected", () => {
  /** Returns the date of the first occurrence that has an open gift alert. */
  function findAlertedDate(birthFields, fields) {
    const contacts = [buildContact({ id: "anna", ...birthFields })];
    return computeReminders(buildRecords({ contacts, ...fields }), TODAY, 800)
      .filter(({ type, status }) => type === "gift_search" && status !== "done")
      .map(({ occurrence }) => occurrence.date)
      .sort()[0];
  }

  it.each([
    ["2026-05-12", { birth_day: 15, birth_month: 5 }, "2027-05-15"],
    ["2026-05-12", { birth_day: 9, birth_month: 5 }, "2027-05-09"],
    ["2026-05-12", { birth_day: 12, birth_month: 6 }, "2027-06-12"],
    ["2026-12-30", { birth_day: 2, birth_month: 1 }, "2028-01-02"],
  ])(
    "an order for %s covers the birthday %j until %s",
    (occurrence_date, birthFields, expected) => {
      const gifts = [{ ...order, occurrence_date }];

      expect(findAlertedDate(birthFields, { gifts })).toBe(expected);
    },
  );

  it("an order covers a postponed one-time occasion", () => {
    const wedding = buildOccasion({
      contact_id: "anna",
      date: "2026-08-08",
      repeats_yearly: false,
    });
    const gifts = [{ ...order, occasion_id: wedding.id }];

    expect(findAlertedDate({}, { occasions: [wedding], gifts })).toBeUndefined();
  });

  it("a gift alert that was marked done stays done", () => {
    const reminderOverrides = [{ id: "gift_search:anna:2026-05-12", status: "done" }];

    const actual = findAlertedDate({ birth_day: 15, birth_month: 5 }, { reminderOverrides });

    expect(actual).toBe("2027-05-15");
  });
});
