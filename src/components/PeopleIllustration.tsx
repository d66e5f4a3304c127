import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { DURATION_MS, SPACE } from "@/theme/metrics";
import { Avatar } from "./ui/Avatar";
import { IconCircle } from "./ui/IconCircle";
import { RingIllustration } from "./ui/RingIllustration";

const RING_DIAMETER = 260;
const FULL_SIZE = RING_DIAMETER + 2 * SPACE.xxl;
const MIN_RING_SIZE = 150;
const CENTER_SIZE = 108;
const STANDALONE_CENTER_SIZE = 56;

const RING_ITEMS = [
  <Avatar key="LV" name="L V" colorKey="5" size={56} />,
  <IconCircle key="gift" icon="gift" color="gift" />,
  <Avatar key="OH" name="O H" colorKey="2" size={48} />,
  <IconCircle key="call" icon="call" color="call" />,
  <Avatar key="JW" name="J W" colorKey="1" size={52} />,
  <IconCircle key="occasion" icon="balloon" color="occasion" />,
];

interface PeopleIllustrationProps {
  renderCenter: (size: number) => ReactNode;
}

/** A ring of people that scales to the space its siblings leave, down to its centre alone. */
export function PeopleIllustration({ renderCenter }: PeopleIllustrationProps): ReactNode {
  const [size, setSize] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      {size < MIN_RING_SIZE ? (
        renderCenter(STANDALONE_CENTER_SIZE)
      ) : (
        <View style={[styles.ring, { transform: [{ scale: size / FULL_SIZE }] }]}>
          <RingIllustration diameter={RING_DIAMETER} center={renderCenter(CENTER_SIZE)}>
            {RING_ITEMS.map((item, index) => (
              <Animated.View
                key={item.key}
                entering={ZoomIn.duration(DURATION_MS.long).delay(index * DURATION_MS.short)}
              >
                {item}
              </Animated.View>
            ))}
          </RingIllustration>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    height: STANDALONE_CENTER_SIZE,
    maxHeight: FULL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  ring: { position: "absolute" },
});
