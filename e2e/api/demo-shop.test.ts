import { buildDemoProducts } from "@dev/shop/shop-products";
import { requireSuccess } from "@dev/support/api-client";
import sharp from "sharp";
import { beforeAll, expect, it } from "vitest";
import type { Interest, Product } from "@/logic/records";
import { createAccount } from "../support/accounts";
import { type Stack, startStack } from "../support/stack";

let stack: Stack;
beforeAll(async () => {
  stack = await startStack();
  return stack.stop;
});

function sortInterests(product: Product): Product {
  return { ...product, interests: [...product.interests].sort() };
}

it("imports every demo product with the classification that its department states", async () => {
  const { api } = await createAccount(stack);

  for (const expected of buildDemoProducts(stack.shopUrl)) {
    const path = { product_id: expected.id };
    const actual = await requireSuccess(api.GET("/products/{product_id}", { params: { path } }));

    expect.soft(sortInterests(actual)).toEqual(sortInterests(expected));
  }
});

it("fills a page with matching products for a hiker and reader of 36, at 20 to 50 euros", async () => {
  const { api } = await createAccount(stack);
  const interests: Interest[] = ["hiking", "reading"];
  const query = { age: 36, interests, min_price_cents: 2000, max_price_cents: 5000 };

  const { products } = await requireSuccess(api.GET("/products", { params: { query } }));

  const matches = products.filter((product) =>
    product.interests.some((interest) => interests.includes(interest)),
  );
  expect(matches).toHaveLength(20);
});

it("serves a demo product's picture through the API", async () => {
  const productId = encodeURIComponent("Gipfelwerk:daypack-18-litres");

  const response = await fetch(`${stack.server.url}/products/${productId}/image`);

  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: "png", width: 720, height: 720 });
});
