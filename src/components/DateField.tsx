import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { PLACEHOLDER_YEAR } from "@/logic/birthdays";
import {
  applyPickedDate,
  type DateKind,
  getInitialPickerDate,
  getMaximumPickerDate,
} from "@/logic/date-picking";
import { getOccurrenceInYear } from "@/logic/dates";
import type { DateFormValues } from "@/logic/form-schemas";
import { translateError } from "@/logic/validation";
import { ICON_SIZE, SPACE } from "@/theme/metrics";
import { CalendarDateSheet } from "./CalendarDateSheet";
import { Field } from "./ui/Field";
import { IconButton } from "./ui/IconButton";
import { SelectBox } from "./ui/SelectBox";
import { TextBox } from "./ui/TextField";

interface DateFieldProps {
  label: string;
  kind: DateKind;
  /** The label of a button that empties the field. Without it, there is no such button. */
  clearLabel?: string;
}

/** Edits the `monthDay` and `year` values of the surrounding `FormProvider`. */
export function DateField({ label, kind, clearLabel }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const pickerSheet = useSheet();
  const { field: monthDay, fieldState: monthDayState } = useController<DateFormValues, "monthDay">({
    name: "monthDay",
    rules: { deps: "year" },
  });
  const { field: year, fieldState: yearState } = useController<DateFormValues, "year">({
    name: "year",
    rules: { deps: "monthDay" },
  });
  const pickerContext = { values: { monthDay: monthDay.value, year: year.value }, kind, today };
  const error = monthDayState.error ?? yearState.error;
  const yearLabel = t(
    kind === "one_time" ? "contactEdit.date.year" : "contactEdit.date.optionalYear",
  );
  const monthDayText = monthDay.value
    ? formatDayMonth(getOccurrenceInYear(monthDay.value, PLACEHOLDER_YEAR))
    : undefined;

  function setValues(values: DateFormValues): void {
    monthDay.onChange(values.monthDay);
    year.onChange(values.year);
  }

  return (
    <Field label={label} error={translateError(t, error?.message)}>
      <View style={[styles.inputs, !isNarrow && styles.inputRow]}>
        <View style={[styles.monthDay, !isNarrow && styles.monthDayColumn]}>
          <SelectBox
            label={label}
            icon="calendar-outline"
            value={monthDayText}
            placeholder={t("contactEdit.date.monthDay")}
            isInvalid={monthDayState.invalid}
            onPress={pickerSheet.openSheet}
          />
          {clearLabel !== undefined && monthDay.value && (
            <IconButton
              icon="close-circle"
              iconSize={ICON_SIZE.medium}
              color="textSecondary"
              label={clearLabel}
              onPress={() => setValues({ monthDay: null, year: "" })}
              style={styles.clearButton}
            />
          )}
        </View>
        <View style={!isNarrow && styles.yearColumn}>
          <TextBox
            ref={year.ref}
            label={yearLabel}
            placeholder={yearLabel}
            inputMode="numeric"
            enterKeyHint="done"
            autoComplete="off"
            value={year.value}
            isInvalid={yearState.invalid}
            onChangeText={year.onChange}
            onBlur={year.onBlur}
          />
        </View>
      </View>
      <CalendarDateSheet
        isOpen={pickerSheet.isOpen}
        onClose={pickerSheet.closeSheet}
        title={label}
        date={getInitialPickerDate(pickerContext)}
        maximumDate={getMaximumPickerDate(pickerContext)}
        onSelect={(date) => setValues(applyPickedDate(pickerContext, date))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: SPACE.sm },
  inputRow: { flexDirection: "row" },
  monthDay: { justifyContent: "center" },
  monthDayColumn: { flex: 4 },
  yearColumn: { flex: 3 },
  clearButton: { position: "absolute", right: 0 },
});
