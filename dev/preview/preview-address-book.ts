import type { AddressBookAccess } from "@/services/address-book/address-book";
import { createFakeAddressBook, type FakeAddressBook } from "../fakes/fake-address-book";
import { ADDRESS_BOOK_ACCESS_KEY } from "./storage-keys";

export function createPreviewAddressBook(): FakeAddressBook {
  const access = localStorage.getItem(ADDRESS_BOOK_ACCESS_KEY) as AddressBookAccess | null;
  return createFakeAddressBook({ access: access ?? "full" });
}
