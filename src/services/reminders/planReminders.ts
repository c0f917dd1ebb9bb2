import { sortBy } from "es-toolkit";

import { formatDayAndTime } from "../../../domain/formatDate";
import { getReminder } from "../../../domain/reminder";
import type { Task } from "../../../domain/task";
import type { ReminderContent } from "../../types/reminderServices";

type PlannedReminder = { task: Task; fireAt: number; content: ReminderContent };

type ReminderPlan = {
  /** What the system should have pending, soonest first. */
  upcomingReminders: PlannedReminder[];
  /** Due already. Android can deliver an inexact alarm late, so these must not be cancelled. */
  dueReminderIds: Set<string>;
};

/** iOS drops pending notifications past this count. Later ones are added as earlier ones fire. */
const MAX_PENDING_REMINDER_COUNT = 64;

export function planReminders(tasks: Task[], now: number): ReminderPlan {
  const reminders = tasks.flatMap((task) => {
    const reminder = getReminder(task);
    return reminder ? { ...reminder, task } : [];
  });
  const futureReminders = sortBy(
    reminders.filter(({ fireAt }) => fireAt > now),
    ["fireAt"],
  );
  return {
    upcomingReminders: futureReminders
      .slice(0, MAX_PENDING_REMINDER_COUNT)
      .map(({ id, fireAt, task }) => ({
        task,
        fireAt,
        // "Today" and "Tomorrow" are relative to when the notification appears.
        content: {
          reminderId: id,
          title: task.title,
          body: formatDayAndTime(task.dueAt ?? fireAt, fireAt),
        },
      })),
    dueReminderIds: new Set(reminders.filter(({ fireAt }) => fireAt <= now).map(({ id }) => id)),
  };
}
