import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BookmarkButton } from "@/components/gifts/BookmarkButton";
import { ProductImage } from "@/components/gifts/ProductImage";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ThemedText } from "@/components/ui/ThemedText";
import { Touchable } from "@/components/ui/Touchable";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import type { PurchaseStatus } from "@/logic/gifts";
import type { Product } from "@/logic/records";
import { ICON_SIZE, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface ProductCardProps {
  product: Product;
  isBookmarked: boolean;
  purchaseStatus: PurchaseStatus | null;
  onOpen: () => void;
  onToggleBookmark: () => void;
  onOpenActions: () => void;
}

export function ProductCard({
  product,
  isBookmarked,
  purchaseStatus,
  onOpen,
  onToggleBookmark,
  onOpenActions,
}: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { colors } = useTheme();
  const price = useFormats().formatPrice(product.price_cents);
  const statusLabel = purchaseStatus && t(`giftIdeas.purchaseStatus.${purchaseStatus}`);
  return (
    <Card style={styles.fill}>
      <Touchable
        aria-label={[product.title, product.partner, price, statusLabel].filter(Boolean).join(", ")}
        onPress={onOpen}
        style={styles.fill}
      >
        <View>
          <ProductImage productId={product.id} variant="card" />
          {statusLabel && (
            <View style={[styles.status, { backgroundColor: colors.surface }]}>
              <Badge icon="gift" color="gift" label={statusLabel} />
            </View>
          )}
        </View>
        <View style={[styles.fill, styles.text, isNarrow && styles.narrowText]}>
          <View style={styles.fill}>
            <ThemedText
              variant={isNarrow ? "small" : "smallStrong"}
              numberOfLines={isNarrow ? 3 : 2}
            >
              {product.title}
            </ThemedText>
          </View>
          <ThemedText variant="small" color="textSecondary" numberOfLines={1}>
            {product.partner}
          </ThemedText>
          <ThemedText variant={isNarrow ? "bodyStrong" : "title"} style={styles.price}>
            {price}
          </ThemedText>
        </View>
      </Touchable>
      <BookmarkButton
        productTitle={product.title}
        isBookmarked={isBookmarked}
        color="textOnWhite"
        iconSize={ICON_SIZE.medium}
        hitSlop={SPACE.sm}
        onPress={onToggleBookmark}
        style={[styles.bookmark, { backgroundColor: colors.white }]}
      />
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        iconSize={ICON_SIZE.medium}
        label={t("giftIdeas.actionsFor", { title: product.title })}
        onPress={onOpenActions}
        style={styles.actions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  text: { padding: SPACE.md, paddingBottom: 10 },
  narrowText: { paddingHorizontal: SPACE.sm },
  price: { marginTop: SPACE.xs },
  status: { position: "absolute", left: SPACE.sm, bottom: SPACE.sm, borderRadius: RADIUS.card },
  bookmark: {
    position: "absolute",
    top: SPACE.sm,
    right: SPACE.sm,
    width: 36,
    height: 36,
    borderRadius: RADIUS.round,
  },
  actions: { position: "absolute", right: 0, bottom: 0 },
});
