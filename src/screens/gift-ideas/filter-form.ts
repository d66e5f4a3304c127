import type { UseFormReturn } from "react-hook-form";
import type { Formats } from "@/i18n/formats";
import {
  type Budget,
  type GiftFilters,
  type GiftFilterValues,
  UNLIMITED_BUDGET,
} from "@/logic/gift-search";

export type FilterForm = UseFormReturn<GiftFilterValues, unknown, GiftFilters>;

/** An unlimited end of the range is an empty field. */
export function getBudgetValues(
  { minCents, maxCents }: Budget,
  { formatAmount }: Formats,
): GiftFilterValues["budget"] {
  return {
    min: minCents === UNLIMITED_BUDGET.minCents ? "" : formatAmount(minCents),
    max: maxCents === UNLIMITED_BUDGET.maxCents ? "" : formatAmount(maxCents),
  };
}

export function getFilterValues(filters: GiftFilters, formats: Formats): GiftFilterValues {
  return {
    ...filters,
    age: String(filters.age ?? ""),
    budget: getBudgetValues(filters.budget, formats),
  };
}
