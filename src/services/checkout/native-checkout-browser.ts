import { openBrowserAsync, WebBrowserResultType } from "expo-web-browser";
import { AppState, Platform } from "react-native";
import type { CheckoutBrowser } from "./checkout-browser";

async function openIosCheckout(url: string): Promise<void> {
  const result = await openBrowserAsync(url, { dismissButtonStyle: "close" });
  if (result.type === WebBrowserResultType.LOCKED) {
    throw new Error("Cannot open the checkout: another in-app browser is being presented");
  }
}

// On Android openBrowserAsync resolves as soon as the browser starts.
function openAndroidCheckout(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasLeftForeground = false;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") {
        hasLeftForeground = true;
      } else if (hasLeftForeground) {
        subscription.remove();
        resolve();
      }
    });

    // showInRecents keeps the checkout reachable while the user approves a payment in another app.
    openBrowserAsync(url, { showInRecents: true, showTitle: true }).catch((error: unknown) => {
      subscription.remove();
      reject(error);
    });
  });
}

export const nativeCheckoutBrowser: CheckoutBrowser = {
  openCheckout: Platform.OS === "android" ? openAndroidCheckout : openIosCheckout,
};
