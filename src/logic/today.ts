import { groupBy } from "./collections";
import { addDays } from "./dates";
import { listUpcomingOccurrences, type Occurrence } from "./occasions";
import {
  compareReminders,
  computeReminders,
  type Reminder,
  type ReminderRecords,
} from "./reminders";

const TODAY_HORIZON_DAYS = 30;
const DAYS_PER_WEEK = 7;

export interface TodayModel {
  /** For the countdown card: the first occasion from today on that is not done, even beyond 30 days. */
  nextOccurrence: Occurrence | null;
  /** Overdue calls, then today's occasions, due gift alerts and today's calls. */
  dueNow: Reminder[];
  /** Occasions of the past three days that are not marked done. */
  belated: Reminder[];
  /** Days 1 to 7. */
  nextSevenDays: Reminder[];
  /** Days 8 to 30. */
  later: Reminder[];
}

/** The model's lists, in display order. */
export const TODAY_SECTIONS = ["dueNow", "belated", "nextSevenDays", "later"] as const;

export type TodaySection = (typeof TODAY_SECTIONS)[number];

type Group =
  "belated" | "overdueCalls" | "todaysOccasions" | "otherDue" | "nextSevenDays" | "later";

function getGroup({ type, date }: Reminder, today: string, seventhDate: string): Group {
  if (date > seventhDate) return "later";
  if (date > today) return "nextSevenDays";
  if (type === "occasion") return date === today ? "todaysOccasions" : "belated";
  return type === "call" && date < today ? "overdueCalls" : "otherDue";
}

function findCountdownOccurrence(
  sortedReminders: readonly Reminder[],
  records: ReminderRecords,
  today: string,
): Occurrence | null {
  for (const reminder of sortedReminders) {
    if (reminder.type === "occasion" && reminder.date >= today) return reminder.occurrence;
  }
  return listUpcomingOccurrences(records, addDays(today, TODAY_HORIZON_DAYS + 1))[0] ?? null;
}

export function computeTodayModel(records: ReminderRecords, today: string): TodayModel {
  const reminders = computeReminders(records, today, TODAY_HORIZON_DAYS)
    .filter(({ status }) => status !== "done")
    .sort(compareReminders);
  const seventhDate = addDays(today, DAYS_PER_WEEK);
  const groups = groupBy(reminders, (reminder) => getGroup(reminder, today, seventhDate));
  const listGroup = (group: Group): Reminder[] => groups.get(group) ?? [];
  return {
    nextOccurrence: findCountdownOccurrence(reminders, records, today),
    dueNow: [
      ...listGroup("overdueCalls"),
      ...listGroup("todaysOccasions"),
      ...listGroup("otherDue"),
    ],
    belated: listGroup("belated"),
    nextSevenDays: listGroup("nextSevenDays"),
    later: listGroup("later"),
  };
}

/** The rows of a section. The countdown card takes the place of its occasion's row on the day. */
export function listSectionRows(model: TodayModel, section: TodaySection): Reminder[] {
  if (section !== "dueNow") return model[section];
  return model.dueNow.filter(
    (reminder) => reminder.type !== "occasion" || reminder.occurrence !== model.nextOccurrence,
  );
}
