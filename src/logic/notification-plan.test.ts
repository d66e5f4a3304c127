import { instantArbitrary, recordsArbitrary, SEEDED } from "@dev/arbitraries";
import { buildContact, buildRecords, buildSettings } from "@dev/builders";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import { getLocalDate } from "./dates";
import { OPEN_APP_NOTIFICATION_ID, planNotifications } from "./notification-plan";
import { computeReminders } from "./reminders";

const NOW = Date.parse("2026-04-20T12:00+02:00");
const { t } = createI18n("en");
const anna = buildContact({ id: "anna", birth_day: 12, birth_month: 5, birth_year: 1990 });
const hilde = buildContact({
  id: "hilde",
  name: "Oma Hilde",
  call_frequency_days: 30,
  last_called_at: "2026-04-12",
});

function createPlan(recordFields, options = {}) {
  return planNotifications(buildRecords(recordFields), { now: NOW, capacity: 64, t, ...options });
}

function findNotification(contacts, date) {
  return createPlan({ contacts }).notifications.find((notification) => notification.date === date);
}

describe("a day's notification", () => {
  it("opens the contact for an occasion", () => {
    expect(findNotification([anna], "2026-05-12")).toEqual({
      id: "reminders:2026-05-12",
      date: "2026-05-12",
      dueAt: Date.parse("2026-05-12T09:00+02:00"),
      title: "Anna Berger",
      body: "Anna turns 36 today",
      target: { screen: "contact", contactId: "anna" },
      contactIds: ["anna"],
      hasCallActions: false,
    });
  });

  it("opens Gift ideas for a gift alert", () => {
    expect(findNotification([anna], "2026-04-28").target).toEqual({
      screen: "gift_ideas",
      contactId: "anna",
      occasionId: "anna",
      occurrenceDate: "2026-05-12",
    });
  });

  it("has call actions when a call is the only reminder", () => {
    expect(findNotification([hilde], "2026-05-12").hasCallActions).toBe(true);
  });

  it("combines several reminders, occasions first, and opens Today", () => {
    expect(findNotification([hilde, anna], "2026-05-12")).toMatchObject({
      title: "2 reminders today",
      body: "Anna turns 36 today\nTime to call Oma Hilde",
      target: { screen: "today" },
      hasCallActions: false,
    });
  });

  it("names everyone on a day with more than four reminders", () => {
    const contacts = ["Ada", "Ben", "Cem", "Dora", "Emil"].map((name) => ({
      ...anna,
      id: name,
      name,
    }));
    expect(findNotification(contacts, "2026-05-12").body).toBe(
      "Ada turns 36 today\nBen turns 36 today\nAlso: Cem, Dora, Emil",
    );
  });
});

describe("the plan", () => {
  it("is empty without an active contact", () => {
    expect(createPlan({ contacts: [{ ...anna, reminders_paused: true }] }).notifications).toEqual(
      [],
    );
  });

  it("skips a gift alert whose date has passed", () => {
    const { notifications } = createPlan(
      { contacts: [anna] },
      { now: Date.parse("2026-05-07T06:00Z") },
    );
    expect(notifications[0].date).toBe("2026-05-12");
  });

  it("skips a reminder that is marked done", () => {
    const reminderOverrides = [{ id: "gift_search:anna:2026-05-12", status: "done" }];
    expect(createPlan({ contacts: [anna], reminderOverrides }).notifications[0].date).toBe(
      "2026-05-12",
    );
  });

  it("has one notification for a local time that occurs twice", () => {
    const fields = {
      settings: buildSettings({ reminder_time: "02:30" }),
      contacts: [buildContact({ birth_day: 31, birth_month: 10 })],
    };
    const { notifications } = createPlan(fields, { now: Date.parse("2027-10-30T12:00Z") });
    expect(notifications.filter(({ date }) => date === "2027-10-31")).toHaveLength(1);
  });

  it("asks to open the app on the first day beyond the capacity", () => {
    const { notifications } = createPlan({ contacts: [anna] }, { capacity: 3 });
    expect(notifications.at(-1)).toMatchObject({
      id: OPEN_APP_NOTIFICATION_ID,
      date: "2027-04-28",
    });
  });

  it("asks to open the app after the 400 days when all fit", () => {
    expect(createPlan({ contacts: [anna] }).notifications.at(-1)).toMatchObject({
      id: OPEN_APP_NOTIFICATION_ID,
      date: "2027-05-26",
    });
  });

  it.each([
    [64, "2026-05-20T12:00+02:00"],
    [2, "2026-05-11T09:00+02:00"],
  ])("with capacity %i reports scheduled_until %s", (capacity, expected) => {
    expect(createPlan({ contacts: [anna] }, { capacity }).scheduledUntil).toBe(
      Date.parse(expected),
    );
  });
});

describe("for any records", () => {
  const optionsArbitrary = fc.record({
    now: instantArbitrary,
    capacity: fc.integer({ min: 1, max: 64 }),
  });

  function assertForAnyPlan(check) {
    const property = fc.property(recordsArbitrary, optionsArbitrary, (records, options) => {
      check({ ...createPlan(records, options), ...options, records });
    });
    fc.assert(property, SEEDED);
  }

  it("stays within the capacity", () => {
    assertForAnyPlan(({ notifications, capacity }) =>
      expect(notifications.length).toBeLessThanOrEqual(capacity),
    );
  });

  it("has strictly ascending instants after now", () => {
    assertForAnyPlan(({ notifications, now }) => {
      for (const [index, { dueAt }] of notifications.entries()) {
        expect(dueAt).toBeGreaterThan(notifications[index - 1]?.dueAt ?? now);
      }
    });
  });

  it("announces every reminder up to the last covered date", () => {
    assertForAnyPlan(({ notifications, lastCoveredDate, records, now }) => {
      const today = getLocalDate(now, records.settings.timezone);
      const contactIdsByDate = new Map(
        notifications.map(({ date, contactIds }) => [date, contactIds]),
      );
      const covered = computeReminders(records, today).filter(
        ({ date }) => date > today && date <= lastCoveredDate,
      );
      for (const { date, contact } of covered)
        expect(contactIdsByDate.get(date)).toContain(contact.id);
    });
  });
});
