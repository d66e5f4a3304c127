import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetVisibility } from "@/components/ui/BottomSheet";
import { CardList } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import type { Product } from "@/logic/records";

type ProductAction = (product: Product) => void;

interface ProductActionsSheetProps extends SheetVisibility {
  product: Product;
  isBookmarked: boolean;
  onOpen: ProductAction;
  onToggleBookmark: ProductAction;
  onFindSimilar: ProductAction;
}

export function ProductActionsSheet({
  isOpen,
  onClose,
  product,
  isBookmarked,
  onOpen,
  onToggleBookmark,
  onFindSimilar,
}: ProductActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormats();

  function runAction(action: ProductAction): void {
    onClose();
    action(product);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={product.title}
      message={`${product.partner} · ${formatPrice(product.price_cents)}`}
    >
      <CardList>
        <ListRow
          icon="sparkles-outline"
          title={t("giftIdeas.moreLikeThis")}
          onPress={() => runAction(onFindSimilar)}
        />
        <ListRow
          icon="gift-outline"
          title={t("giftIdeas.viewDetails")}
          onPress={() => runAction(onOpen)}
        />
        <ListRow
          icon={isBookmarked ? "bookmark" : "bookmark-outline"}
          title={t(isBookmarked ? "giftIdeas.bookmark.remove" : "giftIdeas.bookmark.add")}
          accessory={null}
          onPress={() => runAction(onToggleBookmark)}
        />
      </CardList>
    </BottomSheet>
  );
}
