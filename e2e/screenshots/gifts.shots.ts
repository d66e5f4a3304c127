import { buildRecords } from "@dev/builders";
import { buildDemoProducts } from "@dev/shop/shop-products";
import { getShortName } from "@/logic/names";
import { openContact } from "../support/contact-steps";
import { test } from "../support/fixtures";
import { getProductCards, openGiftIdeas, pressButton, submitBudget } from "../support/gift-steps";
import { openDrawerEntry } from "../support/navigation";

const SEARCH_URL = "**/api/products?*";
const PRODUCT_URL = "**/api/products/*";

function failWith(status, code) {
  return (route) => route.fulfill({ status, json: { code, message: "simulated failure" } });
}

test("Gift ideas for a contact", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  const anna = getSampleContact("Anna Berger");
  await openApp();
  await openGiftIdeas(page, t, anna);
  await submitBudget(page, t, "20", "50");
  await getProductCards(page).first().waitFor();
  await captureScreen("gift-ideas");

  await pressButton(page, t("giftIdeas.notes.title", { name: getShortName(anna.name) }));
  await captureScreen("gift-ideas-notes");
  await page.keyboard.press("Escape");

  await page
    .getByRole("button", { name: t("giftIdeas.actionsFor", { title: "" }) })
    .first()
    .click();
  await captureScreen("gift-ideas-actions");
  await pressButton(page, t("giftIdeas.moreLikeThis"));
  await getProductCards(page).first().waitFor();
  await captureScreen("gift-ideas-similar");
});

test("Gift ideas filters", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  await openApp();
  await openGiftIdeas(page, t, getSampleContact("Anna Berger"));
  await submitBudget(page, t, "2", "1");
  await captureScreen("gift-ideas-filters-invalid");
  await page.getByRole("textbox", { name: t("giftIdeas.filters.min") }).fill("");
  await captureScreen("gift-ideas-filters");
  await pressButton(page, t("giftIdeas.filters.apply"));
  await page.getByText(t("giftIdeas.empty.title")).waitFor();
  await captureScreen("gift-ideas-empty");

  await pressButton(page, t("giftIdeas.filters.category"));
  await page.getByRole("radio", { name: t("labels.category.books") }).click();
  await page.getByRole("switch").click();
  await captureScreen("gift-ideas-category");
});

test("Gift ideas with gifts in the history", async ({
  page,
  t,
  openApp,
  sampleRecords,
  getSampleContact,
  captureScreen,
}) => {
  const anna = getSampleContact("Anna Berger");
  const productIds = sampleRecords.gifts
    .filter((gift) => gift.contact_id === anna.id)
    .map((gift) => gift.product_id);
  const products = buildDemoProducts("").filter(({ id }) => productIds.includes(id));
  await page.route(SEARCH_URL, (route) =>
    route.fulfill({ json: { products, match_count: products.length, has_more: false } }),
  );
  await openApp();
  await openGiftIdeas(page, t, anna);
  await captureScreen("gift-ideas-already-given");

  await page.getByText(t("giftIdeas.changeFilters")).scrollIntoViewIfNeeded();
  await captureScreen("gift-ideas-exhausted");
});

test("Gift ideas without a contact", async ({ page, t, context, openApp, captureScreen }) => {
  await openApp();
  await openDrawerEntry(page, t, "giftIdeas");
  await getProductCards(page).first().waitFor();
  await captureScreen("gift-ideas-no-recipient");

  await context.setOffline(true);
  await page.getByText(t("giftIdeas.offline.title")).waitFor();
  await captureScreen("gift-ideas-offline-banner");

  await page.getByRole("button", { name: t("giftIdeas.recipient.title") }).click();
  await captureScreen("gift-ideas-recipients");
  await page.getByRole("searchbox").fill("Xaver");
  await captureScreen("gift-ideas-recipients-no-match");
});

test("Gift ideas request states", async ({ page, t, context, openApp, captureScreen }) => {
  await openApp(buildRecords());
  await page.route(SEARCH_URL, failWith(503, "internal_error"));
  await openDrawerEntry(page, t, "giftIdeas");
  await page.getByText(t("giftIdeas.failed.title")).waitFor();
  await captureScreen("gift-ideas-failed");

  await page.route(SEARCH_URL, (route) => route.abort());
  await pressButton(page, t("common.retry"));
  await page.getByText(t("giftIdeas.offline.unreachableMessage")).waitFor();
  await captureScreen("gift-ideas-unreachable");

  await page.unroute(SEARCH_URL);
  await page.route("**/image", failWith(404, "not_found"));
  await pressButton(page, t("common.retry"));
  await page.getByTestId("product-placeholder").first().waitFor();
  await captureScreen("gift-ideas-image-failed");

  await page.route(SEARCH_URL, () => {});
  await pressButton(page, t("giftIdeas.reshuffle"));
  await captureScreen("gift-ideas-loading");

  await context.setOffline(true);
  await page.getByText(t("giftIdeas.offline.title")).waitFor();
  await captureScreen("gift-ideas-offline");

  await page.getByRole("button", { name: t("giftIdeas.recipient.title") }).click();
  await captureScreen("gift-ideas-no-contacts");
});

