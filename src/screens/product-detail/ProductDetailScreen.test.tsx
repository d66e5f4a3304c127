import {
  ANNA,
  DAYPACK,
  renderGiftIdeas,
  renderProductDetail,
  selectOption,
} from "@dev/testing/gift-actions";
import { enterText, goBack, pressButton } from "@dev/testing/phone-actions";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { SCREEN_PADDING } from "@/theme/metrics";

const WITHOUT_ADDRESS = { records: { contacts: [{ ...ANNA, address: null }] } };

function findOrderPrompt() {
  return screen.findByRole("heading", { name: "Did you order?" });
}

describe("the product", () => {
  it("says why it fits", async () => {
    await renderProductDetail();

    expect(screen.getByText("Anna likes hiking")).toBeVisible();
  });

  it("expands a long description on request", async () => {
    const description = "A light pack for day tours. ".repeat(20).trim();
    await renderProductDetail({ products: [{ ...DAYPACK, description }] });

    await pressButton("Read more");

    expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
  });

  it("leads to similar products", async () => {
    await renderProductDetail();

    await pressButton("More like this");

    expect(await screen.findByText("Like “Daypack, 18 litres”")).toBeVisible();
  });

  it("returns to the grid on going back", async () => {
    await renderProductDetail();

    await goBack();

    expect(await screen.findByRole("button", { name: /^Daypack/ })).toBeVisible();
  });

  it("says when it is no longer sold", async () => {
    const { server } = await renderGiftIdeas();
    server.failRequests({ status: 404, code: "not_found" }, "GET /products/{product_id}");

    await pressButton(/^Daypack/);

    expect(await screen.findByRole("heading", { name: "No longer sold" })).toBeVisible();
  });
});

describe("Send to Anna", () => {
  it("stays above the home indicator", async () => {
    await renderProductDetail();

    expect(screen.getByTestId("screen-footer")).toHaveStyle({
      paddingBottom: SAFE_AREA_INSETS.bottom + SCREEN_PADDING,
    });
  });

  it("copies the name and address", async () => {
    const { services } = await renderProductDetail();

    await pressButton("Send to Anna");

    await findOrderPrompt();
    expect(services.clipboard.copyText).toHaveBeenCalledWith(
      "Anna Berger\nLindenweg 4\n79098 Freiburg",
    );
  });

  it("reports an address that could not be copied", async () => {
    const { services } = await renderProductDetail();
    services.clipboard.copyText.mockResolvedValue(false);
    await pressButton("Send to Anna");
    await findOrderPrompt();

    await pressButton("Not yet");

    expect(await screen.findByText(/^Couldn’t copy the address/)).toBeVisible();
  });

  it("opens the shop once on a double tap", async () => {
    const { services } = await renderProductDetail();
    const button = screen.getByRole("button", { name: "Send to Anna" });

    fireEvent.press(button);
    fireEvent.press(button);

    await findOrderPrompt();
    expect(services.checkoutBrowser.openCheckout.mock.calls).toEqual([[DAYPACK.deeplink_url]]);
  });

  it("does not open the shop after the user left during the link check", async () => {
    const { services, fetchShop } = await renderProductDetail();
    const onRequest = jest.fn();
    fetchShop.mockImplementation(() => new Promise(onRequest));
    await pressButton("Send to Anna");
    await goBack();

    const [resolveRequest] = onRequest.mock.lastCall;
    await act(async () => resolveRequest(new Response()));

    expect(services.checkoutBrowser.openCheckout).not.toHaveBeenCalled();
  });

  it("reports an unavailable shop instead of opening it", async () => {
    const { services, fetchShop } = await renderProductDetail();
    fetchShop.mockResolvedValue(new Response(null, { status: 503 }));

    await pressButton("Send to Anna");

    await screen.findByRole("alert", { name: "Shop unavailable — try later" });
    expect(services.checkoutBrowser.openCheckout).not.toHaveBeenCalled();
  });

  it("asks no question when the browser cannot be opened", async () => {
    const { services } = await renderProductDetail();
    services.checkoutBrowser.openCheckout.mockRejectedValue(new Error("No matching activity"));

    await pressButton("Send to Anna");

    await screen.findByRole("alert", { name: "Shop unavailable — try later" });
    expect(screen.queryByText("Did you order?")).toBeNull();
  });

  it("is disabled offline", async () => {
    const { services } = await renderProductDetail();

    act(() => services.networkMonitor.setOnline(false));

    expect(screen.getByRole("button", { name: "Send to Anna" })).toBeDisabled();
  });

  it("appears after a recipient is chosen", async () => {
    await renderProductDetail({ hasRecipient: false });

    await pressButton("Choose a recipient");
    await selectOption(/^Anna Berger/);

    expect(await screen.findByRole("button", { name: "Send to Anna" })).toBeEnabled();
  });

  it("continues with an address that is added after the tap", async () => {
    const { services } = await renderProductDetail(WITHOUT_ADDRESS);
    await pressButton("Send to Anna");
    await pressButton("Add a delivery address");

    await enterText("Street and number", "Seestraße 21");
    await pressButton("Save");

    await findOrderPrompt();
    expect(services.clipboard.copyText).toHaveBeenCalledWith("Anna Berger\nSeestraße 21");
  });

  it("leaves the clipboard unchanged when continuing without an address", async () => {
    const { services } = await renderProductDetail(WITHOUT_ADDRESS);
    await pressButton("Send to Anna");

    await pressButton("Continue without an address");

    await findOrderPrompt();
    expect(services.clipboard.copyText).not.toHaveBeenCalled();
  });
});
