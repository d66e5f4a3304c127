/** "undetermined" means that the system prompt can still be shown. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
