import { buildContact, buildOccasion } from "@dev/builders";
import { goBack, pressButton } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { act, screen, waitFor } from "@testing-library/react-native";
import { SCREEN_PADDING } from "@/theme/metrics";

const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const anniversary = buildOccasion({ contact_id: anna.id, date: "2001-08-08" });

async function openYearAhead(records = { contacts: [anna], occasions: [anniversary] }) {
  const app = await renderApp({ records });
  await pressButton("Open the year ahead");
  await screen.findByRole("heading", { name: "The year ahead" });
  return app;
}

it("lists an occasion with its date and age", async () => {
  await openYearAhead();

  expect(screen.getByRole("button", { name: "Birthday · turns 36" })).toHaveTextContent(
    /^12.*May.*Anna Berger/,
  );
});

it("marks a milestone", async () => {
  await openYearAhead();

  expect(screen.getByRole("button", { name: "Milestone" })).toHaveTextContent(
    /Anniversary · 25 years/,
  );
});

it("opens Contact detail from a row", async () => {
  await openYearAhead();

  await pressButton("Birthday · turns 36");

  expect(await screen.findByRole("heading", { name: "Anna Berger" })).toBeVisible();
});

it("goes back to Today", async () => {
  await openYearAhead();

  await goBack();

  expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
});

it("ends above the home indicator", async () => {
  await openYearAhead();

  expect(screen.getByTestId("month-list").props.contentContainerStyle).toContainEqual({
    paddingBottom: SAFE_AREA_INSETS.bottom + SCREEN_PADDING,
  });
});

it("leads to Contacts when there is no occasion", async () => {
  await openYearAhead({ contacts: [buildContact()] });

  await pressButton("Open contacts");

  expect(await screen.findByRole("heading", { name: "Contacts" })).toBeVisible();
});

describe("Add to my calendar", () => {
  it("shares the file while offline", async () => {
    const { services } = await openYearAhead();
    act(() => services.networkMonitor.setOnline(false));

    await pressButton("Add to my calendar");

    await waitFor(() =>
      expect(services.fileSharer.shareFile).toHaveBeenCalledWith({
        name: "dearday.ics",
        mimeType: "text/calendar",
        content: expect.stringContaining("SUMMARY:Anna Berger: Birthday"),
      }),
    );
  });

  it("reports a failure", async () => {
    const { services } = await openYearAhead();
    services.fileSharer.shareFile.mockRejectedValue(new Error("No space left on device"));

    await pressButton("Add to my calendar");

    expect(await screen.findByRole("alert")).toHaveTextContent("Couldn’t share the calendar file");
  });
});
