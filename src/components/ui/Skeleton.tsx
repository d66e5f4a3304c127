import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { CardList } from "./Card";

const PULSE_DURATION_MS = 800;

/** Pulses the blocks inside it and tells the screen reader that content is loading. */
export function Skeleton({ style, children }: Pick<ViewProps, "style" | "children">): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(
  shape: Pick<ViewStyle, "width" | "height" | "aspectRatio" | "borderRadius">,
): ReactNode {
  const { colors } = useTheme();
  return <View style={[{ backgroundColor: colors.border, borderRadius: RADIUS.field }, shape]} />;
}

/** The shape of a card of people, for use inside a `Skeleton`. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  const rowKeys = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <CardList>
      {rowKeys.map((rowKey) => (
        <View key={rowKey} style={styles.row}>
          <SkeletonBlock width={44} height={44} borderRadius={RADIUS.round} />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  lines: { flex: 1, gap: SPACE.sm },
});
