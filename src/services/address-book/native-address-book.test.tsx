import { Contact, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";
import { getContactsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";
import { nativeAddressBook } from "./native-address-book";

jest.mock("expo-contacts", () => ({
  ContactField: {
    FULL_NAME: "fullName",
    PHONES: "phones",
    ADDRESSES: "addresses",
    DATES: "dates",
    BIRTHDAY: "birthday",
  },
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-contacts/legacy", () => ({
  Fields: { Dates: "dates" },
  getContactsAsync: jest.fn(),
}));

const KARL = { id: "7", fullName: "Karl Brandt", phones: [], addresses: [] };

async function readEntry(fields) {
  Contact.getAllDetails.mockResolvedValue([{ ...KARL, dates: [], ...fields }]);
  const [entry] = await nativeAddressBook.readEntries();
  return entry;
}

/** Simulates Android's module, which throws when a query includes a nonstandard date. */
async function readEntryWithStoredDates(rawDates) {
  Contact.getAllDetails.mockImplementation(async (fields) => {
    if (fields.includes("dates")) throw new Error("Invalid date format");
    return [KARL];
  });
  getContactsAsync.mockResolvedValue({ data: [{ id: "3" }, { id: KARL.id, rawDates }] });
  const [entry] = await nativeAddressBook.readEntries();
  return entry;
}

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  [{ granted: true }, "full"],
  [{ granted: true, accessPrivileges: "all" }, "full"],
  [{ granted: true, accessPrivileges: "limited" }, "limited"],
  [{ granted: false, accessPrivileges: "none" }, "denied"],
  [{ granted: false, canAskAgain: true }, "denied"],
])("converts the permission %j to %s", async (permission, expected) => {
  requestPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeAddressBook.requestAccess()).toBe(expected);
});

it("reads the current access without a prompt", async () => {
  getPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await nativeAddressBook.getAccess()).toBe("full");
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it("rejects when the address book cannot be read", async () => {
  Contact.getAllDetails.mockRejectedValue(new Error("Missing permission"));

  await expect(nativeAddressBook.readEntries()).rejects.toThrow("Missing permission");
});

it("converts null fields to an empty entry", async () => {
  const entry = await readEntry({
    fullName: null,
    dates: null,
    phones: [{ label: null, number: null }],
    addresses: null,
  });

  expect(entry).toEqual({
    id: "7",
    name: "",
    birthday: null,
    anniversary: null,
    phones: [],
    address: null,
    hasUnreadableDate: false,
  });
});

it("lists mobile numbers first", async () => {
  const phones = [
    { label: "home", number: "030 23125101" },
    { label: "mobile", number: "0171 3920010" },
  ];

  expect((await readEntry({ phones })).phones).toEqual(["0171 3920010", "030 23125101"]);
});

it("omits fax numbers", async () => {
  const phones = [{ label: "faxHome", number: "030 23125102" }];

  expect((await readEntry({ phones })).phones).toEqual([]);
});

it("prefers the home address", async () => {
  const entry = await readEntry({
    addresses: [
      { label: "work", street: "Werkstraße 1", postcode: "79098", city: "Freiburg", country: "" },
      { label: "home", street: "Lindenweg 4", postcode: null, city: "Freiburg", country: null },
    ],
  });

  expect(entry.address).toEqual({
    street: "Lindenweg 4",
    postcode: "",
    city: "Freiburg",
    country: "",
  });
});

it("ignores an address that holds only a country", async () => {
  const addresses = [{ label: "home", street: "", postcode: "", city: "", country: "Germany" }];

  expect((await readEntry({ addresses })).address).toBeNull();
});

it.each(["anniversary", "Hochzeitstag"])("reads the anniversary labelled %s", async (label) => {
  const date = { year: 1984, month: 6, day: 16 };
  const dates = [
    { label: "other", date: { year: 2020, month: 1, day: 2 } },
    { label, date },
  ];

  expect((await readEntry({ dates })).anniversary).toEqual(date);
});

if (Platform.OS === "ios") {
  it.each([
    [1958, 1958],
    [null, null],
    [1604, null],
  ])("converts the birthday's year %s to %s", async (year, expected) => {
    const entry = await readEntry({ birthday: { year, month: 9, day: 3 } });

    expect(entry.birthday).toEqual({ year: expected, month: 9, day: 3 });
  });

  it("reads NSDateComponentUndefined as a missing year", async () => {
    const dates = [{ label: "anniversary", date: { year: 2 ** 63, month: 6, day: 16 } }];

    expect((await readEntry({ dates })).anniversary).toEqual({ year: null, month: 6, day: 16 });
  });

  it("extends limited access through the system picker", async () => {
    await nativeAddressBook.extendLimitedAccess();

    expect(Contact.presentAccessPicker).toHaveBeenCalled();
  });
}

if (Platform.OS === "android") {
  it("does not query the birthday field", async () => {
    await readEntry({});

    expect(Contact.getAllDetails.mock.calls).toEqual([[expect.not.arrayContaining(["birthday"])]]);
  });

  it.each([
    [1958, 1958],
    [null, null],
    [1604, null],
    [0, null],
  ])("converts the birthday's year %s to %s", async (year, expected) => {
    const dates = [{ label: "birthday", date: { year, month: 9, day: 3 } }];

    expect((await readEntry({ dates })).birthday).toEqual({ year: expected, month: 9, day: 3 });
  });

  it("flags an empty date", async () => {
    const entry = await readEntry({ dates: [{ label: "birthday", date: null }] });

    expect(entry).toMatchObject({ birthday: null, hasUnreadableDate: true });
  });

  it.each(["", null, "Sommer 84", "06/07/1984"])(
    "loses only the unreadable date %j when the library throws",
    async (value) => {
      const entry = await readEntryWithStoredDates([
        { type: "anniversary", value },
        { type: "birthday", value: "1958-09-03" },
      ]);

      expect(entry).toMatchObject({
        name: "Karl Brandt",
        birthday: { year: 1958, month: 9, day: 3 },
        anniversary: null,
        hasUnreadableDate: true,
      });
    },
  );

  it.each([
    ["19580903", { year: 1958, month: 9, day: 3 }],
    ["1958-09-03T00:00:00.000Z", { year: 1958, month: 9, day: 3 }],
    ["03.09.1958", { year: 1958, month: 9, day: 3 }],
    ["3.9.", { year: null, month: 9, day: 3 }],
    ["--0903", { year: null, month: 9, day: 3 }],
    ["--02-29", { year: null, month: 2, day: 29 }],
  ])("reads the stored date %s when the library throws", async (value, expected) => {
    const entry = await readEntryWithStoredDates([{ type: "birthday", value }]);

    expect(entry).toMatchObject({ birthday: expected, hasUnreadableDate: false });
  });
}
