import { type ReactNode, useMemo } from "react";
import { useReminderRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { TodayModelContext } from "@/hooks/use-today-model";
import { computeTodayModel } from "@/logic/today";

/** Computes the model once for the Today screen and the drawer, which are mounted together. */
export function TodayModelProvider({ children }: { children: ReactNode }): ReactNode {
  const records = useReminderRecords();
  const today = useToday();
  const model = useMemo(() => computeTodayModel(records, today), [records, today]);
  return <TodayModelContext value={model}>{children}</TodayModelContext>;
}
