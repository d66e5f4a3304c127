import { buildProduct } from "@dev/builders";
import { DAYPACK, renderGiftIdeas, selectOption } from "@dev/testing/gift-actions";
import { enterText, goBack, openDrawerEntry, pressButton } from "@dev/testing/phone-actions";
import { fireEvent, screen } from "@testing-library/react-native";

const MINIMUM = "Minimum in €";
const MAXIMUM = "Maximum in €";
const NOVEL = buildProduct({ title: "Novel", category: "books", price_cents: 1999 });

async function openFilters() {
  const app = await renderGiftIdeas({ products: [DAYPACK, NOVEL] });
  await pressButton("Filters");
  return app;
}

async function submitFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
  await pressButton("Show gifts");
}

function findOnlyProduct() {
  return screen.findByRole("button", { name: /, Gipfelwerk, / });
}

it("limits the products to a price typed with a comma", async () => {
  await openFilters();

  await submitFields({ [MAXIMUM]: "19,99" });

  expect(await findOnlyProduct()).toHaveTextContent(/Novel/);
});

it.each([
  [{ [MINIMUM]: "50", [MAXIMUM]: "20" }, "The maximum can’t be below the minimum."],
  [{ [MAXIMUM]: "1001" }, "Enter at most €1,000.00."],
  [{ [MINIMUM]: "-5" }, "Enter an amount in euros, like 19.99."],
  [{ Age: "121" }, "Enter an age from 0 to 120."],
])("rejects %j", async (textsByLabel, expected) => {
  await openFilters();

  await submitFields(textsByLabel);

  expect(await screen.findByText(expected)).toBeVisible();
});

it.each([
  [MINIMUM, "decimal"],
  ["Age", "numeric"],
])("gives %s the %s keypad", async (label, expected) => {
  await openFilters();

  expect(screen.getByLabelText(label)).toHaveProp("inputMode", expected);
});

it("hides other categories with Only this category", async () => {
  await openFilters();
  await selectOption("Books");

  fireEvent(screen.getByLabelText("Only this category"), "valueChange", true);
  await pressButton("Show gifts");

  expect(await findOnlyProduct()).toHaveTextContent(/Novel/);
});

it("suggests a wider price range when nothing matches", async () => {
  await openFilters();

  await submitFields({ [MAXIMUM]: "1" });

  expect(await screen.findByText("Nothing matches — widen your price range")).toBeVisible();
});

it("restores the prefilled values on reset", async () => {
  await openFilters();
  await submitFields({ Age: "5" });
  await pressButton("Change filters");

  await pressButton("Reset filters");
  await pressButton("Show gifts");

  expect(await screen.findByText("Novel")).toBeVisible();
});

it("asks before going back from changed filters", async () => {
  await openFilters();
  await selectOption("€20–50");

  await goBack();

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

it("remembers the contact's budget after a restart", async () => {
  const { restartApp } = await openFilters();
  await selectOption("€20–50");
  await pressButton("Show gifts");
  await findOnlyProduct();

  await restartApp();
  await openDrawerEntry("Gift ideas");
  await pressButton(/^Who is it for/);
  await selectOption(/^Anna Berger/);

  expect(await screen.findByRole("button", { name: "€20–50" })).toBeVisible();
});

it("does not carry the budget over to another recipient", async () => {
  await openFilters();
  await submitFields({ [MAXIMUM]: "20" });

  await pressButton(/^For Anna/);
  await pressButton("No one in particular");

  expect(await screen.findByRole("button", { name: "Any price" })).toBeVisible();
});
