import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { CALL_STATUS_COLORS } from "@/components/ContactAvatar";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { type CallCycle, getCallFrequencyName } from "@/logic/calls";
import { DURATION_MS, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { CallDueBadge } from "./CallDueBadge";

const BAR_HEIGHT = 6;

function getDueDateKey({ status, reminder }: CallCycle): "since" | "snoozed" | "next" {
  if (status === "overdue") return "since";
  return reminder.status === "snoozed" ? "snoozed" : "next";
}

export function CallCycleRow({ cycle }: { cycle: CallCycle }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayMonth } = useFormats();
  const { reminder, intervalDays, daysUntilDue, progress, status } = cycle;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${progress * 100}%` as const, { duration: DURATION_MS.long }),
  }));
  return (
    <>
      <ListRow
        title={t(`labels.callFrequency.${getCallFrequencyName(intervalDays)}`)}
        titleVariant="bodyStrong"
        subtitle={t(`calls.due.${getDueDateKey(cycle)}`, { date: formatDayMonth(reminder.date) })}
        value={<CallDueBadge daysUntilDue={daysUntilDue} status={status} />}
      />
      <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
        <Animated.View
          style={[styles.bar, { backgroundColor: colors[CALL_STATUS_COLORS[status]] }, widthStyle]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: SPACE.lg, marginBottom: SPACE.lg, borderRadius: RADIUS.round },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.round },
});
