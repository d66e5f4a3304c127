import { buildPlannedNotification } from "@dev/builders";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNativePushGateway } from "./native-push-gateway";

// jest-expo has no mock of the Android channel module, so the real package cannot be imported.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const LABELS = {
  channelName: "Erinnerungen",
  actionTitles: { called_today: "Angerufen", snooze_1_day: "Morgen", snooze_3_days: "In 3 Tagen" },
};

function buildDelivered(identifier, contactIds = ["anna"]) {
  const data = { target: { screen: "contact", contactId: contactIds[0] }, contactIds };
  return { date: 1_800_000_000_000, request: { identifier, content: { data } } };
}

function buildResponse(actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) {
  return { actionIdentifier, notification: buildDelivered("monday") };
}

function emitResponse(response) {
  native.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function getLastRequest() {
  return native.scheduleNotificationAsync.mock.lastCall[0];
}

let gateway: ReturnType<typeof createNativePushGateway>;

beforeEach(() => {
  for (const mock of Object.values(native).filter(jest.isMockFunction)) mock.mockReset();
  native.getPermissionsAsync.mockResolvedValue(GRANTED);
  gateway = createNativePushGateway();
});

afterEach(() => jest.useRealTimers());

describe("permission", () => {
  it.each([
    [GRANTED, "granted"],
    [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
    [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
  ])("maps %j to %s", async (nativePermission, expected) => {
    native.getPermissionsAsync.mockResolvedValue(nativePermission);
    expect(await gateway.getPermission()).toBe(expected);
  });

  it("treats a blocked channel as denied on Android", async () => {
    native.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await gateway.getPermission()).toBe(
      Platform.select({ android: "denied", ios: "granted" }),
    );
  });

  it("creates the Android channel before the prompt", async () => {
    const steps = [];
    native.setNotificationChannelAsync.mockImplementation(async () => steps.push("channel"));
    native.requestPermissionsAsync.mockImplementation(async () => steps.push("prompt"));
    await gateway.requestPermission();
    expect(steps).toEqual(Platform.select({ android: ["channel", "prompt"], ios: ["prompt"] }));
  });
});

describe("labels", () => {
  it("names the Android channel", async () => {
    await gateway.setLabels(LABELS);
    const names = native.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    expect(names).toEqual(Platform.select({ android: ["Erinnerungen"], ios: [] }));
  });

  it("registers call actions that open the app", async () => {
    await gateway.setLabels(LABELS);
    const options = { opensAppToForeground: true };
    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith("call", [
      { identifier: "called_today", buttonTitle: "Angerufen", options },
      { identifier: "snooze_1_day", buttonTitle: "Morgen", options },
      { identifier: "snooze_3_days", buttonTitle: "In 3 Tagen", options },
    ]);
  });
});

describe("scheduling", () => {
  it("reports the platform's capacity", () => {
    expect(gateway.capacity).toBe(Platform.select({ ios: 64, android: 450 }));
  });

  it("uses a calendar trigger on iOS and a date trigger on Android", async () => {
    const dueAt = new Date(2027, 4, 12, 9, 30).getTime();
    await gateway.schedule(buildPlannedNotification({ dueAt }));
    expect(getLastRequest().trigger).toEqual(
      Platform.select({
        ios: {
          type: "calendar",
          repeats: false,
          year: 2027,
          month: 5,
          day: 12,
          hour: 9,
          minute: 30,
        },
        android: { type: "date", date: dueAt, channelId: "reminders" },
      }),
    );
  });

  it.each([
    [true, "call"],
    [false, undefined],
  ])("maps hasCallActions %s to the category %s", async (hasCallActions, expected) => {
    await gateway.schedule(buildPlannedNotification({ hasCallActions }));
    expect(getLastRequest().content.categoryIdentifier).toBe(expected);
  });

  it("lists the content of only those requests that this process scheduled", async () => {
    const notification = buildPlannedNotification({ id: "current" });
    await gateway.schedule(notification);
    native.getAllScheduledNotificationsAsync.mockResolvedValue([
      getLastRequest(),
      { identifier: "earlier" },
    ]);
    expect(await gateway.listScheduled()).toEqual([
      { id: "current", notification },
      { id: "earlier", notification: null },
    ]);
  });

  it("cancels a request by id", async () => {
    await gateway.cancel("monday");
    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith("monday");
  });

  it("shows a test notification immediately", async () => {
    await gateway.showTestNotification({ title: "Test", body: "It works" });
    expect(getLastRequest()).toEqual({
      content: { title: "Test", body: "It works", sound: true },
      trigger: { channelId: "reminders" },
    });
  });

  it("shows notifications while the app is open", async () => {
    const [handler] = native.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe("delivered notifications", () => {
  it("dismisses only those about a deleted contact", async () => {
    native.getPresentedNotificationsAsync.mockResolvedValue([
      buildDelivered("monday", ["anna"]),
      buildDelivered("tuesday", ["anna", "deleted"]),
      { request: { identifier: "test", content: { data: null } } },
    ]);
    await gateway.dismissForDeletedContacts(new Set(["anna"]));
    expect(native.dismissNotificationAsync.mock.calls).toEqual([["tuesday"]]);
  });

  it("clears them together with the pending requests", async () => {
    await gateway.clearAll();
    expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe("responses", () => {
  const listener = jest.fn();
  beforeEach(() => listener.mockClear());

  it("reports a tap with the target that was scheduled", async () => {
    const target = {
      screen: "gift_ideas",
      contactId: "anna",
      occasionId: "anna",
      occurrenceDate: "2027-05-12",
    };
    await gateway.schedule(buildPlannedNotification({ target }));
    gateway.subscribeToResponses(listener);
    emitResponse({ ...buildResponse(), notification: { date: 1, request: getLastRequest() } });
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: "open", target }));
  });

  it("reports the action that launched the app", () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse("snooze_3_days"));
    gateway.subscribeToResponses(listener);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: "snooze_3_days" }));
  });

  it("reports a launch response once when it also arrives as an event", () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse("called_today"));
    gateway.subscribeToResponses(listener);
    emitResponse(buildResponse("called_today"));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("clears the launch response", () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse());
    gateway.subscribeToResponses(listener);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it("dismisses the notification whose action was pressed", () => {
    gateway.subscribeToResponses(listener);
    emitResponse(buildResponse("called_today"));
    expect(native.dismissNotificationAsync).toHaveBeenCalledWith("monday");
  });

  it("removes the native listener on unsubscribe", () => {
    const remove = jest.fn();
    native.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = gateway.subscribeToResponses(listener);
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });
});

describe("device token", () => {
  it("returns the token with its platform", async () => {
    native.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "abc" });
    expect(await gateway.getDeviceToken()).toEqual({ token: "abc", platform: Platform.OS });
  });

  it("returns null when the platform rejects", async () => {
    native.getDevicePushTokenAsync.mockRejectedValue(new Error("Firebase is not initialized"));
    expect(await gateway.getDeviceToken()).toBeNull();
  });

  it("returns null after the timeout", async () => {
    jest.useFakeTimers();
    native.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
    const token = gateway.getDeviceToken();
    jest.advanceTimersByTime(10_000);
    expect(await token).toBeNull();
  });

  it("registers a token through the uploader", async () => {
    const uploadToken = jest.fn();
    gateway.setTokenUploader(uploadToken);
    await gateway.register({ token: "abc", platform: "ios" });
    expect(uploadToken).toHaveBeenCalledWith({ token: "abc", platform: "ios" });
  });
});
