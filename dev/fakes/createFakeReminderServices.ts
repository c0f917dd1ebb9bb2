import type { ReminderServices } from "../../src/types/reminderServices";

export function createFakeReminderServices(): ReminderServices {
  return {};
}
