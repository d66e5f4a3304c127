import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { HERO_ASPECT_RATIO } from "@/components/gifts/ProductImage";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADIUS, SPACE } from "@/theme/metrics";

export function ProductSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock aspectRatio={HERO_ASPECT_RATIO} borderRadius={RADIUS.sheet} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="75%" height={28} />
      <SkeletonBlock width="25%" height={22} />
      <SkeletonBlock width="100%" height={16} />
      <SkeletonBlock width="60%" height={16} />
      <SkeletonBlock width="100%" height={64} borderRadius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.md },
});
