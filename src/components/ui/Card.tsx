import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

interface CardSegmentProps {
  index: number;
  segmentCount: number;
  children: ReactNode;
}

/** One row of a card. Virtualised lists render these directly. */
export function CardSegment({ index, segmentCount, children }: CardSegmentProps): ReactNode {
  return (
    <Card style={[index > 0 && styles.joinedAbove, index < segmentCount - 1 && styles.joinedBelow]}>
      {children}
    </Card>
  );
}

/** A card with a divider between its children. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment index={index} segmentCount={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: "hidden" },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
