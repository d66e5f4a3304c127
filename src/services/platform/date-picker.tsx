import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ComponentType, ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { MIN_YEAR } from "@/logic/limits";

/** The `Date` values are read and written in the phone's local time. */
export interface PickerOptions {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface InlinePickerProps extends PickerOptions {
  languageTag: string;
  colorScheme: "light" | "dark";
  onChange: (value: Date) => void;
}

/** iOS draws its picker inside the app's own sheet. Android opens a system dialog. */
export type DatePicker =
  | { presentation: "inline"; InlinePicker: ComponentType<InlinePickerProps> }
  | {
      presentation: "dialog";
      /** Resolves to null when the user dismisses the dialog. */
      openDialog(options: PickerOptions): Promise<Date | null>;
    };

function IosPicker({
  languageTag,
  colorScheme,
  onChange,
  ...options
}: InlinePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...options}
      display="spinner"
      locale={languageTag}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.picker}
    />
  );
}

function openAndroidDialog(options: PickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      // With maximumDate alone, the dialog clamps the selection to 1970 and later.
      minimumDate: options.minimumDate ?? new Date(MIN_YEAR, 0, 1),
      // The calendar display would show the weekdays of a placeholder year.
      display: options.mode === "date" ? "spinner" : "default",
      is24Hour: true,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const nativeDatePicker: DatePicker =
  Platform.OS === "android"
    ? { presentation: "dialog", openDialog: openAndroidDialog }
    : { presentation: "inline", InlinePicker: IosPicker };

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
