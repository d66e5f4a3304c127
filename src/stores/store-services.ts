import type { AppServices } from "@/services/app-services";

/** The services that the data layer uses. */
export interface StoreServices
  extends Pick<
    AppServices,
    | "apiUrl"
    | "fetch"
    | "openSocket"
    | "networkMonitor"
    | "keyValueStorage"
    | "tokenStorage"
    | "clock"
    | "crashReporter"
  > {
  device: Pick<AppServices["device"], "getLocale" | "getTimeZone">;
}
