import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GiftsErrorView } from "@/components/gifts/GiftsErrorView";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { StatusView } from "@/components/ui/StatusView";
import { useIsOnline } from "@/hooks/use-is-online";
import { type GiftFilters, isSameBudget, UNLIMITED_BUDGET } from "@/logic/gift-search";
import { ProductGridSkeleton } from "./ProductGridSkeleton";
import type { SuggestionsQuery } from "./use-suggestions";

interface SearchStatusProps {
  query: SuggestionsQuery;
  filters: GiftFilters;
  onStartSearch: (filters: GiftFilters) => void;
  onOpenFilters: () => void;
}

/** Follows the loaded products, or fills the screen when there are none. */
export function SearchStatus({
  query,
  filters,
  onStartSearch,
  onOpenFilters,
}: SearchStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasProducts = Boolean(query.data?.products.length);

  // Above loaded products, a banner shows the offline message.
  if (!isOnline && hasProducts) return null;
  if (!isOnline || (query.isError && !query.isFetching)) {
    return (
      <GiftsErrorView
        error={query.error}
        onRetry={query.data ? query.fetchNextPage : query.refetch}
      />
    );
  }
  if (!query.data || query.hasNextPage) {
    return <ProductGridSkeleton rowCount={hasProducts ? 1 : 3} />;
  }

  const filtersLink = (
    <LinkButton size="regular" label={t("giftIdeas.changeFilters")} onPress={onOpenFilters} />
  );
  if (query.data.matchCount === 0) {
    return (
      <StatusView
        icon="search"
        title={t("giftIdeas.empty.title")}
        message={t("giftIdeas.empty.message")}
      >
        {!isSameBudget(filters.budget, UNLIMITED_BUDGET) && (
          <Button
            label={t("giftIdeas.empty.anyPrice")}
            onPress={() => onStartSearch({ ...filters, budget: UNLIMITED_BUDGET })}
          />
        )}
        {filtersLink}
      </StatusView>
    );
  }
  return (
    <StatusView
      icon="checkmark-done"
      title={t("giftIdeas.exhausted.title")}
      message={t("giftIdeas.exhausted.message")}
    >
      <Button
        icon="refresh"
        label={t("giftIdeas.exhausted.restart")}
        onPress={() => onStartSearch(filters)}
      />
      {filtersLink}
    </StatusView>
  );
}
