import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { ScrollDivider } from "./ScrollDivider";

interface ScreenFooterProps extends Pick<ViewProps, "children" | "onLayout"> {
  hasDivider: boolean;
}

/** Keeps a screen's main button visible above the keyboard and the home indicator. */
export function ScreenFooter({ hasDivider, ...viewProps }: ScreenFooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScrollDivider isVisible={hasDivider} />
      <View
        testID="screen-footer"
        style={[styles.footer, { backgroundColor: colors.background, paddingBottom }]}
        {...viewProps}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACE.md },
});
