import type { AddressBookEntry } from "@/logic/address-book-entry";
import type { AddressBook, AddressBookAccess } from "@/services/address-book/address-book";
import { DEMO_ADDRESS_BOOK_ENTRIES } from "./address-book-entries";

interface FakeAddressBookOptions {
  /** The user's answer to the permission prompt. */
  access?: AddressBookAccess;
  entries?: readonly AddressBookEntry[];
}

export interface FakeAddressBook extends AddressBook {
  /** Simulates a change in the system settings. */
  setAccess(access: AddressBookAccess): void;
}

/** Limited access starts with this many entries, and each extension adds as many. */
const LIMITED_ENTRY_COUNT = 5;

export function createFakeAddressBook({
  access: promptResult = "full",
  entries = DEMO_ADDRESS_BOOK_ENTRIES,
}: FakeAddressBookOptions = {}): FakeAddressBook {
  let currentAccess: AddressBookAccess | null = null;
  let sharedEntryCount = LIMITED_ENTRY_COUNT;

  return {
    getAccess: async () => currentAccess ?? "denied",

    async requestAccess() {
      currentAccess ??= promptResult;
      return currentAccess;
    },

    async extendLimitedAccess() {
      sharedEntryCount += LIMITED_ENTRY_COUNT;
    },

    async readEntries() {
      if (currentAccess === "full") return [...entries];
      if (currentAccess === "limited") return entries.slice(0, sharedEntryCount);
      throw new Error(
        `readEntries requires full or limited access, but access is ${currentAccess}`,
      );
    },

    setAccess(access) {
      currentAccess = access;
    },
  };
}
