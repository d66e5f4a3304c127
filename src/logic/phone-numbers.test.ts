import { describe, expect, it } from "vitest";
import { getCallUrl, getMessageUrl, isSamePhoneNumber } from "./phone-numbers";

describe("getCallUrl", () => {
  it.each([
    ["+49 (0) 30 / 123-456", "tel:+4930123456"],
    ["0049 (0)171 3920010", "tel:+491713920010"],
    ["(+49) 171 3920010", "tel:+491713920010"],
    ["+44 (0)20 7946 0000", "tel:+442079460000"],
    ["+39 06 1234 5678", "tel:+390612345678"],
    ["(030) 23125.101", "tel:03023125101"],
    ["030\u00a023125–101", "tel:03023125101"],
    ["\u202a+49 171 392\u20110010\u202c", "tel:+491713920010"],
    ["＋４９ １７１ ３９２００１０", "tel:+491713920010"],
    ["Tel. 030 23125101 (ab 18 Uhr)", "tel:03023125101"],
    ["+1 202-555-0100 ext. 12", "tel:+12025550100"],
    ["0171/3920010 / 030/23125101", "tel:01713920010"],
    ["0049 (0)171 / 0392001", "tel:+491710392001"],
    ["116117", "tel:116117"],
  ])("converts %j to %s", (phone, expected) => {
    expect(getCallUrl(phone)).toBe(expected);
  });

  it.each(["", "ask Anna", "+", "1 - ", "1".repeat(18)])("returns null for %j", (phone) => {
    expect(getCallUrl(phone)).toBeNull();
  });
});

describe("getMessageUrl", () => {
  it("uses the sms scheme", () => {
    expect(getMessageUrl("+49 (0) 171 / 392 00 10")).toBe("sms:+491713920010");
  });

  it("omits text after the number", () => {
    expect(getMessageUrl("0171 3920010?body=Hello")).toBe("sms:01713920010");
  });
});

describe("isSamePhoneNumber", () => {
  it.each([
    ["030 23125101", "(030) 23125-101"],
    ["030 23125101", "+49 30 23125101"],
    ["+49 (0) 30 23125101", "030/23125101"],
    ["0049 171 3920010", "+491713920010"],
    ["(202) 555-0100", "+1 202 555 0100"],
  ])("matches %j and %j", (first, second) => {
    expect(isSamePhoneNumber(first, second)).toBe(true);
  });

  it.each([
    ["030 23125101", "030 23125102"],
    ["+49 30 23125101", "+43 30 23125101"],
    ["040 23125101", "+49 30 23125101"],
    ["unknown", "unknown"],
  ])("distinguishes %j from %j", (first, second) => {
    expect(isSamePhoneNumber(first, second)).toBe(false);
  });
});
