import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { NotificationCard } from "@/components/reminders/NotificationCard";
import { GradientCard } from "@/components/ui/GradientCard";
import { useSettings } from "@/hooks/use-records";
import { DURATION_MS, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

/** A drawing of a reminder on the lock screen. */
export function NotificationPreview(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useSettings();
  return (
    <View aria-hidden>
      <GradientCard style={styles.background}>
        <Animated.View entering={FadeInUp.duration(DURATION_MS.long).delay(DURATION_MS.medium)}>
          <NotificationCard
            title={t("onboarding.reminders.sampleTitle")}
            body={t("reminders.giftPrompt")}
            timeLabel={settings.reminder_time}
          />
          <View style={[styles.stackedNotification, { backgroundColor: colors.white }]} />
        </Animated.View>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { paddingBottom: SPACE.md },
  stackedNotification: {
    height: SPACE.sm,
    marginHorizontal: SPACE.lg,
    borderBottomLeftRadius: RADIUS.field,
    borderBottomRightRadius: RADIUS.field,
    opacity: 0.45,
  },
});
