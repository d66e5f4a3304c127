import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { COUNTDOWN_GRADIENT } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";

/** The one bright card of a screen. Its text is white in both colour schemes. */
export function GradientCard({
  style,
  ...viewProps
}: Pick<ViewProps, "children" | "style" | "testID">): ReactNode {
  return (
    <LinearGradient
      colors={COUNTDOWN_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.sheet },
});
