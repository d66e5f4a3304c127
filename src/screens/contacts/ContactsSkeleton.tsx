import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/components/ui/Skeleton";
import { CONTROL_HEIGHT, SPACE } from "@/theme/metrics";

export function ContactsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <SkeletonBlock width={20} height={20} />
      <SkeletonRows rowCount={3} />
      <SkeletonBlock width={20} height={20} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.lg },
});
