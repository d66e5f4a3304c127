import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { SPACE } from "@/theme/metrics";
import { GRID_GAP, useGridLayout } from "./use-grid-layout";

export function ProductGridSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { columnCount, columnWidth } = useGridLayout();
  const cardKeys = Array.from({ length: rowCount * columnCount }, (_, index) => index);
  return (
    <Skeleton style={styles.grid}>
      {cardKeys.map((cardKey) => (
        <Card key={cardKey} style={{ width: Math.floor(columnWidth) }}>
          <SkeletonBlock aspectRatio={1} borderRadius={0} />
          <View style={styles.lines}>
            <SkeletonBlock width="90%" height={14} />
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="45%" height={22} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GRID_GAP },
  lines: { gap: SPACE.md, padding: SPACE.md },
});
