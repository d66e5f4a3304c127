import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { DURATION_MS, SPACE } from "@/theme/metrics";
import { Banner } from "./ui/Banner";

/** Shows failed storage and rejected changes, with a bottom margin. Otherwise renders nothing. */
export function SyncProblemBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, rejectedChanges, syncNow } = useSyncStatus();
  const hasStorageFailed = status === "storage_failed";
  const count = rejectedChanges.length;

  if (!hasStorageFailed && count === 0) return null;
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.medium)} style={styles.banners}>
      {hasStorageFailed && (
        <Banner
          severity="error"
          icon="phone-portrait-outline"
          title={t("sync.banner.storageTitle")}
          message={t("sync.banner.storageMessage")}
          action={{ label: t("common.retry"), onPress: () => syncNow() }}
        />
      )}
      {count > 0 && (
        <Banner
          severity="warning"
          icon="alert-circle-outline"
          title={t("sync.banner.rejectedTitle", { count })}
          message={t("sync.banner.rejectedMessage", { count })}
          action={{
            label: t("sync.banner.review"),
            onPress: () => navigation.navigate("RejectedChanges"),
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACE.md, marginBottom: SPACE.md },
});
