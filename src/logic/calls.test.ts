import { buildContact, buildRecords } from "@dev/builders";
import { expect, it } from "vitest";
import { getCallCycle } from "./calls";

const contact = buildContact({ call_frequency_days: 30, last_called_at: "2026-04-01" });

it.each([
  ["2026-04-01", "on_track", 30, 0],
  ["2026-04-24", "on_track", 7, 23 / 30],
  ["2026-04-25", "due_soon", 6, 0.8],
  ["2026-05-01", "due_soon", 0, 1],
  ["2026-05-03", "overdue", -2, 1],
])("a monthly call last made on 1 April is on %s %s", (today, status, daysUntilDue, progress) => {
  expect(getCallCycle(contact, buildRecords(), today)).toMatchObject({
    status,
    daysUntilDue,
    progress,
  });
});

it("counts from the local creation date before the first call", () => {
  const newContact = buildContact({ call_frequency_days: 7, created_at: "2026-04-19T22:30:00Z" });
  expect(getCallCycle(newContact, buildRecords(), "2026-04-20").reminder.date).toBe("2026-04-27");
});

it.each([{ call_frequency_days: null }, { reminders_paused: true }])(
  "has no cycle with %j",
  (fields) => {
    expect(getCallCycle({ ...contact, ...fields }, buildRecords(), "2026-04-20")).toBeNull();
  },
);
