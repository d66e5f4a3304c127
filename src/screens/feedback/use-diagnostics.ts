import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { Locale } from "@/logic/records";
import type { Schemas } from "@/services/api/api";
import type { NotificationPermission } from "@/services/notifications/push-gateway";

export type Diagnostics = Schemas["Diagnostics"] & {
  locale: Locale;
  notification_permission: NotificationPermission;
};

export function useDiagnostics(): Diagnostics {
  const { device } = useServices();
  const { settings, contacts } = useRecords();
  const { pendingCount } = useSyncStatus();
  const { permission = "undetermined" } = useNotificationPermission();
  return {
    app_version: device.appVersion,
    platform: device.platform,
    os_version: device.osVersion,
    locale: settings.locale,
    timezone: settings.timezone,
    notification_permission: permission,
    contact_count: contacts.length,
    pending_change_count: pendingCount,
  };
}
