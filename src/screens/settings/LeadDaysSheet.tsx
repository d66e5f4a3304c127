import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LeadDaysInput } from "@/components/LeadDaysInput";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { IconLabel } from "@/components/ui/IconLabel";
import { useSettings } from "@/hooks/use-records";
import { useSaveSettings } from "@/hooks/use-save-settings";

export function LeadDaysSheet({ isOpen, onClose }: SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const savedLeadDays = useSettings().default_lead_days;
  const saveSettings = useSaveSettings();
  const [leadDays, setLeadDays] = useState(savedLeadDays);

  function saveLeadDays(): void {
    onClose();
    saveSettings({ default_lead_days: leadDays });
  }

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("settings.giftAlert.title")}
      message={t("settings.giftAlert.message")}
      isDirty={leadDays !== savedLeadDays}
      onSave={saveLeadDays}
    >
      <LeadDaysInput leadDays={leadDays} onChange={setLeadDays} />
      <IconLabel icon="information-circle-outline" label={t("settings.giftAlert.scope")} />
    </EditorSheet>
  );
}
