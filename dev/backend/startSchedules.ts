import { millisecondsInMinute } from "date-fns/constants";

import { resumeAccountPurges } from "../../functions/src/auth/purgeAccount";
import { purgeExpiredData } from "../../functions/src/deletion/purgeExpiredData";
import { dispatchReminders } from "../../functions/src/reminders/dispatchReminders";
import type { FunctionServices } from "../../functions/src/services";

/** The emulator never fires `onSchedule`, so this calls the scheduled handlers every minute. */
export function startSchedules(services: FunctionServices): void {
  setInterval(() => {
    Promise.all([
      dispatchReminders(services, Date.now()),
      purgeExpiredData(services),
      resumeAccountPurges(services),
    ]).catch(console.error);
  }, millisecondsInMinute);
}
