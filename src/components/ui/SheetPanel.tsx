import { type ReactNode, type Ref, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import { applyOpacity } from "@/theme/colors";
import { DURATION_MS, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { ScrollDivider } from "./ScrollDivider";
import { ThemedText } from "./ThemedText";

export interface SheetContent {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Gives the sheet its full height and leaves scrolling to a list among the children. */
  hasOwnList?: boolean;
  scrollRef?: Ref<ScrollView>;
}

interface SheetPanelProps extends SheetContent {
  isOpen: boolean;
  onClose: () => void;
}

const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;
const OPEN_TIMING = { duration: DURATION_MS.long, easing: Easing.out(Easing.exp) };
const CLOSE_TIMING = { duration: DURATION_MS.medium, easing: Easing.in(Easing.quad) };

export function SheetPanel({
  isOpen,
  onClose,
  title,
  message,
  children,
  footer,
  hasOwnList = false,
  scrollRef,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(isOpen ? withTiming(0, OPEN_TIMING) : withTiming(windowHeight, CLOSE_TIMING));
  }, [isOpen, offset, windowHeight]);

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // onClose may keep the sheet open, for example to ask about unsaved text.
      offset.set(withTiming(0, CLOSE_TIMING));
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY) {
        onClose();
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const body = (
    <>
      <View style={styles.heading}>
        <ThemedText variant="title" role="heading">
          {title}
        </ThemedText>
        {message !== undefined && <ThemedText color="textSecondary">{message}</ThemedText>}
      </View>
      {children}
    </>
  );

  return (
    // If this view were flattened while open, closing would reparent its native children.
    <View collapsable={false} aria-hidden={!isOpen} style={[styles.fill, !isOpen && styles.inert]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: applyOpacity(colors.backdrop, 0.6) },
          backdropStyle,
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.panel,
            hasOwnList && styles.fill,
            { backgroundColor: colors.surfaceElevated, paddingBottom: insets.bottom + SPACE.lg },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
            </View>
          </GestureDetector>
          <ScrollDivider isVisible={hasContentAbove} />
          {hasOwnList ? (
            <View style={[styles.fill, styles.section]}>{body}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.section}
              {...scrollProps}
            >
              {body}
            </ScrollView>
          )}
          <ScrollDivider isVisible={hasContentBelow} />
          {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: "none" },
  frame: { flex: 1, justifyContent: "flex-end" },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handleArea: { alignItems: "center", paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  handle: { width: 40, height: 4, borderRadius: RADIUS.round },
  heading: { gap: SPACE.sm },
  section: { gap: SPACE.lg, paddingHorizontal: 20, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.md, paddingTop: SPACE.md },
});
