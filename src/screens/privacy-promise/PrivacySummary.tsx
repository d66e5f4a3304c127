import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon } from "@/components/ui/Icon";
import { ThemedText } from "@/components/ui/ThemedText";
import { SPACE } from "@/theme/metrics";
import { MAX_FONT_SCALES, TEXT_STYLES } from "@/theme/typography";

export function PrivacySummary(): ReactNode {
  const { t } = useTranslation();
  const statements = Object.values(t("privacy.summary", { returnObjects: true }));
  const { fontScale } = useWindowDimensions();
  const lineHeight = TEXT_STYLES.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.body);
  return (
    <GradientCard style={styles.card}>
      <Icon name="shield-checkmark" color="white" size={SPACE.xxl} />
      <ThemedText variant="largeTitle" color="white" role="heading">
        {t("privacy.headline")}
      </ThemedText>
      {statements.map((statement) => (
        <View key={statement} style={styles.statement}>
          <View style={[styles.icon, { height: lineHeight }]}>
            <Icon name="checkmark-circle" color="white" />
          </View>
          <ThemedText color="white" style={styles.text}>
            {statement}
          </ThemedText>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingVertical: SPACE.xl },
  statement: { flexDirection: "row", gap: SPACE.md },
  icon: { justifyContent: "center" },
  text: { flex: 1 },
});
