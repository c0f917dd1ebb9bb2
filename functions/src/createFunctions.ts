import { createAskFunctions } from "./ask/createAskFunctions";
import { createAuthFunctions } from "./auth/createAuthFunctions";
import { createDeletionFunctions } from "./deletion/createDeletionFunctions";
import { createMediaFunctions } from "./media/createMediaFunctions";
import { createProcessingFunctions } from "./processing/createProcessingFunctions";
import { createReminderFunctions } from "./reminders/createReminderFunctions";
import type { FunctionServices } from "./services";

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    ...createAskFunctions(services),
    ...createAuthFunctions(services),
    ...createDeletionFunctions(services),
    ...createMediaFunctions(services),
    ...createProcessingFunctions(services),
    ...createReminderFunctions(services),
  };
}
