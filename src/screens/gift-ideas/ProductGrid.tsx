import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { RecipientSheet } from "@/components/gifts/RecipientSheet";
import { useBookmarks } from "@/components/gifts/use-bookmarks";
import { getProductQueryKey } from "@/components/gifts/use-product";
import { getRecipientIds } from "@/components/gifts/use-recipient";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import { useSheet } from "@/hooks/use-sheet";
import type { GiftSearch } from "@/logic/gift-search";
import { getPurchaseStatus, type Recipient } from "@/logic/gifts";
import type { Product } from "@/logic/records";
import { DURATION_MS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { ProductActionsSheet } from "./ProductActionsSheet";
import { ProductCard } from "./ProductCard";
import { GRID_GAP, useGridLayout } from "./use-grid-layout";

interface ProductGridProps {
  products: readonly Product[];
  recipient: Recipient | null;
  search: GiftSearch;
  header: ReactElement;
  footer: ReactElement;
  onEndReached: () => void;
}

export function ProductGrid({
  products,
  recipient,
  search,
  header,
  footer,
  onEndReached,
}: ProductGridProps): ReactNode {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const paddingBottom = useBottomPadding();
  const { columnCount, columnWidth } = useGridLayout();
  const { isBookmarked, toggleBookmark, recipientSheetProps } = useBookmarks(recipient);
  const actionsSheet = useSheet<Product>();
  const { hasContentAbove, scrollProps } = useScrollEdges();
  const listRef = useRef<FlatList<Product>>(null);
  const isEmpty = products.length === 0;
  const routeParams = { ...getRecipientIds(recipient), search };

  // A new search starts with no products, at the top of the list.
  useEffect(() => {
    if (isEmpty) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isEmpty]);

  function openProduct(product: Product): void {
    queryClient.setQueryData(getProductQueryKey(product.id), product);
    navigation.navigate("ProductDetail", { ...routeParams, productId: product.id });
  }

  function findSimilarProducts(product: Product): void {
    // From a SimilarGiftIdeas screen, navigate() would only replace its parameters.
    navigation.dispatch(StackActions.push("SimilarGiftIdeas", { ...routeParams, product }));
  }

  return (
    <>
      <ScrollDivider isVisible={hasContentAbove} />
      <FlatList
        {...scrollProps}
        ref={listRef}
        testID="product-grid"
        // FlatList cannot change numColumns without being remounted.
        key={columnCount}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 && styles.row}
        data={products}
        initialNumToRender={4}
        windowSize={7}
        renderItem={({ item: product }) => (
          <Animated.View
            entering={FadeIn.duration(DURATION_MS.medium)}
            style={[styles.cell, { width: columnWidth }]}
          >
            <ProductCard
              product={product}
              isBookmarked={isBookmarked(product)}
              purchaseStatus={getPurchaseStatus(recipient?.gifts ?? [], product.id)}
              onOpen={() => openProduct(product)}
              onToggleBookmark={() => toggleBookmark(product)}
              onOpenActions={() => actionsSheet.openSheet(product)}
            />
          </Animated.View>
        )}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {actionsSheet.value && (
        <ProductActionsSheet
          isOpen={actionsSheet.isOpen}
          onClose={actionsSheet.closeSheet}
          product={actionsSheet.value}
          isBookmarked={isBookmarked(actionsSheet.value)}
          onOpen={openProduct}
          onToggleBookmark={toggleBookmark}
          onFindSimilar={findSimilarProducts}
        />
      )}
      <RecipientSheet {...recipientSheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACE.xs },
  row: { gap: GRID_GAP },
  cell: { marginBottom: GRID_GAP },
  footer: { flexGrow: 1 },
});
