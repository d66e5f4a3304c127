import type { QueryObserverResult } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createI18n } from "@/i18n/create-i18n";
import type { ReminderRecords } from "@/logic/reminders";
import { buildCoverage, buildScheduledReminders, planSchedule } from "@/logic/schedule";
import { getErrorBody } from "@/services/api/api-error";
import { startBackgroundQuery } from "@/services/api/background-query";
import { isTransientError } from "@/services/api/query-client";
import type { CrashReporter } from "@/services/crash-reports/crash-reporter";
import type { LocalSchedule } from "@/services/notifications/local-schedule";
import type { RejectedChange } from "@/services/sync/rejected-changes";
import { throwIfAborted } from "@/services/sync/sync-requests";
import type { AppStores } from "../app-stores";
import type { SchedulerState } from "./scheduler-state";

interface Report {
  schedule: LocalSchedule;
  /** The server revision of `schedule.records`. */
  revision: number;
}

/** Reminder texts quote names and titles, so a rejected one would invalidate the whole upload. */
function omitRecordsWithRejectedText(
  records: ReminderRecords,
  rejectedChanges: readonly RejectedChange[],
): ReminderRecords {
  const rejectedRecords = new Set(
    rejectedChanges
      .filter(({ field }) => field === "name" || field === "title")
      .map(({ change }) => change.record),
  );
  return {
    ...records,
    contacts: records.contacts.filter((contact) => !rejectedRecords.has(contact)),
    occasions: records.occasions.filter((occasion) => !rejectedRecords.has(occasion)),
  };
}

/** Renews this phone's coverage, and uploads the reminders only if the server lacks them. */
async function sendReport(
  { api, sync, waitForSyncAttempt }: AppStores,
  { schedule, revision }: Report,
  signal: AbortSignal,
): Promise<null> {
  // A running pull may bring a newer revision, which aborts this report.
  await waitForSyncAttempt();
  throwIfAborted(signal);

  const records = omitRecordsWithRejectedText(schedule.records, sync.getState().rejectedChanges);
  const plan = planSchedule(records, schedule.plannedAt);
  const coverage = buildCoverage(plan, schedule.coverage?.scheduledUntil ?? null);
  try {
    await api.renewCoverage(coverage, signal);
  } catch (error) {
    if (signal.aborted || getErrorBody(error)?.code !== "schedule_outdated") throw error;
    const reminders = buildScheduledReminders(plan, createI18n(records.settings.locale).t);
    await api.replaceSchedule({ revision, reminders, coverage }, signal);
  }
  return null;
}

/** Returns null while there is nothing to report, or the records are not known to be synced. */
function getPendingReport(stores: AppStores, { schedule, status }: SchedulerState): Report | null {
  const { isOnline, syncedRevision } = stores.sync.getState();
  const isUnreported = status === "scheduled" || status === "report_failed";
  const canSend = isOnline && stores.session.getState().status === "signed_in";
  if (!isUnreported || !canSend || schedule === null || syncedRevision === null) return null;
  return { schedule, revision: syncedRevision };
}

/** Reports each schedule in `schedulerStore` to the server once, until the returned function is called. */
export function startScheduleReports(
  stores: AppStores,
  schedulerStore: StoreApi<SchedulerState>,
  crashReporter: CrashReporter,
): () => void {
  let activeReport: Report | null = null;
  let stopQuery: (() => void) | null = null;

  function handleResult({ isSuccess, failureCount, error }: QueryObserverResult<null>): void {
    if (isSuccess) {
      schedulerStore.setState({ status: "reported" });
    } else if (getErrorBody(error)?.code === "revision_stale") {
      // The pulled revision starts a new report.
      void stores.sync.getState().syncNow();
    } else if (failureCount > 0) {
      schedulerStore.setState({ status: "report_failed" });
      // `error` is set only for a failure that is not retried.
      if (error) crashReporter.reportError(error);
    }
  }

  function startQuery(report: Report): () => void {
    return startBackgroundQuery(
      stores.queryClient,
      {
        queryKey: ["schedule-report"],
        queryFn: ({ signal }) => sendReport(stores, report, signal),
        retry: (_retryCount, error) => isTransientError(error),
      },
      handleResult,
    );
  }

  function updateReport(): void {
    const report = getPendingReport(stores, schedulerStore.getState());
    if (shallow(report, activeReport)) return;
    activeReport = report;
    stopQuery?.();
    stopQuery = report && startQuery(report);
  }

  // A change of the session reaches `schedulerStore` as a new run.
  const unsubscribeFromScheduler = schedulerStore.subscribe(updateReport);
  const unsubscribeFromSync = stores.sync.subscribe(updateReport);
  return () => {
    unsubscribeFromScheduler();
    unsubscribeFromSync();
    stopQuery?.();
  };
}
