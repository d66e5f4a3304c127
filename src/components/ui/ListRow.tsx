import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { ICON_SIZE, SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  titleVariant?: "body" | "bodyStrong" | "smallStrong";
  /** Shortens a long title that the next screen shows in full. */
  maxTitleLines?: number;
  subtitle?: ReactNode;
  icon?: IconName;
  /** An avatar, date or image in the position of `icon`. */
  leading?: ReactNode;
  /** Shown at the end of the row, or below the text in a narrow layout. */
  value?: ReactNode;
  /** Always shown at the end of the row. Defaults to a chevron when the row is pressable. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

function renderSecondaryText(content: ReactNode): ReactNode {
  if (typeof content !== "string") {
    return content;
  }
  return (
    <ThemedText variant="small" color="textSecondary">
      {content}
    </ThemedText>
  );
}

export function ListRow({
  title,
  titleVariant = "body",
  maxTitleLines,
  subtitle,
  icon,
  leading,
  value,
  accessory,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const isPressable = Boolean(touchableProps.onPress);
  const hasValue = Boolean(value);
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : "link"} />}
      {leading}
      <View style={styles.text}>
        <ThemedText
          numberOfLines={maxTitleLines}
          variant={titleVariant}
          color={isDestructive ? "danger" : "text"}
        >
          {title}
        </ThemedText>
        {renderSecondaryText(subtitle)}
        {hasValue && isNarrow && (
          <View style={styles.stackedValue}>{renderSecondaryText(value)}</View>
        )}
      </View>
      {hasValue && !isNarrow && (
        <View style={styles.inlineValue}>{renderSecondaryText(value)}</View>
      )}
      {accessory}
      {accessory === undefined && isPressable && (
        <Icon name="chevron-forward" size={ICON_SIZE.small} color="textSecondary" />
      )}
    </>
  );

  if (!isPressable) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1 },
  inlineValue: { maxWidth: "45%", alignItems: "flex-end" },
  stackedValue: { alignItems: "flex-start", marginTop: 2 },
});
