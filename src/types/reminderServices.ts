import type { ComponentType } from "react";

import type { Unsubscribe } from "./backend";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export type ReminderContent = { reminderId: string; title: string; body: string };

export type ReminderResponse = { taskId: string; action: "open" | "done" | "snooze" };

export interface PushGateway {
  /** Asks for permission if it has not been asked yet. Returns null when it is denied. */
  register(): Promise<string | null>;
  getPermission(): Promise<NotificationPermission>;
  /** Replaces a scheduled reminder that has the same `content.reminderId`. */
  schedule(taskId: string, fireAt: number, content: ReminderContent): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  /** Also removes reminders that were already delivered, and a response that is still unhandled. */
  cancelAll(): Promise<void>;
  listScheduled(): Promise<ReminderContent[]>;
  /** A response that arrived while nobody was subscribed, as on a cold start, is delivered first. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
  /** Resolves when the user returns. Null where exact delivery needs no separate permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export type DateTimeFieldProps = { value: number; onChange: (time: number) => void };

export type ReminderServices = {
  pushGateway: PushGateway;
  /** The system's date and time pickers. */
  DateTimeField: ComponentType<DateTimeFieldProps>;
};
