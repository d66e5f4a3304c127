import { groupBy } from "./collections";
import { formatDate, getOccurrenceInYear, parseDate } from "./dates";
import { listUpcomingOccurrences, type OccasionRecords, type Occurrence } from "./occasions";

const MONTHS_PER_YEAR = 12;

export interface YearAheadMonth {
  /** The first day of the month. */
  startDate: string;
  occurrences: Occurrence[];
}

function getMonthStart(date: string, monthOffset: number): string {
  const { year, month } = parseDate(date);
  const monthIndex = month - 1 + monthOffset;
  return formatDate({
    year: year + Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
    day: 1,
  });
}

/**
 * Twelve months from the current one, empty months included. A thirteenth follows when occasions
 * that already passed this month recur in it. Leaves out paused contacts.
 */
export function getYearAhead(records: OccasionRecords, today: string): YearAheadMonth[] {
  const todayParts = parseDate(today);
  const lastDate = getOccurrenceInYear(todayParts, todayParts.year + 1);
  const occurrences = listUpcomingOccurrences(records, today).filter(
    ({ date }) => date <= lastDate,
  );
  const occurrencesByMonth = groupBy(occurrences, ({ date }) => getMonthStart(date, 0));
  const months = Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, monthOffset) => {
    const startDate = getMonthStart(today, monthOffset);
    return { startDate, occurrences: occurrencesByMonth.get(startDate) ?? [] };
  });
  return months.filter((month, index) => index < MONTHS_PER_YEAR || month.occurrences.length > 0);
}
