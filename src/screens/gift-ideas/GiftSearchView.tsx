import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GiftsOfflineBanner } from "@/components/gifts/GiftsOfflineBanner";
import { IconButton } from "@/components/ui/IconButton";
import { LinkButton } from "@/components/ui/LinkButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSheet } from "@/hooks/use-sheet";
import { type GiftSearch, getPrefilledFilters, UNLIMITED_BUDGET } from "@/logic/gift-search";
import type { Recipient } from "@/logic/gifts";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { FilterChips } from "./FilterChips";
import { type FilterSection, FilterSheet } from "./FilterSheet";
import { ProductGrid } from "./ProductGrid";
import { SearchStatus } from "./SearchStatus";
import { useGiftSearch } from "./use-gift-search";

interface GiftSearchViewProps {
  headerButton: "menu" | "back";
  title: string;
  recipient: Recipient | null;
  initialSearch?: GiftSearch;
  /** The card above the filter chips. */
  children: ReactNode;
}

export function GiftSearchView({
  headerButton,
  title,
  recipient,
  initialSearch,
  children,
}: GiftSearchViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const filterSheet = useSheet<FilterSection>();
  const { search, query, startSearch, reshuffleProducts } = useGiftSearch(recipient, initialSearch);
  const products = query.data?.products ?? [];
  const hasProducts = products.length > 0;
  const ReshuffleButton = useIsNarrowLayout() ? IconButton : LinkButton;

  function loadNextPage(): void {
    if (!query.hasNextPage || query.isError) return;
    void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      <ScreenHeader button={headerButton} title={title}>
        <ReshuffleButton
          icon="shuffle"
          color="link"
          label={t("giftIdeas.reshuffle")}
          disabled={!isOnline || !hasProducts}
          onPress={reshuffleProducts}
        />
      </ScreenHeader>
      {!isOnline && hasProducts && (
        <View style={styles.banner}>
          <GiftsOfflineBanner />
        </View>
      )}
      <ProductGrid
        products={products}
        recipient={recipient}
        search={search}
        onEndReached={loadNextPage}
        header={
          <>
            {children}
            <FilterChips
              filters={search.filters}
              recipientAge={recipient?.age ?? null}
              onChange={startSearch}
              onOpenFilters={filterSheet.openSheet}
            />
          </>
        }
        footer={
          <SearchStatus
            query={query}
            filters={search.filters}
            onStartSearch={startSearch}
            onOpenFilters={() => filterSheet.openSheet("all")}
          />
        }
      />
      {filterSheet.value && (
        <FilterSheet
          key={filterSheet.key}
          isOpen={filterSheet.isOpen}
          onClose={filterSheet.closeSheet}
          section={filterSheet.value}
          filters={search.filters}
          defaultFilters={getPrefilledFilters(recipient, UNLIMITED_BUDGET)}
          onApply={startSearch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACE.sm },
});
