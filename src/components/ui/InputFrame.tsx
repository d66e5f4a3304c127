import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CONTROL_HEIGHT, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { Icon, type IconName } from "./Icon";

interface InputFrameProps {
  icon?: IconName;
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputFrame({ icon, isFocused, isInvalid, children }: InputFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.borderStrong }]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textSecondary" />
        </View>
      )}
      {children}
      {(isFocused || isInvalid) && (
        <View
          style={[styles.highlight, { borderColor: isInvalid ? colors.danger : colors.accent }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  icon: { paddingLeft: SPACE.md, marginRight: -SPACE.xs },
  // Drawn over the border, so that its greater width does not move the text.
  highlight: {
    position: "absolute",
    inset: -1,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    pointerEvents: "none",
  },
});
