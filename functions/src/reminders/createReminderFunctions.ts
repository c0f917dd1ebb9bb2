import { onSchedule } from "firebase-functions/scheduler";

import type { FunctionServices } from "../services";
import { dispatchReminders } from "./dispatchReminders";

export function createReminderFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    dispatchReminders: onSchedule(
      {
        schedule: "every 5 minutes",
        memory: "512MiB",
        timeoutSeconds: 280,
        maxInstances: 1,
        concurrency: 1,
        secrets: services.secretNames.mailer,
      },
      () => dispatchReminders(services, Date.now()),
    ),
  };
}
