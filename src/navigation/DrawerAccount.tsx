import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { UserAvatar } from "@/components/UserAvatar";
import type { IconName } from "@/components/ui/Icon";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListRow } from "@/components/ui/ListRow";
import { useSettings } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { SyncState, SyncStatus } from "@/stores/sync-store";
import type { ColorName } from "@/theme/colors";
import { SPACE } from "@/theme/metrics";

const STATUS_ICONS: Record<SyncStatus, { icon: IconName; iconColor: ColorName }> = {
  saved: { icon: "cloud-done-outline", iconColor: "call" },
  saving: { icon: "cloud-upload-outline", iconColor: "link" },
  offline: { icon: "cloud-offline-outline", iconColor: "textSecondary" },
  failed: { icon: "alert-circle-outline", iconColor: "gift" },
  storage_failed: { icon: "alert-circle-outline", iconColor: "danger" },
};

function getStatusText(t: TFunction, { status, pendingCount, rejectedChanges }: SyncState): string {
  if (status === "failed" && rejectedChanges.length > 0) {
    return t("common.syncStatus.rejected", { count: rejectedChanges.length });
  }
  const statusText = t(`common.syncStatus.${status}`);
  if (status === "saving" || pendingCount === 0) return statusText;
  return `${statusText}\n${t("common.syncStatus.pending", { count: pendingCount })}`;
}

interface DrawerAccountProps {
  onOpenRoute: (routeName: "RejectedChanges" | "Settings") => void;
}

export function DrawerAccount({ onOpenRoute }: DrawerAccountProps): ReactNode {
  const { t } = useTranslation();
  const email = useSession((session) => session.email) ?? "";
  const name = useSettings().display_name || email;
  const syncState = useSyncStatus();
  return (
    <ListRow
      leading={<UserAvatar name={name} />}
      title={name}
      titleVariant="bodyStrong"
      maxTitleLines={2}
      subtitle={
        <IconLabel {...STATUS_ICONS[syncState.status]} label={getStatusText(t, syncState)} />
      }
      accessory={null}
      onPress={() =>
        onOpenRoute(syncState.rejectedChanges.length > 0 ? "RejectedChanges" : "Settings")
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, marginVertical: SPACE.xs },
});
