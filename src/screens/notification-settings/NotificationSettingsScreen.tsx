import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useReminderScheduler } from "@/hooks/use-reminder-scheduler";
import { EmailSection } from "./EmailSection";
import { PermissionCard } from "./PermissionCard";
import { PhoneSection } from "./PhoneSection";
import { ScheduleSummary } from "./ScheduleSummary";

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useStore(useReminderScheduler().store, (state) => state.schedule);
  return (
    <Screen>
      <ScreenHeader button="back" title={t("notifications.title")} />
      <ScrollBody>
        <PermissionCard />
        <ScheduleSummary schedule={schedule} />
        <PhoneSection coverage={schedule?.nextNotification ? schedule.coverage : null} />
        <EmailSection />
      </ScrollBody>
    </Screen>
  );
}
