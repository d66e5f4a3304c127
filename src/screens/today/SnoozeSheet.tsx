import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetVisibility } from "@/components/ui/BottomSheet";
import { CardList } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useToday } from "@/hooks/use-today";
import { addDays } from "@/logic/dates";
import { buildSnoozeEdits, getSnoozeOptions, type SnoozeDays } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Reminder } from "@/logic/reminders";

interface SnoozeSheetProps extends SheetVisibility {
  reminder: Reminder;
  /** False after another phone has completed, snoozed or deleted `reminder`. */
  isDue: boolean;
}

export function SnoozeSheet({ isOpen, onClose, reminder, isDue }: SnoozeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDayMonth } = useFormats();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const titleKey = reminder.type === "call" ? "today.snooze.call" : "today.snooze.giftSearch";
  const snoozeOptions = getSnoozeOptions(reminder, today);
  const canSnooze = isDue && snoozeOptions.length > 0;

  useEffect(() => {
    if (isOpen && !canSnooze) onClose();
  }, [isOpen, canSnooze, onClose]);

  function formatEndDate(dayCount: SnoozeDays): string {
    return formatWeekdayDayMonth(addDays(today, dayCount));
  }

  function snoozeReminder(dayCount: SnoozeDays): void {
    onClose();
    saveEdits(buildSnoozeEdits(reminder, dayCount, today), {
      undoMessage: t("today.snooze.saved", { date: formatEndDate(dayCount) }),
    });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(titleKey, { name: getShortName(reminder.contact.name) })}
    >
      <CardList>
        {snoozeOptions.map((dayCount) => (
          <ListRow
            key={dayCount}
            icon="time-outline"
            title={t("common.days", { count: dayCount })}
            titleVariant="bodyStrong"
            subtitle={t("today.snooze.until", { date: formatEndDate(dayCount) })}
            accessory={null}
            onPress={() => snoozeReminder(dayCount)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
