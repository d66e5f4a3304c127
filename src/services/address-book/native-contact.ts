import type { AddressBookDate, AddressBookEntry } from "@/logic/address-book-entry";
import type { Address } from "@/logic/records";

// The native modules return null in fields that expo-contacts types as optional or required.
type Nullable<TFields> = { [TKey in keyof TFields]?: TFields[TKey] | null };

export interface NativeDate {
  year?: number | null;
  month: number;
  day: number;
}

export type NativeLabeledDate = Nullable<{ label: string; date: NativeDate }>;
type NativePhone = Nullable<{ label: string; number: string }>;
type NativeAddress = Nullable<{ label: string } & Address>;

export type NativeContact = { id: string } & Nullable<{
  fullName: string;
  birthday: NativeDate;
  dates: NativeLabeledDate[];
  phones: NativePhone[];
  addresses: NativeAddress[];
}>;

// System labels arrive in English. Labels that users or sync services wrote arrive unchanged.
const BIRTHDAY_LABEL = /^(birthday|geburtstag)$/i;
const ANNIVERSARY_LABEL = /^((wedding )?anniversary|hochzeitstag|jahrestag)$/i;
const MOBILE_LABEL = /^(mobile?|iphone|handy)$/i;
const FAX_LABEL = /fax|pager/i;
const HOME_LABEL = /^(home|privat)$/i;

// Apple's services store 1604 for a missing year, and some Android accounts store 0.
const PLACEHOLDER_YEARS = [0, 1604];
const MAX_FOUR_DIGIT_YEAR = 9999;

function hasLabel(field: Nullable<{ label: string }>, pattern: RegExp): boolean {
  return pattern.test(field.label?.trim() ?? "");
}

function convertDate(date: NativeDate | null | undefined): AddressBookDate | null {
  if (!date) return null;
  const { year = null, month, day } = date;
  // On iOS an anniversary without a year has NSDateComponentUndefined, the largest 64-bit integer.
  const hasYear = year !== null && !PLACEHOLDER_YEARS.includes(year) && year <= MAX_FOUR_DIGIT_YEAR;
  return { year: hasYear ? year : null, month, day };
}

/** Mobile numbers come first, because they take calls and messages. */
function convertPhones(phones: NativePhone[]): string[] {
  const mobilePhones = phones.filter((phone) => hasLabel(phone, MOBILE_LABEL));
  const otherPhones = phones.filter(
    (phone) => !hasLabel(phone, MOBILE_LABEL) && !hasLabel(phone, FAX_LABEL),
  );
  return [...mobilePhones, ...otherPhones].flatMap((phone) => phone.number || []);
}

function convertPreferredAddress(addresses: NativeAddress[]): Address | null {
  // iOS prefills the country, so an address that was never filled in holds only that.
  const filledAddresses = addresses.filter(
    ({ street, postcode, city }) => street || postcode || city,
  );
  const address = filledAddresses.find((item) => hasLabel(item, HOME_LABEL)) ?? filledAddresses[0];
  if (!address) return null;
  return {
    street: address.street ?? "",
    postcode: address.postcode ?? "",
    city: address.city ?? "",
    country: address.country ?? "",
  };
}

export function convertNativeContact(contact: NativeContact): AddressBookEntry {
  const dates = contact.dates ?? [];
  // Android merges the entries of several accounts, so each kind of date can occur more than once.
  const birthdays = dates.filter((item) => hasLabel(item, BIRTHDAY_LABEL));
  const anniversaries = dates.filter((item) => hasLabel(item, ANNIVERSARY_LABEL));
  const birthday = convertDate(contact.birthday ?? birthdays.find((item) => item.date)?.date);
  const anniversary = convertDate(anniversaries.find((item) => item.date)?.date);
  return {
    id: contact.id,
    name: contact.fullName ?? "",
    birthday,
    anniversary,
    phones: convertPhones(contact.phones ?? []),
    address: convertPreferredAddress(contact.addresses ?? []),
    hasUnreadableDate:
      (birthdays.length > 0 && birthday === null) ||
      (anniversaries.length > 0 && anniversary === null),
  };
}
