import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import type { Draft, Gift } from "@/logic/records";
import { ProductImage } from "./ProductImage";

interface GiftProductCardProps {
  gift: Draft<Gift>;
  onPress: () => void;
}

/** The catalogue product that `gift` was copied from. */
export function GiftProductCard({ gift, onPress }: GiftProductCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormats();
  const isNarrow = useIsNarrowLayout();
  const price = gift.price_cents === null ? null : formatPrice(gift.price_cents);
  return (
    <Card>
      <ListRow
        leading={!isNarrow && <ProductImage productId={gift.product_id} variant="thumbnail" />}
        title={gift.title}
        titleVariant={isNarrow ? "smallStrong" : "bodyStrong"}
        maxTitleLines={3}
        subtitle={
          <>
            <ThemedText variant="small" color="textSecondary" numberOfLines={1}>
              {[price, gift.partner].filter(Boolean).join(" · ")}
            </ThemedText>
            <ThemedText variant="smallStrong" color="link">
              {t("giftHistory.viewProduct")}
            </ThemedText>
          </>
        }
        onPress={onPress}
      />
    </Card>
  );
}
