import { PLACEHOLDER_YEAR } from "./birthdays";
import { getNextOccurrence, getOccurrenceInYear, getYear, parseDate } from "./dates";
import type { DateFormValues } from "./form-schemas";
import { MAX_YEAR, MIN_YEAR } from "./limits";

// Native pickers always show a year, whereas the form keeps it in a separate, optional field.

/** A birth date cannot be in the future, and only a one-time date requires a year. */
export type DateKind = "birth" | "yearly" | "one_time";

interface PickerContext {
  values: DateFormValues;
  kind: DateKind;
  today: string;
}

export function getMaximumPickerDate({ kind, today }: PickerContext): string {
  return kind === "birth" ? today : `${MAX_YEAR}-12-31`;
}

/** Without a usable year, a recurring date opens in the placeholder year, which has a 29 February. */
export function getInitialPickerDate(context: PickerContext): string {
  const { values, kind, today } = context;
  const monthDay = values.monthDay ?? parseDate(today);
  const year = Number(values.year);
  if (Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR) {
    const date = getOccurrenceInYear(monthDay, year);
    if (date <= getMaximumPickerDate(context)) return date;
  }
  return kind === "one_time"
    ? getNextOccurrence(monthDay, today)
    : getOccurrenceInYear(monthDay, PLACEHOLDER_YEAR);
}

/** The year of `pickedDate` counts only when the user changed it or the date requires one. */
export function applyPickedDate(context: PickerContext, pickedDate: string): DateFormValues {
  const { year, month, day } = parseDate(pickedDate);
  const isYearPicked =
    context.kind === "one_time" || year !== getYear(getInitialPickerDate(context));
  return { monthDay: { month, day }, year: isYearPicked ? String(year) : context.values.year };
}
