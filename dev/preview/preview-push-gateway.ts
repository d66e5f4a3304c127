import type { NotificationPermission } from "@/services/notifications/push-gateway";
import { createFakePushGateway, type FakePushGateway } from "../fakes/fake-push-gateway";
import { PERMISSION_KEY, SCHEDULE_RESULT_KEY } from "./storage-keys";

const DELIVERY_INTERVAL_MS = 1000;

const SIMULATED_SCHEDULING = {
  failed: () => Promise.reject(new Error("simulated schedule failure")),
  pending: () => new Promise<never>(() => {}),
};

export type ScheduleResult = keyof typeof SIMULATED_SCHEDULING;

/** A fake gateway that delivers on the browser's clock, and whose permission survives a reload. */
export function createPreviewPushGateway(): FakePushGateway {
  const storedPermission = localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null;
  const scheduleResult = localStorage.getItem(SCHEDULE_RESULT_KEY) as ScheduleResult | null;
  const gateway = createFakePushGateway({ permission: storedPermission ?? "undetermined" });
  setInterval(() => gateway.deliverDue(Date.now()), DELIVERY_INTERVAL_MS);

  function setPermission(permission: NotificationPermission): void {
    gateway.setPermission(permission);
    localStorage.setItem(PERMISSION_KEY, permission);
  }

  return {
    ...gateway,
    setPermission,
    schedule: scheduleResult ? SIMULATED_SCHEDULING[scheduleResult] : gateway.schedule,
    async requestPermission() {
      const permission = await gateway.requestPermission();
      setPermission(permission);
      return permission;
    },
  };
}
