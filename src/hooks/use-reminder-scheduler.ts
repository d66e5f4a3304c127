import { createContext, useContext } from "react";
import type { Scheduler } from "@/stores/reminders/reminder-scheduler";

export const SchedulerContext = createContext<Scheduler | null>(null);

export function useReminderScheduler(): Scheduler {
  const scheduler = useContext(SchedulerContext);
  if (scheduler === null) throw new Error("useReminderScheduler requires a SchedulerProvider");
  return scheduler;
}
