import { EventEmitter, once } from "node:events";
import { buildContact, buildNote } from "@dev/builders";
import {
  enterText,
  goBack,
  openDrawerEntry,
  pickDateTime,
  pressButton,
} from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { act, screen, waitFor } from "@testing-library/react-native";

const ANNA = buildContact({ birth_day: 12, birth_month: 5 });
const SERVER_ERROR = { status: 500, code: "internal_error" };
const CHANGED_TIME = "18:30";

async function openSettings() {
  const notes = [buildNote({ contact_id: ANNA.id }), buildNote({ contact_id: ANNA.id })];
  const app = await renderApp({ records: { contacts: [ANNA], notes } });
  await openDrawerEntry("Settings");
  return app;
}

/** Changes a setting while uploads fail. Returns the function that lets them succeed again. */
async function makeUnsentChange(server) {
  const restoreUploads = server.failRequests(SERVER_ERROR, "PUT /sync");
  await pressButton(/Reminder time/);
  await pickDateTime(`2025-01-15T${CHANGED_TIME}`);
  return restoreUploads;
}

/** Delays every request until the returned function is called. */
function pauseRequests(services) {
  const { fetch } = services;
  const emitter = new EventEmitter();
  const resumeEvent = once(emitter, "resume");
  services.fetch = (request) => resumeEvent.then(() => fetch(request));
  return () => emitter.emit("resume");
}

function findWelcomeButton() {
  return screen.findByRole("button", { name: "Send me a code" });
}

describe("exporting", () => {
  async function requestExport() {
    await pressButton(/Export my data/);
    await pressButton("Save or share file");
  }

  async function readSharedFile({ fileSharer }) {
    await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalled());
    const [file] = fileSharer.shareFile.mock.lastCall;
    return { ...file, content: JSON.parse(file.content) };
  }

  it("shares the account as a dated JSON file", async () => {
    const { services } = await openSettings();

    await requestExport();

    expect(await readSharedFile(services)).toMatchObject({
      name: "dearday-2026-04-20.json",
      mimeType: "application/json",
      content: { contacts: [{ name: "Anna Berger" }] },
    });
  });

  it("syncs first", async () => {
    const { services, server } = await openSettings();
    const restoreUploads = await makeUnsentChange(server);
    restoreUploads();

    await requestExport();

    const { content } = await readSharedFile(services);
    expect(content).toMatchObject({
      settings: { reminder_time: CHANGED_TIME },
      unsent_changes: [],
    });
  });

  it("includes a change that could not be synced", async () => {
    const { services, server } = await openSettings();
    await makeUnsentChange(server);

    await requestExport();

    const { content } = await readSharedFile(services);
    expect(content.unsent_changes).toMatchObject([
      { type: "settings", record: { reminder_time: CHANGED_TIME } },
    ]);
  });

  it("asks the user to go online", async () => {
    const { services } = await openSettings();
    act(() => services.networkMonitor.setOnline(false));

    await pressButton(/Export my data/);

    expect(screen.getByText("Go online to export your data.")).toBeVisible();
  });

  it("reports a server error", async () => {
    const { server } = await openSettings();
    server.failRequests(SERVER_ERROR, "GET /account/export");

    await requestExport();

    expect(await screen.findByText("Couldn’t get your data")).toBeVisible();
  });

  it("reports a file that cannot be shared", async () => {
    const { services } = await openSettings();
    services.fileSharer.shareFile.mockRejectedValue(new Error("no space left on device"));

    await requestExport();

    expect(await screen.findByText(/^Couldn’t share the file/)).toBeVisible();
  });
});

