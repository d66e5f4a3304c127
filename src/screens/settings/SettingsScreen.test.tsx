import { buildContact, buildOccasion, buildSettings } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import {
  enterText,
  goBack,
  openDrawerEntry,
  pickDateTime,
  pressButton,
} from "@dev/testing/phone-actions";
import { renderApp, USER_EMAIL } from "@dev/testing/render-app";
import { screen, waitFor } from "@testing-library/react-native";

async function openSettings(options) {
  const app = await renderApp(options);
  await openDrawerEntry("Settings");
  return app;
}

const ANNA = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });

function getBirthdayNotification({ pushGateway }) {
  return pushGateway.getPending().find(({ date }) => date === "2026-05-12");
}

it("shows the app version", async () => {
  await openSettings();

  expect(screen.getByText("Dearday 1.2.3")).toBeVisible();
});

describe("the display name", () => {
  async function enterName(name) {
    await pressButton(new RegExp(USER_EMAIL));
    await enterText("Your name", name);
  }

  it("is stored without surrounding spaces", async () => {
    const { getStored } = await openSettings();
    await enterName("  Mara Sommer ");

    await pressButton("Save");

    await waitFor(() => expect(getStored().settings.display_name).toBe("Mara Sommer"));
  });

  it("is required", async () => {
    await openSettings();
    await enterName(" ");

    await pressButton("Save");

    expect(await screen.findByText("Enter a name.")).toBeVisible();
  });

  it("asks before a change is discarded", async () => {
    await openSettings();
    await enterName("Mara Sommer");

    await goBack();

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });

  it("keeps a setting that another phone changed while the sheet was open", async () => {
    const { server, getStored } = await openSettings();
    await enterName("Mara Sommer");
    const settings = buildSettings({ reminder_time: "07:15", updated_at: "2026-04-20T05:00:00Z" });
    server.seedAccount(USER_EMAIL, { settings });
    await screen.findByText("07:15", { includeHiddenElements: true });

    await pressButton("Save");

    const expected = { display_name: "Mara Sommer", reminder_time: "07:15" };
    await waitFor(() => expect(getStored().settings).toMatchObject(expected));
  });

  it("keeps another phone's new name when it is saved unchanged", async () => {
    const { server } = await openSettings();
    await pressButton(new RegExp(USER_EMAIL));
    const settings = buildSettings({
      display_name: "Mara Roth",
      updated_at: "2026-04-20T05:00:00Z",
    });
    server.seedAccount(USER_EMAIL, { settings });
    await screen.findAllByText("Mara Roth", { includeHiddenElements: true });

    await pressButton("Save");

    expect(await screen.findByHintText("Changes your name")).toHaveTextContent(/Mara Roth/);
  });
});

describe("the reminder time", () => {
  it("is stored with leading zeros", async () => {
    const { getStored } = await openSettings();

    await pressButton(/Reminder time/);
    await pickDateTime("2025-01-15T07:05");

    await waitFor(() => expect(getStored().settings.reminder_time).toBe("07:05"));
  });

  it("moves the scheduled notifications", async () => {
    const { services } = await openSettings({ records: { contacts: [ANNA] } });

    await pressButton(/Reminder time/);
    await pickDateTime("2025-01-15T18:30");

    const expected = Date.parse("2026-05-12T18:30:00+02:00");
    await waitFor(() => expect(getBirthdayNotification(services)?.dueAt).toBe(expected));
  });
});

describe("the default lead days", () => {
  it("are stored without changing existing occasions", async () => {
    const occasions = [buildOccasion({ contact_id: ANNA.id, lead_days: 14 })];
    const { user, getStored } = await openSettings({ records: { contacts: [ANNA], occasions } });
    await pressButton(/Gift alert/);

    await user.press(screen.getByRole("radio", { name: "30 days" }));
    await pressButton("Save");

    const expected = { settings: { default_lead_days: 30 }, occasions: [{ lead_days: 14 }] };
    await waitFor(() => expect(getStored()).toMatchObject(expected));
  });

  it("are described as applying to new occasions", async () => {
    await openSettings();

    await pressButton(/Gift alert/);

    expect(screen.getByText(/^Applies to new occasions/)).toBeVisible();
  });
});

describe("the notification status", () => {
  it.each([
    ["granted", "On"],
    ["denied", "Off"],
  ])("shows the permission %s as %s", async (permission, expected) => {
    await openSettings({ services: { pushGateway: createFakePushGateway({ permission }) } });

    expect(await screen.findByText(expected)).toBeVisible();
  });
});

describe("the language", () => {
  async function chooseGerman(user) {
    await pressButton(/Language/);
    await user.press(screen.getByRole("radio", { name: "Deutsch" }));
  }

  it("changes the open screen, also while offline", async () => {
    const { user, services } = await openSettings();
    services.networkMonitor.setOnline(false);

    await chooseGerman(user);

    expect(await screen.findByRole("heading", { name: "Einstellungen" })).toBeVisible();
  });

  it("changes the scheduled notifications", async () => {
    const { user, services } = await openSettings({ records: { contacts: [ANNA] } });

    await chooseGerman(user);

    await waitFor(() =>
      expect(getBirthdayNotification(services)?.body).toContain("Anna wird heute 36"),
    );
  });
});

describe("the appearance", () => {
  async function chooseDark(user) {
    await pressButton(/Appearance/);
    await user.press(screen.getByRole("radio", { name: "Dark" }));
  }

  it("also applies to system dialogs", async () => {
    const { user, services } = await openSettings();

    await chooseDark(user);

    expect(services.setSystemColorScheme).toHaveBeenLastCalledWith("dark");
  });

  it("survives a restart", async () => {
    const { user, restartApp } = await openSettings();
    await chooseDark(user);

    await restartApp();

    await openDrawerEntry("Settings");
    expect(screen.getByText("Dark")).toBeVisible();
  });
});
