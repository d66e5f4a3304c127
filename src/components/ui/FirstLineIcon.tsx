import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_FONT_SCALES, TEXT_STYLES } from "@/theme/typography";
import { Icon } from "./Icon";

/** An icon that is centred on the first line of the small text beside it, at every font scale. */
export function FirstLineIcon(iconProps: ComponentProps<typeof Icon>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const lineHeight = TEXT_STYLES.small.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.small);
  return (
    <View style={[styles.line, { height: lineHeight }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
});
