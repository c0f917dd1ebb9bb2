import type { ReminderServices } from "../../../src/types/reminderServices";

export function createPreviewReminderServices(): ReminderServices {
  return {};
}
