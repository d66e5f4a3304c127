import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { useFormats } from "@/hooks/use-formats";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { planCallLog } from "@/logic/call-log";
import { addDays } from "@/logic/dates";
import { getShortName } from "@/logic/names";
import type { Contact } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";

interface CallLogSheetProps extends SheetVisibility {
  contact: Contact;
  callDate: string;
}

export function CallLogSheet({ isOpen, onClose, contact, callDate }: CallLogSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const saveEdits = useSaveEdits();
  const { lastCallDate, completedOccasions, edits } = planCallLog(contact, useRecords(), callDate);
  const name = getShortName(contact.name);
  const intervalDays = contact.call_frequency_days;

  const callText =
    intervalDays === null
      ? t("calls.prompt.withoutReminder")
      : t("calls.prompt.withReminder", {
          date: formatDayMonth(addDays(lastCallDate, intervalDays)),
        });
  const occasionTexts = completedOccasions.map(({ occurrence }) =>
    t("calls.prompt.completesOccasion", { title: getOccasionTitle(t, occurrence.occasion) }),
  );

  function logCall(): void {
    onClose();
    saveEdits(edits, { undoMessage: t("calls.logged", { name }) });
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("calls.prompt.title", { name })}
      message={[callText, ...occasionTexts].join(" ")}
      confirmLabel={t("calls.prompt.confirm")}
      cancelLabel={t("calls.prompt.cancel")}
      onConfirm={logCall}
    />
  );
}
