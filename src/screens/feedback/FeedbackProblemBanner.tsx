import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RequestProblemBanner } from "@/components/RequestProblemBanner";
import { Banner } from "@/components/ui/Banner";
import { getErrorBody } from "@/services/api/api-error";

const SECONDS_PER_MINUTE = 60;

export function FeedbackProblemBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const retryAfterSeconds = getErrorBody(error)?.retry_after_seconds;

  if (retryAfterSeconds !== undefined) {
    const minuteCount = Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE);
    return (
      <Banner
        severity="error"
        icon="hourglass-outline"
        title={t("feedback.rateLimitedTitle")}
        message={t("feedback.rateLimitedMessage", { count: minuteCount })}
      />
    );
  }
  return (
    <RequestProblemBanner
      offlineMessage={t("feedback.offline")}
      hasFailed={error !== null}
      failureTitle={t("feedback.failedTitle")}
      failureMessage={t("feedback.failedMessage")}
    />
  );
}
