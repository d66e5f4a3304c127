import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/use-theme";

/** Marks the edge at which a scroll view clips its content. See `useScrollEdges`. */
export function ScrollDivider({ isVisible }: { isVisible: boolean }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, isVisible && { backgroundColor: colors.borderStrong }]} />;
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth },
});
