import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import { SNOOZE_MINUTES, snoozeTask } from "../../services/tasks/taskActions";
import { useAppLockStore } from "../../stores/appLockStore";
import { showToast } from "../../stores/feedbackStore";
import type { ReminderResponse } from "../../types/reminderServices";
import { useServices } from "../useServices";
import { useLibrary } from "../useSession";
import { useShowError } from "../useShowError";
import { useSetTaskDone, useTasks } from "./useTasks";

/** Acts on a tapped notification. The gateway holds the tap until the app is loaded and unlocked. */
export function useReminderResponses(): void {
  const navigation = useNavigation();
  const { pushGateway } = useServices();
  const { tasks } = useLibrary();
  const setTaskDone = useSetTaskDone();
  const showError = useShowError();
  const isLocked = useAppLockStore((state) => state.isLocked);
  const isReady = useTasks().isSuccess && !isLocked;

  const handleResponse = useEffectEvent(({ taskId, action }: ReminderResponse) => {
    switch (action) {
      case "open":
        // A push keeps an editor that is already open, with its unsaved changes.
        return navigation.dispatch(StackActions.push("TaskEditor", { taskId }));
      case "done":
        return setTaskDone(taskId, true);
      case "snooze":
        snoozeTask(tasks, taskId).then(
          () => showToast(`We'll remind you again in ${SNOOZE_MINUTES} minutes`),
          (error: unknown) => showError(error, SAVE_FAILURE_MESSAGE),
        );
    }
  });

  useEffect(() => {
    if (isReady) return pushGateway.subscribeToResponses((response) => handleResponse(response));
  }, [isReady, pushGateway]);
}
