import type { ReactNode } from "react";
import { formatDate } from "@/logic/dates";
import { MAX_YEAR, MIN_YEAR } from "@/logic/limits";
import type { SheetVisibility } from "./ui/BottomSheet";
import { DateTimeSheet } from "./ui/DateTimeSheet";

interface CalendarDateSheetProps extends SheetVisibility {
  title: string;
  date: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
}

// Noon keeps the day when the picker and the JavaScript engine disagree on a historical offset.
function convertToLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function convertToCalendarDate(value: Date): string {
  return formatDate({
    year: value.getFullYear(),
    month: value.getMonth() + 1,
    day: value.getDate(),
  });
}

/** The platform's date picker for YYYY-MM-DD dates. */
export function CalendarDateSheet({
  date,
  maximumDate = `${MAX_YEAR}-12-31`,
  onSelect,
  ...sheetProps
}: CalendarDateSheetProps): ReactNode {
  return (
    <DateTimeSheet
      {...sheetProps}
      mode="date"
      value={convertToLocalNoon(date)}
      // Without minimumDate, Android offers no year before 1970.
      minimumDate={convertToLocalNoon(`${MIN_YEAR}-01-01`)}
      maximumDate={convertToLocalNoon(maximumDate)}
      onSelect={(value) => onSelect(convertToCalendarDate(value))}
    />
  );
}
