import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { useAnnouncement } from "@/hooks/use-announcement";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface ProgressHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function ProgressHeader({ stepIndex, stepCount, onBack }: ProgressHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t("onboarding.progress", { stepNumber: stepIndex + 1, stepCount });
  const segmentIndexes = Array.from({ length: stepCount }, (_, index) => index);
  useAnnouncement(label);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {stepIndex > 0 && (
          <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
        )}
      </View>
      <View accessible role="progressbar" aria-label={label} style={styles.segments}>
        {segmentIndexes.map((index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.borderStrong },
            ]}
          />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 6,
    paddingVertical: SPACE.sm,
  },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  segments: { flexDirection: "row", gap: SPACE.sm },
  segment: { width: SPACE.xxl, height: SPACE.xs, borderRadius: RADIUS.round },
});
