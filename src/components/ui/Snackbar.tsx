import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import type { SnackbarMessage } from "@/hooks/use-snackbar";
import { COLORS } from "@/theme/colors";
import { DURATION_MS, RADIUS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { ColorSchemeContext, useTheme } from "@/theme/use-theme";
import { LinkButton } from "./LinkButton";
import { ThemedText } from "./ThemedText";

interface SnackbarProps {
  message: SnackbarMessage;
  /** The height of a footer or floating button to stay above. */
  offset: number;
  onDismiss: () => void;
}

export function Snackbar({
  message: { text, action },
  offset,
  onDismiss,
}: SnackbarProps): ReactNode {
  const invertedScheme = useTheme().colorScheme === "dark" ? "light" : "dark";
  const insets = useSafeAreaInsets();
  const bottom = useBottomPadding() + offset;

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      testID="snackbar"
      offset={{ opened: insets.bottom }}
      style={[styles.frame, { bottom }]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(DURATION_MS.medium)}
        exiting={FadeOut.duration(DURATION_MS.short)}
        style={[styles.snackbar, { backgroundColor: COLORS[invertedScheme].background }]}
      >
        <ColorSchemeContext value={invertedScheme}>
          <ThemedText variant="small" style={styles.text}>
            {text}
          </ThemedText>
          {action && <LinkButton label={action.label} onPress={runAction} />}
        </ColorSchemeContext>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", left: SCREEN_PADDING, right: SCREEN_PADDING },
  snackbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
    borderRadius: RADIUS.button,
  },
  text: { flexGrow: 1, flexBasis: 150, paddingVertical: SPACE.md },
});
