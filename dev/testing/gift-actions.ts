import { screen, userEvent } from "@testing-library/react-native";
import { buildContact, buildProduct } from "../builders";
import { openDrawerEntry, pressButton } from "./phone-actions";
import { renderApp } from "./render-app";

export const ANNA = buildContact({
  birth_day: 12,
  birth_month: 5,
  birth_year: 1990,
  interests: ["hiking", "reading"],
  address: { street: "Lindenweg 4", postcode: "79098", city: "Freiburg", country: "" },
});

export const DAYPACK = buildProduct();

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

/** Opens Gift ideas from the drawer and selects Anna, unless `hasRecipient` is false. */
export async function renderGiftIdeas({ records = {}, hasRecipient = true, ...options } = {}) {
  const app = await renderApp({
    products: [DAYPACK],
    records: { contacts: [ANNA], ...records },
    ...options,
  });
  await openDrawerEntry("Gift ideas");
  if (hasRecipient) {
    await pressButton(/^Who is it for/);
    await selectOption(/^Anna Berger/);
  }
  return app;
}

/** Opens the daypack. The returned `fetchShop` mock answers the link check, by default with 200. */
export async function renderProductDetail(options = {}) {
  const app = await renderGiftIdeas(options);
  const fetchShop = jest.fn(async () => new Response());
  app.services.fetch = (request) =>
    request.url === DAYPACK.deeplink_url ? fetchShop() : app.server.fetch(request);
  await pressButton(/^Daypack/);
  await screen.findByRole("heading", { name: DAYPACK.title });
  return { ...app, fetchShop };
}
