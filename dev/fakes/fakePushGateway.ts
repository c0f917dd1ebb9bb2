import type {
  NotificationPermission,
  PushGateway,
  ReminderContent,
  ReminderResponse,
} from "../../src/types/reminderServices";

export type ScheduledReminder = ReminderContent & { taskId: string; fireAt: number };

export type FakePushGateway = PushGateway & {
  calls: { method: "schedule" | "cancel"; reminderId: string }[];
  /** `register` grants an undetermined permission. */
  setPermission(permission: NotificationPermission): void;
  getScheduledReminders(): ScheduledReminder[];
  /** Removes and returns the reminders that are due at `now`. */
  fireDueReminders(now: number): ScheduledReminder[];
  /** Acts as the user tapping a notification or one of its buttons. */
  sendResponse(response: ReminderResponse): void;
};

export function createFakePushGateway(): FakePushGateway {
  const reminders = new Map<string, ScheduledReminder>();
  const calls: FakePushGateway["calls"] = [];
  let permission: NotificationPermission = "undetermined";
  let responseListener: ((response: ReminderResponse) => void) | null = null;
  let missedResponse: ReminderResponse | null = null;

  function sendResponse(response: ReminderResponse): void {
    missedResponse = responseListener ? null : response;
    responseListener?.(response);
  }

  return {
    calls,
    sendResponse,
    openExactAlarmSettings: null,
    setPermission(newPermission) {
      permission = newPermission;
    },
    getScheduledReminders: () => [...reminders.values()],
    fireDueReminders(now) {
      const dueReminders = [...reminders.values()].filter(({ fireAt }) => fireAt <= now);
      for (const { reminderId } of dueReminders) reminders.delete(reminderId);
      return dueReminders;
    },
    async register() {
      if (permission === "undetermined") permission = "granted";
      return permission === "granted" ? "fake-token" : null;
    },
    getPermission: async () => permission,
    async schedule(taskId, fireAt, content) {
      calls.push({ method: "schedule", reminderId: content.reminderId });
      reminders.set(content.reminderId, { ...content, taskId, fireAt });
    },
    async cancel(reminderId) {
      calls.push({ method: "cancel", reminderId });
      reminders.delete(reminderId);
    },
    async cancelAll() {
      reminders.clear();
      missedResponse = null;
    },
    listScheduled: async () => [...reminders.values()],
    subscribeToResponses(listener) {
      responseListener = listener;
      if (missedResponse) sendResponse(missedResponse);
      return () => {
        responseListener = null;
      };
    },
  };
}
