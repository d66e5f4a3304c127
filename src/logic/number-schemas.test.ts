import { SEEDED } from "@dev/arbitraries";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FORMATS } from "@/i18n/formats";
import { MAX_GIFT_PRICE_CENTS } from "./limits";
import { ageSchema, budgetSchema, giftPriceSchema, leadDaysSchema } from "./number-schemas";

function getIssue(schema, input) {
  return schema.safeParse(input).error?.issues[0];
}

describe("giftPriceSchema", () => {
  it.each([
    ["19,99", 1999],
    ["19.99", 1999],
    ["19,5", 1950],
    ["€ 20", 2000],
    ["20 Euro", 2000],
    ["20,- €", 2000],
    ["20,", 2000],
    [",50", 50],
    ["0", 0],
    ["1.000", 100_000],
    ["1,000", 100_000],
    ["1 000", 100_000],
    ["1.234,56", 123_456],
    ["1,234.56", 123_456],
    ["", null],
  ])("reads %j as %s cents", (input, expected) => {
    expect(giftPriceSchema.parse(input)).toBe(expected);
  });

  it.each(["-5", "abc", "€", ",", "1e3", "20-50", "1.2.3", "0,999", "$20"])(
    "rejects %s",
    (input) => {
      expect(getIssue(giftPriceSchema, input).message).toBe("validation.priceInvalid");
    },
  );

  it.each(["de", "en"])("reads back every price formatted in %s", (locale) => {
    const property = fc.property(fc.nat(MAX_GIFT_PRICE_CENTS), (cents) => {
      expect(giftPriceSchema.parse(FORMATS[locale].formatPrice(cents))).toBe(cents);
    });
    fc.assert(property, SEEDED);
  });
});

describe("budgetSchema", () => {
  it.each([
    ["20", "50", 2000, 5000],
    ["", "", 0, 100_000],
    ["1.000", "1000", 100_000, 100_000],
  ])("reads %j to %j", (min, max, minCents, maxCents) => {
    expect(budgetSchema.parse({ min, max })).toEqual({ minCents, maxCents });
  });

  it.each([
    ["50", "20", "max", "validation.budgetReversed"],
    ["0", "1000,01", "max", "validation.budgetTooHigh"],
    ["-1", "20", "min", "validation.priceInvalid"],
  ])("rejects %s to %s on the field %s", (min, max, field, message) => {
    expect(getIssue(budgetSchema, { min, max })).toMatchObject({ path: [field], message });
  });
});

describe("ageSchema", () => {
  it.each([
    [" 36 ", 36],
    ["0", 0],
    ["", null],
  ])("reads %j as %s", (input, expected) => {
    expect(ageSchema.parse(input)).toBe(expected);
  });

  it.each(["121", "-1", "3.5"])("rejects %s", (input) => {
    expect(getIssue(ageSchema, input).message).toBe("validation.ageInvalid");
  });
});

describe("leadDaysSchema", () => {
  it.each([
    [" 14", 14],
    ["0", 0],
    [60, 60],
  ])("reads %j as %i", (input, expected) => {
    expect(leadDaysSchema.parse(input)).toBe(expected);
  });

  it.each(["", "61", -1, 1.5])("rejects %j", (input) => {
    expect(getIssue(leadDaysSchema, input).message).toBe("validation.leadDaysInvalid");
  });
});
