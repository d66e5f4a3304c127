import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BrandMark } from "@/components/BrandMark";
import { SyncProblemBanner } from "@/components/SyncProblemBanner";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { ThemedText } from "@/components/ui/ThemedText";
import { useServices } from "@/hooks/use-services";
import { SPACE } from "@/theme/metrics";
import { AccountSection } from "./AccountSection";
import { AppSection } from "./AppSection";
import { ProfileCard } from "./ProfileCard";
import { ReminderSection } from "./ReminderSection";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader button="menu" title={t("common.screens.settings")} />
      <ScrollBody>
        <SyncProblemBanner />
        <ProfileCard />
        <ReminderSection />
        <AppSection />
        <AccountSection />
        <View style={styles.version}>
          <BrandMark size={SPACE.xxl} />
          <ThemedText variant="small" color="textSecondary" align="center">
            {t("settings.version", { version: device.appVersion })}
          </ThemedText>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: "center", gap: SPACE.sm, marginTop: SPACE.xl },
});
