import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { Button } from "./ui/Button";
import { StatusView } from "./ui/StatusView";

/** Shows `skeleton` during the account's first pull, or the cause of its failure with a retry. */
export function FirstPullView({ skeleton }: { skeleton: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status, syncNow } = useSyncStatus();
  const retry = useMutation({ mutationFn: () => syncNow() });

  if (status !== "offline" && status !== "failed") return skeleton;
  return (
    <StatusView
      icon="cloud-offline"
      title={t("today.firstPull.title")}
      message={t(`today.firstPull.${status}`)}
    >
      <Button
        label={t("common.retry")}
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </StatusView>
  );
}
