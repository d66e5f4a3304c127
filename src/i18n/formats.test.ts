import { afterEach, describe, expect, it, vi } from "vitest";
import { FORMATS } from "./formats";

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("FORMATS", () => {
  it.each([
    ["en", "Saturday, 25\u00a0April"],
    ["de", "Samstag, 25.\u00a0April"],
  ])("writes a weekday and date in %s", (locale, expected) => {
    expect(FORMATS[locale].formatWeekdayDayMonth("2026-04-25")).toBe(expected);
  });

  it.each([
    ["en", "24\u00a0Apr"],
    ["de", "24.\u00a0Apr."],
  ])("keeps a short date in %s on one line", (locale, expected) => {
    expect(FORMATS[locale].formatShortDayMonth("2026-04-24")).toBe(expected);
  });

  it.each([
    ["en", "€1,044.90"],
    ["de", "1.044,90\u00a0€"],
  ])("writes a price in %s", (locale, expected) => {
    expect(FORMATS[locale].formatPrice(104_490)).toBe(expected);
  });

  it.each([
    ["en", 2000, "20"],
    ["de", 4490, "44,90"],
  ])("writes an amount in %s of %i cents", (locale, cents, expected) => {
    expect(FORMATS[locale].formatAmount(cents)).toBe(expected);
  });

  it.each(["America/Bogota", "Pacific/Auckland"])("keeps the calendar day in %s", async (zone) => {
    vi.stubEnv("TZ", zone);
    vi.resetModules();
    const reloadedModule = await import("./formats");

    expect(reloadedModule.FORMATS.en.formatFullDate("1990-05-12")).toBe("12\u00a0May 1990");
  });
});
