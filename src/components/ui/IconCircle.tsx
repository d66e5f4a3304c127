import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { Icon, type IconName } from "./Icon";

interface IconCircleProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconCircle({ icon, color = "link", size = 44 }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: colors.surfaceElevated,
          borderColor: colors.borderStrong,
        },
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
