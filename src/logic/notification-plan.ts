import type { TFunction } from "i18next";
import { memoize } from "./collections";
import { addDays, getReminderInstant, MS_PER_DAY } from "./dates";
import type { Settings } from "./records";
import { computeReminderDays, type ReminderDay } from "./reminder-days";
import { createReminderFormatter } from "./reminder-texts";
import type { Reminder, ReminderRecords } from "./reminders";

export const OPEN_APP_NOTIFICATION_ID = "open-app";
// Android suspends the alarms of unused apps, so the server must not rely on later notifications.
const MAX_COVERAGE_DAYS = 30;
// A lock screen shows about four lines. A fuller day gets two texts, then everyone else's name.
const MAX_LINE_COUNT = 4;
const SUMMARY_TEXT_COUNT = 2;
const MAX_OTHER_NAME_COUNT = 12;

/** The screen that a tap opens. */
export type NotificationTarget =
  | { screen: "today" }
  | { screen: "contact"; contactId: string }
  | { screen: "gift_ideas"; contactId: string; occasionId: string; occurrenceDate: string };

export interface PlannedNotification {
  /** Stable per date, so that scheduling a day again replaces its request. */
  id: string;
  date: string;
  /** Epoch milliseconds. */
  dueAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Every contact that the notification is about. */
  contactIds: string[];
  /** True when a call is the day's only reminder. */
  hasCallActions: boolean;
}

export interface NotificationPlan {
  /** Ascending and all in the future. The last one asks the user to open the app. */
  notifications: PlannedNotification[];
  /** The date up to which every reminder has its notification. */
  lastCoveredDate: string;
  /** The `scheduled_until` to report once all are scheduled, in epoch milliseconds. */
  scheduledUntil: number;
}

interface PlanOptions {
  /** Epoch milliseconds. */
  now: number;
  /** The number of pending requests that the platform keeps. */
  capacity: number;
  t: TFunction;
}

function getTarget(reminder: Reminder): NotificationTarget {
  const contactId = reminder.contact.id;
  if (reminder.type !== "gift_search") return { screen: "contact", contactId };
  const { occasion, date } = reminder.occurrence;
  return { screen: "gift_ideas", contactId, occasionId: occasion.id, occurrenceDate: date };
}

function planDayNotifications(
  days: readonly ReminderDay[],
  records: ReminderRecords,
  t: TFunction,
): PlannedNotification[] {
  const { formatName, formatText } = createReminderFormatter(t, records.contacts);
  const formatSummary = memoize((count: number): string =>
    t("reminders.summary", { reminderCount: count }),
  );
  const othersLabel = t("reminders.others");

  function formatBody(reminders: readonly Reminder[]): string {
    if (reminders.length <= MAX_LINE_COUNT) return reminders.map(formatText).join("\n");
    const texts = reminders.slice(0, SUMMARY_TEXT_COUNT).map(formatText);
    const others = [...new Set(reminders.slice(SUMMARY_TEXT_COUNT).map(({ contact }) => contact))];
    const names = others.slice(0, MAX_OTHER_NAME_COUNT).map(formatName);
    if (others.length > names.length) names.push(`+${others.length - names.length}`);
    return [...texts, `${othersLabel} ${names.join(", ")}`].join("\n");
  }

  return days.map(({ date, dueAt, reminders }) => {
    const onlyReminder = reminders.length === 1 ? reminders[0] : undefined;
    return {
      id: `reminders:${date}`,
      date,
      dueAt,
      title: onlyReminder ? onlyReminder.contact.name : formatSummary(reminders.length),
      body: formatBody(reminders),
      target: onlyReminder ? getTarget(onlyReminder) : { screen: "today" },
      contactIds: [...new Set(reminders.map(({ contact }) => contact.id))],
      hasCallActions: onlyReminder?.type === "call",
    };
  });
}

function planOpenAppNotification(
  date: string,
  settings: Settings,
  t: TFunction,
): PlannedNotification {
  return {
    id: OPEN_APP_NOTIFICATION_ID,
    date,
    dueAt: getReminderInstant(date, settings.reminder_time, settings.timezone),
    title: t("reminders.openApp.title"),
    body: t("reminders.openApp.body"),
    target: { screen: "today" },
    contactIds: [],
    hasCallActions: false,
  };
}

/** One notification per day that has open reminders, for as many days as `capacity` allows. */
export function planNotifications(
  records: ReminderRecords,
  { now, capacity, t }: PlanOptions,
): NotificationPlan {
  const { settings, contacts } = records;
  const { days, lastDate } = computeReminderDays(records, now);
  const openDays = days
    .map((day) => ({ ...day, reminders: day.reminders.filter(({ status }) => status !== "done") }))
    .filter(({ reminders }) => reminders.length > 0);

  const plannedDays = openDays.slice(0, capacity - 1);
  const firstUncoveredDate = openDays[plannedDays.length]?.date ?? addDays(lastDate, 1);
  const notifications = planDayNotifications(plannedDays, records, t);
  if (contacts.some((contact) => !contact.reminders_paused)) {
    notifications.push(planOpenAppNotification(firstUncoveredDate, settings, t));
  }

  const lastCoveredDate = addDays(firstUncoveredDate, -1);
  const coveredUntil = getReminderInstant(
    lastCoveredDate,
    settings.reminder_time,
    settings.timezone,
  );
  const scheduledUntil = Math.min(coveredUntil, now + MAX_COVERAGE_DAYS * MS_PER_DAY);
  return { notifications, lastCoveredDate, scheduledUntil };
}
