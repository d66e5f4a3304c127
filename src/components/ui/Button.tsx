import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import {
  CONTROL_HEIGHT,
  ICON_SIZE,
  RADIUS,
  SMALL_CONTROL_HEIGHT,
  SMALL_CONTROL_HIT_SLOP,
  SPACE,
} from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "accent", border: "accent", content: "textOnAccent" },
  secondary: { background: "surface", border: "borderStrong", content: "text" },
  danger: { background: "danger", border: "danger", content: "textOnDanger" },
  white: { background: "white", border: "white", content: "textOnWhite" },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, border, content } = VARIANT_COLORS[variant];
  const isSmall = size === "small";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={SMALL_CONTROL_HIT_SLOP}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && (
        <Icon name={icon} color={content} size={isSmall ? ICON_SIZE.small : ICON_SIZE.medium} />
      )}
      <ThemedText
        variant={isSmall ? "smallStrong" : "bodyStrong"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  small: {
    minHeight: SMALL_CONTROL_HEIGHT,
    minWidth: SMALL_CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    gap: 6,
  },
  label: { flexShrink: 1 },
});
