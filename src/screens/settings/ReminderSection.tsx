import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatLeadDays } from "@/components/LeadDaysInput";
import { CardList } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useSettings } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { LeadDaysSheet } from "./LeadDaysSheet";
import { ReminderTimeSheet } from "./ReminderTimeSheet";

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const { permission } = useNotificationPermission();
  const timeSheet = useSheet();
  const leadDaysSheet = useSheet();
  return (
    <>
      <SectionHeader title={t("settings.sections.reminders")} />
      <CardList>
        <ListRow
          icon="alarm-outline"
          title={t("settings.reminderTime")}
          value={settings.reminder_time}
          onPress={() => timeSheet.openSheet()}
        />
        <ListRow
          icon="gift-outline"
          title={t("settings.giftAlert.title")}
          value={formatLeadDays(t, settings.default_lead_days)}
          onPress={() => leadDaysSheet.openSheet()}
        />
        <ListRow
          icon="notifications-outline"
          title={t("settings.notifications.title")}
          value={permission && t(`settings.notifications.${permission}`)}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      </CardList>
      <ReminderTimeSheet isOpen={timeSheet.isOpen} onClose={timeSheet.closeSheet} />
      <LeadDaysSheet
        key={leadDaysSheet.key}
        isOpen={leadDaysSheet.isOpen}
        onClose={leadDaysSheet.closeSheet}
      />
    </>
  );
}
