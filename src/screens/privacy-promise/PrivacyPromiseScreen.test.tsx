import { createFakeNetworkMonitor } from "@dev/fakes/fake-network-monitor";
import { goBack, openDrawerEntry, pressButton } from "@dev/testing/phone-actions";
import { renderApp } from "@dev/testing/render-app";
import { screen } from "@testing-library/react-native";
import { de } from "@/i18n/de";
import { en } from "@/i18n/en";

function listTexts(value) {
  return typeof value === "string" ? [value] : Object.values(value).flatMap(listTexts);
}

it.each([
  ["en", en],
  ["de", de],
])("shows the whole %s text offline and before sign-in", async (deviceLocale, translations) => {
  const services = { networkMonitor: createFakeNetworkMonitor(false) };
  await renderApp({ isSignedOut: true, deviceLocale, services });

  await pressButton(translations.auth.readPrivacyPromise);

  const missingTexts = listTexts(translations.privacy).filter((text) => !screen.queryByText(text));
  expect(missingTexts).toEqual([]);
});

it("returns to Settings", async () => {
  await renderApp();
  await openDrawerEntry("Settings");
  await pressButton(/Privacy promise/);

  await goBack();

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeVisible();
});
