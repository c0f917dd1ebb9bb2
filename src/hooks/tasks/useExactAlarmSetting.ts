import { z } from "zod";

import { planReminders } from "../../services/reminders/planReminders";
import { runWithoutAppLock } from "../../stores/appLockStore";
import { useServices } from "../useServices";
import { useLibrary } from "../useSession";
import { useShowError } from "../useShowError";
import { useStoredValue } from "../useStoredValue";

type ExactAlarmSetting = {
  /** expo-notifications cannot read the permission, so the app only knows whether it was offered. */
  isUnvisited: boolean;
  openSetting: () => void;
};

/** Null on a system that has no exact-alarm permission. */
export function useExactAlarmSetting(): ExactAlarmSetting | null {
  const { pushGateway } = useServices();
  const { tasks } = useLibrary();
  const showError = useShowError();
  const [isVisited, setIsVisited] = useStoredValue("exact-alarm-setting-visited", z.boolean());

  async function openSetting(openSystemScreen: () => Promise<void>): Promise<void> {
    await runWithoutAppLock(openSystemScreen);
    setIsVisited(true);
    // An alarm keeps the precision that it was scheduled with.
    const { upcomingReminders } = planReminders(await tasks.listRecords(), Date.now());
    for (const { task, fireAt, content } of upcomingReminders)
      await pushGateway.schedule(task.id, fireAt, content);
  }

  const { openExactAlarmSettings } = pushGateway;
  if (!openExactAlarmSettings) return null;
  return {
    isUnvisited: isVisited === null,
    openSetting: () =>
      void openSetting(openExactAlarmSettings).catch((error: unknown) =>
        showError(error, "Look for “Alarms & reminders” in your phone's settings."),
      ),
  };
}
