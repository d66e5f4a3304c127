import { buildContact } from "@dev/builders";
import { buildAddressBookEntry } from "@dev/fakes/address-book-entries";
import { describe, expect, it } from "vitest";
import { createContactFinder, mergeDuplicateEntries } from "./address-book-matching";

const BIRTHDAY = { year: 1958, month: 9, day: 3 };
const PHONE = "030 23125101";

function buildEntry(fields) {
  return { ...buildAddressBookEntry(fields), problems: [] };
}

describe("createContactFinder", () => {
  const karl = buildContact({
    name: "Karl Müller",
    birth_day: 3,
    birth_month: 9,
    birth_year: 1958,
    phone: PHONE,
    address_book_id: "7",
  });
  const findContact = createContactFinder([buildContact(), karl]);

  it.each([
    ["the id and the name", { id: "7", name: "Karl Müller" }],
    [
      "the id and the name after a corrected birthday",
      { id: "7", name: "Karl Müller", birthday: { ...BIRTHDAY, day: 4 } },
    ],
    ["the id and the birthday after a rename", { id: "7", name: "Papa", birthday: BIRTHDAY }],
    ["a reordered name and the birthday", { name: "Müller Karl", birthday: BIRTHDAY }],
    ["a respelled name and the birthday", { name: "MUELLER, Karl 🎣", birthday: BIRTHDAY }],
    [
      "the name and a birthday without a year",
      { name: "Karl Müller", birthday: { ...BIRTHDAY, year: null } },
    ],
    [
      "the name and a second phone number",
      { name: "Karl Müller", phones: ["0171 3920010", "+49 30 23125101"] },
    ],
  ])("matches by %s", (_description, fields) => {
    expect(findContact(buildEntry(fields))).toBe(karl);
  });

  it.each([
    ["the name alone", { name: "Karl Müller" }],
    ["the id alone", { id: "7", name: "Petra Simon" }],
    [
      "the birthday and phone number of a twin",
      { name: "Otto Müller", birthday: BIRTHDAY, phones: [PHONE] },
    ],
    [
      "the name and phone number with another birth year",
      { name: "Karl Müller", birthday: { ...BIRTHDAY, year: 1988 }, phones: [PHONE] },
    ],
  ])("does not match by %s", (_description, fields) => {
    expect(findContact(buildEntry(fields))).toBeUndefined();
  });
});

describe("mergeDuplicateEntries", () => {
  it("combines the values of one person's entries", () => {
    const entries = [
      buildEntry({ name: "Karl Brandt", birthday: { ...BIRTHDAY, year: null } }),
      buildEntry({ name: "Brandt Karl", birthday: BIRTHDAY, phones: [PHONE] }),
    ];

    expect(mergeDuplicateEntries(entries)).toMatchObject([
      { name: "Karl Brandt", birthday: BIRTHDAY, phones: [PHONE] },
    ]);
  });

  it("combines two entries that a later entry links", () => {
    const entries = [
      buildEntry({ id: "1", birthday: BIRTHDAY }),
      buildEntry({ id: "2", phones: [PHONE] }),
      buildEntry({ id: "3", birthday: BIRTHDAY, phones: [PHONE] }),
    ];

    expect(mergeDuplicateEntries(entries)).toHaveLength(1);
  });

  it("keeps different birthdays apart when a later entry has the phone number of both", () => {
    const entries = [
      buildEntry({ id: "1", birthday: BIRTHDAY, phones: [PHONE] }),
      buildEntry({ id: "2", birthday: { ...BIRTHDAY, year: 1988 }, phones: [PHONE] }),
      buildEntry({ id: "3", phones: [PHONE] }),
    ];

    expect(mergeDuplicateEntries(entries)).toHaveLength(2);
  });

  it("keeps entries that share only a name", () => {
    const entries = [buildEntry({ id: "1" }), buildEntry({ id: "2" })];

    expect(mergeDuplicateEntries(entries)).toEqual(entries);
  });

  it("keeps entries whose names are different emoji", () => {
    const entries = [
      buildEntry({ name: "❤️", phones: [PHONE] }),
      buildEntry({ name: "☀️", phones: [PHONE] }),
    ];

    expect(mergeDuplicateEntries(entries)).toEqual(entries);
  });
});
