import { buildContact } from "@dev/builders";
import { enterText, goBack, openDrawerEntry, pressButton } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { SCREEN_PADDING } from "@/theme/metrics";

const MESSAGE = "Please add name days for Austria.";
const CONFIRMATION = "Your feedback has reached us.";

async function navigateToFeedback() {
  await openDrawerEntry("Settings");
  await pressButton(/Send feedback/);
}

function getMessageInput() {
  return screen.getByLabelText("Your message");
}

async function openFeedback(message = MESSAGE) {
  const app = await renderApp({ records: { contacts: [buildContact()] } });
  await navigateToFeedback();
  await enterText("Your message", message);
  return app;
}

async function sendFeedback() {
  await pressButton("Send");
  await screen.findByText(CONFIRMATION);
}

async function sendWithFailure(server, failure) {
  const restoreRequests = server.failRequests(failure, "POST /feedback");
  await pressButton("Send");
  await screen.findByRole("alert");
  restoreRequests();
}

describe("the message", () => {
  it("is stored without diagnostics by default", async () => {
    const { getStored } = await openFeedback();

    await sendFeedback();

    expect(getStored().feedback).toEqual([{ id: expect.any(String), body: MESSAGE }]);
  });

  it("counts an emoji as one character", async () => {
    await openFeedback("Danke 🎁");

    expect(screen.getByText("7 / 2,000")).toBeVisible();
  });

  it("may have 2,000 characters", async () => {
    const { getStored } = await openFeedback("🎁".repeat(2000));

    await sendFeedback();

    expect(getStored().feedback).toHaveLength(1);
  });

  it.each([
    ["blank", " \n", "Write your message first."],
    ["too long", "a".repeat(2001), "Use at most 2,000 characters."],
  ])("is rejected when it is %s", async (_description, message, expected) => {
    await openFeedback(message);

    await pressButton("Send");

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe("diagnostics", () => {
  function includeDiagnostics() {
    fireEvent(screen.getByLabelText("Include diagnostics"), "valueChange", true);
  }

  it("are shown in full before sending", async () => {
    await openFeedback();

    includeDiagnostics();

    const expected = [
      "1.2.3",
      process.env.EXPO_OS,
      "18",
      "English",
      "Europe/Berlin",
      "On",
      "1",
      "0",
    ];
    const missingValues = expected.filter((value) => !screen.queryByText(value));
    expect(missingValues).toEqual([]);
  });

  it("are stored when they are switched on", async () => {
    const { getStored } = await openFeedback();
    includeDiagnostics();

    await sendFeedback();

    expect(getStored().feedback[0].diagnostics).toEqual({
      app_version: "1.2.3",
      platform: process.env.EXPO_OS,
      os_version: "18",
      locale: "en",
      timezone: "Europe/Berlin",
      notification_permission: "granted",
      contact_count: 1,
      pending_change_count: 0,
    });
  });

  it("are off again for the next message", async () => {
    await openFeedback();
    includeDiagnostics();
    await sendFeedback();
    await pressButton("Done");

    await pressButton(/Send feedback/);

    expect(screen.queryByText("App version")).not.toBeOnTheScreen();
  });
});

describe("the draft", () => {
  it("survives leaving the screen", async () => {
    await openFeedback();
    await goBack();

    await pressButton(/Send feedback/);

    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });

  it("survives an offline attempt and a restart", async () => {
    const { services, restartApp } = await openFeedback();
    act(() => services.networkMonitor.setOnline(false));
    await pressButton("Send");

    await restartApp();

    await navigateToFeedback();
    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });

  it("is emptied once it is stored", async () => {
    await openFeedback();
    await sendFeedback();
    await pressButton("Done");

    await pressButton(/Send feedback/);

    expect(getMessageInput()).toHaveDisplayValue("");
  });
});

describe("a failed request", () => {
  it.each(["network_error", "captive_portal"])(
    "shows no confirmation after %s",
    async (failure) => {
      const { server } = await openFeedback();

      await sendWithFailure(server, failure);

      expect(screen.getByRole("alert")).toHaveTextContent("Couldn’t send your message");
    },
  );

  it("names the delay of the rate limit", async () => {
    const { server } = await openFeedback();

    await sendWithFailure(server, { status: 429, code: "rate_limited", retry_after_seconds: 1450 });

    expect(screen.getByText(/You can send it in 25 minutes/)).toBeVisible();
  });

  it("stores a retry after a lost response once", async () => {
    const { server, getStored } = await openFeedback();
    await sendWithFailure(server, "lost_response");

    await sendFeedback();

    expect(getStored().feedback).toHaveLength(1);
  });

  it("stores text that was edited after a lost response", async () => {
    const { server, getStored } = await openFeedback();
    await sendWithFailure(server, "lost_response");
    await enterText("Your message", "And for Poland.");

    await sendFeedback();

    expect(getStored().feedback.at(-1).body).toBe("And for Poland.");
  });
});

it("keeps the Send button above the home indicator", async () => {
  await openFeedback();

  const paddingBottom = SAFE_AREA_INSETS.bottom + SCREEN_PADDING;
  expect(screen.getByTestId("screen-footer")).toHaveStyle({ paddingBottom });
});
