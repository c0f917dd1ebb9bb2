import { Mutex } from "async-mutex";
import { useEffect, useRef, useState } from "react";

import { reconcileReminders } from "../../services/reminders/reconcileReminders";
import { useNow } from "../useNow";
import { useServices } from "../useServices";
import { useLibrary } from "../useSession";
import { useNotificationPermission } from "./useNotificationPermission";
import { useTasks } from "./useTasks";

/** Reconciles after each change to a task or the permission, and as time frees pending slots. */
export function useReminderScheduling(): void {
  const { pushGateway, errorReporter } = useServices();
  const { tasks: taskCollection } = useLibrary();
  const { data: tasks } = useTasks();
  const { permission } = useNotificationPermission();
  const currentMinute = useNow();
  const [mutex] = useState(() => new Mutex());
  const hasCompletedRun = useRef(false);

  useEffect(() => {
    if (!tasks) return;
    const controller = new AbortController();
    mutex
      .runExclusive(async () => {
        await reconcileReminders({
          pushGateway,
          taskCollection,
          tasks,
          now: Date.now(),
          // A force stop on Android cancels the app's alarms, which are still listed as pending.
          shouldReschedule: !hasCompletedRun.current,
          signal: controller.signal,
        });
        if (!controller.signal.aborted) hasCompletedRun.current = true;
      })
      .catch(errorReporter.reportError);
    return () => controller.abort();
  }, [tasks, permission, currentMinute, mutex, pushGateway, taskCollection, errorReporter]);
}
