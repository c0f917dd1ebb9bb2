import { z } from "zod";

import { areaSchema } from "./area";
import { idSchema, recordSchema, timestampSchema } from "./record";

export const REMINDER_OFFSETS_MIN = [0, 10, 60, 1440] as const;

export const reminderOffsetSchema = z.literal(REMINDER_OFFSETS_MIN);

/** The owner can edit every field below, and each merges independently of the others. */
export const taskSchema = recordSchema.extend({
  memoryId: idSchema.nullable(),
  title: z.string(),
  note: z.string().nullable(),
  area: areaSchema,
  dueAt: timestampSchema.nullable(),
  remindOffsetMin: reminderOffsetSchema.nullable(),
  /** Id of the latest reminder that any device scheduled for this task. */
  reminderId: z.string().nullable(),
  /** Set by a notification's Snooze action; replaces the fire time without moving `dueAt`. */
  snoozedUntil: timestampSchema.nullable(),
  done: z.boolean(),
  doneAt: timestampSchema.nullable(),
});

export type ReminderOffset = z.infer<typeof reminderOffsetSchema>;
export type Task = z.infer<typeof taskSchema>;
