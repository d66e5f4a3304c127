import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { BookmarkButton } from "@/components/gifts/BookmarkButton";
import { GiftsErrorView } from "@/components/gifts/GiftsErrorView";
import { RecipientSheet } from "@/components/gifts/RecipientSheet";
import { useBookmarks } from "@/components/gifts/use-bookmarks";
import { useBudget } from "@/components/gifts/use-budget";
import { useProduct } from "@/components/gifts/use-product";
import { getRecipientIds, useRecipient } from "@/components/gifts/use-recipient";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import { getPrefilledFilters } from "@/logic/gift-search";
import type { Contact, Product } from "@/logic/records";
import type { StackScreenProps } from "@/navigation/routes";
import { getErrorBody } from "@/services/api/api-error";
import { SPACE } from "@/theme/metrics";
import { CheckoutFooter } from "./CheckoutFooter";
import { DiscontinuedView } from "./DiscontinuedView";
import { PartnerNotice } from "./PartnerNotice";
import { ProductOverview } from "./ProductOverview";
import { ProductSkeleton } from "./ProductSkeleton";

export function ProductDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<"ProductDetail">): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const { generateId } = useServices();
  const isOnline = useIsOnline();
  const query = useProduct(params.productId);
  const recipient = useRecipient(params);
  const [budget] = useBudget(recipient?.contact.id);
  const { isBookmarked, toggleBookmark, recipientSheetProps } = useBookmarks(recipient);
  const filters = params.search?.filters ?? getPrefilledFilters(recipient, budget);
  const isDiscontinued = getErrorBody(query.error)?.code === "not_found";
  const product = isDiscontinued ? undefined : query.data;

  function selectRecipient(contact: Contact): void {
    navigation.setParams({ contactId: contact.id });
  }

  function findSimilarProducts(original: Product): void {
    const search = params.search ?? { id: generateId(), filters };
    navigation.navigate("SimilarGiftIdeas", {
      ...getRecipientIds(recipient),
      search,
      product: original,
    });
  }

  function openGiftIdeas(): void {
    const { search, contactId, occasionId } = params;
    if (search || contactId === undefined) navigation.goBack();
    else navigation.replace("ContactGiftIdeas", { contactId, occasionId });
  }

  function renderStatus(): ReactNode {
    if (isDiscontinued) return <DiscontinuedView onFindOther={openGiftIdeas} />;
    if (!isOnline || query.isError) {
      return <GiftsErrorView error={query.error} onRetry={query.refetch} />;
    }
    return <ProductSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader button="back">
        {product && (
          <BookmarkButton
            productTitle={product.title}
            isBookmarked={isBookmarked(product)}
            onPress={() => toggleBookmark(product)}
            style={styles.bookmark}
          />
        )}
      </ScreenHeader>
      {product ? (
        <ScrollBody
          contentContainerStyle={styles.content}
          footer={
            <>
              <CheckoutFooter
                product={product}
                recipient={recipient}
                onSelectRecipient={selectRecipient}
              />
              {!isNarrow && <PartnerNotice partner={product.partner} />}
            </>
          }
        >
          <ProductOverview
            product={product}
            recipient={recipient}
            filters={filters}
            onFindSimilar={() => findSimilarProducts(product)}
          />
          {isNarrow && <PartnerNotice partner={product.partner} />}
        </ScrollBody>
      ) : (
        <ScrollBody>{renderStatus()}</ScrollBody>
      )}
      <RecipientSheet
        {...recipientSheetProps}
        onSelect={(contact) => {
          recipientSheetProps.onSelect(contact);
          selectRecipient(contact);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
  bookmark: { marginRight: -SPACE.md },
});
