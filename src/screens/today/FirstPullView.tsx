import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/components/ui/Skeleton";
import { StatusView } from "@/components/ui/StatusView";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { RADIUS, SPACE } from "@/theme/metrics";

/** Stands in for Today until the account's records have arrived on this phone. */
export function FirstPullView(): ReactNode {
  const { t } = useTranslation();
  const { status, syncNow } = useSyncStatus();
  const retry = useMutation({ mutationFn: () => syncNow() });

  if (status === "offline" || status === "failed") {
    return (
      <StatusView
        icon="cloud-offline"
        title={t("today.firstSync.title")}
        message={t(`today.firstSync.${status}`)}
      >
        <Button
          label={t("common.retry")}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </StatusView>
    );
  }
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={204} borderRadius={RADIUS.sheet} />
      <SkeletonBlock width={96} height={16} />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock width={128} height={16} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.lg },
});
