import { buildContact } from "@dev/builders";
import { renderContactDetail } from "@dev/testing/contact-actions";
import {
  enterText,
  goBack,
  pickDateTime,
  pressButton,
  setAppState,
} from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

const anna = buildContact({
  phone: "+49 171 3920021",
  call_frequency_days: 14,
  last_called_at: "2026-04-04",
});
const PROMPT_TITLE = "Did you reach Anna?";

describe("CallSection", () => {
  function openContact(fields = {}) {
    return renderContactDetail({ ...anna, ...fields });
  }

  it.each([
    ["2026-04-16", "In 10 days"],
    ["2026-04-07", "Tomorrow"],
    ["2026-04-04", "2 days late"],
  ])("after a call on %s shows %s", async (lastCallDate, expectedText) => {
    await openContact({ last_called_at: lastCallDate });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("moves the next call when the last call's date is corrected", async () => {
    await openContact();
    await pressButton(/^Last called 4 April/);

    await pickDateTime("2026-04-18T12:00");

    expect(await screen.findByText("Next call 2 May")).toBeVisible();
  });

  it("sets a frequency for a contact without one", async () => {
    const { user, getStored } = await openContact({ call_frequency_days: null });
    await pressButton(/^Remind me to call/);

    await user.press(screen.getByRole("radio", { name: "Monthly" }));

    await waitFor(() => expect(getStored().contacts[0].call_frequency_days).toBe(30));
  });

  it("offers Call once a phone number is added", async () => {
    await openContact({ phone: null });
    await pressButton(/^Add a phone number/);
    await enterText("Number", "0171 3920021");

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Call Anna Berger" })).toBeVisible();
  });

  it("says that a paused contact has no call reminders", async () => {
    await openContact({ reminders_paused: true });

    expect(screen.getByText("Call reminders are paused")).toBeVisible();
  });
});

describe("CallLogPrompt", () => {
  async function startCall() {
    const app = await renderApp({ records: { contacts: [anna] } });
    await pressButton("Call Anna Berger");
    return app;
  }

  async function returnToApp(previousState = "background") {
    await setAppState(previousState);
    await setAppState("active");
  }

  it("waits until the user returns", async () => {
    await startCall();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it.each(["background", "inactive"])("opens on return from the state %s", async (appState) => {
    await startCall();

    await returnToApp(appState);

    expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
  });

  it("opens above Contact detail", async () => {
    await renderApp({ records: { contacts: [anna] } });
    await pressButton("Time for a call");
    await pressButton("Call Anna Berger");

    await returnToApp();

    expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
  });

  it("opens when the app was killed during the call", async () => {
    const { restartApp } = await startCall();

    await restartApp();

    expect(await screen.findByText(PROMPT_TITLE)).toBeVisible();
  });

  it("logs a call on the date on which it started", async () => {
    const { services, getStored } = await startCall();
    services.clock.setTime("2026-04-21T06:00:00Z");
    await returnToApp();

    await pressButton("Yes, we talked");

    await waitFor(() => expect(getStored().contacts[0].last_called_at).toBe("2026-04-20"));
  });

  it("leaves the call due after Not this time", async () => {
    await startCall();
    await returnToApp();

    await pressButton("Not this time");

    expect(screen.getByText("2 days late")).toBeVisible();
  });

  it("does not ask again after it was closed", async () => {
    await startCall();
    await returnToApp();
    await goBack();

    await returnToApp();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it("does not ask about a call from two days ago", async () => {
    const { services } = await startCall();
    services.clock.setTime("2026-04-22T06:00:00Z");

    await returnToApp();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe("a link that does not open", () => {
  async function renderWithFailingLinks() {
    const app = await renderApp({ records: { contacts: [anna] } });
    app.services.linkOpener.openUrl.mockRejectedValue(new Error("Unable to open URL"));
    return app;
  }

  it.each([
    ["Call Anna Berger", "This device can’t make calls."],
    ["Message Anna Berger", "This device can’t send text messages."],
  ])("is reported for %s", async (buttonName, expectedText) => {
    await renderWithFailingLinks();

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("offers to copy the number", async () => {
    const { services } = await renderWithFailingLinks();
    await pressButton("Call Anna Berger");

    await pressButton("Copy number");

    expect(services.clipboard.copyText).toHaveBeenCalledWith(anna.phone);
  });

  it("shows neither an error nor the prompt after Cancel in the system's confirmation", async () => {
    const { services } = await renderApp({ records: { contacts: [anna] } });
    services.linkOpener.openUrl.mockImplementation(async () => {
      DeviceEventEmitter.emit("appState:change", "inactive");
      throw new Error("Unable to open URL");
    });

    await pressButton("Call Anna Berger");
    await setAppState("active");

    expect(screen.queryByText(/can’t make calls|Did you reach/)).toBeNull();
  });
});
