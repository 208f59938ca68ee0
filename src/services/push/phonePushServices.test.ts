import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPhonePushServices } from "./phonePushServices";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "android", data: "device-token" })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { pushService, notificationCenter } = createPhonePushServices();
const DATA = { inboxItemId: "item1", target: { name: "Doubt", params: { doubtId: "doubt1" } } };
const REMINDER = { id: "reminder1", title: "Torque", body: "Soon", data: DATA };

const buildNotification = (data) => ({ request: { content: { data } } });

function mockLaunchingTap() {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification(DATA),
  });
}

test("registering gives the phone's own token", async () => {
  expect(await pushService.register()).toBe("device-token");
});

test("the tap that launched the app is reported", () => {
  mockLaunchingTap();
  const handler = jest.fn();

  pushService.onOpen(handler);

  expect(handler).toHaveBeenCalledWith(DATA);
});

test("a reported tap is cleared, so that the next account does not open it", () => {
  mockLaunchingTap();

  pushService.onOpen(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ["a known target is reported", DATA, 1],
  ["an unknown target is ignored", { target: { name: "Admin", params: {} } }, 0],
])("a tap on a notification with %s", (_description, data, expectedCallCount) => {
  const handler = jest.fn();
  pushService.onOpen(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification: buildNotification(data) });

  expect(handler).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([true, false])("a foreground push follows the handler's isShown: %s", async (isShown) => {
  pushService.onReceive(() => ({ isShown }));
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification(DATA))).toMatchObject({
    shouldShowBanner: isShown,
  });
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: true }, "askable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("the status %j is %s", async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notificationCenter.getPermission()).toBe(expected);
});

test("only Android gets a channel with the permission request", async () => {
  await notificationCenter.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
});

test("a notification is scheduled for its instant under its id", async () => {
  const firesAt = new Date(Date.now() + 60_000);

  await notificationCenter.schedule({ ...REMINDER, firesAt });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: "reminder1",
    content: { title: "Torque", body: "Soon", data: DATA },
    trigger: { type: "date", date: firesAt },
  });
});

test("a notification for an instant that has passed is scheduled over a second ahead", async () => {
  const nowMs = Date.now();

  await notificationCenter.schedule({ ...REMINDER, firesAt: new Date(nowMs - 1) });

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date.getTime()).toBeGreaterThan(nowMs + 1000);
});

test.each([
  [33, false],
  [34, Platform.OS === "android"],
])("at API level %d, the exact alarm setting is offered: %s", (apiLevel, isOffered) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValueOnce(apiLevel);

  const { openExactAlarmSettings } = createPhonePushServices().notificationCenter;

  expect(openExactAlarmSettings !== undefined).toBe(isOffered);
});
