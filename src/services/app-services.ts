import type { AddressBook } from "./address-book/address-book";
import type { CheckoutBrowser } from "./checkout/checkout-browser";
import type { CrashReporter } from "./crash-reports/crash-reporter";
import type { PushGateway } from "./notifications/push-gateway";
import type { Clipboard } from "./platform/clipboard";
import type { Clock } from "./platform/clock";
import type { DatePicker } from "./platform/date-picker";
import type { Device } from "./platform/device";
import type { FileSharer } from "./platform/file-sharer";
import type { Haptics } from "./platform/haptics";
import type { LinkOpener } from "./platform/link-opener";
import type { NetworkMonitor } from "./platform/network-monitor";
import type { OpenSocket } from "./platform/socket";
import type { KeyValueStorage } from "./storage/key-value-storage";
import type { TokenStorage } from "./storage/token-storage";

/** Every side effect of the app. The entry point passes the implementations to `<App>`. */
export interface AppServices {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  openSocket: OpenSocket;
  networkMonitor: NetworkMonitor;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  clock: Clock;
  generateId: () => string;
  device: Device;
  pushGateway: PushGateway;
  addressBook: AddressBook;
  checkoutBrowser: CheckoutBrowser;
  crashReporter: CrashReporter;
  clipboard: Clipboard;
  datePicker: DatePicker;
  fileSharer: FileSharer;
  haptics: Haptics;
  linkOpener: LinkOpener;
  /** Sets the colour scheme of system dialogs and bars; "unspecified" follows the phone. */
  setSystemColorScheme: (colorScheme: "light" | "dark" | "unspecified") => void;
}
