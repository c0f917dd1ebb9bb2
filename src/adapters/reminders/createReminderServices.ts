import type { ReminderServices } from "../../types/reminderServices";
import { DateTimeField } from "./DateTimeField";
import { createExpoPushGateway } from "./expoPushGateway";

export function createReminderServices(): ReminderServices {
  return { pushGateway: createExpoPushGateway(), DateTimeField };
}
