import { buildContact, buildGift, buildNote } from "@dev/builders";
import { goBack, openDrawerEntry, pressButton, withinSheet } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { SCREEN_PADDING } from "@/theme/metrics";

const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });

async function renderContacts(contacts, otherRecords = {}) {
  const app = await renderApp({ records: { contacts, ...otherRecords } });
  await openDrawerEntry("Contacts");
  await screen.findByRole("heading", { name: "Contacts" });
  return app;
}

function buildContacts(names) {
  return names.map((name) => buildContact({ name }));
}

function listRowNames() {
  const rows = screen.queryAllByRole("button", { name: /, Friend/ });
  return rows.map((row) => row.props.accessibilityLabel.split(",")[0]);
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
}

async function requestDeletion() {
  const row = screen.getByRole("button", { name: /^Anna Berger,/ });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await screen.findByRole("heading", { name: "Delete Anna Berger?" });
}

describe("the list", () => {
  it("sorts names regardless of case and accents", async () => {
    await renderContacts(buildContacts(["Zoe", "Özlem", "otto", "Paul"]));

    expect(listRowNames()).toEqual(["otto", "Özlem", "Paul", "Zoe"]);
  });

  it("has one section per first letter", async () => {
    await renderContacts(buildContacts(["Özlem", "otto", "Paul"]));

    const headings = screen.getAllByRole("heading", { name: /^.$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(["O", "P"]);
  });

  it("counts the people", async () => {
    await renderContacts(buildContacts(["Anna", "Paul"]));

    expect(screen.getByText("2 people")).toBeVisible();
  });

  it("renders only the first rows of 1,000 contacts", async () => {
    await renderContacts(
      buildContacts(Array.from({ length: 1000 }, (_, index) => `Anna ${index}`)),
    );

    expect(screen.getAllByText(/^Anna \d+$/).length).toBeLessThan(100);
  });

  it.each([
    ["a near birthday", {}, "Friend · Birthday 12 May, 22 days"],
    ["a birthday today", { birth_day: 20, birth_month: 4 }, "Friend · Birthday 20 Apr, Today"],
    [
      "a leap-day birthday",
      { birth_day: 29, birth_month: 2, birth_year: 2000 },
      "Friend · Birthday 28 Feb",
    ],
    [
      "an overdue call",
      { birth_month: 11, call_frequency_days: 7 },
      "Friend · Birthday 12 Nov, Call overdue",
    ],
    ["the relation other", { relation: "other" }, "Birthday 12 May, 22 days"],
    ["paused reminders", { reminders_paused: true, call_frequency_days: 7 }, "Friend · Paused"],
  ])("describes a contact with %s", async (_description, fields, expected) => {
    await renderContacts([{ ...anna, ...fields }]);

    expect(screen.getByRole("button", { name: `Anna Berger, ${expected}` })).toBeVisible();
  });

  it("keeps the add button clear of the home indicator", async () => {
    await renderContacts([anna]);

    expect(screen.getByRole("button", { name: "Add contact" })).toHaveStyle({
      bottom: SAFE_AREA_INSETS.bottom + SCREEN_PADDING,
    });
  });

  it("leads to the address-book import", async () => {
    await renderContacts([anna]);

    await pressButton("Import from address book");

    expect(await screen.findByRole("heading", { name: "Address book" })).toBeVisible();
  });

  it("shows the empty state without contacts", async () => {
    await renderContacts([]);

    expect(screen.getByRole("heading", { name: "No contacts yet" })).toBeVisible();
  });
});

describe("search", () => {
  it.each([
    ["muller", "Sophie Müller"],
    ["mueller", "Sophie Müller"],
    ["zoe", "Zoë Laurent"],
    ["özlem", "Özlem Kaya"],
  ])("matches %s to %s", async (query, expected) => {
    await renderContacts(buildContacts(["Sophie Müller", "Zoë Laurent", "Özlem Kaya"]));

    enterQuery(query);

    await waitFor(() => expect(listRowNames()).toEqual([expected]));
  });

  it("shows the note that matches", async () => {
    const notes = ["Reads crime novels", "Wants a head torch"].map((body) =>
      buildNote({ contact_id: anna.id, body }),
    );
    await renderContacts([anna], { notes });

    enterQuery("torch");

    expect(await screen.findByText("Wants a head torch")).toBeVisible();
  });

  it("offers the whole list again when nothing matches", async () => {
    await renderContacts([anna]);
    enterQuery("Xaver");

    await pressButton("Show everyone");

    await waitFor(() => expect(listRowNames()).toEqual(["Anna Berger"]));
  });
});

describe("deleting through the screen-reader action", () => {
  it("names what is lost", async () => {
    const child = { contact_id: anna.id };
    await renderContacts([anna], {
      notes: [buildNote(child), buildNote(child)],
      gifts: [buildGift(child)],
    });

    await requestDeletion();

    const counts = withinSheet()
      .getAllByText(/^\d/)
      .map((text) => text.props.children);
    expect(counts).toEqual(["1 occasion", "2 notes", "1 gift or idea"]);
  });

  it("deletes the contact on confirmation", async () => {
    const { getStored } = await renderContacts([anna]);
    await requestDeletion();

    await pressButton("Delete contact");

    await waitFor(() => expect(getStored().contacts).toEqual([]));
  });

  it("keeps the contact when the user goes back", async () => {
    await renderContacts([anna]);
    await requestDeletion();

    await goBack();

    expect(listRowNames()).toEqual(["Anna Berger"]);
  });

  it("offers to pause reminders instead", async () => {
    const { getStored } = await renderContacts([anna]);
    await requestDeletion();

    await pressButton("Keep everything and pause reminders");

    await waitFor(() => expect(getStored().contacts).toMatchObject([{ reminders_paused: true }]));
  });
});
