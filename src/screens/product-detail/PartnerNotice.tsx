import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ThemedText } from "@/components/ui/ThemedText";

export function PartnerNotice({ partner }: { partner: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemedText variant="small" color="textSecondary" align="center">
      {t("product.partnerNotice", { partner })}
    </ThemedText>
  );
}
