import fc from "fast-check";
import { getBirthFields } from "@/logic/birthdays";
import { addDays } from "@/logic/dates";
import type { Records } from "@/logic/records";
import { buildContact, buildOccasion, buildRecords, buildSettings } from "./builders";

/** The parameters of `fc.assert` that make a property test repeatable. */
export const SEEDED = { seed: 20_260_512 };

function createDateArbitrary(firstDate: string, dayCount: number): fc.Arbitrary<string> {
  return fc.nat(dayCount).map((offset) => addDays(firstDate, offset));
}

export const dateArbitrary = createDateArbitrary("1900-01-01", 300 * 365);

export const instantArbitrary = fc.integer({
  min: Date.parse("2027-01-01"),
  max: Date.parse("2029-01-01"),
});

export const timeZoneArbitrary = fc.constantFrom(
  "Europe/Berlin",
  "America/Bogota",
  "America/Santiago",
  "Asia/Kathmandu",
  "Pacific/Auckland",
);

const pastDateArbitrary = fc.oneof(
  { arbitrary: createDateArbitrary("1930-01-01", 95 * 365), weight: 9 },
  { arbitrary: fc.constant("2000-02-29"), weight: 1 },
);

const contactWithOccasionArbitrary = fc
  .record({
    id: fc.uuid(),
    birthDate: pastDateArbitrary,
    contactFields: fc.record({
      name: fc.constantFrom("Anna Berger", "Anna Roth", "Oma Hilde", "Jonas"),
      call_frequency_days: fc.constantFrom(null, 7, 14, 30, 90),
      last_called_at: fc.option(createDateArbitrary("2026-10-01", 90)),
    }),
    occasionFields: fc.record({ id: fc.uuid(), date: pastDateArbitrary, lead_days: fc.nat(60) }),
  })
  .map(({ id, birthDate, contactFields, occasionFields }) => ({
    contact: buildContact({
      id,
      ...contactFields,
      ...getBirthFields({ date: birthDate, has_year: true }),
    }),
    occasion: buildOccasion({ contact_id: id, ...occasionFields }),
  }));

const settingsArbitrary = fc
  .record({
    timezone: timeZoneArbitrary,
    reminder_time: fc.constantFrom("00:00", "02:30", "09:00", "23:59"),
    default_lead_days: fc.nat(60),
  })
  .map(buildSettings);

export const recordsArbitrary: fc.Arbitrary<Records> = fc
  // Biased generation repeats edge values, which would give two records the same id.
  .tuple(settingsArbitrary, fc.array(fc.noBias(contactWithOccasionArbitrary), { minLength: 1 }))
  .map(([settings, entries]) =>
    buildRecords({
      settings,
      contacts: entries.map(({ contact }) => contact),
      occasions: entries.map(({ occasion }) => occasion),
    }),
  );
