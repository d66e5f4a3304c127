import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useServices } from "@/hooks/use-services";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

/** Explains a missing permission and offers the way to grant it. */
export function PermissionCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { linkOpener } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;

  const action =
    permission === "denied"
      ? { label: t("common.openSettings"), onPress: () => linkOpener.openSystemSettings() }
      : { label: t("notifications.permission.allow"), onPress: requestPermission };
  return (
    <Card style={[styles.card, { borderColor: colors.gift }]}>
      <ListRow
        leading={<Icon name="notifications-off-outline" color="gift" />}
        title={t(`notifications.permission.${permission}.title`)}
        titleVariant="bodyStrong"
        subtitle={t(`notifications.permission.${permission}.message`)}
      />
      <Button {...action} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
  button: { margin: SPACE.lg, marginTop: 0 },
});
