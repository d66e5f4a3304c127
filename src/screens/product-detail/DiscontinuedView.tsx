import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { StatusView } from "@/components/ui/StatusView";

export function DiscontinuedView({ onFindOther }: { onFindOther: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="storefront"
      title={t("product.discontinued.title")}
      message={t("product.discontinued.message")}
    >
      <Button
        icon="gift-outline"
        label={t("product.discontinued.findOther")}
        onPress={onFindOther}
      />
    </StatusView>
  );
}
