import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useSettings } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const settings = useSettings();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;

  const emailText = t(`today.permission.email.${settings.email_reminders}`, {
    time: settings.reminder_time,
  });
  const action =
    permission === "denied"
      ? { label: t("common.openSettings"), onPress: () => linkOpener.openSystemSettings() }
      : { label: t("today.permission.allow"), onPress: requestPermission };
  return (
    <Banner
      severity="warning"
      icon="notifications-off-outline"
      title={t(`today.permission.title.${permission}`)}
      message={`${t(`today.permission.cannotAlert.${permission}`)} ${emailText}`}
      action={action}
    />
  );
}
