import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/theme/metrics";
import { WrappingRow } from "./WrappingRow";

/** Two buttons that share the width, or that are stacked when their labels do not fit. */
export function ButtonRow({ children, style }: Pick<ViewProps, "children" | "style">): ReactNode {
  // Yoga resolves the cells' minWidth against the row's parent, so padding must be outside the row.
  return (
    <View style={style}>
      <WrappingRow style={styles.row}>
        {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.md },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: "47%" },
});
