import { Linking } from "react-native";
import { nativeLinkOpener } from "./link-opener";

it("passes the URL to the system", async () => {
  await nativeLinkOpener.openUrl("tel:+493023125101");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+493023125101");
});

it("rejects when no app handles the URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));

  await expect(nativeLinkOpener.openUrl("sms:+493023125101")).rejects.toThrow("No activity found");
});

it("opens the app's system settings", async () => {
  await nativeLinkOpener.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
