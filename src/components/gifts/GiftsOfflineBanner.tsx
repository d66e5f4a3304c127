import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";

export function GiftsOfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner severity="warning" icon="cloud-offline-outline" title={t("giftIdeas.offline.title")} />
  );
}
