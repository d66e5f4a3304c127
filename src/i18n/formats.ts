import type { Locale } from "@/logic/records";

/**
 * Each date parameter is a YYYY-MM-DD calendar date. A no-break space joins a day and its month.
 * The examples are English.
 */
export interface Formats {
  languageTag: string;
  /** "12 May 1990" */
  formatFullDate(date: string): string;
  /** "25 April" */
  formatDayMonth(date: string): string;
  /** "25 Apr" */
  formatShortDayMonth(date: string): string;
  /** "Saturday, 25 April" */
  formatWeekdayDayMonth(date: string): string;
  /** "Sat" */
  formatShortWeekday(date: string): string;
  /** "Apr" */
  formatShortMonth(date: string): string;
  /** "April 2026" */
  formatMonthYear(date: string): string;
  /** "€44.90" */
  formatPrice(cents: number): string;
  /** "44.90", or "20" for whole euros */
  formatAmount(cents: number): string;
  /** "2,000" or "19.99" */
  formatNumber(value: number): string;
}

const NO_BREAK_SPACE = "\u00a0";

function createDateFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): (date: string) => string {
  // Date.parse reads YYYY-MM-DD as UTC midnight, so formatting in UTC keeps the day in every zone.
  const format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: "UTC" });
  return (date) => format.format(Date.parse(date));
}

function createDayMonthFormatter(
  languageTag: string,
  options: Pick<Intl.DateTimeFormatOptions, "month" | "year">,
): (date: string) => string {
  const formatDate = createDateFormatter(languageTag, { ...options, day: "numeric" });
  return (date) => formatDate(date).replace(" ", NO_BREAK_SPACE);
}

function createFormats(languageTag: string): Formats {
  const formatWeekday = createDateFormatter(languageTag, { weekday: "long" });
  const formatDayMonth = createDayMonthFormatter(languageTag, { month: "long" });
  const priceFormat = new Intl.NumberFormat(languageTag, { style: "currency", currency: "EUR" });
  const centsFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2 });
  const numberFormat = new Intl.NumberFormat(languageTag);
  return {
    languageTag,
    formatFullDate: createDayMonthFormatter(languageTag, { month: "long", year: "numeric" }),
    formatDayMonth,
    formatShortDayMonth: createDayMonthFormatter(languageTag, { month: "short" }),
    formatWeekdayDayMonth: (date) => `${formatWeekday(date)}, ${formatDayMonth(date)}`,
    formatShortWeekday: createDateFormatter(languageTag, { weekday: "short" }),
    formatShortMonth: createDateFormatter(languageTag, { month: "short" }),
    formatMonthYear: createDateFormatter(languageTag, { month: "long", year: "numeric" }),
    formatPrice: (cents) => priceFormat.format(cents / 100),
    formatAmount: (cents) => (cents % 100 === 0 ? numberFormat : centsFormat).format(cents / 100),
    formatNumber: (value) => numberFormat.format(value),
  };
}

export const FORMATS: Record<Locale, Formats> = {
  de: createFormats("de-DE"),
  en: createFormats("en-GB"),
};
