import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import { ICON_SIZE, MIN_TOUCH_SIZE, SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable, type TouchableProps } from "./Touchable";

interface LinkButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  size?: "regular" | "small";
  color?: ColorName;
  icon?: IconName;
  /** Aligns the lines of a label that wraps. */
  align?: "left" | "center";
}

export function LinkButton({
  label,
  size = "small",
  color = "link",
  icon,
  align,
  style,
  ...touchableProps
}: LinkButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      hitSlop={{ left: SPACE.md, right: SPACE.md }}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} size={ICON_SIZE.small} />}
      <ThemedText
        variant={size === "small" ? "smallStrong" : "bodyStrong"}
        color={color}
        align={align}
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
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingVertical: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
