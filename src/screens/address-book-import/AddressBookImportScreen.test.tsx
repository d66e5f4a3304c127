import { buildContact } from "@dev/builders";
import { buildAddressBookEntry, DEMO_ADDRESS_BOOK_ENTRIES } from "@dev/fakes/address-book-entries";
import { createFakeAddressBook } from "@dev/fakes/fake-address-book";
import { goBack, openDrawerEntry, pressButton, setAppState } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { MAX_CONTACT_COUNT } from "@/logic/limits";

const KARL = buildAddressBookEntry({ birthday: { year: 1958, month: 9, day: 3 } });
const ZOE = buildAddressBookEntry({
  name: "Zoë Müller",
  birthday: { year: null, month: 2, day: 29 },
});
const BERND = buildAddressBookEntry({ name: "Bernd Hoffmann", hasUnreadableDate: true });
const KARL_CONTACT = { name: "Karl Brandt", birth_day: 3, birth_month: 9, birth_year: 1958 };

async function openExplanation({ entries = [BERND, ZOE, KARL], access, contacts = [] } = {}) {
  const addressBook = createFakeAddressBook({ entries, access });
  const app = await renderApp({ records: { contacts }, services: { addressBook } });
  if (contacts.length > 0) await openDrawerEntry("Contacts");
  await pressButton("Import from address book");
  return { ...app, addressBook };
}

async function openAddressBook(options) {
  const app = await openExplanation(options);
  await pressButton("Continue");
  return app;
}

async function selectPerson(name) {
  await userEvent.press(await screen.findByRole("checkbox", { name }));
}

async function importSelection() {
  await pressButton(/^Continue with/);
  await pressButton(/^Import \d/);
}

describe("access", () => {
  it("is explained before the system asks", async () => {
    const { addressBook } = await openExplanation();

    await screen.findByText("What leaves this phone");

    expect(await addressBook.getAccess()).toBe("denied");
  });

  it("links to the system settings when denied", async () => {
    const { services } = await openAddressBook({ access: "denied" });

    await pressButton("Open settings");

    expect(services.linkOpener.openSystemSettings).toHaveBeenCalled();
  });

  it("is read again on return from the system settings", async () => {
    const { addressBook } = await openAddressBook({ access: "denied" });
    await screen.findByText("No access to your contacts");
    await setAppState("background");

    addressBook.setAccess("full");
    await setAppState("active");

    expect(await screen.findAllByRole("checkbox")).toHaveLength(3);
  });

  it("can be extended when limited", async () => {
    await openAddressBook({ access: "limited", entries: DEMO_ADDRESS_BOOK_ENTRIES });

    await pressButton("Share more contacts");

    expect(await screen.findByRole("heading", { name: "With a birthday · 10" })).toBeVisible();
  });
});

describe("reading", () => {
  it("shows a skeleton until the entries arrive", async () => {
    const { addressBook } = await openExplanation();
    jest.spyOn(addressBook, "readEntries").mockReturnValue(new Promise(() => {}));

    await pressButton("Continue");

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeVisible();
  });

  it("offers the contact form when the address book is empty", async () => {
    await openAddressBook({ entries: [] });

    await pressButton("Add someone by hand");

    expect(await screen.findByRole("heading", { name: "New contact" })).toBeVisible();
  });

  it("can be retried after a failure", async () => {
    const { addressBook } = await openExplanation();
    jest.spyOn(addressBook, "readEntries").mockRejectedValueOnce(new Error("query failed"));
    await pressButton("Continue");

    await pressButton("Try again");

    expect(await screen.findAllByRole("checkbox")).toHaveLength(3);
  });
});

describe("the selection", () => {
  it("selects only the matches of a search together", async () => {
    const { user } = await openAddressBook();
    await user.paste(await screen.findByLabelText("Search address book"), "mueller");

    await pressButton("Select all: With a birthday");
    await pressButton("Clear");

    expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Zoë Müller/);
  });

  it("does not offer a person who is already imported", async () => {
    await openAddressBook({ contacts: [buildContact(KARL_CONTACT)] });

    await screen.findByRole("heading", { name: "Already in Dearday · 1" });

    expect(screen.queryByRole("checkbox", { name: /Karl Brandt/ })).toBeNull();
  });

  it("survives going back from the review", async () => {
    await openAddressBook();
    await selectPerson(/Karl Brandt/);
    await pressButton("Continue with 1 person");

    await goBack();

    expect(await screen.findByRole("checkbox", { name: /Karl Brandt/ })).toBeChecked();
  });

  it("is discarded only after a confirmation", async () => {
    await openAddressBook();
    await selectPerson(/Karl Brandt/);

    await goBack();
    await pressButton("Discard");

    expect(await screen.findByRole("heading", { name: "No contacts yet" })).toBeVisible();
  });
});

describe("importing", () => {
  it("uploads only the selected people", async () => {
    const { getStored } = await openAddressBook();
    await selectPerson(/Karl Brandt/);

    await importSelection();

    await waitFor(() => expect(getStored().contacts).toMatchObject([KARL_CONTACT]));
  });

  it("schedules a notification for an imported birthday", async () => {
    const { services } = await openAddressBook();
    await selectPerson(/Karl Brandt/);

    await importSelection();

    await waitFor(() =>
      expect(services.pushGateway.getPending().map(({ date }) => date)).toContain("2026-09-03"),
    );
  });

  it.each([
    ["Unreadable date left out", { entries: [BERND] }],
    ["Duplicate entries merged", { entries: [KARL, { ...KARL, id: "2", name: "Brandt Karl" }] }],
    ["Add a date or a call rhythm to get reminders.", { entries: [BERND] }],
    [
      "1 contact updated",
      { entries: [KARL], contacts: [buildContact({ ...KARL_CONTACT, birth_year: null })] },
    ],
  ])("reports %j in the summary", async (expected, options) => {
    await openAddressBook(options);
    await pressButton(/^Select all/);

    await importSelection();

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it("reports the people beyond the contact limit", async () => {
    const contacts = Array.from({ length: MAX_CONTACT_COUNT - 1 }, () => buildContact());
    await openAddressBook({ contacts });
    await pressButton("Select all: With a birthday");

    await importSelection();

    expect(await screen.findByText("1 person didn’t fit")).toBeVisible();
  });

  it("returns to the previous screen from the summary", async () => {
    await openAddressBook();
    await selectPerson(/Karl Brandt/);
    await importSelection();

    await pressButton("Done");

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });
});
