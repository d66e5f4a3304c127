import { type RawApiClient, requireSuccess } from "@dev/support/api-client";
import { expect, it } from "vitest";
import type { Schemas } from "@/services/api/api";
import type { operations } from "@/services/api/schema.gen";
import { type ContractClient, readOutcome } from "./contract-client";

type ProductQuery = operations["suggestProducts"]["parameters"]["query"];

function searchProducts(api: RawApiClient, query: ProductQuery): Promise<Schemas["ProductPage"]> {
  return requireSuccess(api.GET("/products", { params: { query } }));
}

export function defineProductTests({ signIn }: ContractClient): void {
  it("returns 20 products on a page", async () => {
    const { api } = await signIn();

    const { products } = await searchProducts(api, {});

    expect(products).toHaveLength(20);
  });

  it("includes both ends of the price range and nothing outside it", async () => {
    const { api } = await signIn();

    const { products } = await searchProducts(api, {
      min_price_cents: 69_000,
      max_price_cents: 74_900,
    });

    expect(new Set(products.map((product) => product.price_cents))).toEqual(
      new Set([69_000, 74_900]),
    );
  });

  it("returns only products whose age band includes the age", async () => {
    const { api } = await signIn();

    const { products } = await searchProducts(api, { age: 0 });

    expect(new Set(products.map((product) => product.min_age))).toEqual(new Set([0]));
  });

  it("does not filter by category without only_category", async () => {
    const { api } = await signIn();
    const expected = (await searchProducts(api, {})).match_count;

    const page = await searchProducts(api, { category: "books" });

    expect(page.match_count).toBe(expected);
  });

  it("filters by category with only_category", async () => {
    const { api } = await signIn();

    const { products } = await searchProducts(api, { category: "books", only_category: true });

    expect(new Set(products.map((product) => product.category))).toEqual(new Set(["books"]));
  });

  it("ends a page after four products when one partner has every match", async () => {
    const { api } = await signIn();

    const page = await searchProducts(api, { category: "books", only_category: true });

    expect(page).toMatchObject({ products: { length: 4 }, has_more: true });
  });

  it("excludes a search's first page from its second", async () => {
    const { api } = await signIn();
    const search_id = crypto.randomUUID();

    const firstPage = await searchProducts(api, { search_id, page_index: 0 });
    const secondPage = await searchProducts(api, { search_id, page_index: 1 });

    const productIds = [...firstPage.products, ...secondPage.products].map(({ id }) => id);
    expect(new Set(productIds).size).toBe(40);
  });

  it("skips no product when a page is requested again", async () => {
    const { api } = await signIn();
    const query = { search_id: crypto.randomUUID(), page_index: 0, min_price_cents: 90_000 };
    await searchProducts(api, query);

    const { products } = await searchProducts(api, query);

    expect(products).toMatchObject([{ title: "Northern lights weekend" }]);
  });

  it("returns an empty page when nothing matches", async () => {
    const { api } = await signIn();

    const page = await searchProducts(api, { max_price_cents: 100 });

    expect(page).toEqual({ products: [], match_count: 0, has_more: false });
  });

  it("rejects a minimum price above the maximum", async () => {
    const { api } = await signIn();
    const query = { min_price_cents: 5000, max_price_cents: 2000 };

    const actual = await readOutcome(api.GET("/products", { params: { query } }));

    expect(actual).toMatchObject({ status: 400, code: "invalid_field", field: "min_price_cents" });
  });

  it.each(["Kupfer & Korn:enamelled-teapot", "Vorratsglück:salted-caramels"])(
    "reads product %s",
    async (product_id) => {
      const { api } = await signIn();

      const { data } = await api.GET("/products/{product_id}", {
        params: { path: { product_id } },
      });

      expect(data?.id).toBe(product_id);
    },
  );

  it("returns 404 for an unknown product", async () => {
    const { api } = await signIn();
    const path = { product_id: "Gipfelwerk:unknown" };

    const actual = await readOutcome(api.GET("/products/{product_id}", { params: { path } }));

    expect(actual).toMatchObject({ status: 404, code: "not_found" });
  });
}
