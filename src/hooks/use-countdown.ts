import { useEffect, useReducer } from "react";
import { useForegroundListener } from "./use-foreground-listener";
import { useServices } from "./use-services";

/** Returns the seconds until `endsAt` (epoch milliseconds), rounded up, and re-renders until 0. */
export function useCountdown(endsAt: number): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  // Timers stop in the background, so the value derives from the clock and not from their ticks.
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - clock.getTime()) / 1000));
  const isRunning = remainingSeconds > 0;

  useForegroundListener(requestRender);
  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(requestRender, 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return remainingSeconds;
}
