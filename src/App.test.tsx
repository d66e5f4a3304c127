import { buildContact, buildSettings } from "@dev/builders";
import { openDrawerEntry, pressButton, setAppState } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { act, screen } from "@testing-library/react-native";

describe("the drawer", () => {
  it.each(["Contacts", "Gift ideas", "Settings"])("opens %s", async (name) => {
    await renderApp();

    await openDrawerEntry(name);

    expect(await screen.findByRole("heading", { name })).toBeVisible();
  });

  it("counts the reminders that are due", async () => {
    const contact = buildContact({ call_frequency_days: 7, last_called_at: "2026-04-01" });
    await renderApp({ records: { contacts: [contact] } });

    await pressButton("Open menu");

    expect(screen.getByRole("tab", { name: "Today, 1 due" })).toBeVisible();
  });

  it("reports that all changes are saved", async () => {
    await renderApp();

    await pressButton("Open menu");

    expect(await screen.findByText("All changes saved")).toBeVisible();
  });

  it("reports that the phone is offline", async () => {
    const { services } = await renderApp();
    await pressButton("Open menu");

    act(() => services.networkMonitor.setOnline(false));

    expect(await screen.findByText("Offline")).toBeVisible();
  });

  it("uses the account's language instead of the phone's", async () => {
    await renderApp({ records: { settings: buildSettings({ locale: "de" }) } });

    await pressButton("Menü öffnen");

    expect(screen.getByRole("tab", { name: "Geschenkideen" })).toBeVisible();
  });
});

describe("the app", () => {
  it("keeps a screen below the status bar", async () => {
    await renderApp();

    expect(screen.getByTestId("screen")).toHaveStyle({ paddingTop: SAFE_AREA_INSETS.top });
  });

  it("moves to the next day when it returns to the foreground", async () => {
    const contact = buildContact({ call_frequency_days: 7, last_called_at: "2026-04-14" });
    const { services } = await renderApp({ records: { contacts: [contact] } });
    await setAppState("background");

    services.clock.setTime("2026-04-21T06:00:00Z");
    await setAppState("active");

    await pressButton("Open menu");
    expect(screen.getByRole("tab", { name: "Today, 1 due" })).toBeVisible();
  });
});

describe("recovery", () => {
  async function restartWithUnreadableStorage() {
    const app = await renderApp();
    app.services.keyValueStorage.failReads();
    await app.restartApp();
    return app;
  }

  it("reports unreadable storage instead of starting empty", async () => {
    await restartWithUnreadableStorage();

    expect(screen.getByRole("heading", { name: "Couldn’t open your data" })).toBeVisible();
  });

  it("opens the account when a retry can read the storage", async () => {
    const { services } = await restartWithUnreadableStorage();
    services.keyValueStorage.clearFailures();

    await pressButton("Try again");

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });
});
