import { Mutex } from "async-mutex";
import { useEffect, useState } from "react";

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

  useEffect(() => {
    if (!tasks) return;
    const controller = new AbortController();
    mutex
      .runExclusive(() =>
        reconcileReminders({
          pushGateway,
          taskCollection,
          tasks,
          now: Date.now(),
          signal: controller.signal,
        }),
      )
      .catch(errorReporter.reportError);
    return () => controller.abort();
  }, [tasks, permission, currentMinute, mutex, pushGateway, taskCollection, errorReporter]);
}
