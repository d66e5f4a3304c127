import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";
import { InputError } from "./InputError";
import { ThemedText } from "./ThemedText";

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above its controls and a hint or an error below them. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldTexts & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <ThemedText variant="smallStrong">{label}</ThemedText>
      {children}
      <InputError message={error} />
      {hint !== undefined && (
        <ThemedText variant="small" color="textSecondary">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
});
