import type { NotificationPermission } from "@/services/notifications/push-gateway";
import { createFakePushGateway, type FakePushGateway } from "../fakes/fake-push-gateway";
import { PERMISSION_KEY } from "./storage-keys";

/** A fake gateway whose permission survives a reload. */
export function createPreviewPushGateway(): FakePushGateway {
  const storedPermission = localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null;
  const gateway = createFakePushGateway({ permission: storedPermission ?? "undetermined" });

  function setPermission(permission: NotificationPermission): void {
    gateway.setPermission(permission);
    localStorage.setItem(PERMISSION_KEY, permission);
  }

  return {
    ...gateway,
    setPermission,
    async requestPermission() {
      const permission = await gateway.requestPermission();
      setPermission(permission);
      return permission;
    },
  };
}
