import { buildContact } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { goBack, openDrawerEntry, pressButton, setAppState } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { act, screen, waitFor } from "@testing-library/react-native";

const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const GIFT_ALERT_TEXT = "Anna's birthday is in 14 days. Time to find a gift.";
const COVERAGE_TEXT = "Scheduled until 25 May 2027";

async function navigateToScreen() {
  await openDrawerEntry("Settings");
  await pressButton(/^Notifications/);
}

async function openScreen({ pushGateway = createFakePushGateway(), contacts = [anna] } = {}) {
  const app = await renderApp({ records: { contacts }, services: { pushGateway } });
  await navigateToScreen();
  return { ...app, pushGateway };
}

describe("the schedule", () => {
  it("previews the next notification with its date", async () => {
    await openScreen();

    expect(await screen.findByText(GIFT_ALERT_TEXT)).toBeVisible();
    expect(screen.getByText("Tuesday, 28 April")).toBeVisible();
  });

  it("ends 400 days ahead when the phone has enough capacity", async () => {
    await openScreen();

    expect(await screen.findByText(COVERAGE_TEXT)).toBeVisible();
  });

  it("ends before the first reminder that exceeds the phone's capacity", async () => {
    await openScreen({ pushGateway: createFakePushGateway({ capacity: 2 }) });

    expect(await screen.findByText("Scheduled until 11 May 2026")).toBeVisible();
  });

  it("says what to add when no contact has a reminder", async () => {
    await openScreen({ contacts: [buildContact()] });

    expect(await screen.findByText("Nothing to remind you of yet")).toBeVisible();
  });

  it("can be retried after the phone has refused it", async () => {
    const pushGateway = createFakePushGateway();
    const schedule = jest.spyOn(pushGateway, "schedule").mockRejectedValue(new Error("refused"));
    await openScreen({ pushGateway });
    await screen.findByText("Couldn’t schedule every notification");
    schedule.mockRestore();

    await pressButton("Try again");

    expect(await screen.findByText(COVERAGE_TEXT)).toBeVisible();
  });
});

describe("the permission", () => {
  it("schedules the notifications when the prompt grants it", async () => {
    const pushGateway = createFakePushGateway({ permission: "undetermined" });
    await renderApp({ records: { contacts: [anna] }, services: { pushGateway } });
    await pressButton("Not now");
    await navigateToScreen();
    await screen.findByText(GIFT_ALERT_TEXT);

    await pressButton("Turn on notifications");

    expect(await screen.findByText(COVERAGE_TEXT)).toBeVisible();
  });

  it("leads to the system settings when it is denied", async () => {
    const { services } = await openScreen({
      pushGateway: createFakePushGateway({ permission: "denied" }),
    });

    await pressButton("Open settings");

    expect(services.linkOpener.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("hides the scheduled period while it is denied", async () => {
    await openScreen({ pushGateway: createFakePushGateway({ permission: "denied" }) });

    await screen.findByText(GIFT_ALERT_TEXT);

    expect(screen.queryByText(/^Scheduled until/)).toBeNull();
  });

  it("is read again on return from the system settings", async () => {
    const pushGateway = createFakePushGateway({ permission: "denied" });
    await openScreen({ pushGateway });
    await setAppState("background");

    pushGateway.setPermission("granted");
    await setAppState("active");

    expect(await screen.findByText(COVERAGE_TEXT)).toBeVisible();
  });
});

describe("the test notification", () => {
  it("is delivered at once", async () => {
    const { pushGateway } = await openScreen();

    await pressButton("Send a test notification");

    await waitFor(() => expect(pushGateway.getDelivered()).toMatchObject([{ title: "It works!" }]));
  });

  it("reports a failure", async () => {
    const { pushGateway } = await openScreen();
    jest.spyOn(pushGateway, "showTestNotification").mockRejectedValue(new Error("refused"));

    await pressButton("Send a test notification");

    expect(await screen.findByText("Couldn’t send it. Please try again.")).toBeVisible();
  });
});

describe("the e-mail choice", () => {
  it("names the date after which e-mails start by default", async () => {
    await openScreen();

    expect(await screen.findByText(/if you haven’t opened it by 20 May/)).toBeVisible();
  });

  it("is saved to the account", async () => {
    const { user, getStored } = await openScreen();

    await user.press(screen.getByRole("radio", { name: "Always" }));

    await waitFor(() => expect(getStored().settings.email_reminders).toBe("always"));
  });

  it("warns that reminders end when it is Never", async () => {
    const { user } = await openScreen();

    await user.press(screen.getByRole("radio", { name: "Never" }));

    expect(await screen.findByText(/no reminder reaches you/)).toBeVisible();
  });

  it("says that an offline change takes effect once online", async () => {
    const { user, services } = await openScreen();
    act(() => services.networkMonitor.setOnline(false));

    await user.press(screen.getByRole("radio", { name: "Never" }));

    expect(await screen.findByText(/will be updated when you’re back online/)).toBeVisible();
  });

  it.each(["PUT /sync", "PUT /reminders/coverage"])(
    "says that it is not updated when %s fails",
    async (route) => {
      const { user, server } = await openScreen();
      server.failRequests("network_error", route);

      await user.press(screen.getByRole("radio", { name: "Always" }));

      expect(await screen.findByText(/couldn’t be updated yet/)).toBeVisible();
    },
  );
});

it("returns to Settings on Back", async () => {
  await openScreen();

  await goBack();

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeVisible();
});
