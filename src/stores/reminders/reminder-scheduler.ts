import { focusManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { addDays, getLocalDate, getReminderInstant } from "@/logic/dates";
import { createDeferredTask } from "@/services/deferred-task";
import {
  type LocalSchedule,
  type SchedulerServices,
  updateLocalSchedule,
} from "@/services/notifications/local-schedule";
import type { AppStores } from "../app-stores";
import { selectReminderRecords } from "../records-store";
import { startDeviceRegistration } from "./device-registration";
import { startScheduleReports } from "./schedule-reports";
import type { SchedulerState } from "./scheduler-state";

// Planning blocks the JavaScript thread, so it waits for the transition that follows an edit.
const RUN_DELAY_MS = 350;

/** Keeps this phone's notifications and the server's schedule in line with the records. */
export interface Scheduler {
  store: StoreApi<SchedulerState>;
  /** For changes that the scheduler cannot observe, such as the answer to the permission prompt. */
  requestRun(): void;
  /** Starts a requested run at once, and resolves when the notifications are up to date. */
  flushRuns(): Promise<void>;
  /** Schedules until the returned function is called. */
  start(): () => void;
}

/** A plan expires at midnight, or earlier when a notification is due. Returns epoch milliseconds. */
function getExpiryTime({ records, plannedAt, nextNotification }: LocalSchedule): number {
  const { timezone } = records.settings;
  const tomorrow = addDays(getLocalDate(plannedAt, timezone), 1);
  const midnight = getReminderInstant(tomorrow, "00:00", timezone);
  return Math.min(midnight, nextNotification?.dueAt ?? midnight);
}

export function createScheduler(stores: AppStores, services: SchedulerServices): Scheduler {
  const { pushGateway, clock, crashReporter } = services;
  const store = createStore<SchedulerState>(() => ({ schedule: null, status: "scheduling" }));
  const task = createDeferredTask(runScheduling, RUN_DELAY_MS);
  let wasAccountCleared = false;

  async function runScheduling(): Promise<void> {
    const { status, email } = stores.session.getState();
    // The records are empty until storage has been read, which must not cancel anything.
    if (status === "loading" || status === "load_failed") return;

    const records = selectReminderRecords(stores.records.getState());
    if (wasAccountCleared || email === null) {
      wasAccountCleared = false;
      await pushGateway.clearAll().catch(crashReporter.reportError);
    }
    const schedule = email === null ? null : await updateLocalSchedule(services, records);
    if (!task.isRunRequested()) store.setState({ schedule, status: "scheduled" });
  }

  function requestRun(): void {
    store.setState({ status: "scheduling" });
    task.requestRun();
  }

  function handleAccountCleared(): void {
    wasAccountCleared = true;
    store.setState({ schedule: null });
    requestRun();
    void task.flushRuns();
  }

  function handleFocusChange(isFocused: boolean): void {
    if (isFocused) requestRun();
    // The system can suspend the app before the delay ends.
    else void task.flushRuns();
  }

  function startExpiryTimer(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ schedule }, previous) => {
      if (schedule === previous.schedule) return;
      clearTimeout(timer);
      if (schedule) timer = setTimeout(requestRun, getExpiryTime(schedule) - clock.getTime());
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  function start(): () => void {
    const cleanups = [
      stores.records.subscribe((state, previous) => {
        if (!shallow(selectReminderRecords(state), selectReminderRecords(previous))) requestRun();
      }),
      stores.session.subscribe(requestRun),
      stores.sync.subscribe(({ fullUploadCount }, previous) => {
        if (fullUploadCount !== previous.fullUploadCount) requestRun();
      }),
      stores.subscribeToAccountCleared(handleAccountCleared),
      focusManager.subscribe(handleFocusChange),
      startExpiryTimer(),
      startScheduleReports(stores, store, crashReporter),
      startDeviceRegistration(stores, pushGateway),
      task.cancelRequest,
    ];
    requestRun();
    return () => {
      for (const cleanup of cleanups) cleanup();
    };
  }

  return { store, requestRun, flushRuns: task.flushRuns, start };
}
