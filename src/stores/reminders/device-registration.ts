import { startBackgroundQuery } from "@/services/api/background-query";
import type { PushGateway } from "@/services/notifications/push-gateway";
import type { AppStores } from "../app-stores";

async function registerDeviceToken(pushGateway: PushGateway, signal: AbortSignal): Promise<null> {
  const token = await pushGateway.getDeviceToken();
  if (token !== null && !signal.aborted) await pushGateway.register(token);
  return null;
}

/** Sends the device token once per launch and session, until the returned function is called. */
export function startDeviceRegistration(stores: AppStores, pushGateway: PushGateway): () => void {
  let stopQuery: (() => void) | null = null;

  function stopRegistration(): void {
    stopQuery?.();
    stopQuery = null;
  }

  function startOrStopRegistration(): void {
    if (stores.session.getState().status !== "signed_in") {
      stopRegistration();
      return;
    }
    stopQuery ??= startBackgroundQuery(stores.queryClient, {
      queryKey: ["device-registration"],
      queryFn: ({ signal }) => registerDeviceToken(pushGateway, signal),
    });
  }

  pushGateway.setTokenUploader(stores.api.registerDeviceToken);
  const unsubscribe = stores.session.subscribe(startOrStopRegistration);
  startOrStopRegistration();
  return () => {
    unsubscribe();
    stopRegistration();
  };
}
