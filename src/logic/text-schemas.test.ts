import { describe, expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import {
  addressSchema,
  emailSchema,
  extractCode,
  nameSchema,
  noteSchema,
  phoneSchema,
} from "./text-schemas";
import { translateError } from "./validation";

function getError(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe("nameSchema", () => {
  it.each([
    ["  Anna \n Berger\u00A0", "Anna Berger"],
    ["An\u0000na\u0007", "Anna"],
    ["Zoe\u0308", "Zoë"],
    ["👩‍👩‍👧", "👩‍👩‍👧"],
  ])("cleans %j to %j", (input, expected) => {
    expect(nameSchema.parse(input)).toBe(expected);
  });

  it("accepts 80 code points that start with an emoji", () => {
    expect(getError(nameSchema, `🎉${"a".repeat(79)}`)).toBeUndefined();
  });

  it.each([
    [" \u200B\u0000", "validation.nameRequired"],
    ["a".repeat(81), "validation.nameTooLong"],
  ])("rejects %j with %s", (input, expected) => {
    expect(getError(nameSchema, input)).toBe(expected);
  });
});

describe("noteSchema", () => {
  it("keeps line breaks", () => {
    expect(noteSchema.parse(" Yoga mat\r\nCork\u0000\n")).toBe("Yoga mat\nCork");
  });

  it.each([
    ["en", "Use at most 2,000 characters."],
    ["de", "Verwende höchstens 2.000 Zeichen."],
  ])("names the limit in %s", (locale, expected) => {
    expect(translateError(createI18n(locale).t, getError(noteSchema, "a".repeat(2001)))).toBe(
      expected,
    );
  });
});

describe("emailSchema", () => {
  it.each([
    [" Mara@Example.com ", "mara@example.com"],
    ["o'neil+gifts@müller.example", "o'neil+gifts@müller.example"],
  ])("reads %j as %s", (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  it.each(["mara", "mara@example", "mara@example,com", "ma ra@example.com", "a@b@example.com"])(
    "rejects %s",
    (input) => {
      expect(getError(emailSchema, input)).toBe("validation.emailInvalid");
    },
  );
});

it.each([
  ["481 203", "481203"],
  ["481-203\n", "481203"],
  ["Valid for 10 minutes: 481203", "481203"],
  ["48", "48"],
  ["4812039", "481203"],
])("extractCode reads %j as %s", (input, expected) => {
  expect(extractCode(input)).toBe(expected);
});

describe("phoneSchema", () => {
  it.each(["+49 (0)30 123 45-67", "030/1234567", "555.123.4567 ext. 12", "0171–234567 (Arbeit)"])(
    "keeps %s",
    (input) => {
      expect(phoneSchema.parse(input)).toBe(input);
    },
  );

  it("removes the direction marks of a copied number", () => {
    expect(phoneSchema.parse("\u202A+49\u00A030\u00A01234567\u202C")).toBe("+49 30 1234567");
  });

  it("reads an empty field as null", () => {
    expect(phoneSchema.parse(" ")).toBeNull();
  });

  it.each(["ask Anna", "+", "12"])("rejects %s", (input) => {
    expect(getError(phoneSchema, input)).toBe("validation.phoneInvalid");
  });
});

describe("addressSchema", () => {
  const emptyAddress = { street: "", postcode: "", city: "", country: "" };

  it("reads blank fields as no address", () => {
    expect(addressSchema.parse({ ...emptyAddress, city: " " })).toBeNull();
  });

  it("accepts a partial address", () => {
    expect(addressSchema.parse({ ...emptyAddress, city: "Köln " })).toEqual({
      ...emptyAddress,
      city: "Köln",
    });
  });
});
