import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { EmailModeChoices } from "@/components/reminders/EmailModeChoices";
import { IconLabel } from "@/components/ui/IconLabel";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useSettings } from "@/hooks/use-records";
import { useReminderScheduler } from "@/hooks/use-reminder-scheduler";
import { useSession } from "@/hooks/use-session";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { SPACE } from "@/theme/metrics";

/** Renders only when the server's e-mail schedule may lack the latest changes. */
function StaleScheduleNotice(): ReactNode {
  const { t } = useTranslation();
  const status = useStore(useReminderScheduler().store, (state) => state.status);
  const sync = useSyncStatus();
  if (status === "reported") return null;

  if (!sync.isOnline) {
    return (
      <IconLabel
        icon="cloud-offline-outline"
        iconColor="gift"
        label={t("notifications.email.offline")}
      />
    );
  }
  const isBlockedBySync = sync.status === "failed" && sync.syncedRevision === null;
  if (status !== "report_failed" && !isBlockedBySync) return null;
  return (
    <IconLabel
      icon="alert-circle-outline"
      iconColor="gift"
      label={t("notifications.email.failed")}
    />
  );
}

export function EmailSection(): ReactNode {
  const { t } = useTranslation();
  const { email_reminders: selectedMode } = useSettings();
  const email = useSession((session) => session.email);
  const { permission } = useNotificationPermission();
  const lacksPermission = permission === "denied" || permission === "undetermined";
  return (
    <>
      <SectionHeader title={t("notifications.email.title")} />
      <EmailModeChoices title={t("notifications.email.title")} />
      <View style={styles.footnotes}>
        <StaleScheduleNotice />
        {selectedMode === "when_inactive" && lacksPermission && (
          <IconLabel
            icon="notifications-off-outline"
            label={t("notifications.email.withoutPermission")}
          />
        )}
        {selectedMode !== "never" && (
          <IconLabel icon="mail-outline" label={t("notifications.email.address", { email })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingTop: SPACE.md },
});
