import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  NotificationPermission,
  PushGateway,
  ReminderResponse,
} from "../../types/reminderServices";

const CHANNEL_ID = "reminders";
const CATEGORY_ID = "task";
// Reminders are local notifications, so there is no push service to issue a token.
const LOCAL_DELIVERY_TOKEN = "local";
const EXACT_ALARM_API_LEVEL = 31;

export function createExpoPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === "android" && Platform.Version >= EXACT_ALARM_API_LEVEL;

  return {
    async register() {
      // Android 13 shows the permission prompt only once a channel exists.
      await declareChannelAndActions();
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return parsePermission(response) === "granted" ? LOCAL_DELIVERY_TOKEN : null;
    },

    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    async schedule(taskId, fireAt, { reminderId, title, body }) {
      await declareChannelAndActions();
      await Notifications.scheduleNotificationAsync({
        identifier: reminderId,
        content: { title, body, data: { taskId }, sound: true, categoryIdentifier: CATEGORY_ID },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        reminderId: identifier,
        title: content.title ?? "",
        body: content.body ?? "",
      }));
    },

    subscribeToResponses(listener) {
      function consumeResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { identifier, content } = response.notification.request;
        // Android leaves a notification in the tray after one of its action buttons is pressed.
        void Notifications.dismissNotificationAsync(identifier);
        const taskId = content.data?.taskId;
        if (typeof taskId === "string")
          listener({ taskId, action: parseAction(response.actionIdentifier) });
      }
      const missedResponse = Notifications.getLastNotificationResponse();
      if (missedResponse) consumeResponse(missedResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
      return () => subscription.remove();
    },

    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}

async function declareChannelAndActions(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Task reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // An action that does not open the app is lost when the app is not running.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: "done", buttonTitle: "Done", options },
    { identifier: "snooze", buttonTitle: "Snooze", options },
  ]);
}

function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  // On Android, `granted` can be true while the app's notifications are switched off.
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

function parseAction(actionIdentifier: string): ReminderResponse["action"] {
  return actionIdentifier === "done" || actionIdentifier === "snooze" ? actionIdentifier : "open";
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}
