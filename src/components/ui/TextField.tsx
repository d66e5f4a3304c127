import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { CONTROL_HEIGHT, SPACE } from "@/theme/metrics";
import { MAX_FONT_SCALES, TEXT_STYLES } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";
import { Field, type FieldTexts } from "./Field";
import type { IconName } from "./Icon";
import { InputFrame } from "./InputFrame";
import { useAutoFocusRetry } from "./use-auto-focus-retry";

interface TextBoxProps extends TextInputProps {
  label: string;
  icon?: IconName;
  accessory?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input whose label is only spoken. Several of them can share one `Field`. */
export function TextBox({
  label,
  icon,
  accessory,
  isInvalid,
  ref,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useAutoFocusRetry(inputRef, inputProps.autoFocus);
  return (
    <InputFrame icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...inputProps}
      />
      {accessory}
    </InputFrame>
  );
}

export function TextField({ hint, error, ...boxProps }: TextBoxProps & FieldTexts): ReactNode {
  return (
    <Field label={boxProps.label} hint={hint} error={error}>
      <TextBox isInvalid={Boolean(error)} {...boxProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // A lineHeight would shift single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    height: 144,
    paddingVertical: SPACE.md,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: "top",
  },
});
