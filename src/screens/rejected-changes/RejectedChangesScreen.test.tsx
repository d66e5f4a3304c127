import { buildContact, buildNote, buildSettings } from "@dev/builders";
import { storePendingChanges } from "@dev/support/seed-storage";
import {
  enterText,
  goBack,
  openDrawerEntry,
  pickDateTime,
  pressButton,
} from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

const ANNA = buildContact();
const LONG_NOTE = {
  change: { type: "note", record: buildNote({ contact_id: ANNA.id, body: "a".repeat(2001) }) },
};
const LONG_NAME = {
  change: {
    type: "contact",
    record: { ...ANNA, name: "A".repeat(81), updated_at: "2026-04-19T10:00:00Z" },
  },
  serverUpdatedAt: ANNA.updated_at,
};
const INVALID_SETTINGS = {
  change: { type: "settings", record: buildSettings({ default_lead_days: 61 }) },
};

async function startWithChanges(...pendingChanges) {
  const app = await renderApp({ records: { contacts: [ANNA] } });
  await screen.findByText("All changes saved", { includeHiddenElements: true });
  await storePendingChanges(app.services, pendingChanges);
  await app.restartApp();
  return app;
}

async function openRejectedChange(pendingChange) {
  const app = await startWithChanges(pendingChange);
  await pressButton("Take a look");
  return app;
}

describe("the banner", () => {
  const STORAGE_TITLE = "This phone can’t save your changes";

  async function saveWithFullStorage() {
    const app = await renderApp();
    await openDrawerEntry("Settings");
    app.services.keyValueStorage.failWrites();
    await pressButton(/Reminder time/);
    await pickDateTime("2025-01-15T18:30");
    await openDrawerEntry("Today");
    return app;
  }

  it("counts the rejected changes on Today", async () => {
    await startWithChanges(LONG_NOTE, INVALID_SETTINGS);

    expect(await screen.findByText("2 changes couldn’t be saved")).toBeVisible();
  });

  it("reports a failed storage write", async () => {
    await saveWithFullStorage();

    expect(await screen.findByText(STORAGE_TITLE)).toBeVisible();
  });

  it("disappears when a retry can write to storage", async () => {
    const { services } = await saveWithFullStorage();
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    services.keyValueStorage.clearFailures();

    fireEvent.press(retryButton);

    await waitFor(() => expect(screen.queryByText(STORAGE_TITLE)).not.toBeOnTheScreen());
  });
});

it("names the cause of a rejection", async () => {
  await openRejectedChange(LONG_NOTE);

  expect(screen.getByText("The note is empty or too long.")).toBeVisible();
});

describe("Correct", () => {
  it.each([
    ["a contact", "Edit contact", LONG_NAME],
    ["a note", "Anna Berger", LONG_NOTE],
    ["settings", "Settings", INVALID_SETTINGS],
  ])("leads from %s to the screen titled %s", async (_description, name, pendingChange) => {
    await openRejectedChange(pendingChange);

    await pressButton("Correct");

    expect(await screen.findByRole("heading", { name })).toBeVisible();
  });

  it("ends in the empty state once the correction is stored", async () => {
    await openRejectedChange(LONG_NAME);
    await pressButton("Correct");
    await enterText("Name", "Anna Sommer");

    await pressButton("Save");

    expect(await screen.findByText("All your changes are saved.")).toBeVisible();
  });
});

describe("Discard", () => {
  it("warns that a record without a server version is removed", async () => {
    await openRejectedChange(LONG_NOTE);

    await pressButton("Discard");

    expect(screen.getByText(/will be gone for good/)).toBeVisible();
  });

  it("keeps the change when the question is dismissed", async () => {
    await openRejectedChange(LONG_NOTE);
    await pressButton("Discard");

    await goBack();

    expect(screen.getByRole("button", { name: "Correct" })).toBeVisible();
  });

  it("restores the server's version", async () => {
    await openRejectedChange(LONG_NAME);

    await pressButton("Discard");
    await pressButton("Discard");

    await pressButton("Done");
    await openDrawerEntry("Contacts");
    expect(await screen.findByText("Anna Berger")).toBeVisible();
  });
});

describe("Try again", () => {
  it("stores a contact that exceeded the limit earlier", async () => {
    const { getStored } = await openRejectedChange({
      change: { type: "contact", record: buildContact({ name: "Jonas Weber" }) },
      rejection: { code: "limit_exceeded", field: "contacts", limit: 2000 },
    });

    await pressButton("Try again");

    await waitFor(() => expect(getStored().contacts).toHaveLength(2));
  });

  it("reports a repeated rejection", async () => {
    await openRejectedChange({ ...LONG_NOTE, rejection: { code: "clock_skew" } });

    await pressButton("Try again");

    expect(await screen.findByText("This change still can’t be saved.")).toBeVisible();
  });
});
