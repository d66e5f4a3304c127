import { expect, it } from "vitest";
import { MAX_AGE } from "@/logic/limits";
import { CATEGORIES, INTERESTS } from "@/logic/records";
import { buildDemoProducts } from "./shop-products";

const products = buildDemoProducts("https://shop.example");

it("gives each product its own checkout page", () => {
  expect(new Set(products.map((product) => product.deeplink_url)).size).toBe(products.length);
});

it("has products of every category", () => {
  const expected = new Set(CATEGORIES.filter((category) => category !== "other"));

  expect(new Set(products.map((product) => product.category))).toEqual(expected);
});

it("has products for every interest", () => {
  expect(new Set(products.flatMap((product) => product.interests))).toEqual(new Set(INTERESTS));
});

it.each([0, 2, 5, 10, 15, 36, MAX_AGE])("has products for age %i", (age) => {
  expect(products.some((product) => product.min_age <= age && age <= product.max_age)).toBe(true);
});
