import type { AddressBookEntry } from "@/logic/address-book-entry";

/** "limited" means that the user shared only some entries, which iOS 18 and later allow. */
export type AddressBookAccess = "full" | "limited" | "denied";

/** Read-only access to the phone's address book. */
export interface AddressBook {
  /** Never prompts. Resolves to "denied" until access is granted. */
  getAccess(): Promise<AddressBookAccess>;
  /** Shows the system prompt, if the system still allows it. */
  requestAccess(): Promise<AddressBookAccess>;
  /** Lets a user with "limited" access share more entries. Resolves when the picker closes. */
  extendLimitedAccess(): Promise<void>;
  /** Returns the accessible entries, in no particular order. Rejects when access is denied. */
  readEntries(): Promise<AddressBookEntry[]>;
}
