import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";
import { CardList } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useFormats } from "@/hooks/use-formats";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useSettings } from "@/hooks/use-records";
import { getLocalDate } from "@/logic/dates";
import type { LocalSchedule } from "@/services/notifications/local-schedule";
import { DURATION_MS } from "@/theme/metrics";
import { TestNotificationRow } from "./TestNotificationRow";

export function PhoneSection({ coverage }: Pick<LocalSchedule, "coverage">): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate, formatDayMonth } = useFormats();
  const settings = useSettings();
  const { permission } = useNotificationPermission();
  if (permission !== "granted") return null;

  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.medium)}>
      <SectionHeader title={t("notifications.coverage.title")} />
      <CardList>
        <ListRow
          leading={<Icon name="checkmark-circle" color="call" />}
          title={t("notifications.permission.granted.title")}
          subtitle={t("notifications.permission.granted.message", { time: settings.reminder_time })}
        />
        {coverage && (
          <ListRow
            icon="calendar-outline"
            title={t("notifications.coverage.until", {
              date: formatFullDate(coverage.lastCoveredDate),
            })}
            subtitle={t("notifications.coverage.message")}
          />
        )}
        {coverage && (
          <ListRow
            icon="hourglass-outline"
            title={t("notifications.coverage.laterTitle")}
            subtitle={t(`notifications.coverage.later.${settings.email_reminders}`, {
              date: formatDayMonth(getLocalDate(coverage.scheduledUntil, settings.timezone)),
            })}
          />
        )}
        <TestNotificationRow />
      </CardList>
    </Animated.View>
  );
}
