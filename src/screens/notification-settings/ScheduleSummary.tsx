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

function ScheduleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.skeleton}>
        <SkeletonBlock width="45%" height={16} />
        <SkeletonBlock width="35%" height={40} />
        <SkeletonBlock width="40%" height={16} />
        <SkeletonBlock width="100%" height={64} borderRadius={RADIUS.card} />
      </Card>
    </Skeleton>
  );
}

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
  if (schedule === null) return <ScheduleSkeleton />;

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
  skeleton: { alignItems: "center", gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.sheet },
  empty: { alignItems: "center", gap: SPACE.sm, padding: SPACE.xl },
});
