import type { AddressBookAccess } from "@/services/address-book/address-book";
import { createFakeAddressBook, type FakeAddressBook } from "../fakes/fake-address-book";
import { ADDRESS_BOOK_ACCESS_KEY, ADDRESS_BOOK_READ_RESULT_KEY } from "./storage-keys";

const SIMULATED_READS = {
  empty: async () => [],
  failed: () => Promise.reject(new Error("simulated readEntries failure")),
  pending: () => new Promise<never>(() => {}),
};

export type AddressBookReadResult = keyof typeof SIMULATED_READS;

export function createPreviewAddressBook(): FakeAddressBook {
  const access = localStorage.getItem(ADDRESS_BOOK_ACCESS_KEY) as AddressBookAccess | null;
  const readResult = localStorage.getItem(
    ADDRESS_BOOK_READ_RESULT_KEY,
  ) as AddressBookReadResult | null;
  const addressBook = createFakeAddressBook({ access: access ?? "full" });
  return readResult ? { ...addressBook, readEntries: SIMULATED_READS[readResult] } : addressBook;
}
