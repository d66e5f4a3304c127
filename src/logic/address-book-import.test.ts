import { buildContact, buildOccasion, buildRecords, buildSettings } from "@dev/builders";
import { buildAddressBookEntry, DEMO_ADDRESS_BOOK_ENTRIES } from "@dev/fakes/address-book-entries";
import { describe, expect, it } from "vitest";
import { listImportCandidates, planImport } from "./address-book-import";

const TODAY = "2026-04-20";
const OPTIONS = { now: Date.parse(TODAY), generateId: () => crypto.randomUUID() };
const BIRTHDAY = { year: 1958, month: 9, day: 3 };
const ANNIVERSARY = { year: 1984, month: 6, day: 16 };
const ADDRESS = { street: "Lindenweg 4", postcode: "79102", city: "Freiburg", country: "" };
const KARL = buildContact({ name: "Karl Brandt", address_book_id: buildAddressBookEntry().id });

function importEntries(entryFields, recordFields = {}) {
  const records = buildRecords(recordFields);
  const candidates = listImportCandidates(entryFields.map(buildAddressBookEntry), records, TODAY);
  const { edits, summary } = planImport(candidates, records, OPTIONS);
  const getRecords = (type) =>
    edits.filter((edit) => edit.type === type).map(({ record }) => record);
  return { edits, summary, contacts: getRecords("contact"), occasions: getRecords("occasion") };
}

describe("listImportCandidates", () => {
  it("lists people with a birthday first and imported people last", () => {
    const entries = [
      { name: "Karl Brandt" },
      { name: "Paul" },
      { name: "Zoe", birthday: BIRTHDAY },
      { name: "otto" },
      { name: "Özlem", birthday: BIRTHDAY },
    ].map(buildAddressBookEntry);

    const candidates = listImportCandidates(entries, buildRecords({ contacts: [KARL] }), TODAY);

    expect(candidates.map(({ name }) => name)).toEqual([
      "Özlem",
      "Zoe",
      "otto",
      "Paul",
      "Karl Brandt",
    ]);
  });

  it.each([
    ["new", { name: "Petra Simon" }],
    ["imported", {}],
    ["has_new_details", { birthday: BIRTHDAY }],
    ["has_new_details", { anniversary: ANNIVERSARY }],
    ["has_new_details", { phones: ["030 23125101"] }],
    ["has_new_details", { address: ADDRESS }],
  ])("gives the status %s to the entry %j", (expected, fields) => {
    const records = buildRecords({ contacts: [KARL] });

    const [candidate] = listImportCandidates([buildAddressBookEntry(fields)], records, TODAY);

    expect(candidate.status).toBe(expected);
  });
});

describe("planImport", () => {
  it("creates a contact from an entry", () => {
    const phones = ["0171 3920010", "030 23125101"];

    const { contacts } = importEntries([{ id: "7", birthday: BIRTHDAY, phones, address: ADDRESS }]);

    expect(contacts).toMatchObject([
      {
        name: "Karl Brandt",
        relation: "other",
        birth_day: 3,
        birth_month: 9,
        birth_year: 1958,
        phone: "0171 3920010",
        address: ADDRESS,
        address_book_id: "7",
      },
    ]);
  });

  it("creates the birthday and the anniversary with the default lead days", () => {
    const entry = { birthday: BIRTHDAY, anniversary: { ...ANNIVERSARY, year: null } };

    const { occasions } = importEntries([entry], {
      settings: buildSettings({ default_lead_days: 21 }),
    });

    expect(occasions).toMatchObject([
      { kind: "birthday", date: "1958-09-03", has_year: true, lead_days: 21 },
      { kind: "anniversary", date: "2000-06-16", has_year: false, lead_days: 21 },
    ]);
  });

  it("imports the 80 birthdays of the demo address book", () => {
    const { occasions } = importEntries(DEMO_ADDRESS_BOOK_ENTRIES);

    expect(occasions.filter(({ kind }) => kind === "birthday")).toHaveLength(80);
  });

  it("changes nothing when the same address book is imported again", () => {
    const { contacts, occasions } = importEntries(DEMO_ADDRESS_BOOK_ENTRIES);

    const { edits } = importEntries(DEMO_ADDRESS_BOOK_ENTRIES, { contacts, occasions });

    expect(edits).toEqual([]);
  });

  it("fills only the empty fields of a matched contact", () => {
    const karl = { ...KARL, birth_day: 4, birth_month: 9, phone: "030 23125101" };
    const entry = { birthday: BIRTHDAY, phones: ["0171 3920010"], address: ADDRESS };

    const { contacts } = importEntries([entry], { contacts: [karl] });

    expect(contacts).toEqual([{ ...karl, address: ADDRESS }]);
  });

  it("adds the year to an equal birthday", () => {
    const karl = { ...KARL, birth_day: 3, birth_month: 9 };

    const { contacts } = importEntries([{ name: "Brandt Karl", birthday: BIRTHDAY }], {
      contacts: [karl],
    });

    expect(contacts).toEqual([{ ...karl, birth_year: 1958 }]);
  });

  it("adds no second anniversary", () => {
    const records = { contacts: [KARL], occasions: [buildOccasion({ contact_id: KARL.id })] };

    const { occasions } = importEntries([{ anniversary: ANNIVERSARY, address: ADDRESS }], records);

    expect(occasions).toEqual([]);
  });

  it("updates a contact once when two entries match it", () => {
    const karl = { ...KARL, phone: "030 23125101" };
    const entries = [{ birthday: BIRTHDAY }, { id: "8", phones: [karl.phone], address: ADDRESS }];

    const { contacts } = importEntries(entries, { contacts: [karl] });

    expect(contacts).toMatchObject([{ id: karl.id, birth_year: 1958, address: ADDRESS }]);
  });

  it("does not add a person whose contact arrived after the list was built", () => {
    const selection = listImportCandidates([buildAddressBookEntry()], buildRecords(), TODAY);

    const { edits } = planImport(selection, buildRecords({ contacts: [KARL] }), OPTIONS);

    expect(edits).toEqual([]);
  });

  it("adds people up to the contact limit and still updates contacts", () => {
    const contacts = [KARL, ...Array.from({ length: 1998 }, () => buildContact())];
    const entries = [{ name: "Otto" }, { name: "Paul" }, { name: "Zoe" }, { address: ADDRESS }];

    const { summary } = importEntries(entries, { contacts });

    expect(summary).toMatchObject({ addedCount: 1, updatedCount: 1, overLimitCount: 2 });
  });

  it("names the people whose date was unreadable", () => {
    const { summary } = importEntries([
      { name: "Bernd", hasUnreadableDate: true },
      { name: "Karl", birthday: BIRTHDAY },
      { name: "Petra", birthday: { year: 1977, month: 4, day: 31 } },
    ]);

    expect(summary.problems).toEqual([{ problem: "date_unreadable", names: ["Bernd", "Petra"] }]);
  });
});
