import { type ReactNode, useEffect, useState } from "react";
import { SchedulerContext } from "@/hooks/use-reminder-scheduler";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { createScheduler } from "@/stores/reminders/reminder-scheduler";

/** Runs the scheduler, also while signed out: an expired session keeps its notifications. */
export function SchedulerProvider({ children }: { children: ReactNode }): ReactNode {
  const stores = useStores();
  const services = useServices();
  const [scheduler] = useState(() => createScheduler(stores, services));

  useEffect(() => scheduler.start(), [scheduler]);

  return <SchedulerContext value={scheduler}>{children}</SchedulerContext>;
}
