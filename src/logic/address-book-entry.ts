import { PLACEHOLDER_YEAR } from "./birthdays";
import { formatDate } from "./dates";
import type { Address } from "./records";

export interface AddressBookDate {
  year: number | null;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** One person as the phone's address book stores them. No value has been validated. */
export interface AddressBookEntry {
  /** Unique on one phone only: Android numbers its entries from 1. */
  id: string;
  name: string;
  birthday: AddressBookDate | null;
  anniversary: AddressBookDate | null;
  /** The preferred number comes first. */
  phones: readonly string[];
  address: Address | null;
  /** Whether the entry holds a date that could not be read. */
  hasUnreadableDate: boolean;
}

/** Returns YYYY-MM-DD, with `PLACEHOLDER_YEAR` for a missing year. */
export function convertToCalendarDate({ year, month, day }: AddressBookDate): string {
  return formatDate({ year: year ?? PLACEHOLDER_YEAR, month, day });
}
