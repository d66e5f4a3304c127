import type { TFunction } from "i18next";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCountdown } from "@/hooks/use-countdown";
import { useServices } from "@/hooks/use-services";
import { getErrorBody, isConnectionError } from "@/services/api/api-error";
import { Banner } from "./ui/Banner";

type ActionProps = Pick<ComponentProps<typeof Banner>, "action">;

function formatRetryDelay(t: TFunction, seconds: number): string {
  if (seconds < 60) return t("auth.errors.retryInSeconds", { count: seconds });
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 60) return t("auth.errors.retryInMinutes", { count: minutes });
  return t("auth.errors.retryInHours", { count: Math.ceil(minutes / 60) });
}

function RateLimitBanner({
  retryAfterSeconds,
  action,
}: ActionProps & { retryAfterSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [retryAllowedAt] = useState(() => clock.getTime() + retryAfterSeconds * 1000);
  const remainingSeconds = useCountdown(retryAllowedAt);
  if (remainingSeconds === 0) return null;
  return (
    <Banner
      severity="error"
      icon="hourglass-outline"
      title={t("auth.errors.rateLimitTitle")}
      message={formatRetryDelay(t, remainingSeconds)}
      action={action}
    />
  );
}

/** Explains a failed sign-in request whose cause is not the user's input. */
export function SignInErrorBanner({ error, action }: ActionProps & { error: Error }): ReactNode {
  const { t } = useTranslation();
  const body = getErrorBody(error);

  if (body?.retry_after_seconds) {
    return <RateLimitBanner retryAfterSeconds={body.retry_after_seconds} action={action} />;
  }
  if (isConnectionError(error)) {
    return (
      <Banner
        severity="error"
        icon="cloud-offline-outline"
        title={t("common.noConnection")}
        message={t("auth.errors.connectionMessage")}
        action={action}
      />
    );
  }
  const cause = body?.code === "mail_unavailable" ? "mail" : "server";
  return (
    <Banner
      severity="error"
      icon="alert-circle-outline"
      title={t(`auth.errors.${cause}Title`)}
      message={t(`auth.errors.${cause}Message`)}
      action={action}
    />
  );
}
