import { buildContact, buildOccasion, buildRecords } from "@dev/builders";
import ICAL from "ical.js";
import { expect, it } from "vitest";
import { buildCalendarFile } from "./calendar-file";
import { addDays, getNextOccurrence, parseDate } from "./dates";

const TODAY = "2026-04-20";
const OPTIONS = { today: TODAY, now: Date.parse(TODAY), getTitle: ({ contact }) => contact.name };
const ANNA = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });

function parseEvents(recordFields, options = {}) {
  const { content } = buildCalendarFile(buildRecords(recordFields), { ...OPTIONS, ...options });
  return ICAL.Component.fromString(content)
    .getAllSubcomponents("vevent")
    .map((component) => new ICAL.Event(component));
}

function expandDates(event, maxCount) {
  const iterator = event.iterator();
  return Array.from({ length: maxCount }, () => iterator.next()?.toString()).filter(Boolean);
}

it("expands every day of the year to the app's own dates", () => {
  const monthDays = Array.from({ length: 366 }, (_, index) =>
    parseDate(addDays("2000-01-01", index)),
  );
  const startDates = [2026, 2027, 2028, 2029, 2030].map((year) => `${year}-04-20`);

  const actual = monthDays.map(({ month, day }) => {
    const [event] = parseEvents({
      contacts: [buildContact({ birth_day: day, birth_month: month })],
    });
    return expandDates(event, startDates.length);
  });

  const expected = monthDays.map((monthDay) =>
    startDates.map((date) => getNextOccurrence(monthDay, date)),
  );
  expect(actual).toEqual(expected);
});

it("puts 29 February on the last day of February", () => {
  const [event] = parseEvents({ contacts: [buildContact({ birth_day: 29, birth_month: 2 })] });

  expect(expandDates(event, 3)).toEqual(["2027-02-28", "2028-02-29", "2029-02-28"]);
});

it("writes all-day events of one day", () => {
  const [event] = parseEvents({ contacts: [ANNA] });

  expect([event.startDate.toString(), event.endDate.toString()]).toEqual([
    "2026-05-12",
    "2026-05-13",
  ]);
});

it.each([
  [false, ["2028-08-08"]],
  [true, ["2028-08-08", "2029-08-08"]],
])("starts a future occasion on its date when repeats_yearly is %s", (repeats_yearly, expected) => {
  const contact = buildContact();
  const occasion = buildOccasion({ contact_id: contact.id, date: "2028-08-08", repeats_yearly });

  const [event] = parseEvents({ contacts: [contact], occasions: [occasion] });

  expect(expandDates(event, 2)).toEqual(expected);
});

it("omits a one-time occasion that has passed", () => {
  const occasion = buildOccasion({
    contact_id: ANNA.id,
    date: "2026-04-19",
    repeats_yearly: false,
  });

  expect(parseEvents({ contacts: [ANNA], occasions: [occasion] })).toHaveLength(1);
});

it("omits paused contacts", () => {
  const karl = buildContact({ name: "Karl", birth_day: 3, birth_month: 9, reminders_paused: true });

  const events = parseEvents({ contacts: [ANNA, karl] });

  expect(events.map((event) => event.summary)).toEqual([ANNA.name]);
});

it("keeps an event's id after the name and date change", () => {
  const [firstEvent] = parseEvents({ contacts: [ANNA] });

  const [secondEvent] = parseEvents(
    { contacts: [{ ...ANNA, name: "Anna Vogel", birth_day: 13 }] },
    { today: "2027-06-01" },
  );

  expect(secondEvent.uid).toBe(firstEvent.uid);
});

it.each(["Berger, Anna; C:\\new", "🎂 Zoë ".repeat(30).trim()])(
  "preserves the title %j",
  (title) => {
    const [event] = parseEvents({ contacts: [ANNA] }, { getTitle: () => title });

    expect(event.summary).toBe(title);
  },
);

it("keeps a title with a line break in one property", () => {
  const [event] = parseEvents({ contacts: [ANNA] }, { getTitle: () => "Anna\r\nEND:VEVENT" });

  expect(event.summary).toBe("Anna END:VEVENT");
});

it("limits lines to 75 bytes", () => {
  const options = { ...OPTIONS, getTitle: () => "ä🎂x".repeat(80) };

  const { content } = buildCalendarFile(buildRecords({ contacts: [ANNA] }), options);

  const byteCounts = content.split("\r\n").map((line) => Buffer.byteLength(line));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
});

it("returns null without an upcoming occasion", () => {
  expect(buildCalendarFile(buildRecords({ contacts: [buildContact()] }), OPTIONS)).toBeNull();
});
