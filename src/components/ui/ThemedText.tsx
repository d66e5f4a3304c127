import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function ThemedText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      android_hyphenationFrequency="normal"
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
