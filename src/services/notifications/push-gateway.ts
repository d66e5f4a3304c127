import type { NotificationTarget, PlannedNotification } from "@/logic/notification-plan";
import type { components } from "@/services/api/schema.gen";

/** "undetermined" means that the system prompt can still be shown. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export type DeviceToken = components["schemas"]["DeviceToken"];
export type TokenUploader = (token: DeviceToken) => Promise<void>;
export type NotificationText = Pick<PlannedNotification, "title" | "body">;

/** The buttons of a notification with `hasCallActions`, in display order. */
export const CALL_ACTIONS = ["called_today", "snooze_1_day", "snooze_3_days"] as const;

export type CallAction = (typeof CALL_ACTIONS)[number];

export interface NotificationLabels {
  /** Shown in Android's notification settings. */
  channelName: string;
  actionTitles: Record<CallAction, string>;
}

export interface NotificationResponse {
  /** Equal when the system reports the same response again, as Android can after a restart. */
  id: string;
  action: "open" | CallAction;
  target: NotificationTarget;
}

export interface ScheduledRequest {
  id: string;
  /**
   * Null when an earlier process scheduled the request. Schedule such a request again: after a
   * force-stop, Android still lists alarms that it has cancelled.
   */
  notification: PlannedNotification | null;
}

export interface PushGateway {
  /** The number of pending requests that the platform keeps. */
  readonly capacity: number;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Call before the first `schedule`, and again when the language changes. */
  setLabels(labels: NotificationLabels): Promise<void>;

  /** Null when the platform has no token or does not answer in time. Reminders need none. */
  getDeviceToken(): Promise<DeviceToken | null>;
  /** Sets the API call behind `register`. The gateway is created before any session exists. */
  setTokenUploader(uploadToken: TokenUploader): void;
  /** Sends `token` to the server through the uploader. */
  register(token: DeviceToken): Promise<void>;

  /** Replaces a pending request with the same `id`. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<ScheduledRequest[]>;
  showTestNotification(text: NotificationText): Promise<void>;
  /** Removes the delivered notifications that are about any contact outside `existingContactIds`. */
  dismissForDeletedContacts(existingContactIds: ReadonlySet<string>): Promise<void>;
  /** Cancels every pending request and removes every delivered notification. */
  clearAll(): Promise<void>;

  /**
   * Reports each tap and action once, starting with the one that launched the app, so subscribe
   * when navigation is ready. Returns the function that unsubscribes.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
