import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACE } from "@/theme/metrics";
import { ThemedText } from "./ThemedText";

interface SectionHeaderProps {
  title: string;
  /** Usually a `LinkButton`. */
  action?: ReactNode;
}

/** Includes the space above and below itself. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <ThemedText variant="sectionTitle" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </ThemedText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACE.sm,
  },
  title: { flexShrink: 1 },
});
