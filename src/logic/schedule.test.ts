import { instantArbitrary, recordsArbitrary, SEEDED } from "@dev/arbitraries";
import { buildContact, buildNote, buildRecords, buildSettings } from "@dev/builders";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import { MAX_REQUEST_BODY_BYTES, MAX_SCHEDULED_REMINDER_COUNT } from "./limits";
import { computeReminderDays } from "./reminder-days";
import { buildCoverage, buildScheduledReminders, planSchedule } from "./schedule";

const NOW = Date.parse("2026-04-20T12:00+02:00");
const { t } = createI18n("en");
const anna = buildContact({ id: "anna", birth_day: 12, birth_month: 5, birth_year: 1990 });

function createPlan(recordFields = {}, now = NOW) {
  return planSchedule(buildRecords({ contacts: [anna], ...recordFields }), now);
}

describe("the request", () => {
  it("has one localised row per reminder", () => {
    expect(buildScheduledReminders(createPlan(), t)[0]).toEqual({
      id: "gift_search:anna:2026-05-12",
      contact_id: "anna",
      type: "gift_search",
      status: "scheduled",
      due_at: "2026-04-28T07:00:00.000Z",
      local_date: "2026-04-28",
      text: "Anna's birthday is in 14 days. Time to find a gift.",
    });
  });

  it("ends after 400 days", () => {
    expect(buildCoverage(createPlan(), null).schedule_ends_at).toBe("2027-05-25T07:00:00.000Z");
  });

  it.each([
    [null, null],
    [NOW, "2026-04-20T10:00:00.000Z"],
  ])("reports scheduledUntil %s as %s", (scheduledUntil, expected) => {
    expect(buildCoverage(createPlan(), scheduledUntil).scheduled_until).toBe(expected);
  });

  it("has unique ids for any records", () => {
    const property = fc.property(recordsArbitrary, instantArbitrary, (records, now) => {
      const ids = buildScheduledReminders(planSchedule(records, now), t).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, SEEDED);
  });
});

describe.each([
  ["short", "Al"],
  ["the longest", "誕".repeat(80)],
])("2,000 contacts with %s names", (_, name) => {
  const contacts = Array.from({ length: 2000 }, (_, index) =>
    buildContact({
      name,
      birth_day: (index % 28) + 1,
      birth_month: (index % 12) + 1,
      call_frequency_days: 7,
    }),
  );
  const records = buildRecords({ contacts });
  const plan = planSchedule(records, NOW);
  const reminders = buildScheduledReminders(plan, createI18n("de").t);

  it("stay within the reminder limit", () => {
    expect(reminders.length).toBeLessThanOrEqual(MAX_SCHEDULED_REMINDER_COUNT);
  });

  it("stay within the body limit", () => {
    const body = JSON.stringify({ revision: 1, coverage: buildCoverage(plan, NOW), reminders });
    expect(Buffer.byteLength(body)).toBeLessThanOrEqual(MAX_REQUEST_BODY_BYTES);
  });

  it("upload exactly the reminders due by the reported end", () => {
    const coveredDays = computeReminderDays(records, NOW).days.filter(
      ({ dueAt }) => dueAt <= plan.endsAt,
    );
    expect(reminders).toHaveLength(coveredDays.flatMap((day) => day.reminders).length);
  });
});

describe("the hash", () => {
  it.each([
    ["a note", { notes: [buildNote({ contact_id: "anna" })] }],
    ["the interests", { contacts: [{ ...anna, interests: ["tea"] }] }],
  ])("ignores %s", (_, recordFields) => {
    expect(createPlan(recordFields).hash).toBe(createPlan().hash);
  });

  it("is equal on a later day with the same reminders", () => {
    expect(createPlan({}, Date.parse("2026-04-25T12:00Z")).hash).toBe(createPlan().hash);
  });

  it.each([
    ["the name", { contacts: [{ ...anna, name: "Anne Berger" }] }],
    ["the birth year", { contacts: [{ ...anna, birth_year: 1991 }] }],
    ["the birth day", { contacts: [{ ...anna, birth_day: 13 }] }],
    ["the language", { settings: buildSettings({ locale: "de" }) }],
    ["the reminder time", { settings: buildSettings({ reminder_time: "18:00" }) }],
    ["the time zone", { settings: buildSettings({ timezone: "Europe/London" }) }],
    ["an override", { reminderOverrides: [{ id: "gift_search:anna:2026-05-12", status: "done" }] }],
  ])("changes with %s", (_, recordFields) => {
    expect(createPlan(recordFields).hash).not.toBe(createPlan().hash);
  });

  it("ignores the order of the records", () => {
    const property = fc.property(recordsArbitrary, instantArbitrary, (records, now) => {
      const reversed = {
        ...records,
        contacts: [...records.contacts].reverse(),
        occasions: [...records.occasions].reverse(),
      };
      expect(planSchedule(reversed, now).hash).toBe(planSchedule(records, now).hash);
    });
    fc.assert(property, SEEDED);
  });
});
