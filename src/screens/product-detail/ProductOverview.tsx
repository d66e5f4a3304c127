import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProductImage } from "@/components/gifts/ProductImage";
import { Badge } from "@/components/ui/Badge";
import { LinkButton } from "@/components/ui/LinkButton";
import { ThemedText } from "@/components/ui/ThemedText";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useFormats } from "@/hooks/use-formats";
import { type FitReason, type GiftFilters, listFitReasons } from "@/logic/gift-search";
import { getPurchaseStatus, type Recipient } from "@/logic/gifts";
import { getShortName } from "@/logic/names";
import type { Product } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { AddressCard } from "./AddressCard";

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
        <ThemedText
          role="heading"
          variant={product.title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "largeTitle"}
        >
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
      {recipient && <AddressCard contact={recipient.contact} />}
      {product.description !== "" && (
        <ThemedText color="textSecondary">{product.description}</ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.md },
  priceRow: { justifyContent: "space-between", rowGap: 0 },
});
