import { z } from "zod";

import { areaSchema } from "../../../domain/area";
import { formatCount } from "../../../domain/format";
import { MAX_TASK_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../../../domain/limits";
import { memoryTitleSchema, type Memory } from "../../../domain/memory";
import { computeFireTime } from "../../../domain/reminder";
import { reminderOffsetSchema, type Task } from "../../../domain/task";
import { truncateText } from "../../../domain/truncateText";
import { findDueDate } from "./findDueDate";

export const taskValuesSchema = z.object({
  title: memoryTitleSchema.min(1, "Give the task a title."),
  note: z
    .string()
    .trim()
    .max(
      MAX_TASK_NOTE_LENGTH,
      `A note can be up to ${formatCount(MAX_TASK_NOTE_LENGTH, "character")}.`,
    ),
  area: areaSchema,
  dueAt: z.number().nullable(),
  remindOffsetMin: reminderOffsetSchema.nullable(),
  memoryId: z.string().nullable(),
});

/** A task that is not done must not be saved with a reminder that can no longer fire. */
export const openTaskValuesSchema = taskValuesSchema.refine(
  ({ dueAt, remindOffsetMin }) =>
    dueAt === null ||
    remindOffsetMin === null ||
    computeFireTime(dueAt, remindOffsetMin) > Date.now(),
  {
    path: ["remindOffsetMin"],
    error: "That reminder time has passed. Choose a new time, or no reminder.",
  },
);

export type TaskValues = z.infer<typeof taskValuesSchema>;
export type TaskSource = Pick<Memory, "id" | "area" | "createdAt">;

export const EMPTY_TASK_VALUES: TaskValues = {
  title: "",
  note: "",
  area: "none",
  dueAt: null,
  remindOffsetMin: null,
  memoryId: null,
};

export function getTaskValues({
  title,
  note,
  area,
  dueAt,
  remindOffsetMin,
  memoryId,
}: Task): TaskValues {
  return { title, note: note ?? "", area, dueAt, remindOffsetMin, memoryId };
}

/** Text that does not fit in the title continues in the note. */
export function buildTaskValues(selectedText: string, source: TaskSource | null): TaskValues {
  const text = selectedText.replace(/\s+/g, " ").trim();
  const title = truncateText(text, MAX_TITLE_LENGTH);
  return {
    title,
    note: title === text ? "" : `…${text.slice(title.length - "…".length).trimStart()}`,
    area: source?.area ?? "none",
    dueAt: findDueDate(text, source?.createdAt ?? Date.now()),
    remindOffsetMin: null,
    memoryId: source?.id ?? null,
  };
}
