import type { TFunction } from "i18next";

/** "Today", "Tomorrow" or "5 days", as a label of its own. */
export function formatDayCount(t: TFunction, dayCount: number): string {
  if (dayCount === 0) return t("common.today");
  return dayCount === 1 ? t("common.tomorrow") : t("common.days", { count: dayCount });
}

/** "today", "tomorrow" or "in 5 days", as part of a sentence. */
export function formatDaysAhead(t: TFunction, dayCount: number): string {
  if (dayCount === 0) return t("reminders.when.today");
  return dayCount === 1 ? t("reminders.when.tomorrow") : t("reminders.when.inDays", { dayCount });
}
