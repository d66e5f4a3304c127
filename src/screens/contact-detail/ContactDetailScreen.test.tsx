import { buildContact, buildNote } from "@dev/builders";
import { editOnAnotherPhone, renderContactDetail } from "@dev/testing/contact-actions";
import { enterText, goBack, pressButton } from "@dev/testing/phone-actions";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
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

  it("returns to the list after being deleted", async () => {
    await renderContactDetail(anna);
    await pressButton("Delete contact");

    await pressButton("Delete contact");

    expect(await screen.findByRole("heading", { name: "No contacts yet" })).toBeVisible();
  });

  it("leads to the list after another phone has deleted it", async () => {
    const app = await renderContactDetail(anna);
    await editOnAnotherPhone(app, ...buildDeleteEdits("contact", anna.id));

    await pressButton("Show contacts");

    expect(await screen.findByRole("heading", { name: "Contacts" })).toBeVisible();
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

describe("notes", () => {
  it("lists the newest first, dated in the account's time zone", async () => {
    const laterNote = buildNote({ contact_id: anna.id, created_at: "2026-03-13T23:30:00Z" });
    await renderContactDetail(anna, { notes: [note, laterNote] });

    const dates = screen.getAllByText(/^\d+ \w+ 2026$/).map((text) => text.props.children);
    expect(dates).toEqual(["14 March 2026", "1 January 2026"]);
  });

  it("shows the notes beyond the first five on request", async () => {
    const notes = Array.from({ length: 7 }, () => buildNote({ contact_id: anna.id, body: "Tea" }));
    await renderContactDetail(anna, { notes });

    await pressButton("Show more");

    expect(screen.getAllByText("Tea")).toHaveLength(7);
  });

  it("adds one note after a double tap", async () => {
    await renderContactDetail(anna);
    await pressButton("Add note");
    await enterText("Note", "Loves tango");
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    expect(await screen.findAllByText("Loves tango")).toHaveLength(1);
  });

  it("keeps the date of an edited note", async () => {
    const { getStored } = await renderContactDetail(anna, { notes: [note] });
    await pressButton(/^Wants a yoga mat/);
    await enterText("Note", "Wants a cork mat");

    await pressButton("Save");

    const expected = { body: "Wants a cork mat", created_at: note.created_at };
    await waitFor(() => expect(getStored().notes).toMatchObject([expected]));
  });

  it("restores a deleted note on Undo", async () => {
    await renderContactDetail(anna, { notes: [note] });
    await pressButton(/^Wants a yoga mat/);
    await pressButton("Delete");

    await pressButton("Undo");

    expect(await screen.findByText("Wants a yoga mat")).toBeVisible();
  });

  it("counts code points near the limit", async () => {
    await renderContactDetail(anna);
    await pressButton("Add note");

    await enterText("Note", "🌻".repeat(1900));

    expect(await screen.findByText("1,900 of 2,000 characters")).toBeVisible();
  });

  it("rejects a note over the limit", async () => {
    await renderContactDetail(anna);
    await pressButton("Add note");
    await enterText("Note", "a".repeat(2001));

    await pressButton("Save");

    expect(
      await screen.findByRole("alert", { name: "Use at most 2,000 characters." }),
    ).toBeVisible();
  });

  it("asks before typed text is dropped", async () => {
    await renderContactDetail(anna);
    await pressButton("Add note");
    await enterText("Note", "Loves tango");

    await goBack();

    expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });
});
