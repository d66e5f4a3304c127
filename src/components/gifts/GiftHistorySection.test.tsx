import { buildGift } from "@dev/builders";
import { ANNA, DAYPACK, selectOption } from "@dev/testing/gift-actions";
import { enterText, goBack, openDrawerEntry, pressButton } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { screen, waitFor } from "@testing-library/react-native";

const ORDER = buildGift({
  contact_id: ANNA.id,
  product_id: DAYPACK.id,
  occasion_id: ANNA.id,
  occurrence_date: "2026-05-12",
});

async function renderHistory(gifts = [ORDER]) {
  const app = await renderApp({ records: { contacts: [ANNA], gifts }, products: [DAYPACK] });
  await openDrawerEntry("Contacts");
  await pressButton(/^Anna Berger/);
  return app;
}

function findGiftRow() {
  return screen.findByRole("button", { name: /^Daypack/ });
}

it("lists a gift with its occasion, year and status", async () => {
  await renderHistory();

  expect(await findGiftRow()).toHaveTextContent(/Birthday 2026.*Ordered/);
});

it("keeps the date of a gift whose occasion was deleted", async () => {
  await renderHistory([
    { ...ORDER, occasion_id: crypto.randomUUID(), occurrence_date: "2019-08-08" },
  ]);

  await pressButton(/^Daypack/);

  expect(screen.getByRole("button", { name: "Occasion: 8 August 2019" })).toBeVisible();
});

it("shows the corrected date of a gift's occasion", async () => {
  await renderHistory([{ ...ORDER, occurrence_date: "2026-05-09" }]);

  await pressButton(/^Daypack/);

  expect(screen.getByRole("button", { name: "Occasion: Birthday · 12 May 2026" })).toBeVisible();
});

it("adds a gift bought elsewhere for the next occasion", async () => {
  const { getStored } = await renderHistory([]);
  await pressButton("Add gift");

  await enterText("Gift", " Concert tickets ");
  await enterText("Price in € (optional)", "79,90");
  await pressButton("Save");

  const expected = {
    title: "Concert tickets",
    price_cents: 7990,
    status: "ordered",
    occurrence_date: "2026-05-12",
  };
  await waitFor(() => expect(getStored().gifts).toMatchObject([expected]));
});

it("requires a title", async () => {
  await renderHistory([]);
  await pressButton("Add gift");

  await pressButton("Save");

  expect(await screen.findByText("Say what the gift is.")).toBeVisible();
});

it("changes the status", async () => {
  const { getStored } = await renderHistory();
  await pressButton(/^Daypack/);

  await selectOption("Given");
  await pressButton("Save");

  await waitFor(() => expect(getStored().gifts).toMatchObject([{ id: ORDER.id, status: "given" }]));
});

it("changes the occasion", async () => {
  await renderHistory();
  await pressButton(/^Daypack/);

  await pressButton(/^Occasion/);
  await selectOption(/12 May 2025/);
  await pressButton("Save");

  expect(await screen.findByText("Birthday 2025")).toBeVisible();
});

it("asks before going back from a changed gift", async () => {
  await renderHistory();
  await pressButton(/^Daypack/);
  await selectOption("Given");

  await goBack();

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

it("opens the product", async () => {
  await renderHistory();
  await pressButton(/^Daypack/);

  await pressButton(/View product/);

  expect(await screen.findByRole("button", { name: "Send to Anna" })).toBeVisible();
});

it("restores the gift alert when an order is removed", async () => {
  await renderHistory();
  await pressButton(/^Daypack/);

  await pressButton("Delete");

  await goBack();
  await openDrawerEntry("Today");
  expect(await screen.findByText(/Look for a gift/)).toBeVisible();
});

it("restores a removed gift on Undo", async () => {
  await renderHistory();
  await pressButton(/^Daypack/);
  await pressButton("Delete");
  await screen.findByText("No gifts yet");

  await pressButton("Undo");

  expect(await findGiftRow()).toBeVisible();
});
