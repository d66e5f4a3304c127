import { replaceEqualDeep } from "@tanstack/react-query";
import { indexById } from "@/logic/collections";
import type { PlannedNotification } from "@/logic/notification-plan";
import type { PushGateway, ScheduledRequest } from "./push-gateway";

// Android can fire an inexact alarm up to an hour late.
const MAX_DELIVERY_DELAY_MS = 3_600_000;

interface ReconcileOptions {
  /** Epoch milliseconds. */
  now: number;
  existingContactIds: ReadonlySet<string>;
}

interface ReconcileResult {
  /** The planned notifications that the platform does not hold, in the plan's order. */
  missingNotifications: PlannedNotification[];
  errors: unknown[];
}

function isAwaitingDelivery(
  { notification }: ScheduledRequest,
  { now, existingContactIds }: ReconcileOptions,
): boolean {
  if (notification === null) return false;
  const delayMs = now - notification.dueAt;
  const isDue = delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
  return isDue && notification.contactIds.every((id) => existingContactIds.has(id));
}

function listMissingNotifications(
  notifications: readonly PlannedNotification[],
  requests: readonly ScheduledRequest[],
): PlannedNotification[] {
  const requestsById = indexById(requests);
  return notifications.filter((notification) => {
    const scheduled = requestsById.get(notification.id)?.notification;
    // replaceEqualDeep returns its first argument when both are deeply equal.
    return replaceEqualDeep(scheduled, notification) !== scheduled;
  });
}

/** Makes the pending requests equal `notifications`. A request that fails blocks no other. */
export async function reconcileRequests(
  gateway: PushGateway,
  notifications: readonly PlannedNotification[],
  options: ReconcileOptions,
): Promise<ReconcileResult> {
  const requests = await gateway.listScheduled();
  const plannedIds = new Set(notifications.map(({ id }) => id));
  const errors: unknown[] = [];

  // Cancelling comes first, because it frees capacity.
  for (const request of requests) {
    if (plannedIds.has(request.id) || isAwaitingDelivery(request, options)) continue;
    await gateway.cancel(request.id).catch((error) => errors.push(error));
  }
  for (const notification of listMissingNotifications(notifications, requests)) {
    await gateway.schedule(notification).catch((error) => errors.push(error));
  }

  // iOS drops a request without an error, so only a second listing shows what is scheduled.
  const missingNotifications = listMissingNotifications(
    notifications,
    await gateway.listScheduled(),
  );
  return { missingNotifications, errors };
}
