import { type ReactNode, useEffect, useReducer } from "react";
import { useForegroundListener } from "@/hooks/use-foreground-listener";
import { useSettings } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { TodayContext } from "@/hooks/use-today";
import { getLocalDate } from "@/logic/dates";
import { MS_PER_MINUTE } from "@/logic/time-zones";

/** Reads the clock at every full minute, which covers midnight and manual clock changes. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const { timezone } = useSettings();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const now = clock.getTime();

  useForegroundListener(requestRender);
  useEffect(() => {
    const timeout = setTimeout(requestRender, MS_PER_MINUTE - (now % MS_PER_MINUTE));
    return () => clearTimeout(timeout);
  });

  return <TodayContext value={getLocalDate(now, timezone)}>{children}</TodayContext>;
}
