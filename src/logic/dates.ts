import { memoize } from "./collections";
import { convertToEpochMs, convertToLocalMs } from "./time-zones";

// Calendar dates are YYYY-MM-DD strings: they have no time zone and compare with < and >.

export const MS_PER_DAY = 86_400_000;
const COMMON_YEAR_MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** `month` is 1 to 12. */
export interface MonthDay {
  month: number;
  day: number;
}

export interface DateParts extends MonthDay {
  year: number;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function parseDate(date: string): DateParts {
  return {
    year: getYear(date),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function formatDate({ year, month, day }: DateParts): string {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

// Converting through Date is slow, and an account has few distinct dates.
const getDayNumber = memoize((date: string): number => Date.parse(date) / MS_PER_DAY);
const formatDayNumber = memoize((dayNumber: number): string =>
  new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10),
);

export function addDays(date: string, dayCount: number): string {
  return formatDayNumber(getDayNumber(date) + dayCount);
}

/** Negative when `to` is before `from`. */
export function getDaysBetween(from: string, to: string): number {
  return getDayNumber(to) - getDayNumber(from);
}

/** Returns 0 when `month` is outside 1 to 12. */
export function getDaysInMonth(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (COMMON_YEAR_MONTH_LENGTHS[month - 1] ?? 0);
}

/** 29 February falls on the 28th in a common year. */
function replaceYear(date: string, year: number): string {
  const suffix = date.slice(-6);
  return suffix === "-02-29" ? `${year}-02-${getDaysInMonth(year, 2)}` : year + suffix;
}

export function getOccurrenceInYear({ month, day }: MonthDay, year: number): string {
  return replaceYear(formatDate({ year, month, day }), year);
}

/** The first date on or after `today` with the month and day of `date`. */
export function getNextRecurrence(date: string, today: string): string {
  const year = getYear(today);
  const recurrence = replaceYear(date, year);
  return recurrence >= today ? recurrence : replaceYear(date, year + 1);
}

/** The first occurrence on or after `today`. */
export function getNextOccurrence({ month, day }: MonthDay, today: string): string {
  return getNextRecurrence(formatDate({ year: getYear(today), month, day }), today);
}

/** The calendar date of `epochMs` in `timeZone`. */
export function getLocalDate(epochMs: number, timeZone: string): string {
  return formatDayNumber(Math.floor(convertToLocalMs(epochMs, timeZone) / MS_PER_DAY));
}

/**
 * Epoch milliseconds of `time` ("HH:MM") on `date` in `timeZone`. A skipped local time moves
 * forward and a repeated one takes the first.
 */
export function getReminderInstant(date: string, time: string, timeZone: string): number {
  return convertToEpochMs(Date.parse(`${date}T${time}Z`), timeZone);
}
