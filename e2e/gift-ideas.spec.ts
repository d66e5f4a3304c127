import { groupBy, indexById } from "@/logic/collections";
import { expect, test } from "./support/fixtures";
import { getProductCards, openGiftIdeas, pressButton, submitBudget } from "./support/gift-steps";
import { openDrawerEntry } from "./support/navigation";

const ANNA_INTERESTS = ["hiking", "reading"];

/** Returns the products that `action` loads, after checking that the grid starts with them. */
async function loadProducts(page, action) {
  const response = page.waitForResponse("**/api/products?*");
  await action();
  const { products } = await (await response).json();
  await expect(getProductCards(page)).toContainText(products.slice(0, 8).map(({ title }) => title));
  return products;
}

function countSharedInterests(product) {
  return product.interests.filter((interest) => ANNA_INTERESTS.includes(interest)).length;
}

test.describe("for Anna, who turns 36, at 20–50 €", () => {
  let firstPage = [];

  test.beforeEach(async ({ page, t, openApp, getSampleContact }) => {
    await openApp();
    await openGiftIdeas(page, t, getSampleContact("Anna Berger"));
    firstPage = await loadProducts(page, () => submitBudget(page, t, "20", "50"));
  });

  test("acceptance check 7: a full page fits the price range and the age", () => {
    const fittingProducts = firstPage
      .filter(({ price_cents }) => price_cents >= 2000 && price_cents <= 5000)
      .filter(({ min_age, max_age }) => min_age <= 36 && max_age >= 36);

    expect(fittingProducts).toHaveLength(20);
  });

  test("acceptance check 7: the first results share an interest", () => {
    expect(firstPage.slice(0, 6).map(countSharedInterests)).not.toContain(0);
  });

  test("acceptance check 8: Reshuffle repeats no product", async ({ page }) => {
    const products = await loadProducts(page, () => pressButton(page, "Reshuffle"));

    expect(new Set([...firstPage, ...products].map(({ id }) => id)).size).toBe(40);
  });

  test("acceptance check 8: Reshuffle shows at most 4 products per partner", async ({ page }) => {
    const products = await loadProducts(page, () => pressButton(page, "Reshuffle"));

    const partnerGroups = [...groupBy(products, ({ partner }) => partner).values()];
    expect(Math.max(...partnerGroups.map((group) => group.length))).toBeLessThanOrEqual(4);
  });

  test("scrolling to the end loads the next page", async ({ page }) => {
    const request = page.waitForRequest("**/api/products?*");

    await getProductCards(page).nth(15).scrollIntoViewIfNeeded();
    await getProductCards(page).nth(19).scrollIntoViewIfNeeded();

    expect((await request).url()).toContain("page_index=1");
  });
});

test("acceptance check 8: seen products rank lower on the next visit", async ({
  page,
  t,
  openApp,
  getSampleContact,
}) => {
  await openApp();
  const anna = getSampleContact("Anna Berger");
  const seenProducts = indexById(await loadProducts(page, () => openGiftIdeas(page, t, anna)));
  await pressButton(page, "Back");

  const products = await loadProducts(page, () => pressButton(page, "Find gift"));

  // Products with one shared interest differ only in whether they were seen.
  const labels = products
    .filter((product) => countSharedInterests(product) === 1)
    .map(({ id }) => (seenProducts.has(id) ? "seen" : "unseen"));
  expect(labels.join(" ")).toMatch(/^unseen( unseen)*( seen)*$/);
});

test("a server that does not answer is reported after 8 seconds", async ({ page, t, openApp }) => {
  await openApp();
  const pendingRoute = new Promise((resolve) => page.route("**/api/products?*", resolve));
  await openDrawerEntry(page, t, "giftIdeas");
  await pendingRoute;

  await page.clock.fastForward(8000);

  await expect(page.getByText(/^We can’t reach Dearday/)).toBeVisible();
});

test("acceptance check 10: Gift ideas shows the offline message until the phone reconnects", async ({
  page,
  t,
  context,
  openApp,
}) => {
  await openApp();
  await openDrawerEntry(page, t, "contacts");
  await context.setOffline(true);

  await openDrawerEntry(page, t, "giftIdeas");
  await expect(page.getByRole("heading", { name: "Go online to see gifts" })).toBeVisible();

  await context.setOffline(false);
  await expect(getProductCards(page).first()).toBeVisible();
});