test("Product detail and the order", async ({
  page,
  t,
  stack,
  openApp,
  getSampleContact,
  captureScreen,
}) => {
  const anna = getSampleContact("Anna Berger");
  const sendLabel = t("product.send", { name: getShortName(anna.name) });
  await openApp();
  await openGiftIdeas(page, t, anna);
  await getProductCards(page).first().click();
  await captureScreen("product-detail");

  await page.route(`${stack.shopUrl}/**`, (route) => route.abort(), { times: 1 });
  await pressButton(page, sendLabel);
  await page.getByText(t("product.shopUnavailable")).waitFor();
  await captureScreen("product-detail-shop-unavailable");

  await pressButton(page, sendLabel);
  await pressButton(page, "Return to Dearday");
  await page.getByText(t("product.order.title")).waitFor();
  await captureScreen("product-detail-order-prompt");
  await page.getByRole("button", { name: `${t("giftHistory.fields.occasion")}:` }).click();
  await captureScreen("product-detail-order-occasion");
  await page.getByRole("radio").first().click();
  await pressButton(page, t("product.order.confirm"));
  await captureScreen("product-detail-ordered");
});

test("Product detail without a recipient or address", async ({
  page,
  t,
  context,
  openApp,
  getSampleContact,
  captureScreen,
}) => {
  const { name } = getSampleContact("Jakob Roth");
  await openApp();
  await openDrawerEntry(page, t, "giftIdeas");
  await getProductCards(page).first().click();
  await captureScreen("product-detail-no-recipient");

  await pressButton(page, t("product.chooseRecipient"));
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("radio", { name }).first().click();
  await pressButton(page, t("product.send", { name: getShortName(name) }));
  await captureScreen("product-detail-no-address");
  await page.keyboard.press("Escape");

  await context.setOffline(true);
  await page.getByText(t("giftIdeas.offline.title")).last().waitFor();
  await captureScreen("product-detail-offline");
});

test("A product with the longest texts", async ({
  page,
  t,
  openApp,
  getSampleContact,
  captureScreen,
}) => {
  const [firstProduct, secondProduct] = buildDemoProducts("");
  const product = {
    ...firstProduct,
    title: "".padEnd(200, "Wanderrucksack mit Regenhülle und Trinksystem, "),
    partner: "".padEnd(80, "Schwarzwälder Bergsport und Versand "),
    description: "".padEnd(5000, "Ein leichter Begleiter für lange Touren im Gebirge. "),
    price_cents: 100_000,
  };
  await page.route(SEARCH_URL, (route) =>
    route.fulfill({
      json: { products: [product, secondProduct], match_count: 2, has_more: false },
    }),
  );
  await page.route(PRODUCT_URL, (route) => route.fulfill({ json: product }));
  await openApp();
  await openGiftIdeas(page, t, getSampleContact("Anna Berger"));
  await captureScreen("gift-ideas-longest");

  await getProductCards(page).first().click();
  await page.getByText(t("product.address.copyHint")).scrollIntoViewIfNeeded();
  await captureScreen("product-detail-longest");
});

test("Gift history", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  await openApp();
  await openContact(page, t, getSampleContact("Anna Berger").name);
  const givenRow = page.getByRole("button", { name: t("giftHistory.status.given") });
  await givenRow.scrollIntoViewIfNeeded();
  await captureScreen("gift-history");

  await pressButton(page, t("giftHistory.add"));
  await pressButton(page, t("common.save"));
  await captureScreen("gift-history-add-invalid");
  await page.keyboard.press("Escape");

  await givenRow.click();
  await captureScreen("gift-history-edit");

  const pendingRoute = new Promise((resolve) => page.route(PRODUCT_URL, resolve));
  await page.getByRole("button", { name: t("giftHistory.viewProduct") }).click();
  await captureScreen("product-detail-loading");
  await failWith(404, "not_found")(await pendingRoute);
  await page.getByText(t("product.discontinued.title")).waitFor();
  await captureScreen("product-detail-discontinued");
});
