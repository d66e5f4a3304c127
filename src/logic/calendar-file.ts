import { addDays, type MonthDay, parseDate } from "./dates";
import {
  type ContactOccasion,
  listUpcomingOccurrences,
  type OccasionRecords,
  type Occurrence,
} from "./occasions";
import { cleanText } from "./text";

// Writes RFC 5545 directly: ical-generator needs crypto.randomUUID, which Hermes lacks.

const MAX_LINE_BYTES = 75;
const LINE_BREAK = "\r\n";

interface CalendarOptions {
  today: string;
  /** Epoch milliseconds. */
  now: number;
  /** Returns the localised event title. It repeats every year, so it must not contain an age. */
  getTitle: (contactOccasion: ContactOccasion) => string;
}

export interface CalendarFile {
  name: string;
  mimeType: string;
  content: string;
}

function escapeText(text: string): string {
  return cleanText(text).replace(/[\\;,]/g, "\\$&");
}

/** Converts 2026-05-12 to 20260512, and 2026-05-12T07:00:00.000Z to 20260512T070000Z. */
function formatCompactDate(isoDate: string): string {
  return isoDate.replace(/[-:]|\.\d+/g, "");
}

/** Splits `line` between characters. Each continuation starts with a space. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  if (encoder.encode(line).length <= MAX_LINE_BYTES) return line;
  const completedLines: string[] = [];
  let currentLine = "";
  for (const character of line) {
    if (encoder.encode(currentLine + character).length > MAX_LINE_BYTES) {
      completedLines.push(currentLine);
      currentLine = " ";
    }
    currentLine += character;
  }
  return [...completedLines, currentLine].join(LINE_BREAK);
}

// A plain yearly rule skips 29 February in common years. BYMONTHDAY=-1 is the month's last day.
function getYearlyRule({ month, day }: MonthDay): string {
  return month === 2 && day === 29 ? "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1" : "FREQ=YEARLY";
}

function buildEventLines(
  { occasion, date }: Occurrence,
  title: string,
  timestamp: string,
): string[] {
  return [
    "BEGIN:VEVENT",
    // A stable UID lets a calendar update the event when the file is imported again.
    `UID:${occasion.id}@dearday`,
    `DTSTAMP:${timestamp}`,
    `DTSTART;VALUE=DATE:${formatCompactDate(date)}`,
    `DTEND;VALUE=DATE:${formatCompactDate(addDays(date, 1))}`,
    ...(occasion.repeats_yearly ? [`RRULE:${getYearlyRule(parseDate(occasion.date))}`] : []),
    // No other line can exceed MAX_LINE_BYTES.
    foldLine(`SUMMARY:${escapeText(title)}`),
    "TRANSP:TRANSPARENT",
    "END:VEVENT",
  ];
}

/**
 * An iCalendar file with one all-day event per upcoming occasion of every contact that is not
 * paused. Returns null without such an occasion, because a calendar without events is invalid.
 */
export function buildCalendarFile(
  records: OccasionRecords,
  { today, now, getTitle }: CalendarOptions,
): CalendarFile | null {
  const occurrences = listUpcomingOccurrences(records, today);
  if (occurrences.length === 0) return null;
  const timestamp = formatCompactDate(new Date(now).toISOString());
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Dearday//Occasions//EN",
    "X-WR-CALNAME:Dearday",
    ...occurrences.flatMap((occurrence) =>
      buildEventLines(occurrence, getTitle(occurrence), timestamp),
    ),
    "END:VCALENDAR",
  ];
  const content = lines.join(LINE_BREAK) + LINE_BREAK;
  return { name: "dearday.ics", mimeType: "text/calendar", content };
}
