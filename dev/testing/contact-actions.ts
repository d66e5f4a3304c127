import { act, screen } from "@testing-library/react-native";
import type { Contact, Records } from "@/logic/records";
import { createRawApiClient, requireSuccess } from "../support/api-client";
import { enterText, openDrawerEntry, pressButton } from "./phone-actions";
import { renderApp, USER_EMAIL } from "./render-app";

/** Renders the app on Contact detail. `contact` is the account's only one. */
export async function renderContactDetail(contact: Contact, records: Partial<Records> = {}) {
  const app = await renderApp({ records: { ...records, contacts: [contact] } });
  await openDrawerEntry("Contacts");
  await pressButton(new RegExp(`^${contact.name},`));
  await screen.findByRole("heading", { name: contact.name });
  return app;
}

/** Renders the app on the form of an account's first contact, with `name` entered. */
export async function renderNewContact(name = "Anna Berger") {
  const app = await renderApp();
  await pressButton("Add contact");
  await enterText("Name", name);
  return app;
}

/** Uploads `edit` in a session of its own. The app learns of it through its live connection. */
export async function editOnAnotherPhone({ server, services }, edit) {
  const { token } = server.seedAccount(USER_EMAIL);
  const api = createRawApiClient({ baseUrl: services.apiUrl, fetch: server.fetch }, token);
  const record = { ...edit.record, updated_at: new Date(services.clock.getTime()).toISOString() };
  await act(() => requireSuccess(api.PUT("/sync", { body: { changes: [{ ...edit, record }] } })));
}
