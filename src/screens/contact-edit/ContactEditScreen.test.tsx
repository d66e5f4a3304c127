import { buildContact } from "@dev/builders";
import {
  editOnAnotherPhone,
  renderContactDetail,
  renderNewContact,
} from "@dev/testing/contact-actions";
import { enterText, goBack, openDrawerEntry, pressButton } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { buildDeleteEdits } from "@/logic/edits";
import { MAX_CONTACT_COUNT } from "@/logic/limits";

const ADDRESS = { street: "Lindenweg 4", postcode: "79098", city: "Freiburg", country: "" };

const anna = buildContact({ address: ADDRESS });

async function renderExistingContact() {
  const app = await renderContactDetail(anna);
  await pressButton("Edit");
  return app;
}

describe("a new contact", () => {
  it("is saved with its relation, interests and call frequency", async () => {
    const { user, getStored } = await renderNewContact(" Anna  Berger ");
    await pressButton("Relation: Friend");
    await user.press(screen.getByRole("radio", { name: "Sibling" }));
    await user.press(screen.getByRole("checkbox", { name: "Hiking" }));
    await user.press(screen.getByRole("radio", { name: "Every 2 weeks" }));

    await pressButton("Save");

    const expected = {
      name: "Anna Berger",
      relation: "sibling",
      interests: ["hiking"],
      call_frequency_days: 14,
    };
    await waitFor(() => expect(getStored().contacts).toMatchObject([expected]));
  });

  it("opens on Contact detail in place of the form", async () => {
    await renderNewContact();
    await pressButton("Save");
    await screen.findByRole("heading", { name: "Anna Berger" });

    await goBack();

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });

  it("is saved once after a double tap", async () => {
    await renderNewContact();
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole("heading", { name: "Anna Berger" });
    await goBack();
    await openDrawerEntry("Contacts");
    expect(await screen.findByText("1 person")).toBeVisible();
  });

  it("may have a name of 80 code points that starts with an emoji", async () => {
    const name = `🌻${"a".repeat(79)}`;
    const { getStored } = await renderNewContact(name);

    await pressButton("Save");

    await waitFor(() => expect(getStored().contacts).toMatchObject([{ name }]));
  });

  it.each([
    ["Enter a name.", "  "],
    ["Use at most 80 characters.", "a".repeat(81)],
  ])("shows the name error %j", async (expected, name) => {
    await renderNewContact(name);

    await pressButton("Save");

    expect(await screen.findByRole("alert", { name: expected })).toBeVisible();
  });

  it("scrolls to the first error", async () => {
    await renderNewContact("");
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressButton("Save");

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 }));
  });

  it("stays in the form when the account has reached the contact limit", async () => {
    const contacts = Array.from({ length: MAX_CONTACT_COUNT }, () => buildContact());
    await renderApp({ records: { contacts } });
    await openDrawerEntry("Contacts");
    await pressButton("Add contact");
    await enterText("Name", "Karl Brandt");

    await pressButton("Save");

    await screen.findByText("Not saved. Dearday holds up to 2,000 contacts.");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Karl Brandt");
  });
});

describe("phone number and address", () => {
  it("saves the phone number as typed", async () => {
    const { getStored } = await renderNewContact();
    await pressButton(/^Phone number/);
    await enterText("Number", "0171 / 392 00 21");
    await pressButton("Done");

    await pressButton("Save");

    await waitFor(() =>
      expect(getStored().contacts).toMatchObject([{ phone: "0171 / 392 00 21" }]),
    );
  });

  it("rejects a phone number that cannot be dialled", async () => {
    await renderNewContact();
    await pressButton(/^Phone number/);
    await enterText("Number", "ask Tom");

    await pressButton("Done");

    expect(await screen.findByRole("alert", { name: /^Enter a phone number/ })).toBeVisible();
  });

  it("saves an address that is finished with the return key", async () => {
    const { getStored } = await renderNewContact();
    await pressButton(/^Delivery address/);
    await enterText("Street and number", ADDRESS.street);
    await enterText("Postcode", ADDRESS.postcode);
    await enterText("City", ADDRESS.city);
    fireEvent(screen.getByLabelText("Country"), "submitEditing");
    await screen.findByText(ADDRESS.street);

    await pressButton("Save");

    await waitFor(() => expect(getStored().contacts).toMatchObject([{ address: ADDRESS }]));
  });

  it("removes the address", async () => {
    const { getStored } = await renderExistingContact();
    await pressButton(/^Delivery address/);
    await pressButton("Delete");

    await pressButton("Save");

    await waitFor(() => expect(getStored().contacts).toMatchObject([{ address: null }]));
  });
});

describe("leaving the form", () => {
  it("returns to Contact detail after saving", async () => {
    await renderExistingContact();
    await enterText("Name", "Anna Sommer");

    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Anna Sommer" })).toBeVisible();
  });

  it("leaves an unchanged form without asking", async () => {
    await renderExistingContact();

    await goBack();

    expect(await screen.findByRole("heading", { name: "Anna Berger" })).toBeVisible();
  });

  it("keeps the changes when the user chooses to keep editing", async () => {
    await renderNewContact();
    await goBack();

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Anna Berger");
  });

  it("drops the changes when the user discards them", async () => {
    await renderExistingContact();
    await enterText("Name", "Anna Sommer");
    await goBack();

    await pressButton("Discard");

    expect(await screen.findByRole("heading", { name: "Anna Berger" })).toBeVisible();
  });
});

describe("a change on another phone while the form is open", () => {
  it("survives when it concerns another field", async () => {
    const app = await renderExistingContact();
    await enterText("Name", "Anna Sommer");
    await editOnAnotherPhone(app, { type: "contact", record: { ...anna, relation: "partner" } });
    await screen.findAllByText("Partner", { includeHiddenElements: true });

    await pressButton("Save");

    const expected = { name: "Anna Sommer", relation: "partner" };
    await waitFor(() => expect(app.getStored().contacts).toMatchObject([expected]));
  });

  it("lets the user save a deleted contact as a new one", async () => {
    const app = await renderExistingContact();
    await enterText("Name", "Anna Sommer");
    await editOnAnotherPhone(app, ...buildDeleteEdits("contact", anna.id));

    await pressButton("Save as new contact");

    expect(await screen.findByRole("heading", { name: "Anna Sommer" })).toBeVisible();
  });
});
