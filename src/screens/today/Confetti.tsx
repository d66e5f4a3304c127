import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { COLORS } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";

const PIECE_COUNT = 22;
const BAND_HEIGHT = 36;
const START_TOP = -16;
const MAX_DELAY_MS = 700;
const FALL_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };

// The card is dark in both colour schemes.
const { gift, occasion, white, call, link } = COLORS.dark;
const PIECE_COLORS = [gift, occasion, white, call, link];
const PIECE_INDEXES = Array.from({ length: PIECE_COUNT }, (_, index) => index);

/** A value from 0 to 1 that looks random and is the same on every render. */
function getPseudoRandom(seed: number): number {
  return Math.abs(Math.sin(seed + 1) * 1000) % 1;
}

function ConfettiPiece({ index }: { index: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  const endTop = SPACE.xs + getPseudoRandom(index) * (BAND_HEIGHT - SPACE.md);
  const endDegrees = getPseudoRandom(index + PIECE_COUNT) * 180;
  const delayMs = getPseudoRandom(index + 2 * PIECE_COUNT) * MAX_DELAY_MS;

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, FALL_TIMING)));
  }, [delayMs, progress]);

  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [START_TOP, endTop]) },
      { rotate: `${endDegrees + progress.get() * 360}deg` },
    ],
  }));

  return (
    <Animated.View
      style={[
        index % 3 === 0 ? styles.dot : styles.strip,
        { backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] },
        fallStyle,
      ]}
    />
  );
}

/** Falls once and stays along the top of the card. Under reduced motion it starts at rest. */
export function Confetti(): ReactNode {
  return (
    <View testID="confetti" aria-hidden style={styles.band}>
      {PIECE_INDEXES.map((index) => (
        <ConfettiPiece key={index} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    justifyContent: "space-between",
    height: BAND_HEIGHT,
    marginTop: -SPACE.lg,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round },
  strip: { width: 4, height: 11, borderRadius: 2 },
});
