import { describe, expect, it } from "vitest";
import { createI18n } from "./create-i18n";

describe("createI18n", () => {
  it.each([
    ["en", 1, "1 day"],
    ["en", 2, "2 days"],
    ["de", 1, "1 Tag"],
    ["de", 0, "0 Tage"],
  ])("selects the %s plural form for %i", (locale, count, expected) => {
    expect(createI18n(locale).t("common.days", { count })).toBe(expected);
  });
});
