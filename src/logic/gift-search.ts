import { z } from "zod";
import type { operations } from "@/services/api/schema.gen";
import type { Recipient } from "./gifts";
import { MAX_AGE, MAX_BUDGET_CENTS } from "./limits";
import { ageSchema, budgetSchema } from "./number-schemas";
import { CATEGORIES, type Contact, INTERESTS, type Interest, type Product } from "./records";

export const giftFiltersSchema = z.object({
  budget: budgetSchema,
  age: ageSchema,
  interests: z.array(z.enum(INTERESTS)),
  category: z.enum(CATEGORIES).nullable(),
  /** Makes `category` a filter instead of a preference. */
  isCategoryOnly: z.boolean(),
});

export type GiftFilterValues = z.input<typeof giftFiltersSchema>;
export type GiftFilters = z.output<typeof giftFiltersSchema>;
export type Budget = GiftFilters["budget"];

export interface GiftSearch {
  /** The server shows each product at most once per `id`. */
  id: string;
  filters: GiftFilters;
}

export type FitReason =
  | { type: "contactInterest" | "productInterest"; interest: Interest }
  | { type: "age"; age: number }
  | { type: "budget" };

export const UNLIMITED_BUDGET: Budget = { minCents: 0, maxCents: MAX_BUDGET_CENTS };

export const BUDGET_PRESETS: readonly Budget[] = [
  { minCents: 0, maxCents: 2000 },
  { minCents: 2000, maxCents: 5000 },
  { minCents: 5000, maxCents: 10_000 },
  { minCents: 10_000, maxCents: MAX_BUDGET_CENTS },
  UNLIMITED_BUDGET,
];

export function isSameBudget(first: Budget, second: Budget): boolean {
  return first.minCents === second.minCents && first.maxCents === second.maxCents;
}

export function getPrefilledFilters(recipient: Recipient | null, budget: Budget): GiftFilters {
  const age = recipient?.age ?? null;
  return {
    budget,
    // The earliest allowed birth year gives an age that the API rejects.
    age: age === null ? null : Math.min(age, MAX_AGE),
    interests: recipient?.contact.interests ?? [],
    category: null,
    isCategoryOnly: false,
  };
}

/** "More like this" continues `search` with the product's interests and category. */
export function getSimilarSearch(search: GiftSearch, { interests, category }: Product): GiftSearch {
  return { ...search, filters: { ...search.filters, interests, category } };
}

export function getProductQuery({
  id,
  filters,
}: GiftSearch): operations["suggestProducts"]["parameters"]["query"] {
  return {
    search_id: id,
    min_price_cents: filters.budget.minCents,
    max_price_cents: filters.budget.maxCents,
    age: filters.age ?? undefined,
    interests: filters.interests,
    category: filters.category ?? undefined,
    only_category: filters.category !== null && filters.isCategoryOnly,
  };
}

function listInterestReasons(product: Product, contact: Contact | undefined): FitReason[] {
  const sharedInterests = product.interests.filter((interest) =>
    contact?.interests.includes(interest),
  );
  return sharedInterests.length > 0
    ? sharedInterests.map((interest) => ({ type: "contactInterest", interest }))
    : product.interests.map((interest) => ({ type: "productInterest", interest }));
}

/** Names the product's own interests when it shares none with `contact`. */
export function listFitReasons(
  product: Product,
  { age, budget }: GiftFilters,
  contact: Contact | undefined,
): FitReason[] {
  const reasons = listInterestReasons(product, contact);
  if (age !== null && age >= product.min_age && age <= product.max_age) {
    reasons.push({ type: "age", age });
  }
  const isInBudget =
    product.price_cents >= budget.minCents && product.price_cents <= budget.maxCents;
  if (isInBudget && !isSameBudget(budget, UNLIMITED_BUDGET)) reasons.push({ type: "budget" });
  return reasons;
}
