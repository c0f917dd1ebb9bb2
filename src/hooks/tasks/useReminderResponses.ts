import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import { getReminder } from "../../../domain/reminder";
import { SNOOZE_MINUTES, snoozeTask } from "../../services/tasks/taskActions";
import { useAppLockStore } from "../../stores/appLockStore";
import { resolveConfirmation, showToast } from "../../stores/feedbackStore";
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
  const tasksQuery = useTasks();
  const isReady = tasksQuery.isSuccess && !isLocked;

  const handleResponse = useEffectEvent(({ taskId, action }: ReminderResponse) => {
    const task = tasksQuery.data?.find(({ id }) => id === taskId);
    if (!task) {
      // It was deleted, or belongs to a user whose sign-in expired.
      showToast("That task isn't on your list.");
    } else if (action === "done") {
      setTaskDone(taskId, true);
    } else if (action === "snooze" && getReminder(task)) {
      snoozeTask(tasks, taskId).then(
        () => showToast(`We'll remind you again in ${SNOOZE_MINUTES} minutes`),
        (error: unknown) => showError(error, SAVE_FAILURE_MESSAGE),
      );
    } else {
      // An open dialog belongs to the screen that the editor is about to cover.
      resolveConfirmation(false);
      // A push keeps an editor that is already open, with its unsaved changes.
      navigation.dispatch(StackActions.push("TaskEditor", { taskId }));
    }
  });

  useEffect(() => {
    if (isReady) return pushGateway.subscribeToResponses((response) => handleResponse(response));
  }, [isReady, pushGateway]);
}
