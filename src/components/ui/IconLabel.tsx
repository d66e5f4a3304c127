import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { ICON_SIZE } from "@/theme/metrics";
import { MAX_FONT_SCALES, TEXT_STYLES } from "@/theme/typography";
import { Icon, type IconName } from "./Icon";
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
  const { fontScale } = useWindowDimensions();
  const lineHeight = TEXT_STYLES.small.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.small);
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} color={iconColor} size={ICON_SIZE.small} />
      </View>
      <ThemedText variant="small" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  icon: { justifyContent: "center" },
  label: { flexShrink: 1 },
});
