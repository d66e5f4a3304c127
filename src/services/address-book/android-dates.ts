import { type ExistingContact, Fields, getContactsAsync } from "expo-contacts/legacy";
import type { NativeDate, NativeLabeledDate } from "./native-contact";

/** Android's module returns `rawDates`, which the library's types omit. */
interface LegacyContact extends ExistingContact {
  rawDates?: { type: string | null; value: string | null }[];
}

// 1990-05-12, 19900512, --05-12 and --0512, each with an optional time.
const ISO_DATE_PATTERN = /^(?:(\d{4})-?|--)(\d{2})-?(\d{2})(?:[T ].*)?$/;
// 12.05.1990 and 12.5.
const GERMAN_DATE_PATTERN = /^(\d{1,2})\.(\d{1,2})\.(\d{4})?$/;

/** Returns null for other formats, such as the ambiguous 05/12/1990. */
function parseStoredDate(text: string): NativeDate | null {
  const isoMatch = ISO_DATE_PATTERN.exec(text);
  if (isoMatch) {
    const [, year, month, day] = isoMatch;
    return { year: year ? Number(year) : null, month: Number(month), day: Number(day) };
  }
  const germanMatch = GERMAN_DATE_PATTERN.exec(text);
  if (germanMatch) {
    const [, day, month, year] = germanMatch;
    return { year: year ? Number(year) : null, month: Number(month), day: Number(day) };
  }
  return null;
}

/**
 * Reads each date from its stored text, which only the legacy API exposes. That API's own parsed
 * dates are unusable: its lenient parser turns --02-29 into 1 March.
 */
export async function readAndroidDatesByContactId(): Promise<Map<string, NativeLabeledDate[]>> {
  const { data: contacts } = await getContactsAsync({ fields: [Fields.Dates] });
  return new Map(
    contacts.map(({ id, rawDates = [] }: LegacyContact) => [
      id,
      rawDates.map(({ type, value }) => ({
        label: type,
        date: parseStoredDate(value?.trim() ?? ""),
      })),
    ]),
  );
}
