import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProductImage } from "@/components/gifts/ProductImage";
import { Badge } from "@/components/ui/Badge";
import { LinkButton } from "@/components/ui/LinkButton";
import { ThemedText } from "@/components/ui/ThemedText";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { type FitReason, type GiftFilters, listFitReasons } from "@/logic/gift-search";
import { getPurchaseStatus, type Recipient } from "@/logic/gifts";
import { getShortName } from "@/logic/names";
import type { Product } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { AddressCard } from "./AddressCard";
import { ProductDescription } from "./ProductDescription";

const MAX_LARGE_TITLE_LENGTH = 48;
// Matches the first letter of "Hiking", but not of "DIY".
const SENTENCE_CAPITAL = /^[A-Z](?=[a-z])/;

interface ProductOverviewProps {
  product: Product;
  recipient: Recipient | null;
  filters: GiftFilters;
  onFindSimilar: () => void;
}

export function ProductOverview({
  product,
  recipient,
  filters,
  onFindSimilar,
}: ProductOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormats();
  const isNarrow = useIsNarrowLayout();
  const hasLargeTitle = !isNarrow && product.title.length <= MAX_LARGE_TITLE_LENGTH;
  const name = getShortName(recipient?.contact.name ?? "");
  const purchaseStatus = getPurchaseStatus(recipient?.gifts ?? [], product.id);

  function formatReason(reason: FitReason): string {
    if (reason.type === "budget") return t("product.reasons.budget");
    if (reason.type === "age") return t("product.reasons.age", { age: reason.age });
    const interest = t(`labels.interest.${reason.interest}`);
    const lowerCaseInterest = interest.replace(SENTENCE_CAPITAL, (letter) => letter.toLowerCase());
    return t(`product.reasons.${reason.type}`, { name, interest, lowerCaseInterest });
  }

  const reasonLabels = listFitReasons(product, filters, recipient?.contact).map(formatReason);
  return (
    <View style={styles.overview}>
      <ProductImage productId={product.id} variant="hero" />
      <View>
        <ThemedText variant="small" color="textSecondary">
          {product.partner} · {t(`labels.category.${product.category}`)}
        </ThemedText>
        <ThemedText role="heading" variant={hasLargeTitle ? "largeTitle" : "title"}>
          {product.title}
        </ThemedText>
        <WrappingRow style={styles.priceRow}>
          <ThemedText variant="title">{formatPrice(product.price_cents)}</ThemedText>
          <LinkButton
            icon="sparkles-outline"
            label={t("giftIdeas.moreLikeThis")}
            onPress={onFindSimilar}
          />
        </WrappingRow>
        <WrappingRow>
          {purchaseStatus && (
            <Badge
              icon="gift"
              color="gift"
              label={t(`product.purchaseStatus.${purchaseStatus}`, { name })}
            />
          )}
          {reasonLabels.map((label) => (
            <Badge key={label} icon="checkmark" color="call" label={label} />
          ))}
        </WrappingRow>
      </View>
      {product.description !== "" && <ProductDescription description={product.description} />}
      {recipient && <AddressCard contact={recipient.contact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.md },
  priceRow: { justifyContent: "space-between", rowGap: 0, marginBottom: SPACE.xs },
});
