import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { StatusView } from "@/components/ui/StatusView";
import { useSyncStatus } from "@/hooks/use-sync-status";

export function NoRejectionsView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingCount } = useSyncStatus();
  const isSaved = pendingCount === 0;
  return (
    <StatusView
      icon={isSaved ? "cloud-done" : "cloud-upload"}
      title={t("sync.empty.title")}
      message={isSaved ? t("sync.empty.saved") : t("sync.empty.pending", { count: pendingCount })}
    >
      <Button label={t("common.done")} icon="checkmark" onPress={() => navigation.goBack()} />
    </StatusView>
  );
}
