import { buildContact } from "@dev/builders";
import { editOnAnotherPhone } from "@dev/testing/contact-actions";
import { goBack, pressButton, setAppState, withinSheet } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { screen, waitFor } from "@testing-library/react-native";

const withOverdueCall = buildContact({ call_frequency_days: 7, last_called_at: "2026-04-11" });
const withDueGiftAlert = buildContact({ birth_day: 22, birth_month: 4 });
const withMissedBirthday = buildContact({ birth_day: 18, birth_month: 4, birth_year: 1990 });

function renderWithContact(contact) {
  return renderApp({ records: { contacts: [contact] } });
}

describe("a due call", () => {
  it("says how late it is", async () => {
    await renderWithContact(withOverdueCall);

    expect(screen.getByRole("button", { name: "Time for a call" })).toHaveTextContent(
      /2 days late$/,
    );
  });

  it("starts its next cycle with Called today", async () => {
    await renderWithContact(withOverdueCall);

    await pressButton("Called today: Anna Berger");

    expect(screen.getByRole("button", { name: "Call" })).toHaveTextContent(/27 Apr$/);
  });

  it.each([
    ["1 day", "2026-04-21"],
    ["3 days", "2026-04-23"],
  ])("is snoozed by %s until %s", async (optionName, expectedDate) => {
    const { getStored } = await renderWithContact(withOverdueCall);
    await pressButton("Snooze: Anna Berger");

    await pressButton(optionName);

    await waitFor(() =>
      expect(getStored().reminder_overrides).toMatchObject([{ snoozed_until: expectedDate }]),
    );
  });

  it("is due again after undoing a snooze", async () => {
    await renderWithContact(withOverdueCall);
    await pressButton("Snooze: Anna Berger");
    await pressButton("3 days");

    await pressButton("Undo");

    expect(screen.getByText("2 days late")).toBeVisible();
  });

  it("stays due when the snooze sheet is closed", async () => {
    await renderWithContact(withOverdueCall);
    await pressButton("Snooze: Anna Berger");

    await goBack();

    expect(screen.getByText("2 days late")).toBeVisible();
  });

  it("offers neither Call nor Message without a phone number", async () => {
    await renderWithContact(withOverdueCall);

    expect(screen.queryByRole("button", { name: /^(Call|Message) Anna/ })).toBeNull();
  });
});

describe("a due gift alert", () => {
  it("names its occasion", async () => {
    await renderWithContact(withDueGiftAlert);

    expect(screen.getByRole("button", { name: "Look for a gift" })).toHaveTextContent(
      /Birthday · 22 Apr/,
    );
  });

  it("offers no snooze that passes the occasion", async () => {
    await renderWithContact(withDueGiftAlert);

    await pressButton("Snooze: Anna Berger");

    expect(withinSheet().getByText(/^Until/)).toHaveTextContent("Until Tuesday, 21 April");
  });

  it("opens Gift ideas", async () => {
    await renderWithContact(withDueGiftAlert);

    await pressButton("Find gift: Anna Berger");

    expect(await screen.findByRole("heading", { name: "Gift ideas" })).toBeVisible();
  });
});

describe("the snooze sheet", () => {
  function expectSheetClosed() {
    return waitFor(() => expect(screen.queryByText(/^Snooze the/)).not.toBeOnTheScreen());
  }

  it("closes when the user goes back", async () => {
    await renderWithContact(withOverdueCall);
    await pressButton("Snooze: Anna Berger");

    await goBack();

    await expectSheetClosed();
  });

  it("closes when another phone completes the reminder", async () => {
    const app = await renderWithContact(withOverdueCall);
    await pressButton("Snooze: Anna Berger");

    const record = { ...withOverdueCall, last_called_at: "2026-04-20" };
    await editOnAnotherPhone(app, { type: "contact", record });

    await expectSheetClosed();
  });

  it("closes when the day of the occasion arrives", async () => {
    const { services } = await renderWithContact(withDueGiftAlert);
    await pressButton("Snooze: Anna Berger");
    await setAppState("background");

    services.clock.setTime("2026-04-22T06:00:00Z");
    await setAppState("active");

    await expectSheetClosed();
  });
});

describe("a missed occasion", () => {
  it("is described in the past tense", async () => {
    await renderWithContact(withMissedBirthday);

    expect(screen.getByText("Birthday · turned 36")).toBeVisible();
  });
});

describe.each([
  ["call", withOverdueCall, "Called today: Anna Berger", "Due now"],
  ["gift alert", withDueGiftAlert, "Done: Anna Berger", "Due now"],
  ["missed occasion", withMissedBirthday, "Done: Anna Berger", "Not too late for wishes"],
])("completing the only %s", (_kind, contact, buttonName, sectionName) => {
  it("removes its section", async () => {
    await renderWithContact(contact);

    await pressButton(buttonName);

    expect(screen.queryByRole("heading", { name: sectionName })).toBeNull();
  });

  it("is reversed by Undo", async () => {
    await renderWithContact(contact);
    await pressButton(buttonName);

    await pressButton("Undo");

    expect(screen.getByRole("heading", { name: sectionName })).toBeVisible();
  });
});

it.each([
  [150, 1],
  [1000, 0],
])(
  "a second tap on the top row after %i ms leaves %i of two calls due",
  async (delayMs, expected) => {
    const contacts = [
      withOverdueCall,
      { ...withOverdueCall, id: crypto.randomUUID(), name: "Ben" },
    ];
    const { services } = await renderApp({ records: { contacts } });
    await pressButton("Called today: Anna Berger");

    services.clock.advanceTime(delayMs);
    await pressButton("Called today: Ben");

    expect(screen.queryAllByText("Time for a call")).toHaveLength(expected);
  },
);
