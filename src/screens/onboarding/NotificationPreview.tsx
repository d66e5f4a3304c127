import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { BrandMark } from "@/components/BrandMark";
import { ThemedText } from "@/components/ui/ThemedText";
import { useSettings } from "@/hooks/use-records";
import { COUNTDOWN_GRADIENT } from "@/theme/colors";
import { DURATION_MS, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

const SAMPLE_AGE = 36;

/** A drawing of a reminder on the lock screen. */
export function NotificationPreview(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useSettings();
  const surfaceStyle = { backgroundColor: colors.white };
  return (
    <LinearGradient
      aria-hidden
      colors={COUNTDOWN_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.background}
    >
      <Animated.View entering={FadeInUp.duration(DURATION_MS.long).delay(DURATION_MS.medium)}>
        <View style={[styles.notification, surfaceStyle]}>
          <BrandMark size={36} />
          <View style={styles.text}>
            <ThemedText variant="small" color="textOnWhite">
              Dearday · {settings.reminder_time}
            </ThemedText>
            <ThemedText variant="smallStrong" color="textOnWhite">
              {t("reminders.turnsAge", {
                name: t("onboarding.reminders.sampleName"),
                age: SAMPLE_AGE,
              })}
            </ThemedText>
          </View>
        </View>
        <View style={[styles.stackedNotification, surfaceStyle]} />
      </Animated.View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { padding: SPACE.lg, paddingBottom: SPACE.md, borderRadius: RADIUS.sheet },
  notification: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  stackedNotification: {
    height: SPACE.sm,
    marginHorizontal: SPACE.lg,
    borderBottomLeftRadius: RADIUS.field,
    borderBottomRightRadius: RADIUS.field,
    opacity: 0.45,
  },
});
