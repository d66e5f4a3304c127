import { buildAddressBookEntry } from "@dev/fakes/address-book-entries";
import { expect, it } from "vitest";
import { cleanEntries } from "./address-book-cleaning";

const ADDRESS = { street: "Lindenweg 4", postcode: "79102", city: "Freiburg", country: "" };

function cleanEntry(fields) {
  return cleanEntries([buildAddressBookEntry(fields)], "2026-04-20")[0];
}

it.each(["", "  ", "\u200b"])("omits an entry named %j", (name) => {
  expect(cleanEntry({ name })).toBeUndefined();
});

it("removes extra white space and control characters from a name", () => {
  expect(cleanEntry({ name: " Otto \u0000 Lehmann\n" })).toMatchObject({
    name: "Otto Lehmann",
    problems: [],
  });
});

it("shortens a name to 80 code points", () => {
  expect(cleanEntry({ name: "🌻".repeat(81) })).toMatchObject({
    name: `${"🌻".repeat(79)}…`,
    problems: ["name_shortened"],
  });
});

it.each([
  { year: 1992, month: 2, day: 29 },
  { year: null, month: 2, day: 29 },
  { year: 2026, month: 4, day: 20 },
])("keeps the birthday %j", (birthday) => {
  expect(cleanEntry({ birthday })).toMatchObject({ birthday, problems: [] });
});

it.each([
  { year: 1977, month: 4, day: 31 },
  { year: null, month: 0, day: 0 },
  { year: 1977, month: 13, day: 1 },
  { year: null, month: 2 ** 63, day: 2 ** 63 },
])("removes only the impossible birthday %j", (birthday) => {
  const anniversary = { year: 2002, month: 5, day: 18 };

  expect(cleanEntry({ birthday, anniversary })).toMatchObject({
    birthday: null,
    anniversary,
    problems: ["date_unreadable"],
  });
});

it.each([
  { year: 1991, month: 2, day: 29 },
  { year: 2026, month: 4, day: 21 },
  { year: 1900, month: 5, day: 12 },
  { year: 1, month: 5, day: 12 },
])("removes only the year of the birthday %j", (birthday) => {
  expect(cleanEntry({ birthday })).toMatchObject({
    birthday: { ...birthday, year: null },
    problems: ["year_invalid"],
  });
});

it("keeps an anniversary in the future", () => {
  const anniversary = { year: 2027, month: 5, day: 18 };

  expect(cleanEntry({ anniversary }).anniversary).toEqual(anniversary);
});

it("keeps the valid phone numbers", () => {
  const phones = ["ask Anna", "\u202a0171 3920010\u202c"];

  expect(cleanEntry({ phones })).toMatchObject({ phones: ["0171 3920010"], problems: [] });
});

it.each(["ask Anna", "1".repeat(41)])("reports the only phone number %j as invalid", (phone) => {
  expect(cleanEntry({ phones: [phone] })).toMatchObject({
    phones: [],
    problems: ["phone_invalid"],
  });
});

it("joins the lines of a street with commas", () => {
  const address = { ...ADDRESS, street: "c/o Vogel\r\nLindenweg 4\n" };

  expect(cleanEntry({ address }).address.street).toBe("c/o Vogel, Lindenweg 4");
});

it("removes an address that exceeds a length limit", () => {
  const address = { ...ADDRESS, street: "x".repeat(121) };

  expect(cleanEntry({ address })).toMatchObject({ address: null, problems: ["address_invalid"] });
});
