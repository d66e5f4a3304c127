import type { Product } from "@/logic/records";
import type { Department, Listing, Partner } from "./partner";
import { PARTNERS } from "./partners";

const DEFAULT_AGE_RANGE = [13, 120] as const;
const BACKGROUND_COLORS = [
  "#DDEBDF",
  "#F6E4D1",
  "#D9E6F7",
  "#E9DFF5",
  "#F7EDC9",
  "#F7DCE2",
  "#D5EEEC",
];

export interface ShopProduct extends Listing {
  feedId: string;
  partner: Partner;
  department: Department;
  backgroundColor: string;
}

function createSlug(title: string): string {
  return title
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim()
    .replaceAll(" ", "-");
}

export const SHOP_PRODUCTS: readonly ShopProduct[] = PARTNERS.flatMap((partner) =>
  partner.departments.flatMap((department) =>
    department.listings.map((listing) => ({ ...listing, partner, department })),
  ),
).map((product, index) => ({
  ...product,
  feedId: createSlug(product.title),
  backgroundColor:
    product.backgroundColor ?? (BACKGROUND_COLORS[index % BACKGROUND_COLORS.length] as string),
}));

/** Returns the id that the importer assigns to `product`. */
export function getCatalogId(product: ShopProduct): string {
  return `${product.partner.name}:${product.feedId}`;
}

export function getCheckoutUrl(shopUrl: string, product: ShopProduct): string {
  return `${shopUrl}/checkout/${product.feedId}`;
}

export function getImagePath(product: ShopProduct): string {
  return `/images/${product.feedId}`;
}

/** Returns the shop's products as the API serves them after an import. */
export function buildDemoProducts(shopUrl: string): Product[] {
  return SHOP_PRODUCTS.map((product) => {
    const [minAge, maxAge] = product.department.ageRange ?? DEFAULT_AGE_RANGE;
    return {
      id: getCatalogId(product),
      partner: product.partner.name,
      title: product.title,
      description: product.description,
      category: product.department.category,
      price_cents: product.priceCents,
      min_age: minAge,
      max_age: maxAge,
      interests: product.department.interests,
      deeplink_url: getCheckoutUrl(shopUrl, product),
    };
  });
}
