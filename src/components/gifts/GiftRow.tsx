import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { getYear } from "@/logic/dates";
import type { Draft, Gift, GiftStatus, Occasion } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";
import type { ColorName } from "@/theme/colors";
import { ProductImage } from "./ProductImage";

const STATUS_COLORS: Record<GiftStatus, ColorName> = {
  idea: "link",
  ordered: "gift",
  given: "call",
};

interface GiftRowProps {
  gift: Gift;
  occasion: Draft<Occasion> | undefined;
  onPress: () => void;
}

export function GiftRow({ gift, occasion, onPress }: GiftRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { formatPrice } = useFormats();
  const occasionTitle = occasion ? getOccasionTitle(t, occasion) : "";
  const year = gift.occurrence_date === null ? "" : getYear(gift.occurrence_date);
  const price = gift.price_cents === null ? "" : formatPrice(gift.price_cents);
  const details = [`${occasionTitle} ${year}`.trim(), price].filter(Boolean).join(" · ");
  return (
    <ListRow
      leading={!isNarrow && <ProductImage productId={gift.product_id} variant="thumbnail" />}
      title={gift.title}
      titleVariant="bodyStrong"
      maxTitleLines={2}
      subtitle={details || undefined}
      value={
        <Badge label={t(`giftHistory.status.${gift.status}`)} color={STATUS_COLORS[gift.status]} />
      }
      accessory={null}
      onPress={onPress}
    />
  );
}
