import type { Clock } from "@/services/platform/clock";

export interface FakeClock extends Clock {
  /** `time` is an ISO 8601 instant or epoch milliseconds. */
  setTime(time: string | number): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that changes only through `setTime` and `advanceTime`. */
export function createFakeClock(initialTime: string | number): FakeClock {
  let timeMs = new Date(initialTime).getTime();
  return {
    getTime: () => timeMs,
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
