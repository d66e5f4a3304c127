import type { Notification } from "expo-notifications";
import { z } from "zod";
import type { PlannedNotification } from "@/logic/notification-plan";

/** The `data` of a notification request. */
export type NotificationData = Pick<PlannedNotification, "target" | "contactIds">;

const dataSchema = z.object({
  target: z.discriminatedUnion("screen", [
    z.object({ screen: z.literal("today") }),
    z.object({ screen: z.literal("contact"), contactId: z.string() }),
    z.object({
      screen: z.literal("gift_ideas"),
      contactId: z.string(),
      occasionId: z.string(),
      occurrenceDate: z.string(),
    }),
  ]),
  contactIds: z.array(z.string()),
});

/** A test notification has no data, and one scheduled by another app version may differ. */
export function parseNotificationData(notification: Notification): NotificationData {
  const { data } = dataSchema.safeParse(notification.request.content.data);
  return data ?? { target: { screen: "today" }, contactIds: [] };
}
