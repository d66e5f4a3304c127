import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PlannedNotification } from "@/logic/notification-plan";
import { type NotificationData, parseNotificationData } from "./notification-data";
import {
  CALL_ACTIONS,
  type DeviceToken,
  type NotificationLabels,
  type NotificationPermission,
  type NotificationResponse,
  type NotificationText,
  type PushGateway,
  type TokenUploader,
} from "./push-gateway";

// iOS silently drops requests beyond 64; Android throws at 500 alarms.
const IOS_CAPACITY = 64;
const ANDROID_CAPACITY = 450;
const CHANNEL_ID = "reminders";
const UNLOCALISED_CHANNEL_NAME = "Dearday";
const CALL_CATEGORY_ID = "call";
const DEVICE_TOKEN_TIMEOUT_MS = 10_000;

async function getChannel(): Promise<Notifications.NotificationChannel | null> {
  return Platform.OS === "android" ? Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
}

/** Creates or renames the channel. Android keeps the importance that the user has chosen. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  // Android 13 reports the status "denied" before the first prompt, and `granted: true` together
  // with that status when notifications are switched off for the app.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== "granted") return canAskAgain && !granted ? "undetermined" : "denied";
  const isChannelBlocked =
    (await getChannel())?.importance === Notifications.AndroidImportance.NONE;
  return isChannelBlocked ? "denied" : "granted";
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android shows the prompt only once a channel exists.
  if (!(await getChannel())) await saveChannel(UNLOCALISED_CHANNEL_NAME);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function setLabels({ channelName, actionTitles }: NotificationLabels): Promise<void> {
  await saveChannel(channelName);
  const actions = CALL_ACTIONS.map((action) => ({
    identifier: action,
    buttonTitle: actionTitles[action],
    // Otherwise no listener receives the action while the app is closed.
    options: { opensAppToForeground: true },
  }));
  await Notifications.setNotificationCategoryAsync(CALL_CATEGORY_ID, actions);
}

async function getDeviceToken(): Promise<DeviceToken | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // iOS never answers while it cannot reach Apple's push service.
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), DEVICE_TOKEN_TIMEOUT_MS);
  });
  try {
    const token = await Promise.race([Notifications.getDevicePushTokenAsync(), timeout]);
    return token && { token: token.data, platform: Platform.OS === "ios" ? "ios" : "android" };
  } catch {
    // Android rejects in a build without Firebase.
    return null;
  } finally {
    clearTimeout(timer);
  }
}

function createTrigger(dueAt: number): Notifications.NotificationTriggerInput {
  const { DATE, CALENDAR } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === "android") return { type: DATE, date: dueAt, channelId: CHANNEL_ID };
  // On iOS a DATE trigger becomes a countdown. A CALENDAR trigger without a zone keeps the local
  // time when the user travels.
  const date = new Date(dueAt);
  return {
    type: CALENDAR,
    repeats: false,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

function createRequest(notification: PlannedNotification): Notifications.NotificationRequestInput {
  const { id, title, body, target, contactIds, hasCallActions, dueAt } = notification;
  const data: NotificationData = { target, contactIds };
  const category = hasCallActions ? { categoryIdentifier: CALL_CATEGORY_ID } : {};
  return {
    identifier: id,
    content: { title, body, data, sound: true, ...category },
    trigger: createTrigger(dueAt),
  };
}

async function showTestNotification({ title, body }: NotificationText): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    // A trigger that names only a channel is immediate on both platforms.
    trigger: { channelId: CHANNEL_ID },
  });
}

async function dismissForDeletedContacts(existingContactIds: ReadonlySet<string>): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const { contactIds } = parseNotificationData(notification);
    if (contactIds.some((id) => !existingContactIds.has(id))) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

function parseResponse({
  notification,
  actionIdentifier,
}: Notifications.NotificationResponse): NotificationResponse {
  const action = CALL_ACTIONS.find((callAction) => callAction === actionIdentifier) ?? "open";
  return {
    id: `${notification.request.identifier}:${notification.date}:${action}`,
    action,
    target: parseNotificationData(notification).target,
  };
}

export function createNativePushGateway(): PushGateway {
  const notificationsById = new Map<string, PlannedNotification>();
  const reportedResponseIds = new Set<string>();
  let uploadToken: TokenUploader | null = null;

  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    capacity: Platform.OS === "ios" ? IOS_CAPACITY : ANDROID_CAPACITY,
    getPermission,
    requestPermission,
    setLabels,
    getDeviceToken,
    showTestNotification,
    dismissForDeletedContacts,

    setTokenUploader(uploader) {
      uploadToken = uploader;
    },

    async register(token) {
      if (uploadToken === null) throw new Error("register was called before setTokenUploader");
      await uploadToken(token);
    },

    async schedule(notification) {
      await Notifications.scheduleNotificationAsync(createRequest(notification));
      notificationsById.set(notification.id, notification);
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      notificationsById.delete(id);
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => ({
        id: identifier,
        notification: notificationsById.get(identifier) ?? null,
      }));
    },

    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      notificationsById.clear();
    },

    subscribeToResponses(listener) {
      function reportResponse(nativeResponse: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const response = parseResponse(nativeResponse);
        // On a cold start the same response can arrive both as the last response and as an event.
        if (reportedResponseIds.has(response.id)) return;
        reportedResponseIds.add(response.id);
        // Android leaves a notification in the tray after one of its buttons is pressed.
        void Notifications.dismissNotificationAsync(nativeResponse.notification.request.identifier);
        listener(response);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
