import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ICON_SIZE, SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { InputFrame } from "./InputFrame";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

interface SelectBoxProps {
  /** Spoken before the value. A surrounding `Field` shows it. */
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a text input and opens a sheet or picker. */
export function SelectBox({
  label,
  value,
  placeholder = "",
  icon,
  isInvalid,
  onPress,
}: SelectBoxProps): ReactNode {
  const text = value ?? placeholder;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={handlePress}>
      <InputFrame icon={icon} isInvalid={isInvalid}>
        <ThemedText color={value === undefined ? "textSecondary" : "text"} style={styles.value}>
          {text}
        </ThemedText>
        {!icon && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={ICON_SIZE.small} color="textSecondary" />
          </View>
        )}
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  chevron: { paddingRight: SPACE.md },
});
