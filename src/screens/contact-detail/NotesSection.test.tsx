import { buildContact, buildNote } from "@dev/builders";
import { renderContactDetail } from "@dev/testing/contact-actions";
import { enterText, goBack, pressButton } from "@dev/testing/phone-actions";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

const anna = buildContact();
const note = buildNote({ contact_id: anna.id, body: "Wants a yoga mat" });

it("lists the newest first, dated in the account's time zone", async () => {
  const laterNote = buildNote({ contact_id: anna.id, created_at: "2026-03-13T23:30:00Z" });
  await renderContactDetail(anna, { notes: [note, laterNote] });

  const dates = screen.getAllByText(/^\d+ \w+ 2026$/).map((text) => text.props.children);
  expect(dates).toEqual(["14\u00a0March 2026", "1\u00a0January 2026"]);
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

  expect(await screen.findByRole("alert", { name: "Use at most 2,000 characters." })).toBeVisible();
});

it("asks before typed text is dropped", async () => {
  await renderContactDetail(anna);
  await pressButton("Add note");
  await enterText("Note", "Loves tango");

  await goBack();

  expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
});
