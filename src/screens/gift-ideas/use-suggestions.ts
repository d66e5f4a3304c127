import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";
import { useStores } from "@/hooks/use-stores";
import { indexById } from "@/logic/collections";
import { type GiftSearch, getProductQuery } from "@/logic/gift-search";
import type { Product } from "@/logic/records";
import type { Schemas } from "@/services/api/api";

type ProductPage = Schemas["ProductPage"];

interface Suggestions {
  products: Product[];
  /** Includes the products that the search has shown before. */
  matchCount: number;
}

export type SuggestionsQuery = UseInfiniteQueryResult<Suggestions>;

// Reshuffle and "More like this" continue one search in several lists, which share its page index.
const nextPageIndexBySearchId = new Map<string, number>();

function mergePages({ pages }: InfiniteData<ProductPage>): Suggestions {
  // Two lists that load at the same time use the same page index, so a product can arrive twice.
  const productsById = indexById(pages.flatMap((page) => page.products));
  return { products: [...productsById.values()], matchCount: pages[0]?.match_count ?? 0 };
}

/** Loads products that `search` has not shown yet. A new `listId` starts with an empty list. */
export function useSuggestions(
  search: GiftSearch,
  listId: string,
  contactId: string | undefined,
): SuggestionsQuery {
  const { api } = useStores();

  async function fetchPage(signal: AbortSignal): Promise<ProductPage> {
    const pageIndex = nextPageIndexBySearchId.get(search.id) ?? 0;
    const query = { ...getProductQuery(search), contact_id: contactId, page_index: pageIndex };
    const page = await api.suggestProducts(query, signal);
    nextPageIndexBySearchId.set(search.id, pageIndex + 1);
    return page;
  }

  return useInfiniteQuery({
    queryKey: ["suggestions", listId],
    queryFn: ({ signal }) => fetchPage(signal),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.has_more ? pages.length : undefined),
    select: mergePages,
    // The server records each page as seen, so a page is fetched once and only for a visible screen.
    staleTime: "static",
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
