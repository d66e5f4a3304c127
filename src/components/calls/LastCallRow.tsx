import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CalendarDateSheet } from "@/components/CalendarDateSheet";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { addDays, getYear } from "@/logic/dates";
import { buildLogCallEdits } from "@/logic/edits";
import type { Contact } from "@/logic/records";

/** Shows the date of the last call and lets the user correct it. */
export function LastCallRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatDayMonth, formatFullDate } = useFormats();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const dateSheet = useSheet();

  function formatCallDate(date: string): string {
    return getYear(date) === getYear(today) ? formatDayMonth(date) : formatFullDate(date);
  }

  function getTitle(date: string | null): string {
    if (date === null) return t("calls.lastCall.none");
    if (date === today) return t("calls.lastCall.today");
    if (date === addDays(today, -1)) return t("calls.lastCall.yesterday");
    return t("calls.lastCall.onDate", { date: formatCallDate(date) });
  }

  function saveDate(date: string): void {
    if (date === contact.last_called_at) return;
    saveEdits(buildLogCallEdits(contact, date), {
      undoMessage: t("calls.lastCall.saved", { date: formatCallDate(date) }),
    });
  }

  const title = getTitle(contact.last_called_at);
  return (
    <>
      <ListRow
        icon="time-outline"
        title={title}
        aria-label={`${title}. ${t("calls.lastCall.change")}`}
        onPress={() => dateSheet.openSheet()}
      />
      <CalendarDateSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.closeSheet}
        title={t("calls.lastCall.question")}
        date={contact.last_called_at ?? today}
        maximumDate={today}
        onSelect={saveDate}
      />
    </>
  );
}
