import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { NotificationPermission } from "@/services/notifications/push-gateway";
import { useReminderScheduler } from "./use-reminder-scheduler";
import { useServices } from "./use-services";

interface NotificationPermissionState {
  /** Undefined until it has been read. It is read again when the app returns to the foreground. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<NotificationPermission>;
}

const QUERY_KEY = ["notification-permission"];

export function useNotificationPermission(): NotificationPermissionState {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const scheduler = useReminderScheduler();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    networkMode: "always",
    refetchOnWindowFocus: "always",
  });

  async function requestPermission(): Promise<NotificationPermission> {
    const result = await pushGateway.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    scheduler.requestRun();
    return result;
  }

  return { permission, requestPermission };
}
