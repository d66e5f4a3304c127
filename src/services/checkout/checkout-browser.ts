export interface CheckoutBrowser {
  /** Opens `url` in the in-app browser and resolves when the user is back in the app. */
  openCheckout(url: string): Promise<void>;
}
