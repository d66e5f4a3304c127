import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import type { NotificationText } from "@/services/notifications/push-gateway";
import { COLORS } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { BrandMark } from "../BrandMark";
import { ThemedText } from "../ui/ThemedText";

interface NotificationCardProps extends NotificationText {
  timeLabel: string;
}

/** A notification as the system draws it. */
export function NotificationCard({ title, body, timeLabel }: NotificationCardProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.card, { backgroundColor: colors.white }]}>
      {!isNarrow && (
        <View style={styles.appIcon}>
          <BrandMark size={28} />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.header}>
          <ThemedText variant="smallStrong" color="textOnWhite" style={styles.title}>
            {title}
          </ThemedText>
          <ThemedText variant="small" color="textOnWhite" style={styles.time}>
            {timeLabel}
          </ThemedText>
        </View>
        <ThemedText variant="small" color="textOnWhite">
          {body}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  appIcon: { padding: 6, borderRadius: RADIUS.field, backgroundColor: COLORS.dark.surfaceElevated },
  text: { flex: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1 },
  time: { opacity: 0.7 },
});
