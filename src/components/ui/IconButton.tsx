import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import { ICON_SIZE, MIN_TOUCH_SIZE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Spoken by the screen reader. */
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = ICON_SIZE.large,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
