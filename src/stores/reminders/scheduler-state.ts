import type { LocalSchedule } from "@/services/notifications/local-schedule";

export interface SchedulerState {
  /** The result of the latest completed run. Null before the first, and without an account. */
  schedule: LocalSchedule | null;
  /**
   * - `scheduling`: a run is requested or active, so `schedule` may be outdated.
   * - `scheduled`: `schedule` is current, and the server has not confirmed it.
   * - `report_failed`: like `scheduled`, after a failed request.
   * - `reported`: the server has the reminders and this phone's coverage.
   */
  status: "scheduling" | "scheduled" | "report_failed" | "reported";
}