describe("signing out", () => {
  async function confirmSignOut() {
    await pressButton(/Sign out/);
    await pressButton("Sign out");
  }

  it("empties the phone's storage", async () => {
    const { services } = await openSettings();

    await confirmSignOut();

    await findWelcomeButton();
    expect([...services.keyValueStorage.items.keys()]).toEqual([]);
  });

  it("cancels the scheduled notifications", async () => {
    const { services } = await openSettings();
    await waitFor(() => expect(services.pushGateway.getPending()).not.toEqual([]));

    await confirmSignOut();

    await waitFor(() => expect(services.pushGateway.getPending()).toEqual([]));
  });

  it("deletes the cached export", async () => {
    const { services } = await openSettings();

    await confirmSignOut();

    expect(services.fileSharer.deleteSharedFiles).toHaveBeenCalled();
  });

  it("syncs first", async () => {
    const { server, getStored } = await openSettings();
    const restoreUploads = await makeUnsentChange(server);
    restoreUploads();

    await confirmSignOut();

    await findWelcomeButton();
    expect(getStored().settings.reminder_time).toBe(CHANGED_TIME);
  });

  it("is cancelled by closing the sheet during the sync", async () => {
    const { services, server } = await openSettings();
    const restoreUploads = await makeUnsentChange(server);
    restoreUploads();
    const resumeRequests = pauseRequests(services);
    await confirmSignOut();

    await goBack();
    resumeRequests();

    await pressButton("Open menu");
    expect(await screen.findByText("All changes saved")).toBeVisible();
  });

  it("warns about a change that could not be synced", async () => {
    const { server } = await openSettings();
    await makeUnsentChange(server);

    await confirmSignOut();

    expect(await screen.findByText("1 change hasn’t reached your account")).toBeVisible();
  });

  it("keeps the unsent change when the user stays signed in", async () => {
    const { server } = await openSettings();
    await makeUnsentChange(server);
    await confirmSignOut();

    await pressButton("Stay signed in");

    expect(screen.getByText(CHANGED_TIME)).toBeVisible();
  });

  it("proceeds when the user accepts the loss", async () => {
    const { server } = await openSettings();
    await makeUnsentChange(server);
    await confirmSignOut();

    await pressButton("Sign out anyway");

    expect(await findWelcomeButton()).toBeVisible();
  });
});

describe("deleting the account", () => {
  async function submitDeletion(typedText) {
    await pressButton(/Delete account/);
    await enterText("Type DELETE to confirm", typedText);
    await pressButton("Delete account");
  }

  it("counts the records that are lost", async () => {
    await openSettings();

    await pressButton(/Delete account/);

    const counts = screen.getAllByText(/^\d+ (contact|occasion|note|gift)/);
    expect(counts.map(({ props }) => props.children)).toEqual([
      "1 contact",
      "1 occasion",
      "2 notes",
    ]);
  });

  it.each(["DELETE", "DELETE "])("accepts %j", async (typedText) => {
    const { getStored } = await openSettings();

    await submitDeletion(typedText);

    await findWelcomeButton();
    expect(getStored()).toBeUndefined();
  });

  it.each(["", "delete", "LÖSCHEN"])("rejects %j", async (typedText) => {
    await openSettings();

    await submitDeletion(typedText);

    expect(screen.getByText("Type DELETE in capital letters.")).toBeVisible();
  });

  it("requires the word again after the sheet was closed", async () => {
    await openSettings();
    await pressButton(/Delete account/);
    await enterText("Type DELETE to confirm", "DELETE");
    await goBack();

    await pressButton(/Delete account/);

    expect(screen.getByLabelText("Type DELETE to confirm")).toHaveDisplayValue("");
  });

  it("asks the user to go online", async () => {
    const { services } = await openSettings();
    act(() => services.networkMonitor.setOnline(false));

    await pressButton(/Delete account/);

    expect(screen.getByText("Go online to delete your account.")).toBeVisible();
  });

  it("reports a server error", async () => {
    const { server } = await openSettings();
    server.failRequests(SERVER_ERROR, "DELETE /account");

    await submitDeletion("DELETE");

    expect(await screen.findByText(/^We couldn’t confirm the deletion/)).toBeVisible();
  });
});
