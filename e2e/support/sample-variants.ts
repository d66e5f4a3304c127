import { getBirthFields } from "@/logic/birthdays";
import type { Contact, Records } from "@/logic/records";

/** Returns `records` with `birthDate` (YYYY-MM-DD) as the birth date of `contact`. */
export function setBirthDate(records: Records, contact: Contact, birthDate: string): Records {
  const changedContact = { ...contact, ...getBirthFields({ date: birthDate, has_year: true }) };
  return {
    ...records,
    contacts: records.contacts.map((other) => (other.id === contact.id ? changedContact : other)),
  };
}
