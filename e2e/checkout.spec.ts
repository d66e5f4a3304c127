import { pullAllChanges } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getProductCards, openGiftIdeas, pressButton } from "./support/gift-steps";

test.describe("from Product detail", () => {
  let countOrders: () => Promise<number>;

  function getGiftAlert(page) {
    return page.getByRole("button", { name: /^Anna Berger.*Look for a gift/ });
  }

  async function completeCheckout(page) {
    await pressButton(page, "Send to Anna");
    const shop = page.getByTitle("In-app browser").contentFrame();
    await shop.getByLabel("Delivery address").press("ControlOrMeta+V");
    await shop.getByRole("button", { name: "Place order" }).click();
    await shop.getByRole("heading", { name: "Thank you for your order" }).waitFor();
    return shop;
  }

  test.beforeEach(async ({ page, t, openApp, getSampleContact }) => {
    const anna = getSampleContact("Anna Berger");
    const { api } = await openApp();
    countOrders = async () => {
      const changes = await pullAllChanges(api);
      return changes.filter(
        ({ record }) => record.contact_id === anna.id && record.status === "ordered",
      ).length;
    };
    await getGiftAlert(page).waitFor();
    await openGiftIdeas(page, t, anna);
    await getProductCards(page).first().click();
  });

  test("the address can be pasted into the shop's checkout", async ({ page }) => {
    const shop = await completeCheckout(page);

    await expect(shop.getByText("Anna Berger Lindenweg 4 79098 Freiburg Germany")).toBeVisible();
  });

  test("acceptance check 9: answering yes records an ordered gift", async ({ page }) => {
    await completeCheckout(page);
    await pressButton(page, "Return to Dearday");

    await pressButton(page, "Yes, I ordered it");

    await expect.poll(countOrders).toBe(1);
  });

  test("acceptance check 9: answering yes cancels the gift alert", async ({ page }) => {
    await completeCheckout(page);
    await pressButton(page, "Return to Dearday");

    await pressButton(page, "Yes, I ordered it");
    await page.reload();

    await page.getByRole("button", { name: /^Anna Berger.*Birthday/ }).waitFor();
    await expect(getGiftAlert(page)).toBeHidden();
  });

  test("the question survives a restart during the checkout", async ({ page }) => {
    await completeCheckout(page);

    await page.reload();

    await expect(page.getByRole("heading", { name: "Did you order?" })).toBeVisible();
  });

  test("an unavailable shop is reported and records no gift", async ({ page, stack }) => {
    await page.route(`${stack.shopUrl}/**`, (route) => route.fulfill({ status: 503 }));

    await pressButton(page, "Send to Anna");

    await expect(page.getByRole("alert")).toHaveText("Shop unavailable — try later");
    expect(await countOrders()).toBe(0);
  });
});
