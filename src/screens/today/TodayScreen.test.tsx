import { buildContact, buildGift, buildNote, buildSettings } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { goBack, pressButton, setAppState } from "@dev/testing/phone-actions";
import { renderApp, USER_EMAIL } from "@dev/testing/render-app";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import * as reminders from "@/logic/reminders";
import { SCREEN_PADDING } from "@/theme/metrics";

const lena = buildContact({
  name: "Lena Vogel",
  relation: "sibling",
  birth_day: 25,
  birth_month: 4,
  birth_year: 1996,
  phone: "+49 171 3920011",
});
const BIRTHDAY_MORNING = "2026-04-25T06:00:00Z";

function pullToRefresh() {
  const { refreshControl } = screen.getByTestId("reminder-list").props;
  return act(() => refreshControl.props.onRefresh());
}

describe("the countdown card", () => {
  it("counts the days to the next occasion", async () => {
    await renderApp({ records: { contacts: [lena] } });

    expect(screen.getByRole("button", { name: "Lena turns 30" })).toHaveTextContent(
      /Sat, 25 April.*5days$/,
    );
  });

  it("shows the person's latest note", async () => {
    const notes = [
      buildNote({ contact_id: lena.id, body: "Likes tea", created_at: "2026-01-01T10:00:00Z" }),
      buildNote({ contact_id: lena.id, body: "Wants a mat", created_at: "2026-04-01T10:00:00Z" }),
    ];
    await renderApp({ records: { contacts: [lena], notes } });

    expect(screen.getByText(/Likes tea|Wants a mat/)).toHaveTextContent("Wants a mat");
  });

  it("says when a gift is already ordered", async () => {
    const gift = buildGift({
      contact_id: lena.id,
      occasion_id: lena.id,
      occurrence_date: "2026-04-25",
      title: "Yoga mat",
    });
    await renderApp({ records: { contacts: [lena], gifts: [gift] } });

    expect(screen.getByText("Gift ordered: Yoga mat")).toBeVisible();
  });

  it("opens Gift ideas", async () => {
    const { user } = await renderApp({ records: { contacts: [lena] } });
    const card = within(screen.getByTestId("countdown-card"));

    await user.press(card.getByRole("button", { name: "Find gift" }));

    expect(await screen.findByRole("heading", { name: "Gift ideas" })).toBeVisible();
  });

  it("shows confetti on the day", async () => {
    await renderApp({ records: { contacts: [lena] }, now: BIRTHDAY_MORNING });

    expect(screen.getByTestId("confetti", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it.each([
    ["Call Lena Vogel", "tel:+491713920011"],
    ["Message Lena Vogel", "sms:+491713920011"],
  ])("offers %s on the day", async (buttonName, expectedUrl) => {
    const { services } = await renderApp({ records: { contacts: [lena] }, now: BIRTHDAY_MORNING });

    await pressButton(buttonName);

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it("moves on to the next occasion when today's is marked as done", async () => {
    const anna = buildContact({ birth_day: 12, birth_month: 5 });
    await renderApp({ records: { contacts: [lena, anna] }, now: BIRTHDAY_MORNING });

    await pressButton("Mark as done");

    expect(await screen.findByText("Anna’s birthday")).toBeVisible();
  });

  it("marks only one of today's two birthdays as done after a double tap", async () => {
    const twin = { ...lena, id: crypto.randomUUID(), name: "Mia Vogel" };
    await renderApp({ records: { contacts: [lena, twin] }, now: BIRTHDAY_MORNING });

    await pressButton("Mark as done");
    await pressButton("Mark as done");

    expect(screen.getByText("Mia turns 30")).toBeVisible();
  });

  it("omits the relation other", async () => {
    await renderApp({ records: { contacts: [{ ...lena, relation: "other" }] } });

    expect(screen.getByText("Sat, 25 April")).toBeVisible();
  });
});

describe("the list", () => {
  const birthdayRowName = "Birthday · turns 30";

  it("shows the contact, the event, its milestone and the days left", async () => {
    await renderApp({ records: { contacts: [lena] } });

    expect(screen.getByRole("button", { name: birthdayRowName })).toHaveTextContent(
      /Lena Vogel.*Milestone.*5 days.*25 Apr$/,
    );
  });

  it("opens Contact detail from a row", async () => {
    await renderApp({ records: { contacts: [lena] } });

    await pressButton(birthdayRowName);

    expect(await screen.findByRole("heading", { name: "Lena Vogel" })).toBeVisible();
  });

  it("is shown again after going back", async () => {
    await renderApp({ records: { contacts: [lena] } });
    await pressButton(birthdayRowName);

    await goBack();

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });

  it("ends above the home indicator", async () => {
    await renderApp({ records: { contacts: [lena] } });

    expect(screen.getByTestId("reminder-list").props.contentContainerStyle).toContainEqual({
      paddingBottom: SAFE_AREA_INSETS.bottom + SCREEN_PADDING,
    });
  });

  it("rolls over at midnight while it is open", async () => {
    const { services } = await renderApp({
      records: { contacts: [lena] },
      now: "2026-04-24T23:59:59.900+02:00",
    });

    services.clock.advanceTime(100);

    expect(await screen.findByText("Sibling · Today’s the day!")).toBeVisible();
  });

  it("does not compute its reminders again when a note changes", async () => {
    const { server } = await renderApp({ records: { contacts: [lena] } });
    await pullToRefresh();
    const computeReminders = jest.spyOn(reminders, "computeReminders");

    server.seedAccount(USER_EMAIL, { notes: [buildNote({ contact_id: lena.id, body: "Tea" })] });
    await pullToRefresh();
    await screen.findByText("Tea");

    expect(computeReminders).not.toHaveBeenCalledWith(expect.anything(), "2026-04-20", 30);
  });
});

describe("without reminders", () => {
  async function restartBeforeFirstPull(app) {
    await app.services.keyValueStorage.multiRemove(["account/checkpoint"]);
    await app.restartApp();
  }

  it.each([
    ["No contacts yet", []],
    ["Nothing in the next 30 days", [buildContact({ birth_day: 1, birth_month: 12 })]],
  ])("says %s", async (name, contacts) => {
    await renderApp({ records: { contacts } });

    expect(screen.getByRole("heading", { name })).toBeVisible();
  });

  it("does not ask for a call reminder when one is due after the 30 days", async () => {
    const contact = buildContact({ call_frequency_days: 90, last_called_at: "2026-04-19" });
    await renderApp({ records: { contacts: [contact] } });

    expect(screen.getByText(/^Enjoy the quiet/)).toBeVisible();
  });

  it("shows no empty state when the only reminder is on the countdown card", async () => {
    const settings = buildSettings({ default_lead_days: 0 });
    await renderApp({ records: { settings, contacts: [lena] }, now: BIRTHDAY_MORNING });

    expect(screen.queryByText("Nothing in the next 30 days")).toBeNull();
  });

  it("shows a skeleton during the first pull", async () => {
    const app = await renderApp({ services: { fetch: () => new Promise(() => {}) } });

    await restartBeforeFirstPull(app);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  });

  it("reports that the first pull needs a connection", async () => {
    const app = await renderApp({ services: { fetch: () => new Promise(() => {}) } });
    await restartBeforeFirstPull(app);

    act(() => app.services.networkMonitor.setOnline(false));

    expect(await screen.findByText(/as soon as this phone is online/)).toBeVisible();
  });
});

describe("the permission banner", () => {
  function renderWithPermission(permission, settings = buildSettings()) {
    return renderApp({
      records: { settings },
      services: { pushGateway: createFakePushGateway({ permission }) },
    });
  }

  it.each([
    ["when_inactive", /by e-mail at 18:30, unless another phone gets them\.$/],
    ["always", /by e-mail at 18:30\.$/],
    ["never", /E-mail reminders are off too/],
  ])("describes the e-mail setting %s", async (mode, expectedText) => {
    await renderWithPermission(
      "denied",
      buildSettings({ email_reminders: mode, reminder_time: "18:30" }),
    );

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("opens the system settings when the permission is denied", async () => {
    const { services } = await renderWithPermission("denied");

    await pressButton("Open settings");

    expect(services.linkOpener.openSystemSettings).toHaveBeenCalled();
  });

  it("disappears after the permission is granted in the system settings", async () => {
    const { services } = await renderWithPermission("denied");
    await screen.findByText("Notifications are off");
    await setAppState("background");

    services.pushGateway.setPermission("granted");
    await setAppState("active");

    await waitFor(() => expect(screen.queryByText("Notifications are off")).not.toBeOnTheScreen());
  });

  it("asks for a permission that is undetermined", async () => {
    const { services } = await renderWithPermission("undetermined");
    await pressButton("Not now");

    await pressButton("Turn on notifications");

    expect(await services.pushGateway.getPermission()).toBe("granted");
  });
});
