import type { ReminderServices } from "../../types/reminderServices";

export function createReminderServices(): ReminderServices {
  return {};
}
