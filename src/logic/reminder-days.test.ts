import { buildContact, buildRecords } from "@dev/builders";
import { expect, it } from "vitest";
import { computeReminderDays } from "./reminder-days";

const records = buildRecords({
  contacts: [buildContact({ call_frequency_days: 14, last_called_at: "2026-04-20" })],
});

function listDates(now) {
  return computeReminderDays(records, Date.parse(now)).days.map(({ date }) => date);
}

it("plans the next call one interval later at the reminder time", () => {
  const { days } = computeReminderDays(records, Date.parse("2026-04-20T12:00+02:00"));
  expect(days[0].dueAt).toBe(Date.parse("2026-05-04T09:00+02:00"));
});

it("follows a call's due date with four weekly repeats", () => {
  expect(listDates("2026-05-04T08:59+02:00")).toEqual([
    "2026-05-04",
    "2026-05-11",
    "2026-05-18",
    "2026-05-25",
    "2026-06-01",
  ]);
});

it("leaves out today from the reminder time on", () => {
  expect(listDates("2026-05-04T09:00+02:00")[0]).toBe("2026-05-11");
});

it("plans the next four repeats of a call that is months overdue", () => {
  expect(listDates("2026-09-02T12:00+02:00")).toEqual([
    "2026-09-07",
    "2026-09-14",
    "2026-09-21",
    "2026-09-28",
  ]);
});
