import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useServices } from "@/hooks/use-services";
import { useSnackbar } from "@/hooks/use-snackbar";

export function TestNotificationRow(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway, crashReporter } = useServices();
  const showSnackbar = useSnackbar();
  const { mutate: sendNotification, isPending } = useMutation({
    mutationFn: () =>
      pushGateway.showTestNotification({
        title: t("notifications.test.title"),
        body: t("notifications.test.body"),
      }),
    onSuccess: () => showSnackbar({ text: t("notifications.test.sent") }),
    onError(error) {
      crashReporter.reportError(error);
      showSnackbar({ text: t("notifications.test.failed") });
    },
  });
  return (
    <ListRow
      icon="paper-plane-outline"
      title={t("notifications.test.send")}
      accessory={null}
      disabled={isPending}
      onPress={() => sendNotification()}
    />
  );
}
