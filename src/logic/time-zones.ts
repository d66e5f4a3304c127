import { memoize } from "./collections";

// A `localMs` value is a local date and time, encoded in milliseconds as if its zone were UTC.
//
// temporal-polyfill is no alternative to this module: it reads offsets with `formatToParts`, whose
// parts Hermes on iOS labels by position. An empty era, as in its ISO 8601 format, shifts them all.

export const MS_PER_MINUTE = 60_000;
// Longer than any UTC offset, and shorter than half the interval between two clock changes.
const OFFSET_PROBE_DISTANCE_MS = 24 * 60 * MS_PER_MINUTE;

/** Returns null when the runtime rejects `timeZone`, as Hermes does for some IANA aliases. */
const getDateTimeFormat = memoize((timeZone: string): Intl.DateTimeFormat | null => {
  try {
    return new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  } catch {
    return null;
  }
});

/** Precise to the minute. Uses the system zone, which the account's follows, for a rejected `timeZone`. */
export function convertToLocalMs(epochMs: number, timeZone: string): number {
  const format = getDateTimeFormat(timeZone);
  if (format === null) return epochMs - new Date(epochMs).getTimezoneOffset() * MS_PER_MINUTE;

  // For example "15/01/2027, 09:00".
  const [day, month, year, hour, minute] = format.format(epochMs).split(/\D+/);
  return Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute));
}

// Formatting is a slow native call, and every notification plan probes the same instants.
const getOffsetReader = memoize((timeZone: string): ((epochMs: number) => number) =>
  memoize((epochMs) => convertToLocalMs(epochMs, timeZone) - epochMs),
);

/** A skipped local time moves forward and a repeated one takes the first. */
export function convertToEpochMs(localMs: number, timeZone: string): number {
  const getOffsetMs = getOffsetReader(timeZone);
  const isValidOffset = (offsetMs: number): boolean => getOffsetMs(localMs - offsetMs) === offsetMs;

  const earlierOffsetMs = getOffsetMs(localMs - OFFSET_PROBE_DISTANCE_MS);
  const laterOffsetMs = getOffsetMs(localMs + OFFSET_PROBE_DISTANCE_MS);
  if (earlierOffsetMs === laterOffsetMs) return localMs - earlierOffsetMs;

  const isAfterClockChange = isValidOffset(laterOffsetMs) && !isValidOffset(earlierOffsetMs);
  return localMs - (isAfterClockChange ? laterOffsetMs : earlierOffsetMs);
}
