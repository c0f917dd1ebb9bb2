import type { Task } from "../../domain/task";

export const TASK_FIELDS = {
  memoryId: null,
  title: "Call the plumber",
  note: null,
  area: "none",
  dueAt: null,
  remindOffsetMin: null,
  reminderId: null,
  snoozedUntil: null,
  done: false,
  doneAt: null,
} as const;

/** Returns an open task without a date, with `fields` in place of the defaults. */
export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: "task-1",
    userId: "user-1",
    createdAt: 0,
    updatedAt: 0,
    deletedAt: null,
    ...TASK_FIELDS,
    ...fields,
  };
}
