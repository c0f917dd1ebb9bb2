import { onSchedule } from "firebase-functions/scheduler";

import type { FunctionServices } from "../services";

export function createReminderFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    dispatchReminders: onSchedule(
      {
        schedule: "every 5 minutes",
        memory: "512MiB",
        cpu: 1,
        timeoutSeconds: 280,
        maxInstances: 1,
        concurrency: 1,
        secrets: services.secretNames.mailer,
      },
      async () => {
        // Imported on first use, to keep date-fns out of every other function's cold start.
        const { dispatchReminders } = await import("./dispatchReminders");
        await dispatchReminders(services, Date.now());
      },
    ),
  };
}
