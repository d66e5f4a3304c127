import { buildSettings } from "@dev/builders";
import { enterText, goBack, pressButton } from "@dev/testing/phone-actions";
import { renderApp, USER_EMAIL } from "@dev/testing/render-app";
import { submitEmail } from "@dev/testing/sign-in-actions";
import { act, screen } from "@testing-library/react-native";

function getCodeRequests(server) {
  return server.requests.filter(({ route }) => route === "POST /auth/code").map(({ body }) => body);
}

function findCodeEntry() {
  return screen.findByRole("heading", { name: "Enter your code" });
}

describe("requesting a code", () => {
  it.each([
    ["", "Enter your e-mail address."],
    ["mara@example", "Enter an e-mail address like name@example.com."],
  ])("rejects the address %j inline", async (email, expected) => {
    await renderApp({ isSignedOut: true });

    await submitEmail(email);

    expect(await screen.findByRole("alert", { name: expected })).toBeVisible();
  });

  it("sends the normalised address and the phone's language from the return key", async () => {
    const { user, server } = await renderApp({ isSignedOut: true, deviceLocale: "de" });

    await user.type(screen.getByLabelText("Deine E-Mail-Adresse"), " Mara@Example.com ", {
      submitEditing: true,
    });

    await screen.findByRole("heading", { name: "Gib deinen Code ein" });
    expect(getCodeRequests(server)).toEqual([{ email: USER_EMAIL, locale: "de" }]);
  });

  it("shows No connection while offline", async () => {
    const { services } = await renderApp({ isSignedOut: true });
    act(() => services.networkMonitor.setOnline(false));

    await submitEmail(USER_EMAIL);

    expect(await screen.findByRole("alert", { name: "No connection" })).toBeVisible();
  });

  it.each([
    ["No connection", "captive_portal"],
    ["We couldn’t send the e-mail", { status: 503, code: "mail_unavailable" }],
    ["Something went wrong", { status: 500, code: "internal_error" }],
    ["Enter an e-mail address like name@example.com.", { status: 400, code: "invalid_field" }],
    ["Try again in 40 seconds.", { status: 429, code: "rate_limited", retry_after_seconds: 40 }],
    ["Try again in 42 minutes.", { status: 429, code: "rate_limited", retry_after_seconds: 2500 }],
    ["Try again in 3 hours.", { status: 429, code: "rate_limited", retry_after_seconds: 9000 }],
  ])("shows %j when the request fails", async (expected, failure) => {
    const { server } = await renderApp({ isSignedOut: true });
    server.failRequests(failure);

    await submitEmail(USER_EMAIL);

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it("lets a rate-limited user enter an earlier code", async () => {
    const { server } = await renderApp({ isSignedOut: true });
    server.failRequests({ status: 429, code: "rate_limited", retry_after_seconds: 40 });
    await submitEmail(USER_EMAIL);

    await pressButton("I already have a code");

    expect(await findCodeEntry()).toBeVisible();
  });

  it.each([
    ["going back", goBack],
    ["a restart", (app) => app.restartApp()],
  ])("reuses the code of the last minute after %s", async (_name, returnToWelcome) => {
    const app = await renderApp({ isSignedOut: true });
    await submitEmail(USER_EMAIL);
    await findCodeEntry();
    await returnToWelcome(app);

    await pressButton("Send me a code");

    await findCodeEntry();
    expect(getCodeRequests(app.server)).toHaveLength(1);
  });
});

it("opens the privacy promise before sign-in", async () => {
  await renderApp({ isSignedOut: true });

  await pressButton("Read our privacy promise");

  expect(await screen.findByRole("heading", { name: "Privacy promise" })).toBeVisible();
});

describe("after a session has ended", () => {
  async function endSessionWithUnsentChange(errorCode = "unauthorized") {
    const settings = buildSettings({ onboarding_completed: false });
    const app = await renderApp({ records: { settings } });
    app.server.failRequests({ status: 401, code: errorCode }, "PUT /sync");
    await enterText("Your name", "Mara");
    await pressButton("Continue");
    await screen.findByRole("heading", { name: "Dearday" });
    return app;
  }

  it.each([
    ["unauthorized", "Please sign in again"],
    ["account_deleted", "Your account is deleted"],
  ])("explains the response %s", async (errorCode, expected) => {
    await endSessionWithUnsentChange(errorCode);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it.each([
    ["unauthorized", USER_EMAIL],
    ["account_deleted", ""],
  ])("prefills the address after %s with %j", async (errorCode, expected) => {
    await endSessionWithUnsentChange(errorCode);

    expect(screen.getByLabelText("Your e-mail address")).toHaveDisplayValue(expected);
  });

  it("warns before another address replaces unsent changes", async () => {
    await endSessionWithUnsentChange();

    await submitEmail("jonas@example.com");

    expect(await screen.findByText(/^1 change for mara@example.com exists only/)).toBeVisible();
  });

  it("continues with another address after confirmation", async () => {
    await endSessionWithUnsentChange();
    await submitEmail("jonas@example.com");

    await pressButton("Switch anyway");

    expect(await findCodeEntry()).toBeVisible();
  });

  it("does not warn about the same address in another spelling", async () => {
    await endSessionWithUnsentChange();

    await submitEmail(" Mara@Example.com ");

    expect(await findCodeEntry()).toBeVisible();
  });
});
