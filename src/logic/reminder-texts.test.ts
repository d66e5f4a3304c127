import { buildContact, buildOccasion, buildRecords } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import { createReminderFormatter, getOccasionTitle } from "./reminder-texts";
import { computeReminders } from "./reminders";
import { countCodePoints } from "./text";

const BIRTH_FIELDS = { birth_day: 12, birth_month: 5, birth_year: 1990 };

function formatFirstText(locale, type, recordFields) {
  const records = buildRecords(recordFields);
  const reminder = computeReminders(records, "2026-04-20").find((entry) => entry.type === type);
  return createReminderFormatter(createI18n(locale).t, records.contacts).formatText(reminder);
}

describe("formatText", () => {
  it.each([
    ["en", "occasion", {}, "Anna turns 36 today"],
    ["en", "occasion", { birth_year: null }, "Anna's birthday is today"],
    ["en", "occasion", { birth_year: null, name: "The Millers" }, "The Millers' birthday is today"],
    ["en", "gift_search", {}, "Anna's birthday is in 14 days. Time to find a gift."],
    ["en", "call", { name: "Oma Hilde" }, "Time to call Oma Hilde"],
    ["de", "occasion", {}, "Anna wird heute 36"],
    ["de", "occasion", { birth_year: null, name: "Jonas Weber" }, "Jonas hat heute Geburtstag"],
    ["de", "gift_search", {}, "Anna hat in 14 Tagen Geburtstag. Zeit, ein Geschenk zu finden."],
    ["de", "call", {}, "Zeit, Anna anzurufen"],
  ])("in %s formats a %s reminder for the contact %j", (locale, type, fields, expected) => {
    const contact = buildContact({ ...BIRTH_FIELDS, call_frequency_days: 7, ...fields });
    expect(formatFirstText(locale, type, { contacts: [contact] })).toBe(expected);
  });

  it.each([
    ["en", "occasion", {}, "Max's anniversary is today: 10 years"],
    ["en", "occasion", { kind: "other", title: "Graduation" }, "Max: Graduation today"],
    [
      "en",
      "gift_search",
      { kind: "name_day", lead_days: 1 },
      "Max's name day is tomorrow. Time to find a gift.",
    ],
    ["de", "occasion", { date: "2025-08-08" }, "Der Jahrestag von Max ist heute: 1 Jahr"],
  ])("in %s formats a %s reminder for the occasion %j", (locale, type, fields, expected) => {
    const contact = buildContact({ name: "Max Roth" });
    const occasions = [buildOccasion({ contact_id: contact.id, ...fields })];
    expect(formatFirstText(locale, type, { contacts: [contact], occasions })).toBe(expected);
  });

  it.each(["{{age}}", "$t(common.add)", "$& <b>"])("keeps the name %s as text", (name) => {
    const contacts = [buildContact({ ...BIRTH_FIELDS, name })];
    expect(formatFirstText("en", "occasion", { contacts })).toBe(`${name} turns 36 today`);
  });

  it.each(["de", "en"])("stays within 300 code points in %s", (locale) => {
    const fields = { name: "🎉".repeat(80), relation: "grandparent" };
    const contacts = [buildContact(fields), buildContact(fields)];
    const occasions = [buildOccasion({ contact_id: contacts[0].id, title: "🎂".repeat(80) })];
    expect(
      countCodePoints(formatFirstText(locale, "gift_search", { contacts, occasions })),
    ).toBeLessThanOrEqual(300);
  });
});

it.each([
  ["Lena Vogel", ["Anna", "Lena"]],
  ["Anna Roth", ["Anna Berger", "Anna Roth"]],
  ["Anna Berger", ["Anna Berger (Friend)", "Anna Berger (Sibling)"]],
])("formatName distinguishes Anna Berger from %s", (name, expected) => {
  const contacts = [buildContact(), buildContact({ name, relation: "sibling" })];
  const { formatName } = createReminderFormatter(createI18n("en").t, contacts);
  expect(contacts.map(formatName)).toEqual(expected);
});

it.each([
  ["", "Jahrestag"],
  ["Hochzeitstag", "Hochzeitstag"],
])("getOccasionTitle shows the title %j as %s", (title, expected) => {
  expect(getOccasionTitle(createI18n("de").t, { kind: "anniversary", title })).toBe(expected);
});
