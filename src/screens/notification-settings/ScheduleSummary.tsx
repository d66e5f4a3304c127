import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { ThemedText } from "@/components/ui/ThemedText";
import { useReminderScheduler } from "@/hooks/use-reminder-scheduler";
import type { LocalSchedule } from "@/services/notifications/local-schedule";
import { RADIUS, SPACE } from "@/theme/metrics";
import { NextNotification } from "./NextNotification";

const SKELETON_HEIGHT = 206;

function EmptySchedule(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.empty}>
      <IconCircle icon="notifications" size={56} />
      <ThemedText role="heading" variant="title" align="center">
        {t("notifications.next.emptyTitle")}
      </ThemedText>
      <ThemedText variant="small" color="textSecondary" align="center">
        {t("notifications.next.emptyMessage")}
      </ThemedText>
    </Card>
  );
}

export function ScheduleSummary({ schedule }: { schedule: LocalSchedule | null }): ReactNode {
  const { t } = useTranslation();
  const scheduler = useReminderScheduler();
  if (schedule === null) {
    return (
      <Skeleton>
        <SkeletonBlock height={SKELETON_HEIGHT} borderRadius={RADIUS.sheet} />
      </Skeleton>
    );
  }

  const { nextNotification, coverage, hasFailed } = schedule;
  if (nextNotification === null && !hasFailed) return <EmptySchedule />;
  return (
    <View style={styles.summary}>
      {hasFailed && (
        <Banner
          severity="error"
          icon="alert-circle-outline"
          title={t("notifications.failed.title")}
          message={t("notifications.failed.message")}
          action={{ label: t("common.retry"), onPress: scheduler.requestRun }}
        />
      )}
      {nextNotification && (
        <NextNotification notification={nextNotification} isScheduled={coverage !== null} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  empty: { alignItems: "center", gap: SPACE.sm, padding: SPACE.xl },
});
