import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { StatusView } from "@/components/ui/StatusView";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsOnline } from "@/hooks/use-is-online";
import { isConnectionError } from "@/services/api/api-error";

interface GiftsErrorViewProps {
  error: Error | null;
  onRetry: () => void;
}

/** Offers no retry while offline, because a paused query resumes on reconnect. */
export function GiftsErrorView({ error, onRetry }: GiftsErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cause = !isOnline || isConnectionError(error) ? "offline" : "failed";
  const isServerUnreachable = isOnline && isConnectionError(error);
  const title = t(`giftIdeas.${cause}.title`);
  useAnnouncement(title);
  return (
    <StatusView
      icon={cause === "offline" ? "cloud-offline" : "alert-circle"}
      title={title}
      message={t(
        isServerUnreachable ? "giftIdeas.offline.unreachableMessage" : `giftIdeas.${cause}.message`,
      )}
    >
      {isOnline && <Button icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />}
    </StatusView>
  );
}
