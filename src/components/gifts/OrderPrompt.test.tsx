import { buildOccasion } from "@dev/builders";
import { ANNA, DAYPACK, renderProductDetail, selectOption } from "@dev/testing/gift-actions";
import { goBack, pressButton, setAppState } from "@dev/testing/phone-actions";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { MS_PER_DAY } from "@/logic/dates";
import { nativeCheckoutBrowser } from "@/services/checkout/native-checkout-browser";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(),
}));

const QUESTION = "Did you order?";
const isAndroid = Platform.OS === "android";

// openBrowserAsync resolves at once on Android, and when the browser closes on iOS.
async function openCheckout(records = {}) {
  let closeIosBrowser: () => void;
  const iosResult = new Promise((resolve) => {
    closeIosBrowser = () => resolve({ type: "cancel" });
  });
  openBrowserAsync.mockReset().mockResolvedValue(isAndroid ? { type: "opened" } : iosResult);
  const app = await renderProductDetail({
    records,
    services: { checkoutBrowser: nativeCheckoutBrowser },
  });

  await pressButton("Send to Anna");
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled());
  if (isAndroid) await setAppState("background");
  return { ...app, closeIosBrowser };
}

async function returnFromCheckout(records = {}) {
  const app = await openCheckout(records);
  if (isAndroid) await setAppState("active");
  else app.closeIosBrowser();
  await screen.findByText(QUESTION);
  return app;
}

describe("the question", () => {
  it("is hidden while the browser is open", async () => {
    await openCheckout();

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("names the occasion on return", async () => {
    await returnFromCheckout();

    expect(screen.getByRole("button", { name: "Occasion: Birthday · 12 May 2026" })).toBeVisible();
  });

  it("appears after the app was killed during the checkout", async () => {
    const { restartApp } = await openCheckout();

    await restartApp();

    expect(await screen.findByText(QUESTION)).toBeVisible();
  });

  it("does not appear on a start 24 hours later", async () => {
    const { restartApp, services } = await openCheckout();
    services.clock.advanceTime(MS_PER_DAY);

    await restartApp();

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("expires while the app is in the background", async () => {
    const { services } = await returnFromCheckout();
    await setAppState("background");

    services.clock.advanceTime(MS_PER_DAY);
    await setAppState("active");

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("closes on going back", async () => {
    await returnFromCheckout();

    await goBack();

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

describe("Yes, I ordered it", () => {
  it("stores the gift through POST /gifts", async () => {
    const { server, getStored } = await returnFromCheckout();
    server.failRequests("network_error", "PUT /sync");

    await pressButton("Yes, I ordered it");

    const expected = {
      product_id: DAYPACK.id,
      status: "ordered",
      occasion_id: ANNA.id,
      occurrence_date: "2026-05-12",
    };
    await waitFor(() => expect(getStored().gifts).toMatchObject([expected]));
  });

  it("stores the gift through the sync queue when POST /gifts fails", async () => {
    const { server, getStored } = await returnFromCheckout();
    server.failRequests("network_error", "POST /gifts");

    await pressButton("Yes, I ordered it");

    await waitFor(() => expect(getStored().gifts).toHaveLength(1));
  });

  it("queues the gift while offline", async () => {
    const { services, getStored } = await returnFromCheckout();
    act(() => services.networkMonitor.setOnline(false));

    await pressButton("Yes, I ordered it");
    act(() => services.networkMonitor.setOnline(true));

    await waitFor(() => expect(getStored().gifts).toHaveLength(1));
  });

  it("uses the occasion that the user selected", async () => {
    const anniversary = buildOccasion({ contact_id: ANNA.id });
    const { getStored } = await returnFromCheckout({ occasions: [anniversary] });
    await pressButton(/^Occasion/);
    await selectOption(/8 August 2026/);

    await pressButton("Yes, I ordered it");

    const expected = { occasion_id: anniversary.id, occurrence_date: "2026-08-08" };
    await waitFor(() => expect(getStored().gifts).toMatchObject([expected]));
  });
});

describe("the other answers", () => {
  it.each(["Not yet", "The shop didn’t load"])("%s records no gift", async (answer) => {
    await returnFromCheckout();

    await pressButton(answer);

    expect(screen.queryByText("Ordered for Anna")).toBeNull();
  });

  it("reports a shop that did not load as unavailable", async () => {
    await returnFromCheckout();

    await pressButton("The shop didn’t load");

    expect(await screen.findByText("Shop unavailable — try later")).toBeVisible();
  });
});
