import type { TFunction } from "i18next";
import { createI18n } from "@/i18n/create-i18n";
import { addDays } from "@/logic/dates";
import {
  type NotificationPlan,
  OPEN_APP_NOTIFICATION_ID,
  type PlannedNotification,
  planNotifications,
} from "@/logic/notification-plan";
import type { ReminderRecords } from "@/logic/reminders";
import type { AppServices } from "../app-services";
import type { NotificationLabels } from "./push-gateway";
import { reconcileRequests } from "./reconcile-requests";

export type SchedulerServices = Pick<AppServices, "pushGateway" | "clock" | "crashReporter">;

type LocalCoverage = Pick<NotificationPlan, "lastCoveredDate" | "scheduledUntil">;

/** What this phone has scheduled for `records`. */
export interface LocalSchedule {
  records: ReminderRecords;
  /** Epoch milliseconds. */
  plannedAt: number;
  /** The next notification about a contact. It is set without permission too. */
  nextNotification: PlannedNotification | null;
  /** Null without permission, and when the first planned notification is not scheduled. */
  coverage: LocalCoverage | null;
  hasFailed: boolean;
}

function buildLabels(t: TFunction): NotificationLabels {
  return {
    channelName: t("reminders.channelName"),
    actionTitles: t("reminders.action", { returnObjects: true }),
  };
}

/** The coverage ends before the first notification that the platform does not hold. */
function getCoverage(
  plan: NotificationPlan,
  firstMissing: PlannedNotification | undefined,
): LocalCoverage | null {
  const { notifications, lastCoveredDate, scheduledUntil } = plan;
  if (firstMissing === undefined) return { lastCoveredDate, scheduledUntil };
  if (firstMissing === notifications[0]) return null;
  return {
    lastCoveredDate: addDays(firstMissing.date, -1),
    scheduledUntil: Math.min(scheduledUntil, firstMissing.dueAt - 1),
  };
}

async function applyPlan(
  { pushGateway, crashReporter }: SchedulerServices,
  records: ReminderRecords,
  now: number,
): Promise<LocalSchedule> {
  const { t } = createI18n(records.settings.locale);
  const plan = planNotifications(records, { now, capacity: pushGateway.capacity, t });
  const existingContactIds = new Set(records.contacts.map(({ id }) => id));

  await pushGateway.setLabels(buildLabels(t));
  const isPermitted = (await pushGateway.getPermission()) === "granted";
  const { missingNotifications, errors } = await reconcileRequests(
    pushGateway,
    isPermitted ? plan.notifications : [],
    { now, existingContactIds },
  );
  // One cause usually fails every request.
  if (errors.length > 0) crashReporter.reportError(errors[0]);
  await pushGateway.dismissForDeletedContacts(existingContactIds).catch(crashReporter.reportError);

  return {
    records,
    plannedAt: now,
    nextNotification: plan.notifications.find(({ id }) => id !== OPEN_APP_NOTIFICATION_ID) ?? null,
    coverage: isPermitted ? getCoverage(plan, missingNotifications[0]) : null,
    hasFailed: missingNotifications.length > 0 || errors.length > 0,
  };
}

/** Brings this phone's notifications in line with `records`. Never rejects: read `hasFailed`. */
export async function updateLocalSchedule(
  services: SchedulerServices,
  records: ReminderRecords,
): Promise<LocalSchedule> {
  const now = services.clock.getTime();
  try {
    return await applyPlan(services, records, now);
  } catch (error) {
    services.crashReporter.reportError(error);
    return { records, plannedAt: now, nextNotification: null, coverage: null, hasFailed: true };
  }
}
