import type { ReminderOffset } from "../../../domain/task";

export const REMINDER_OFFSET_LABELS: Record<ReminderOffset, string> = {
  0: "At the time",
  10: "10 min before",
  60: "1 hour before",
  1440: "1 day before",
};
