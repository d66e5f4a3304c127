import { useEffect, useEffectEvent } from "react";
import { z } from "zod";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import type { NotificationResponse } from "@/services/notifications/push-gateway";
import type { LocalValue } from "@/stores/local-values";

const MAX_HANDLED_ID_COUNT = 100;

// Android reports the launching response again when it restores the app from the recent apps.
const HANDLED_RESPONSE_IDS: LocalValue<string[]> = {
  name: "handled-notification-responses",
  scope: "device",
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Calls `listener` once for each tap and action, also across restarts. */
export function useNotificationResponses(listener: (response: NotificationResponse) => void): void {
  const { pushGateway } = useServices();
  const { localValues } = useStores();

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const handledIds = localValues.getValue(HANDLED_RESPONSE_IDS);
    if (handledIds.includes(response.id)) return;
    // Writes are stored in order, so the id is never stored without the listener's edits.
    listener(response);
    localValues.setValue(
      HANDLED_RESPONSE_IDS,
      [...handledIds, response.id].slice(-MAX_HANDLED_ID_COUNT),
    );
  });

  useEffect(() => pushGateway.subscribeToResponses(handleResponse), [pushGateway]);
}
