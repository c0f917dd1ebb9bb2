import { onSchedule } from "firebase-functions/scheduler";

import type { FunctionServices } from "../services";
import { purgeExpiredData } from "./purgeExpiredData";

export function createDeletionFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    purgeExpiredData: onSchedule(
      {
        // An item that fails gets 95 further attempts within the 24 hours promised to users.
        schedule: "every 15 minutes",
        secrets: services.secretNames.objectStore,
        memory: "512MiB",
        cpu: 1,
        concurrency: 1,
        maxInstances: 1,
        timeoutSeconds: 540,
      },
      () => purgeExpiredData(services),
    ),
  };
}
