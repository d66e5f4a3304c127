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
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const [initialLeadDays] = useState(settings.default_lead_days);
  const [leadDays, setLeadDays] = useState(initialLeadDays);
  const isDirty = leadDays !== initialLeadDays;

  function saveLeadDays(): void {
    onClose();
    if (isDirty) saveSettings({ default_lead_days: leadDays });
  }

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("settings.giftAlert.title")}
      message={t("settings.giftAlert.message")}
      isDirty={isDirty}
      onSave={saveLeadDays}
    >
      <LeadDaysInput leadDays={leadDays} onChange={setLeadDays} />
      <IconLabel icon="information-circle-outline" label={t("settings.giftAlert.scope")} />
    </EditorSheet>
  );
}
