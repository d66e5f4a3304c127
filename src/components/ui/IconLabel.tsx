import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { ICON_SIZE } from "@/theme/metrics";
import { FirstLineIcon } from "./FirstLineIcon";
import type { IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconColor?: ColorName;
}

/** Small text with an icon beside its first line. */
export function IconLabel({
  icon,
  label,
  color = "textSecondary",
  iconColor = color,
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <FirstLineIcon name={icon} color={iconColor} size={ICON_SIZE.small} />
      <ThemedText variant="small" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  label: { flexShrink: 1 },
});
