import { openDrawerEntry, pressButton } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { screen } from "@testing-library/react-native";

const RENDER_ERROR = new Error("simulated render error");

function FailingPicker() {
  throw RENDER_ERROR;
}

async function causeRenderError() {
  const datePicker = { presentation: "inline", InlinePicker: FailingPicker };
  const app = await renderApp({ services: { datePicker } });
  await openDrawerEntry("Settings");
  // React logs every error that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await pressButton(/Reminder time/);
  return app;
}

describe("a render error", () => {
  it("shows the recovery screen", async () => {
    await causeRenderError();

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  });

  it("is reported once", async () => {
    const { services } = await causeRenderError();

    expect(services.crashReporter.reportError.mock.calls).toEqual([[RENDER_ERROR]]);
  });

  it("returns to Today after a retry", async () => {
    await causeRenderError();

    await pressButton("Try again");

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });
});
