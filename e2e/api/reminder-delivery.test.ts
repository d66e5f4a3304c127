import { SEEDED } from "@dev/arbitraries";
import { buildContact, buildOccasion } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { startScheduler } from "@dev/testing/scheduling-phone";
import { startTestPhone } from "@dev/testing/test-phone";
import fc from "fast-check";
import { Temporal } from "temporal-polyfill";
import { describe, expect, it, onTestFinished } from "vitest";
import { buildDeleteEdits } from "@/logic/edits";
import { startMailClockServer } from "../support/mail-clock";
import { startMailSink } from "../support/mail-sink";
import { createTestDatabase } from "../support/test-database";

// Dates are computed with Temporal, so that no expected value comes from the code under test.

const EMAIL = "mara@example.com";
const TIME_ZONE = "Europe/Berlin";
const START_DATE = Temporal.PlainDate.from("2026-04-20");
const YEAR_DATES = Array.from({ length: 365 }, (_, index) =>
  START_DATE.add({ days: index + 1 }).toString(),
);
const DEFAULT_LEAD_DAYS = 14;

const pastDateArbitrary = fc
  .nat(90 * 365)
  .map((days) => Temporal.PlainDate.from("1930-01-01").add({ days }));
const personArbitrary = fc.record({
  birthDate: pastDateArbitrary,
  anniversary: fc.option(fc.record({ date: pastDateArbitrary, leadDays: fc.nat(60) }), { freq: 2 }),
  callFrequencyDays: fc.constantFrom(null, null, 7, 14, 30, 90),
});
const LEAP_DAY_PERSON = {
  birthDate: Temporal.PlainDate.from("2000-02-29"),
  anniversary: null,
  callFrequencyDays: null,
};
const PEOPLE = [
  LEAP_DAY_PERSON,
  ...fc.sample(personArbitrary, { ...SEEDED, numRuns: 149, unbiased: true }),
].map((person, index) => ({ ...person, id: crypto.randomUUID(), name: `Person${100 + index}` }));

function getInstant(date, time) {
  return Temporal.ZonedDateTime.from(`${date}T${time}[${TIME_ZONE}]`).epochMilliseconds;
}

function buildPersonEdits({ id, name, birthDate, anniversary, callFrequencyDays }) {
  const contact = buildContact({
    id,
    name,
    birth_day: birthDate.day,
    birth_month: birthDate.month,
    birth_year: birthDate.year,
    call_frequency_days: callFrequencyDays,
  });
  const edits = [{ type: "contact", record: contact }];
  if (anniversary) {
    const fields = { date: anniversary.date.toString(), lead_days: anniversary.leadDays };
    edits.push({ type: "occasion", record: buildOccasion({ contact_id: id, ...fields }) });
  }
  return edits;
}

/** Returns the person's occasions and gift alerts within YEAR_DATES. */
function listExpectedReminders({ name, birthDate, anniversary }) {
  const occasions = [{ date: birthDate, leadDays: DEFAULT_LEAD_DAYS }, anniversary].filter(Boolean);
  const dates = occasions.flatMap(({ date, leadDays }) =>
    [2026, 2027].flatMap((year) => {
      const occurrence = date.with({ year });
      return [occurrence.toString(), occurrence.subtract({ days: leadDays }).toString()];
    }),
  );
  return dates.filter((date) => YEAR_DATES.includes(date)).map((date) => ({ name, date }));
}

function listMissedReminders(announcements) {
  return PEOPLE.flatMap(listExpectedReminders).filter(
    ({ name, date }) =>
      !announcements.some((item) => item.date === date && item.text.includes(name)),
  );
}

/** Starts a server, and a phone that has entered PEOPLE at noon on START_DATE. */
async function startAccount(gateway = createFakePushGateway()) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const mailSink = await startMailSink();
  onTestFinished(mailSink.stop);
  const server = await startMailClockServer(
    { databaseUrl: database.url, smtpUrl: mailSink.url },
    getInstant(START_DATE, "12:00"),
  );
  onTestFinished(server.stop);
  const services = { apiUrl: server.url, clock: server, fetch };
  const phone = startScheduler(await startTestPhone(services), gateway);

  await phone.api.requestCode({ email: EMAIL });
  const code = await mailSink.waitForCode(EMAIL);
  await phone.session.getState().verifyCode({ email: EMAIL, code });
  phone.applyEdits(...PEOPLE.flatMap(buildPersonEdits));
  await phone.waitForReport();
  return { server, mailSink, gateway, phone };
}

/** Advances to the reminder time of each date, and returns the notifications and mails that arrive. */
async function simulateDays(dates, { server, mailSink, gateway }) {
  const announcements = [];
  for (const date of dates) {
    const reminderTime = getInstant(date, "09:00");
    const earlierMailCount = mailSink.getUnreadMail(EMAIL).length;
    await server.setTime(reminderTime);
    const mails = mailSink.getUnreadMail(EMAIL).slice(earlierMailCount);
    const notifications = gateway
      .deliverDue(reminderTime)
      .filter(({ dueAt }) => dueAt === reminderTime);
    announcements.push(
      ...mails.map(({ text }) => ({ date, text })),
      ...notifications.map(({ body }) => ({ date, text: body })),
    );
  }
  return announcements;
}

describe("with the app closed for 365 days", () => {
  it("announces every occasion and gift alert on its day when the phone keeps 64 requests", async () => {
    const account = await startAccount(createFakePushGateway({ capacity: 64 }));
    account.phone.stopScheduler();

    const announcements = await simulateDays(YEAR_DATES, account);

    expect(listMissedReminders(announcements)).toEqual([]);
  });

  it("announces every occasion and gift alert on its day when the phone stops after 90 days", async () => {
    const account = await startAccount(createFakePushGateway({ capacity: 450 }));
    account.phone.stopScheduler();

    const beforeStop = await simulateDays(YEAR_DATES.slice(0, 90), account);
    await account.gateway.clearAll();
    const afterStop = await simulateDays(YEAR_DATES.slice(90), account);

    expect(listMissedReminders([...beforeStop, ...afterStop])).toEqual([]);
  });

  it("names every contact except the deleted one", async () => {
    const account = await startAccount();
    const deletedPerson = PEOPLE.find((person) => person.anniversary && person.callFrequencyDays);
    account.phone.applyEdits(...buildDeleteEdits("contact", deletedPerson.id));
    await account.phone.waitForReport();
    account.phone.stopScheduler();

    const announcements = await simulateDays(YEAR_DATES, account);

    const allText = announcements.map(({ text }) => text).join();
    expect(PEOPLE.filter(({ name }) => !allText.includes(name))).toEqual([deletedPerson]);
  });
});

describe("with the app opened weekly for 365 days", () => {
  it("announces everything by notification and sends no mail", async () => {
    const account = await startAccount(createFakePushGateway({ capacity: 64 }));
    let { phone } = account;

    const announcements = [];
    for (let offset = 0; offset < YEAR_DATES.length; offset += 7) {
      const weekDates = YEAR_DATES.slice(offset, offset + 7);
      phone.stopScheduler();
      announcements.push(...(await simulateDays(weekDates, account)));
      await account.server.setTime(getInstant(weekDates.at(-1), "12:00"));
      phone = startScheduler(await phone.restart(), account.gateway);
      await phone.waitForReport();
    }

    expect(account.mailSink.getUnreadMail(EMAIL)).toEqual([]);
    expect(listMissedReminders(announcements)).toEqual([]);
  });
});
