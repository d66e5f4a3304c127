import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { DateTimeSheet } from "@/components/ui/DateTimeSheet";
import { useSettings } from "@/hooks/use-records";
import { useSaveSettings } from "@/hooks/use-save-settings";

// The picker needs a date. Today's would lack an hour when daylight saving time starts.
const PLACEHOLDER_DATE = "2025-01-15";

function formatLocalTime(value: Date): string {
  return [value.getHours(), value.getMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function ReminderTimeSheet(visibility: SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <DateTimeSheet
      {...visibility}
      title={t("settings.reminderTime")}
      mode="time"
      value={new Date(`${PLACEHOLDER_DATE}T${settings.reminder_time}:00`)}
      onSelect={(value) => saveSettings({ reminder_time: formatLocalTime(value) })}
    />
  );
}
