import type { PlannedNotification } from "@/logic/notification-plan";
import type {
  DeviceToken,
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  PushGateway,
  TokenUploader,
} from "@/services/notifications/push-gateway";

export type DeliveredNotification = Omit<PlannedNotification, "date" | "dueAt">;

interface FakePushGatewayOptions {
  /** Default "granted". */
  permission?: NotificationPermission;
  /** The user's answer to the system prompt. Default "granted". */
  promptResult?: NotificationPermission;
  /** Default 64. Like iOS, the fake silently keeps only the earliest requests. */
  capacity?: number;
  deviceToken?: DeviceToken;
}

interface RecordedCall {
  method: keyof PushGateway;
  argument?: unknown;
}

export interface FakePushGateway extends PushGateway {
  /** Every call that changes something, in order. */
  readonly calls: RecordedCall[];
  /** Changes the permission as the system settings would. */
  setPermission(permission: NotificationPermission): void;
  getLabels(): NotificationLabels | null;
  /** Ascending by `dueAt`. */
  getPending(): PlannedNotification[];
  /** The notification tray. The array is replaced on change, as `useSyncExternalStore` requires. */
  getDelivered(): readonly DeliveredNotification[];
  subscribeToDelivered(listener: () => void): () => void;
  /** Fires the requests due by `now` (epoch milliseconds) and returns those that were shown. */
  deliverDue(now: number): PlannedNotification[];
  /** Swipes a notification out of the tray. */
  dismissDelivered(id: string): void;
  /** Taps `notification` or presses its action. Without a subscriber this acts as a cold start. */
  emitResponse(notification: DeliveredNotification, action?: NotificationResponse["action"]): void;
}

export function createFakePushGateway(options: FakePushGatewayOptions = {}): FakePushGateway {
  const { capacity = 64, promptResult = "granted", deviceToken = null } = options;
  const calls: RecordedCall[] = [];
  const deliveredListeners = new Set<() => void>();
  const responseListeners = new Set<(response: NotificationResponse) => void>();
  let permission = options.permission ?? "granted";
  let labels: NotificationLabels | null = null;
  let uploadToken: TokenUploader | null = null;
  let pending: PlannedNotification[] = [];
  let delivered: DeliveredNotification[] = [];
  let launchResponse: NotificationResponse | null = null;

  function setDelivered(notifications: DeliveredNotification[]): void {
    delivered = notifications;
    for (const listener of deliveredListeners) listener();
  }

  function dismissDelivered(id: string): void {
    setDelivered(delivered.filter((notification) => notification.id !== id));
  }

  return {
    capacity,
    calls,
    dismissDelivered,
    getPermission: async () => permission,
    getDeviceToken: async () => deviceToken,
    listScheduled: async () =>
      pending.map((notification) => ({ id: notification.id, notification })),
    getLabels: () => labels,
    getPending: () => pending,
    getDelivered: () => delivered,

    async requestPermission() {
      calls.push({ method: "requestPermission" });
      if (permission === "undetermined") permission = promptResult;
      return permission;
    },

    setPermission(newPermission) {
      permission = newPermission;
    },

    async setLabels(newLabels) {
      calls.push({ method: "setLabels", argument: newLabels });
      labels = newLabels;
    },

    setTokenUploader(uploader) {
      uploadToken = uploader;
    },

    async register(token) {
      calls.push({ method: "register", argument: token });
      await uploadToken?.(token);
    },

    async schedule(notification) {
      calls.push({ method: "schedule", argument: notification });
      pending = [...pending.filter(({ id }) => id !== notification.id), notification]
        .sort((first, second) => first.dueAt - second.dueAt)
        .slice(0, capacity);
    },

    async cancel(id) {
      calls.push({ method: "cancel", argument: id });
      pending = pending.filter((notification) => notification.id !== id);
    },

    async showTestNotification(text) {
      calls.push({ method: "showTestNotification", argument: text });
      if (permission !== "granted") return;
      const id = `test:${Date.now()}:${calls.length}`;
      setDelivered([
        ...delivered,
        { ...text, id, target: { screen: "today" }, contactIds: [], hasCallActions: false },
      ]);
    },

    async dismissForDeletedContacts(existingContactIds) {
      calls.push({ method: "dismissForDeletedContacts", argument: existingContactIds });
      setDelivered(
        delivered.filter(({ contactIds }) => contactIds.every((id) => existingContactIds.has(id))),
      );
    },

    async clearAll() {
      calls.push({ method: "clearAll" });
      pending = [];
      setDelivered([]);
    },

    subscribeToResponses(listener) {
      responseListeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => responseListeners.delete(listener);
    },

    subscribeToDelivered(listener) {
      deliveredListeners.add(listener);
      return () => deliveredListeners.delete(listener);
    },

    deliverDue(now) {
      const due = pending.filter(({ dueAt }) => dueAt <= now);
      pending = pending.filter(({ dueAt }) => dueAt > now);
      if (permission !== "granted" || due.length === 0) return [];
      // As on a phone, a notification replaces a delivered one with the same id.
      for (const { id } of due) dismissDelivered(id);
      setDelivered([...delivered, ...due]);
      return due;
    },

    emitResponse({ id, target }, action = "open") {
      dismissDelivered(id);
      const response = { id: `${id}:${action}`, action, target };
      if (responseListeners.size === 0) launchResponse = response;
      for (const listener of responseListeners) listener(response);
    },
  };
}
