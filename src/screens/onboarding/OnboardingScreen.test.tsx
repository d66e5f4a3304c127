import { buildSettings } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { enterText, goBack, pressButton } from "@dev/testing/phone-actions";
import { renderApp, USER_EMAIL } from "@dev/testing/render-app";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { signIn } from "@dev/testing/sign-in-actions";
import { screen, waitFor } from "@testing-library/react-native";
import { SCREEN_PADDING } from "@/theme/metrics";

const PROMPT_TITLE = "Get reminders on this phone?";
const PERMISSION_BANNER_TITLE = "Get reminded in time";

function createServices(gatewayOptions = {}) {
  return { pushGateway: createFakePushGateway({ permission: "undetermined", ...gatewayOptions }) };
}

function openNameStep(gatewayOptions) {
  const settings = buildSettings({ display_name: "", onboarding_completed: false });
  return renderApp({ records: { settings }, services: createServices(gatewayOptions) });
}

async function openRemindersStep(gatewayOptions) {
  const app = await openNameStep(gatewayOptions);
  await enterText("Your name", " Mara  Vogel ");
  await pressButton("Continue");
  await screen.findByRole("heading", { name: "Never miss their day" });
  return app;
}

describe("onboarding", () => {
  it("requires a name", async () => {
    await openNameStep();

    await pressButton("Continue");

    expect(await screen.findByRole("alert", { name: "Enter a name." })).toBeVisible();
  });

  it("keeps its main button above the home indicator", async () => {
    await openNameStep();

    expect(screen.getByTestId("screen-footer")).toHaveStyle({
      paddingBottom: SAFE_AREA_INSETS.bottom + SCREEN_PADDING,
    });
  });

  it("steps back to the entered name", async () => {
    await openRemindersStep();

    await goBack();

    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Mara Vogel");
  });

  it("preselects e-mail for when the app stays closed", async () => {
    await openRemindersStep();

    expect(screen.getByRole("radio", { name: /^When I haven’t opened the app/ })).toBeChecked();
  });

  it.each([
    ["Allow notifications", "granted"],
    ["Not now", "undetermined"],
  ])("leaves the permission after %j as %s", async (buttonName, expected) => {
    const { services } = await openRemindersStep();

    await pressButton(buttonName);

    expect(await services.pushGateway.getPermission()).toBe(expected);
  });

  it("continues when the system prompt is declined", async () => {
    await openRemindersStep({ promptResult: "denied" });

    await pressButton("Allow notifications");

    expect(await screen.findByRole("heading", { name: "Who is dear to you, Mara?" })).toBeVisible();
  });

  it("does not ask for a permission that is already granted", async () => {
    await openRemindersStep({ permission: "granted" });

    await screen.findByRole("button", { name: "Continue" });

    expect(screen.queryByRole("button", { name: "Allow notifications" })).toBeNull();
  });

  it("stores the answers on the server", async () => {
    const { user, getStored } = await openRemindersStep();

    await user.press(screen.getByRole("radio", { name: "Always" }));
    await pressButton("Allow notifications");
    await pressButton("I’ll do this later");

    await waitFor(() =>
      expect(getStored().settings).toMatchObject({
        display_name: "Mara Vogel",
        email_reminders: "always",
        onboarding_completed: true,
      }),
    );
  });

  it.each([
    ["Add your first contact", "New contact"],
    ["Import from address book", "Address book"],
    ["I’ll do this later", "Today"],
  ])("leads from %j to %s", async (buttonName, expected) => {
    await openRemindersStep();
    await pressButton("Allow notifications");

    await pressButton(buttonName);

    expect(await screen.findByRole("heading", { name: expected })).toBeVisible();
  });

  it("goes back from the first contact's form to Today", async () => {
    await openRemindersStep();
    await pressButton("Allow notifications");
    await pressButton("Add your first contact");

    await goBack();

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });
});

describe("the permission prompt", () => {
  it("lets a returning user allow notifications on a new phone", async () => {
    const { services } = await renderApp({
      isSignedOut: true,
      records: {},
      services: createServices(),
    });
    await signIn(USER_EMAIL);
    await screen.findByRole("heading", { name: PROMPT_TITLE });

    await pressButton("Allow notifications");

    expect(await services.pushGateway.getPermission()).toBe("granted");
  });

  it("does not return after a restart", async () => {
    const { restartApp } = await renderApp({ services: createServices() });
    await pressButton("Not now");

    await restartApp();

    await screen.findByText(PERMISSION_BANNER_TITLE);
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it("does not ask a user who declined during onboarding", async () => {
    await openRemindersStep();
    await pressButton("Not now");

    await pressButton("I’ll do this later");

    await screen.findByText(PERMISSION_BANNER_TITLE);
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
