import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useSession } from "@/hooks/use-session";

/** Says why the app returned to sign-in. Renders nothing on a fresh install or after sign-out. */
export function SessionEndBanner(): ReactNode {
  const { t } = useTranslation();
  const endReason = useSession((session) => session.endReason);
  if (endReason === null) return null;
  if (endReason === "expired") {
    return (
      <Banner
        severity="warning"
        icon="key-outline"
        title={t("auth.sessionExpired.title")}
        message={t("auth.sessionExpired.message")}
      />
    );
  }
  return (
    <Banner
      severity="info"
      icon="checkmark-circle-outline"
      title={t("auth.accountDeleted.title")}
      message={t("auth.accountDeleted.message")}
    />
  );
}
