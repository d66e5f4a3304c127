import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { useSnackbarOffset } from "@/hooks/use-snackbar-offset";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { ScrollDivider } from "./ScrollDivider";

interface ScreenFooterProps {
  hasDivider: boolean;
  /** `height` excludes the bottom safe area. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** Keeps a screen's main button visible above the keyboard and the home indicator. */
export function ScreenFooter({
  hasDivider,
  onHeightChange,
  children,
}: ScreenFooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [height, setHeight] = useState(0);
  useSnackbarOffset(height);

  function measureHeight({ nativeEvent }: LayoutChangeEvent): void {
    const measuredHeight = nativeEvent.layout.height - insets.bottom;
    setHeight(measuredHeight);
    onHeightChange?.(measuredHeight);
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScrollDivider isVisible={hasDivider} />
      <View
        testID="screen-footer"
        style={[styles.footer, { backgroundColor: colors.background, paddingBottom }]}
        onLayout={measureHeight}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACE.md },
});
