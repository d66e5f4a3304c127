import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { Card } from "./Card";
import { FirstLineIcon } from "./FirstLineIcon";
import type { IconName } from "./Icon";
import { LinkButton } from "./LinkButton";
import { ThemedText } from "./ThemedText";

const SEVERITY_COLORS = {
  info: { border: "border", icon: "link" },
  warning: { border: "gift", icon: "gift" },
  error: { border: "danger", icon: "danger" },
} as const;

interface BannerProps {
  severity: keyof typeof SEVERITY_COLORS;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ severity, icon, title, message, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isError = severity === "error";
  useAnnouncement(isError ? title : undefined);
  return (
    <Card style={[styles.banner, { borderColor: colors[SEVERITY_COLORS[severity].border] }]}>
      <FirstLineIcon name={icon} color={SEVERITY_COLORS[severity].icon} />
      <View style={styles.text}>
        <ThemedText variant="smallStrong" role={isError ? "alert" : undefined}>
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText variant="small" color="textSecondary">
            {message}
          </ThemedText>
        )}
        {action ? <LinkButton {...action} /> : <View style={styles.spacer} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
  text: { flex: 1 },
  spacer: { height: SPACE.md },
});
