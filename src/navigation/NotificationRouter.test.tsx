import { buildContact, buildPlannedNotification } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { enterText, goBack, openDrawerEntry, pressButton } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { act, screen, waitFor } from "@testing-library/react-native";

const anna = buildContact({
  birth_day: 12,
  birth_month: 5,
  birth_year: 1990,
  call_frequency_days: 14,
  last_called_at: "2026-04-06",
});
const contactNotification = buildPlannedNotification({
  id: "reminders:2026-04-20",
  target: { screen: "contact", contactId: anna.id },
});
const giftNotification = buildPlannedNotification({
  target: {
    screen: "gift_ideas",
    contactId: anna.id,
    occasionId: anna.id,
    occurrenceDate: "2026-05-12",
  },
});
const summaryNotification = buildPlannedNotification({ target: { screen: "today" } });

async function renderWithContacts(contacts = [anna], pushGateway = createFakePushGateway()) {
  const app = await renderApp({ records: { contacts }, services: { pushGateway } });
  return {
    ...app,
    emitResponse: (notification, action) =>
      act(async () => pushGateway.emitResponse(notification, action)),
  };
}

function launchFromResponse(notification, action, contacts = [anna]) {
  const pushGateway = createFakePushGateway();
  pushGateway.emitResponse(notification, action);
  return renderWithContacts(contacts, pushGateway);
}

function findHeading(name) {
  return screen.findByRole("heading", { name });
}

describe("a tap", () => {
  it("opens the contact", async () => {
    const { emitResponse } = await renderWithContacts();

    await emitResponse(contactNotification);

    expect(await findHeading("Anna Berger")).toBeVisible();
  });

  it("opens Gift ideas for the occasion of a gift alert", async () => {
    const { emitResponse } = await renderWithContacts();

    await emitResponse(giftNotification);

    expect(await screen.findByText("For Anna, 36")).toBeVisible();
  });

  it("returns to Today for a day with several reminders", async () => {
    const { emitResponse } = await renderWithContacts();
    await openDrawerEntry("Settings");
    await pressButton(/^Notifications/);

    await emitResponse(summaryNotification);

    expect(await findHeading("Today")).toBeVisible();
  });

  it("opens the contact on a cold start, with Today behind it", async () => {
    await launchFromResponse(contactNotification);
    await findHeading("Anna Berger");

    await goBack();

    expect(await findHeading("Today")).toBeVisible();
  });

  it("explains on a cold start that the contact was deleted", async () => {
    await launchFromResponse(giftNotification, "open", []);

    expect(await screen.findByText("This contact was deleted")).toBeVisible();
  });

  it("does not stack the contact that is already open", async () => {
    const { emitResponse } = await launchFromResponse(contactNotification);
    await findHeading("Anna Berger");

    await emitResponse({ ...contactNotification, id: "reminders:2026-04-27" });
    await goBack();

    expect(await findHeading("Today")).toBeVisible();
  });

  it.each(["open", "called_today"])(
    "explains on Today that the contact was deleted (%s)",
    async (action) => {
      const { emitResponse } = await renderWithContacts([]);
      await openDrawerEntry("Settings");

      await emitResponse(contactNotification, action);

      expect(await findHeading("Today")).toBeVisible();
      expect(screen.getByText("This contact was deleted")).toBeVisible();
    },
  );
});

describe("a tap while a note is being written", () => {
  async function startNote() {
    const app = await launchFromResponse(contactNotification);
    await pressButton("Add note");
    await enterText("Note", "Wants a yoga mat");
    return app;
  }

  it("shows the new screen without the note's sheet", async () => {
    const { emitResponse } = await startNote();

    await emitResponse(giftNotification);

    await screen.findByText("For Anna, 36");
    expect(screen.queryByText("New note", { includeHiddenElements: true })).toBeNull();
  });

  it("shows the text again after going back", async () => {
    const { emitResponse } = await startNote();
    await emitResponse(giftNotification);
    await screen.findByText("For Anna, 36");

    await goBack();

    expect(await screen.findByDisplayValue("Wants a yoga mat")).toBeVisible();
  });

  it("asks before returning to Today", async () => {
    const { emitResponse } = await startNote();

    await emitResponse(summaryNotification);

    expect(await findHeading("Discard your changes?")).toBeVisible();
  });

  it("returns to Today when the text is discarded", async () => {
    const { emitResponse } = await startNote();
    await emitResponse(summaryNotification);

    await pressButton("Discard");

    expect(await findHeading("Today")).toBeVisible();
  });
});

describe("Called today", () => {
  it("logs and confirms the call on a cold start", async () => {
    const { getStored } = await launchFromResponse(contactNotification, "called_today");

    expect(await screen.findByText("Call with Anna noted")).toBeVisible();
    await waitFor(() => expect(getStored().contacts[0].last_called_at).toBe("2026-04-20"));
  });

  it("uses the current date when the app was last used on an earlier one", async () => {
    const { emitResponse, services, getStored } = await renderWithContacts();
    services.clock.setTime("2026-04-27T07:00:00Z");

    await emitResponse(contactNotification, "called_today");

    await waitFor(() => expect(getStored().contacts[0].last_called_at).toBe("2026-04-27"));
  });

  it("is not applied again when the system repeats it after a restart", async () => {
    const app = await launchFromResponse(contactNotification, "called_today");
    await waitFor(() => expect(app.getStored().contacts[0].last_called_at).toBe("2026-04-20"));
    app.services.clock.setTime("2026-04-21T07:00:00Z");
    await app.restartApp();

    await app.emitResponse(contactNotification, "called_today");

    await app.emitResponse(contactNotification, "open");
    expect(await screen.findByText("Last called yesterday")).toBeVisible();
  });

  it("can be undone", async () => {
    await launchFromResponse(contactNotification, "called_today");

    await pressButton("Undo");

    expect(await screen.findByText("Last called 6 April")).toBeVisible();
  });
});

describe("a snooze", () => {
  it.each([
    ["snooze_1_day", "2026-04-21", "Snoozed until Tuesday, 21 April"],
    ["snooze_3_days", "2026-04-23", "Snoozed until Thursday, 23 April"],
  ])("%s moves the next notification to %s", async (action, expectedDate, confirmation) => {
    const { services } = await launchFromResponse(contactNotification, action);

    expect(await screen.findByText(confirmation)).toBeVisible();
    await waitFor(() => expect(services.pushGateway.getPending()[0]?.date).toBe(expectedDate));
  });

  it("explains that no call is due when the call has been logged since", async () => {
    const { emitResponse } = await renderWithContacts([{ ...anna, last_called_at: "2026-04-20" }]);

    await emitResponse(contactNotification, "snooze_1_day");

    expect(await screen.findByText(/^No call with Anna is due/)).toBeVisible();
  });
});
