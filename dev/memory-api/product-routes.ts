import { MAX_BUDGET_CENTS } from "@/logic/limits";
import type { Product } from "@/logic/records";
import type { Schemas } from "@/services/api/api";
import { HttpError } from "./http-error";
import type { MemoryAccount } from "./memory-state";

const PAGE_SIZE = 20;
const MAX_PRODUCTS_PER_PARTNER = 4;

/** Filters and pages `products` in their given order. Only the Go server scores them. */
export function suggestProducts(
  products: readonly Product[],
  account: MemoryAccount,
  query: URLSearchParams,
): Schemas["ProductPage"] {
  const searchId = query.get("search_id");
  const pageIndex = Number(query.get("page_index"));
  const pages = account.searches.get(searchId ?? "") ?? [];
  const shownIds = new Set(pages.slice(0, pageIndex).flat());

  const matches = filterProducts(products, query);
  const unseenMatches = matches.filter((product) => !shownIds.has(product.id));
  const page = selectPage(unseenMatches);

  pages[pageIndex] = page.map((product) => product.id);
  if (searchId) account.searches.set(searchId, pages);
  return {
    products: page,
    match_count: matches.length,
    has_more: unseenMatches.length > page.length,
  };
}

export function getProduct(products: readonly Product[], productId: string): Product {
  const product = products.find(({ id }) => id === productId);
  if (!product) throw new HttpError(404, "not_found");
  return product;
}

function filterProducts(products: readonly Product[], query: URLSearchParams): Product[] {
  const minPriceCents = Number(query.get("min_price_cents") ?? 0);
  const maxPriceCents = Number(query.get("max_price_cents") ?? MAX_BUDGET_CENTS);
  if (minPriceCents > maxPriceCents) {
    throw new HttpError(400, "invalid_field", { field: "min_price_cents" });
  }
  const age = query.has("age") ? Number(query.get("age")) : null;
  const category = query.get("only_category") === "true" ? query.get("category") : null;

  return products
    .filter(({ price_cents }) => price_cents >= minPriceCents && price_cents <= maxPriceCents)
    .filter((product) => age === null || (age >= product.min_age && age <= product.max_age))
    .filter((product) => category === null || product.category === category);
}

function selectPage(products: readonly Product[]): Product[] {
  const page: Product[] = [];
  for (const product of products) {
    const partnerCount = page.filter(({ partner }) => partner === product.partner).length;
    if (partnerCount < MAX_PRODUCTS_PER_PARTNER) page.push(product);
    if (page.length === PAGE_SIZE) break;
  }
  return page;
}
