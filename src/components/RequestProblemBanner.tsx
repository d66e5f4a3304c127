import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/hooks/use-is-online";
import { Banner } from "./ui/Banner";

interface RequestProblemBannerProps {
  offlineMessage: string;
  hasFailed: boolean;
  failureTitle: string;
  failureMessage: string;
}

/** Says why an action that needs the server cannot run, or that its last attempt failed. */
export function RequestProblemBanner({
  offlineMessage,
  hasFailed,
  failureTitle,
  failureMessage,
}: RequestProblemBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner
        severity={hasFailed ? "error" : "warning"}
        icon="cloud-offline-outline"
        title={t("common.noConnection")}
        message={offlineMessage}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Banner
      severity="error"
      icon="alert-circle-outline"
      title={failureTitle}
      message={failureMessage}
    />
  );
}
