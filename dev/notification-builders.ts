import type { PlannedNotification } from "@/logic/notification-plan";

export function buildPlannedNotification(
  fields: Partial<PlannedNotification> = {},
): PlannedNotification {
  return {
    id: "reminders:2027-05-12",
    date: "2027-05-12",
    dueAt: Date.parse("2027-05-12T07:00:00Z"),
    title: "Anna Berger",
    body: "Anna turns 37 today",
    target: { screen: "contact", contactId: "anna" },
    contactIds: ["anna"],
    hasCallActions: false,
    ...fields,
  };
}
