import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { applyOpacity, type ColorName } from "@/theme/colors";
import { ICON_SIZE, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.12) }]}>
      {icon && <Icon name={icon} color={color} size={ICON_SIZE.small} />}
      <ThemedText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
