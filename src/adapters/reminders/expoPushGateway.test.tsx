import { startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createExpoPushGateway } from "./expoPushGateway";

jest.mock("expo-application", () => ({ applicationId: "app.tuckaway.mobile" }));
jest.mock("expo-intent-launcher", () => ({
  ...jest.requireActual("expo-intent-launcher"),
  startActivityAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === "android";
const CONTENT = { reminderId: "task-1_5000", title: "Call the plumber", body: "Today, 9:00 am" };

beforeEach(() => jest.clearAllMocks());

it("schedules a date trigger under the reminder's id", async () => {
  await createExpoPushGateway().schedule("task-1", 5000, CONTENT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "task-1_5000",
    content: expect.objectContaining({
      title: "Call the plumber",
      data: { taskId: "task-1" },
      categoryIdentifier: "task",
    }),
    trigger: { type: "date", date: 5000, channelId: "reminders" },
  });
});

it("offers Done and Snooze on the notification", async () => {
  await createExpoPushGateway().schedule("task-1", 5000, CONTENT);

  expect(Notifications.setNotificationCategoryAsync.mock.calls).toMatchObject([
    ["task", [{ buttonTitle: "Done" }, { buttonTitle: "Snooze" }]],
  ]);
});

it("creates a channel before the permission prompt, on Android only", async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: "granted", granted: true };
  });

  await createExpoPushGateway().register();

  expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
});

it("returns no token when the permission is denied", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

  expect(await createExpoPushGateway().register()).toBeNull();
});

it("treats switched-off notifications as denied, although the permission is granted", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: true,
    canAskAgain: true,
  });

  expect(await createExpoPushGateway().getPermission()).toBe("denied");
});

it("shows a reminder that fires while the app is open", async () => {
  createExpoPushGateway();

  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it("cancels one reminder by its id", async () => {
  await createExpoPushGateway().cancel("task-1_5000");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("task-1_5000");
});

it("removes pending and delivered reminders and an unhandled response on cancelAll", async () => {
  await createExpoPushGateway().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  ["expo.modules.notifications.actions.DEFAULT", "open"],
  ["done", "done"],
  ["snooze", "snooze"],
])("consumes the response %s that started the app", (actionIdentifier, action) => {
  const request = { identifier: "task-1_5000", content: { data: { taskId: "task-1" } } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier,
    notification: { request },
  });
  const listener = jest.fn();

  createExpoPushGateway().subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ taskId: "task-1", action }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("opens the exact-alarm setting on Android 14, and has none on iOS", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);

  await createExpoPushGateway().openExactAlarmSettings?.();

  const androidCall = [
    "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    { data: "package:app.tuckaway.mobile" },
  ];
  expect(startActivityAsync.mock.calls).toEqual(isAndroid ? [androidCall] : []);
});
