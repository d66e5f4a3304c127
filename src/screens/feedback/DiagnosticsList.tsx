import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { ThemedText } from "@/components/ui/ThemedText";
import { DURATION_MS, SPACE } from "@/theme/metrics";
import type { Diagnostics } from "./use-diagnostics";

/** Shows every field of `diagnostics`. */
export function DiagnosticsList({ diagnostics }: { diagnostics: Diagnostics }): ReactNode {
  const { t } = useTranslation();
  const fields = Object.keys(diagnostics) as (keyof Diagnostics)[];
  const displayValues = {
    ...diagnostics,
    locale: t(`settings.language.${diagnostics.locale}`),
    notification_permission: t(`settings.notifications.${diagnostics.notification_permission}`),
  };
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.medium)} style={styles.list}>
      {fields.map((field) => (
        <View key={field} accessible style={styles.row}>
          <ThemedText variant="small" color="textSecondary">
            {t(`feedback.diagnostics.fields.${field}`)}
          </ThemedText>
          <ThemedText variant="smallStrong" align="right" style={styles.value}>
            {displayValues[field]}
          </ThemedText>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, padding: SPACE.lg },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
  value: { flexGrow: 1, flexShrink: 1 },
});
