import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/hooks/use-records";
import { useSaveSettings } from "@/hooks/use-save-settings";
import { EMAIL_REMINDER_MODES } from "@/logic/records";
import { ChoiceList } from "../ui/ChoiceList";

/** Selects when reminders are also sent by e-mail, and saves the choice at once. */
export function EmailModeChoices({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <ChoiceList
      title={title}
      choices={EMAIL_REMINDER_MODES.map((mode) => ({
        value: mode,
        label: t(`labels.emailReminderMode.${mode}`),
      }))}
      selectedValue={settings.email_reminders}
      onSelect={(mode) => saveSettings({ email_reminders: mode })}
    />
  );
}
