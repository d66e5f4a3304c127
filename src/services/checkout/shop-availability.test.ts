import { afterEach, expect, it, vi } from "vitest";
import { isShopAvailable } from "./shop-availability";

const SHOP_URL = "https://gipfelwerk.example/daypack";

afterEach(() => {
  vi.useRealTimers();
});

it.each([200, 403, 405, 429])("returns true for status %i", async (status) => {
  const fetch = vi.fn().mockResolvedValue(new Response(null, { status }));

  expect(await isShopAvailable(fetch, SHOP_URL)).toBe(true);
});

it.each([404, 410, 500, 503])("returns false for status %i", async (status) => {
  const fetch = vi.fn().mockResolvedValue(new Response(null, { status }));

  expect(await isShopAvailable(fetch, SHOP_URL)).toBe(false);
});

it("returns false after a network error", async () => {
  const fetch = vi.fn().mockRejectedValue(new TypeError("Network request failed"));

  expect(await isShopAvailable(fetch, SHOP_URL)).toBe(false);
});

it("returns false when the shop does not respond within 5 seconds", async () => {
  vi.useFakeTimers();
  const fetch = (request) =>
    new Promise((_resolve, reject) => request.signal.addEventListener("abort", reject));

  const result = isShopAvailable(fetch, SHOP_URL);
  await vi.advanceTimersByTimeAsync(5000);

  expect(await result).toBe(false);
});

it("requests the link without cookies", async () => {
  const fetch = vi.fn().mockResolvedValue(new Response());

  await isShopAvailable(fetch, SHOP_URL);

  expect(fetch.mock.calls[0][0]).toMatchObject({ url: SHOP_URL, credentials: "omit" });
});
