import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { NotificationCard } from "@/components/reminders/NotificationCard";
import { GradientCard } from "@/components/ui/GradientCard";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useSettings } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { formatDaysAhead } from "@/i18n/day-counts";
import { getDaysBetween } from "@/logic/dates";
import type { PlannedNotification } from "@/logic/notification-plan";
import { DURATION_MS, SPACE } from "@/theme/metrics";

interface NextNotificationProps {
  notification: PlannedNotification;
  isScheduled: boolean;
}

/** Draws `notification` on a lock screen with its date and time. */
export function NextNotification({ notification, isScheduled }: NextNotificationProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDayMonth } = useFormats();
  const settings = useSettings();
  const today = useToday();
  const { id, date, title, body } = notification;
  return (
    <GradientCard>
      <ThemedText role="heading" variant="sectionTitle" color="white" align="center">
        {t(isScheduled ? "notifications.next.title" : "notifications.next.unscheduledTitle")}
      </ThemedText>
      <ThemedText variant="hero" color="white" align="center" style={styles.time}>
        {settings.reminder_time}
      </ThemedText>
      <ThemedText color="white" align="center">
        {formatWeekdayDayMonth(date)}
      </ThemedText>
      <Animated.View key={id} entering={FadeInUp.duration(DURATION_MS.long)} style={styles.card}>
        <NotificationCard
          title={title}
          body={body}
          timeLabel={formatDaysAhead(t, getDaysBetween(today, date))}
        />
      </Animated.View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  time: { marginTop: SPACE.xs },
  card: { marginTop: SPACE.lg },
});
