import { describe, expect, it } from "vitest";
import { applyPickedDate, getInitialPickerDate } from "./date-picking";

function buildContext({ kind = "birth", monthDay = null, year = "" } = {}) {
  return { values: { monthDay, year }, kind, today: "2026-04-20" };
}

describe("getInitialPickerDate", () => {
  const monthDay = { month: 5, day: 12 };

  it("opens in the typed year", () => {
    expect(getInitialPickerDate(buildContext({ monthDay, year: "1990" }))).toBe("1990-05-12");
  });

  it.each(["", "90", "abcd", "1990.5", "19900", "2026", "2090"])(
    "opens in the placeholder year for the unusable birth year %j",
    (year) => {
      expect(getInitialPickerDate(buildContext({ monthDay, year }))).toBe("2000-05-12");
    },
  );

  it("opens on 28 February when the typed year has no 29th", () => {
    const context = buildContext({ monthDay: { month: 2, day: 29 }, year: "1991" });

    expect(getInitialPickerDate(context)).toBe("1991-02-28");
  });

  it("opens an empty one-time date on today", () => {
    expect(getInitialPickerDate(buildContext({ kind: "one_time" }))).toBe("2026-04-20");
  });
});

describe("applyPickedDate", () => {
  it("leaves the year empty when the picker stayed in the placeholder year", () => {
    expect(applyPickedDate(buildContext(), "2000-02-29")).toEqual({
      monthDay: { month: 2, day: 29 },
      year: "",
    });
  });

  it.each([
    ["", "1990-05-12", "1990"],
    ["1990", "1990-05-12", "1990"],
    ["1990", "2000-05-12", "2000"],
    ["2000", "2000-05-12", "2000"],
  ])("turns the year %j and the picked date %s into the year %s", (year, pickedDate, expected) => {
    expect(applyPickedDate(buildContext({ year }), pickedDate).year).toBe(expected);
  });

  it("takes the unchanged year of a one-time date", () => {
    expect(applyPickedDate(buildContext({ kind: "one_time" }), "2026-06-30").year).toBe("2026");
  });
});
