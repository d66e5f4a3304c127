import type { ReactNode } from "react";
import type { InlinePickerProps } from "@/services/platform/date-picker";

// Swedish formats match the ISO 8601 values of HTML date and time inputs.
function formatDate(date: Date | undefined): string | undefined {
  return date?.toLocaleDateString("sv");
}

function formatTime(date: Date): string {
  return date.toLocaleTimeString("sv", { timeStyle: "short" });
}

export function PreviewDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: InlinePickerProps): ReactNode {
  const isDateMode = mode === "date";

  function reportValue(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    onChange(new Date(isDateMode ? `${input.value}T12:00` : `${formatDate(value)}T${input.value}`));
  }

  return (
    <input
      required
      type={mode}
      aria-label={`Preview ${mode} picker`}
      defaultValue={isDateMode ? formatDate(value) : formatTime(value)}
      min={formatDate(minimumDate)}
      max={formatDate(maximumDate)}
      onChange={(event) => reportValue(event.target)}
      style={{
        colorScheme,
        padding: 16,
        border: "1px solid gray",
        borderRadius: 8,
        background: "none",
        font: "20px Inter_400Regular",
      }}
    />
  );
}
