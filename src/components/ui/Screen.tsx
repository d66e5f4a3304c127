import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { BACKGROUND_GRADIENTS } from "@/theme/colors";
import { useTheme } from "@/theme/use-theme";

interface CornerGradientProps {
  centerX: string;
  centerY: string;
  color: string;
  opacity: number;
}

const GRADIENT_HEIGHT = 460;

function CornerGradient({ centerX, centerY, color, opacity }: CornerGradientProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx={centerX} cy={centerY} r="78%">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}

/** The background and the top and side safe areas. Scrolling content adds the bottom one. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { topLeft, topRight } = BACKGROUND_GRADIENTS[colorScheme];
  return (
    <View
      testID="screen"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View aria-hidden style={styles.gradients}>
        <Svg width="100%" height={GRADIENT_HEIGHT}>
          <CornerGradient centerX="10%" centerY="0%" {...topLeft} />
          <CornerGradient centerX="100%" centerY="20%" {...topRight} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gradients: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
