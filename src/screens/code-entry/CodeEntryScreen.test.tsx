import { FIXED_CODE } from "@dev/demo/demo-login";
import { pressButton, setAppState } from "@dev/testing/phone-actions";
import { renderApp, USER_EMAIL } from "@dev/testing/render-app";
import { pasteCode, submitEmail } from "@dev/testing/sign-in-actions";
import { act, fireEvent, screen } from "@testing-library/react-native";

const WRONG_CODE = "000000";

async function openCodeEntry(options = {}) {
  const app = await renderApp({ isSignedOut: true, ...options });
  await submitEmail(USER_EMAIL);
  return { ...app, codeInput: await screen.findByLabelText("6-digit code") };
}

function findOnboarding() {
  return screen.findByRole("heading", { name: "Good to have you here" });
}

async function exhaustAttempts() {
  for (const remainder of ["4 attempts", "3 attempts", "2 attempts", "1 attempt", "No attempts"]) {
    await pasteCode(WRONG_CODE);
    await screen.findByText(`Code invalid. ${remainder} left.`);
  }
}

describe("entering the code", () => {
  it("submits the sixth typed digit by itself", async () => {
    const { user, codeInput } = await openCodeEntry();
    await user.type(codeInput, "12345");

    fireEvent.changeText(codeInput, "123456");

    expect(await findOnboarding()).toBeVisible();
  });

  it.each(["123 456", "123-456\n", "Valid for 10 minutes: 123 456"])(
    "accepts the pasted text %j",
    async (text) => {
      await openCodeEntry();

      await pasteCode(text);

      expect(await findOnboarding()).toBeVisible();
    },
  );

  it("replaces typed digits with a code that is pasted after them", async () => {
    const { user, codeInput } = await openCodeEntry();
    await user.type(codeInput, "12");

    await pasteCode("12123 456");

    expect(await findOnboarding()).toBeVisible();
  });

  it("opens the number pad with one-time-code autofill", async () => {
    const { codeInput } = await openCodeEntry();

    expect(codeInput.props).toMatchObject({
      autoFocus: true,
      inputMode: "numeric",
      autoComplete: "one-time-code",
    });
  });

  it("takes a returning user to Today", async () => {
    await openCodeEntry({ records: {} });

    await pasteCode(FIXED_CODE);

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });
});

describe("a rejected code", () => {
  it("is cleared for the next attempt", async () => {
    const { codeInput } = await openCodeEntry();

    await pasteCode(WRONG_CODE);

    await screen.findByRole("alert", { name: "Code invalid. 4 attempts left." });
    expect(codeInput).toHaveDisplayValue("");
  });

  it("takes no further input after five attempts", async () => {
    await openCodeEntry();

    await exhaustAttempts();

    expect(screen.queryByLabelText("6-digit code")).toBeNull();
  });

  it("can be replaced by a new code after five attempts", async () => {
    const { services } = await openCodeEntry();
    await exhaustAttempts();
    services.clock.advanceTime(60_000);

    await pressButton("Send a new code");
    await pasteCode(FIXED_CODE);

    expect(await findOnboarding()).toBeVisible();
  });

  it("is reported as expired after ten minutes", async () => {
    const { services } = await openCodeEntry();
    services.clock.advanceTime(10 * 60_000);

    await pasteCode(FIXED_CODE);

    expect(await screen.findByRole("alert", { name: "This code has expired." })).toBeVisible();
  });
});

describe("the resend countdown", () => {
  it("includes the time spent in another app", async () => {
    const { services } = await openCodeEntry();
    await setAppState("background");

    services.clock.advanceTime(18_000);
    await setAppState("active");

    expect(screen.getByText("Resend in 0:42")).toBeVisible();
  });

  it("restarts when a new code was sent", async () => {
    const { services } = await openCodeEntry();
    services.clock.advanceTime(60_000);

    await pressButton("Send a new code");

    expect(await screen.findByText("Resend in 1:00")).toBeVisible();
  });

  it("gives way to the server's waiting time when resending is refused", async () => {
    const { services, server } = await openCodeEntry();
    services.clock.advanceTime(60_000);
    server.failRequests({ status: 429, code: "rate_limited", retry_after_seconds: 600 });

    await pressButton("Send a new code");

    expect(await screen.findByText("Try again in 10 minutes.")).toBeVisible();
  });
});

it("keeps a code that was entered offline for a retry", async () => {
  const { services } = await openCodeEntry();
  act(() => services.networkMonitor.setOnline(false));
  await pasteCode(FIXED_CODE);
  await screen.findByRole("alert", { name: "No connection" });
  act(() => services.networkMonitor.setOnline(true));

  await pressButton("Try again");

  expect(await findOnboarding()).toBeVisible();
});
