import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/components/ui/Skeleton";
import { RADIUS, SPACE } from "@/theme/metrics";

export function TodaySkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={204} borderRadius={RADIUS.sheet} />
      <SkeletonBlock width={96} height={16} />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock width={128} height={16} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.lg },
});
