import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/theme/metrics";

/** Lays out chips, badges or buttons side by side, on as many lines as they need. */
export function WrappingRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
});
