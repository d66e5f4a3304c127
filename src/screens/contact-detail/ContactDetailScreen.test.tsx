import { buildContact, buildNote } from "@dev/builders";
import { editOnAnotherPhone, renderContactDetail } from "@dev/testing/contact-actions";
import { enterText, goBack, pressButton } from "@dev/testing/phone-actions";
import { screen, waitFor } from "@testing-library/react-native";
import { buildDeleteEdits } from "@/logic/edits";

const anna = buildContact({
  birth_day: 12,
  birth_month: 5,
  birth_year: 1990,
  interests: ["hiking", "reading"],
  call_frequency_days: 14,
  last_called_at: "2026-04-16",
  phone: "+49 171 3920021",
  address: { street: "Lindenweg 4", postcode: "79098", city: "Freiburg", country: "" },
});
const note = buildNote({ contact_id: anna.id, body: "Wants a yoga mat" });

describe("the contact", () => {
  it("shows every field", async () => {
    await renderContactDetail(anna);

    const expectedTexts = [
      "Friend · Hiking, Reading",
      "Born 12 May 1990",
      "35 years old",
      "Every 2 weeks",
      "+49 171 3920021",
      "Lindenweg 4, 79098 Freiburg",
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
  });

  it.each([
    ["Turns 36 in 22 days", {}],
    ["Turns 36 today", { birth_day: 20, birth_month: 4 }],
    ["Birthday in 22 days", { birth_year: null }],
    ["Turns 27 in 314 days", { birth_day: 29, birth_month: 2, birth_year: 2000 }],
  ])("announces the next birthday as %j", async (expected, birthFields) => {
    await renderContactDetail({ ...anna, ...birthFields });

    expect(screen.getByText(expected)).toBeVisible();
  });

  it("opens gift ideas for this person", async () => {
    await renderContactDetail(anna);

    await pressButton("Find gift");

    expect(await screen.findByText("For Anna, 36")).toBeVisible();
  });

  it("saves a changed address", async () => {
    const { getStored } = await renderContactDetail(anna);
    await pressButton(/^Delivery address/);
    await enterText("City", "Ulm");

    await pressButton("Save");

    await waitFor(() => expect(getStored().contacts).toMatchObject([{ address: { city: "Ulm" } }]));
  });

  it("keeps another phone's address when the sheet is saved unchanged", async () => {
    const app = await renderContactDetail(anna);
    await pressButton(/^Delivery address/);
    const address = { ...anna.address, city: "Ulm" };
    await editOnAnotherPhone(app, { type: "contact", record: { ...anna, address } });
    await screen.findByText(/Ulm$/, { includeHiddenElements: true });

    await pressButton("Save");

    expect(await screen.findByText("Lindenweg 4, 79098 Ulm")).toBeVisible();
  });

  it("returns to the list after being deleted", async () => {
    await renderContactDetail(anna);
    await pressButton("Delete contact");

    await pressButton("Delete contact");

    expect(await screen.findByRole("heading", { name: "No contacts yet" })).toBeVisible();
  });
});

describe("a deletion on another phone", () => {
  const [deletion] = buildDeleteEdits("contact", anna.id);

  it("leads to the list", async () => {
    const app = await renderContactDetail(anna);
    await editOnAnotherPhone(app, deletion);

    await pressButton("Show contacts");

    expect(await screen.findByRole("heading", { name: "Contacts" })).toBeVisible();
  });

  it.each([
    ["Note", "Add note"],
    ["Title", "Add occasion"],
    ["Street and number", /^Delivery address/],
  ])("keeps the unsaved text of the field %s on the screen", async (label, buttonName) => {
    const app = await renderContactDetail(anna);
    await pressButton(buttonName);
    await enterText(label, "Tango 12");

    await editOnAnotherPhone(app, deletion);

    expect(await screen.findByText(/^Tango 12/)).toBeVisible();
  });

  it("offers to copy the unsaved text", async () => {
    const app = await renderContactDetail(anna);
    await pressButton("Add note");
    await enterText("Note", "Loves tango");
    await editOnAnotherPhone(app, deletion);
    await screen.findByText("This contact was deleted");

    await pressButton("Copy text");

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith("Loves tango");
  });

  it("does not show text that the user has discarded", async () => {
    const app = await renderContactDetail(anna);
    await pressButton("Add note");
    await enterText("Note", "Loves tango");
    await goBack();
    await pressButton("Discard");

    await editOnAnotherPhone(app, deletion);

    await screen.findByText("This contact was deleted");
    expect(screen.queryByText("Loves tango")).not.toBeOnTheScreen();
  });
});

describe("Called today", () => {
  it("stores today as the last call", async () => {
    const { getStored } = await renderContactDetail(anna);

    await pressButton("Called today");

    await waitFor(() =>
      expect(getStored().contacts).toMatchObject([{ last_called_at: "2026-04-20" }]),
    );
  });

  it("can be undone", async () => {
    await renderContactDetail(anna);
    await pressButton("Called today");

    await pressButton("Undo");

    expect(await screen.findByText("Last called 16 April")).toBeVisible();
  });
});

describe("pausing reminders", () => {
  const pausedAnna = { ...anna, reminders_paused: true };

  it("keeps the contact and its notes", async () => {
    const { getStored } = await renderContactDetail(anna, { notes: [note] });
    await pressButton("Pause reminders");

    await pressButton("Pause reminders");

    await waitFor(() =>
      expect(getStored()).toMatchObject({ contacts: [{ reminders_paused: true }], notes: [note] }),
    );
  });

  it("leaves no countdown, age or prompt on the screen", async () => {
    await renderContactDetail(pausedAnna);

    expect(
      screen.queryByText(/Turns|years old|gift alert|Find gift|Called today/),
    ).not.toBeOnTheScreen();
  });

  it("ends when the user resumes them", async () => {
    await renderContactDetail(pausedAnna);

    await pressButton("Resume reminders");

    expect(await screen.findByText("Turns 36 in 22 days")).toBeVisible();
  });
});
