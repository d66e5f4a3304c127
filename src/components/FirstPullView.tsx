import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { Button } from "./ui/Button";
import { StatusView } from "./ui/StatusView";

/** Shows `skeleton` while the account's records are on their way, or why they cannot arrive. */
export function FirstPullView({ skeleton }: { skeleton: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status, syncNow } = useSyncStatus();
  const retry = useMutation({ mutationFn: () => syncNow() });

  if (status !== "offline" && status !== "failed") return skeleton;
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
