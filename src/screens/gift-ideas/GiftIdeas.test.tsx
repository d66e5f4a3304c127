import { buildContact, buildGift, buildNote, buildProduct } from "@dev/builders";
import { ANNA, DAYPACK, renderGiftIdeas, selectOption } from "@dev/testing/gift-actions";
import {
  enterText,
  goBack,
  openDrawerEntry,
  pressButton,
  setAppState,
  withinSheet,
} from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";

// A page holds four products of one partner, so the last book is on the second page.
const BOOKS = [1, 2, 3, 4, 5].map((number) =>
  buildProduct({ title: `Book ${number}`, category: "books", interests: ["travel"] }),
);

function findProduct(title) {
  return screen.findByRole("button", { name: new RegExp(`^${title},`) });
}

function listSearches(server) {
  return server.requests.filter(({ route }) => route === "GET /products");
}

async function renderBooks() {
  const app = await renderGiftIdeas({ products: BOOKS });
  await findProduct("Book 1");
  return app;
}

describe("the recipient", () => {
  it("is optional", async () => {
    await renderGiftIdeas({ hasRecipient: false });

    expect(await findProduct("Daypack")).toBeVisible();
  });

  it("prefills the search with the age at the next birthday and the interests", async () => {
    const { server } = await renderBooks();

    const { query } = listSearches(server).at(-1);
    expect([query.get("contact_id"), query.get("age"), query.getAll("interests")]).toEqual([
      ANNA.id,
      "36",
      ["hiking", "reading"],
    ]);
  });

  it("is found by a name typed without its umlaut", async () => {
    const contacts = [ANNA, buildContact({ name: "Sophie Müller" })];
    await renderGiftIdeas({ records: { contacts }, hasRecipient: false });
    await pressButton(/^Who is it for/);

    await enterText("Search contacts", "mueller");

    expect(screen.getByRole("radio")).toHaveTextContent(/Sophie Müller/);
  });

  it("has all notes in a sheet", async () => {
    const notes = ["Head torch", "Crime novels"].map((body) =>
      buildNote({ contact_id: ANNA.id, body }),
    );
    await renderGiftIdeas({ records: { notes } });

    await pressButton("Notes about Anna");

    expect(withinSheet().getAllByText(/Head torch|Crime novels/)).toHaveLength(2);
  });
});

describe("the grid", () => {
  it("appends the next page at its end", async () => {
    await renderBooks();

    fireEvent(screen.getByTestId("product-grid"), "endReached");

    await findProduct("Book 5");
    expect(screen.getAllByRole("button", { name: /^Book/ })).toHaveLength(5);
  });

  it("shows only unseen products after Reshuffle", async () => {
    await renderBooks();

    await pressButton("Reshuffle");

    await findProduct("Book 5");
    expect(screen.getAllByRole("button", { name: /^Book/ })).toHaveLength(1);
  });

  it("can start again when every match has been shown", async () => {
    await renderGiftIdeas();
    await findProduct("Daypack");
    await pressButton("Reshuffle");

    await pressButton("Start again");

    expect(await findProduct("Daypack")).toBeVisible();
  });

  it("requests nothing when the app returns to the foreground", async () => {
    const { server } = await renderBooks();
    const expected = listSearches(server).length;

    await setAppState("background");
    await setAppState("active");

    await pressButton("Filters");
    expect(listSearches(server)).toHaveLength(expected);
  });

  it("marks a product that the recipient was given", async () => {
    const gifts = [buildGift({ contact_id: ANNA.id, product_id: DAYPACK.id, status: "given" })];

    await renderGiftIdeas({ records: { gifts } });

    expect(await findProduct("Daypack")).toHaveTextContent(/Already given/);
  });

  it("replaces an image that fails to load", async () => {
    await renderGiftIdeas();
    await findProduct("Daypack");

    fireEvent(screen.UNSAFE_getByType(Image), "error");

    expect(await screen.findByTestId("product-placeholder")).toBeVisible();
  });

  it("ends above the home indicator", async () => {
    await renderGiftIdeas({ hasRecipient: false });

    const style = StyleSheet.flatten(
      screen.getByTestId("product-grid").props.contentContainerStyle,
    );
    expect(style.paddingBottom).toBeGreaterThan(SAFE_AREA_INSETS.bottom);
  });
});

describe("More like this", () => {
  async function openSimilarBooks() {
    const app = await renderBooks();
    await pressButton("Options for Book 1");
    await pressButton("More like this");
    await findProduct("Book 5");
    return app;
  }

  it("continues the search with the product's interests and category", async () => {
    const { server } = await openSimilarBooks();

    expect(Object.fromEntries(listSearches(server).at(-1).query)).toMatchObject({
      interests: "travel",
      category: "books",
      age: "36",
      page_index: "1",
    });
  });

  it("returns to the original products on going back", async () => {
    await openSimilarBooks();

    await goBack();

    expect(await findProduct("Book 2")).toBeVisible();
  });
});

describe("a bookmark", () => {
  it("saves an idea for the recipient", async () => {
    const { user, getStored } = await renderGiftIdeas();

    await user.press(await screen.findByRole("checkbox", { name: /^Save Daypack/ }));

    await waitFor(() =>
      expect(getStored().gifts).toMatchObject([{ product_id: DAYPACK.id, status: "idea" }]),
    );
  });

  it("asks for a recipient when there is none", async () => {
    const { user, getStored } = await renderGiftIdeas({ hasRecipient: false });

    await user.press(await screen.findByRole("checkbox", { name: /^Save Daypack/ }));
    await selectOption(/^Anna Berger/);

    await waitFor(() => expect(getStored().gifts).toMatchObject([{ contact_id: ANNA.id }]));
  });

  it("deletes the idea when it is cleared", async () => {
    const gifts = [buildGift({ contact_id: ANNA.id, product_id: DAYPACK.id, status: "idea" })];
    const { user, getStored } = await renderGiftIdeas({ records: { gifts } });

    await user.press(await screen.findByRole("checkbox", { name: /^Save Daypack/, checked: true }));

    await waitFor(() => expect(getStored().gifts).toEqual([]));
  });
});

describe("without a usable server", () => {
  async function openOffline() {
    const app = await renderApp({ products: [DAYPACK] });
    act(() => app.services.networkMonitor.setOnline(false));
    await openDrawerEntry("Gift ideas");
    return app;
  }

  it("asks to go online", async () => {
    await openOffline();

    expect(await screen.findByRole("heading", { name: "Go online to see gifts" })).toBeVisible();
  });

  it("loads the products on reconnect", async () => {
    const { services } = await openOffline();

    act(() => services.networkMonitor.setOnline(true));

    expect(await findProduct("Daypack")).toBeVisible();
  });

  it("skips no product when a failed page is retried", async () => {
    const { server } = await renderBooks();
    const restoreRequests = server.failRequests(
      { status: 429, code: "rate_limited" },
      "GET /products",
    );
    fireEvent(screen.getByTestId("product-grid"), "endReached");
    await screen.findByRole("heading", { name: "Couldn’t load gifts" });
    restoreRequests();

    await pressButton("Try again");

    await findProduct("Book 5");
    expect(screen.getAllByRole("button", { name: /^Book/ })).toHaveLength(5);
  });
});
