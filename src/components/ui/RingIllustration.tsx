import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { applyOpacity } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface RingIllustrationProps {
  diameter: number;
  center: ReactNode;
  /** Spread evenly along the ring, clockwise from the upper right. */
  children: ReactNode;
}

const START_ANGLE_RADIANS = -1;

function getRingPosition(fraction: number, radius: number): ViewStyle {
  const angle = START_ANGLE_RADIANS + 2 * Math.PI * fraction;
  return {
    transform: [{ translateX: radius * Math.cos(angle) }, { translateY: radius * Math.sin(angle) }],
  };
}

export function RingIllustration({ diameter, center, children }: RingIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const childCount = Children.count(children);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        styles.ring,
        { width: diameter, height: diameter, borderColor: colors.borderStrong },
      ]}
    >
      <View
        style={[
          styles.circle,
          styles.center,
          { backgroundColor: applyOpacity(colors.accent, 0.16) },
        ]}
      >
        {center}
      </View>
      {Children.map(children, (child, index) => (
        <View style={[styles.ringItem, getRingPosition(index / childCount, diameter / 2)]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  ring: { alignSelf: "center", margin: SPACE.xl, borderWidth: 1 },
  center: { width: "62%", height: "62%" },
  ringItem: { position: "absolute" },
});
