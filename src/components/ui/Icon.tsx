import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import type { ColorName } from "@/theme/colors";
import { ICON_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = ICON_SIZE.medium, color = "text" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
