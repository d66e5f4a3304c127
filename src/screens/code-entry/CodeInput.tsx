import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { ThemedText } from "@/components/ui/ThemedText";
import { CODE_LENGTH, extractCode } from "@/logic/text-schemas";
import { DURATION_MS, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange: (code: string) => void;
}

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);
const SHAKE_OFFSETS = [-SPACE.sm, SPACE.sm, -SPACE.xs, SPACE.xs, 0];
const SHAKE_TIMING = { duration: DURATION_MS.short / 2 };

/** One invisible text input over six boxes, so that paste, autofill and screen readers work. */
export function CodeInput({ code, isInvalid, isDisabled, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isInvalid) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, SHAKE_TIMING))));
  }, [isInvalid, offset]);

  function handleChangeText(text: string): void {
    // A complete pasted code replaces the digits that were typed before it.
    const insertedCode = extractCode(text.slice(code.length));
    onChange(insertedCode.length === CODE_LENGTH ? insertedCode : extractCode(text));
  }

  function renderBox(index: number): ReactNode {
    const isActive = isFocused && !isDisabled && index === code.length;
    const validBorderColor = isActive ? colors.accent : colors.borderStrong;
    const borderColor = isInvalid ? colors.danger : validBorderColor;
    return (
      <View
        key={index}
        style={[
          styles.box,
          isActive && styles.activeBox,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        <ThemedText variant="largeTitle">{code[index]}</ThemedText>
      </View>
    );
  }

  return (
    <Animated.View style={shakeStyle}>
      <View aria-hidden style={[styles.boxes, isDisabled && styles.disabled]}>
        {DIGIT_INDEXES.map(renderBox)}
      </View>
      {/* maxLength would truncate "481 203", and caretHidden disables pasting on Android. */}
      {!isDisabled && (
        <TextInput
          aria-label={t("auth.code.label")}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          selectionColor="transparent"
          style={styles.input}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: SPACE.sm },
  disabled: { opacity: 0.4 },
  box: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.button,
    borderWidth: 1,
    padding: 1,
  },
  activeBox: { borderWidth: 2, padding: 0 },
  // iOS ignores touches below an opacity of 0.01. With fontSize 1, a tap puts the caret at the end.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent", fontSize: 1 },
});
