import { addMinutes } from "date-fns";
import { pickBy } from "es-toolkit";

import type { Task } from "../../../domain/task";
import type { SyncedCollection } from "../../types/library";
import type { TaskValues } from "./taskForm";

export const SNOOZE_MINUTES = 10;

export function createTask(
  tasks: SyncedCollection<Task>,
  taskId: string,
  values: TaskValues,
): Promise<void> {
  return tasks.createRecord(taskId, {
    ...values,
    note: values.note || null,
    reminderId: null,
    snoozedUntil: null,
    done: false,
    doneAt: null,
  });
}

/** Writes only what the user changed, so that another device's edit to the other fields survives. */
export function editTask(
  tasks: SyncedCollection<Task>,
  taskId: string,
  baseValues: TaskValues,
  values: TaskValues,
): Promise<void> {
  const changedFields = pickBy(
    { ...values, note: values.note || null },
    (_, name) => values[name] !== baseValues[name],
  );
  const isRescheduled = "dueAt" in changedFields || "remindOffsetMin" in changedFields;
  return tasks.updateRecord(taskId, {
    ...changedFields,
    ...(isRescheduled && { snoozedUntil: null }),
  });
}

export function setTaskDone(
  tasks: SyncedCollection<Task>,
  taskId: string,
  done: boolean,
): Promise<void> {
  return tasks.updateRecord(taskId, { done, doneAt: done ? Date.now() : null });
}

export function snoozeTask(tasks: SyncedCollection<Task>, taskId: string): Promise<void> {
  return tasks.updateRecord(taskId, {
    snoozedUntil: addMinutes(Date.now(), SNOOZE_MINUTES).getTime(),
  });
}
