import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { LinkButton } from "@/components/ui/LinkButton";
import { ThemedText } from "@/components/ui/ThemedText";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { SnackbarContext, type SnackbarMessage } from "@/hooks/use-snackbar";
import { useStores } from "@/hooks/use-stores";
import { COLORS } from "@/theme/colors";
import { DURATION_MS, RADIUS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { ColorSchemeContext, useTheme } from "@/theme/use-theme";

const VISIBLE_DURATION_MS = 6000;
// Keeps the snackbar above a floating button or a screen's footer.
const BOTTOM_OFFSET = 84;

function Snackbar({
  text,
  action,
  onDismiss,
}: SnackbarMessage & { onDismiss: () => void }): ReactNode {
  const invertedScheme = useTheme().colorScheme === "dark" ? "light" : "dark";
  const bottom = useBottomPadding() + BOTTOM_OFFSET;
  useAnnouncement(text);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(DURATION_MS.medium)}
      exiting={FadeOut.duration(DURATION_MS.short)}
      style={[styles.snackbar, { bottom, backgroundColor: COLORS[invertedScheme].background }]}
    >
      <ColorSchemeContext value={invertedScheme}>
        <ThemedText variant="small" style={styles.text}>
          {text}
        </ThemedText>
        {action && <LinkButton label={action.label} onPress={runAction} />}
      </ColorSchemeContext>
    </Animated.View>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const { subscribeToAccountCleared } = useStores();

  // An Undo action must not write one account's records into the next.
  useEffect(() => subscribeToAccountCleared(() => setMessage(null)), [subscribeToAccountCleared]);

  useEffect(() => {
    if (message === null) {
      return;
    }
    const timeout = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && <Snackbar {...message} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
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
