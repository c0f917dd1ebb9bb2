import { useReminderResponses } from "../../hooks/tasks/useReminderResponses";
import { useReminderScheduling } from "../../hooks/tasks/useReminderScheduling";

/** A component of its own, so that a change to any task renders nothing else again. */
export function TaskCoordinator(): null {
  useReminderScheduling();
  useReminderResponses();
  return null;
}
