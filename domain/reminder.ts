import { subMinutes } from "date-fns";

import type { Task } from "./task";

export type Reminder = {
  /** Changes with the fire time, so a stored id shows whether it is still the current reminder. */
  id: string;
  fireAt: number;
};

export function computeFireTime(dueAt: number, remindOffsetMin: number): number {
  return subMinutes(dueAt, remindOffsetMin).getTime();
}

/** The reminder that a task calls for, which may be in the past; null if it calls for none. */
export function getReminder(task: Task): Reminder | null {
  if (task.done || task.dueAt === null || task.remindOffsetMin === null) return null;
  const fireAt = Math.max(
    computeFireTime(task.dueAt, task.remindOffsetMin),
    task.snoozedUntil ?? 0,
  );
  return { id: `${task.id}_${fireAt}`, fireAt };
}
