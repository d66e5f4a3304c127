import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useToday } from "@/hooks/use-today";
import { buildResumeEdits } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Contact } from "@/logic/records";

export function PausedBanner({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const name = getShortName(contact.name);

  function resumeReminders(): void {
    const undoMessage = t("contactDetail.paused.resumed", { name });
    saveEdits(buildResumeEdits(contact, records, today), { undoMessage });
  }

  return (
    <Banner
      severity="info"
      icon="moon-outline"
      title={t("contactDetail.paused.title")}
      message={t("contactDetail.paused.message", { name })}
      action={{ label: t("contactDetail.paused.resume"), onPress: resumeReminders }}
    />
  );
}
