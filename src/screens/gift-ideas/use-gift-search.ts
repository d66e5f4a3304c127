import { useState } from "react";
import { useBudget } from "@/components/gifts/use-budget";
import { useServices } from "@/hooks/use-services";
import { type GiftFilters, type GiftSearch, getPrefilledFilters } from "@/logic/gift-search";
import type { Recipient } from "@/logic/gifts";
import { type SuggestionsQuery, useSuggestions } from "./use-suggestions";

interface GiftSearchControls {
  search: GiftSearch;
  query: SuggestionsQuery;
  /** Starts a new search, which can show every product again. */
  startSearch(filters: GiftFilters): void;
  reshuffleProducts(): void;
}

/** Without `initialSearch`, starts with the recipient's age, interests and remembered budget. */
export function useGiftSearch(
  recipient: Recipient | null,
  initialSearch?: GiftSearch,
): GiftSearchControls {
  const { generateId } = useServices();
  const contactId = recipient?.contact.id;
  const [budget, setBudget] = useBudget(contactId);
  const [search, setSearch] = useState(
    () => initialSearch ?? { id: generateId(), filters: getPrefilledFilters(recipient, budget) },
  );
  const [listId, setListId] = useState(generateId);

  return {
    search,
    query: useSuggestions(search, listId, contactId),
    startSearch(filters) {
      setBudget(filters.budget);
      setSearch({ id: generateId(), filters });
      setListId(generateId());
    },
    reshuffleProducts: () => setListId(generateId()),
  };
}
