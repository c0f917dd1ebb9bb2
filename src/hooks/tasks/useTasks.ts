import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { selectionAsync } from "expo-haptics";

import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import type { Task } from "../../../domain/task";
import { TASKS_QUERY_KEY } from "../../services/queryClient";
import { setTaskDone } from "../../services/tasks/taskActions";
import { showToast } from "../../stores/feedbackStore";
import { useLibrary } from "../useSession";
import { useShowError } from "../useShowError";

export function useTasks(): UseQueryResult<Task[]> {
  const { tasks } = useLibrary();
  // `mirrorCollection` already keeps the identity of unchanged tasks.
  return useQuery({
    queryKey: TASKS_QUERY_KEY,
    queryFn: () => tasks.listRecords(),
    structuralSharing: false,
  });
}

/** Returns a function that marks a task done or not done, and offers Undo. */
export function useSetTaskDone(): (taskId: string, done: boolean) => void {
  const { tasks } = useLibrary();
  const showError = useShowError();
  const showSaveError = (error: unknown): void => showError(error, SAVE_FAILURE_MESSAGE);
  return (taskId, done) => {
    const undoAction = {
      label: "Undo",
      onPress: () => void setTaskDone(tasks, taskId, !done).catch(showSaveError),
    };
    void selectionAsync();
    setTaskDone(tasks, taskId, done).then(
      () => showToast(done ? "Nicely done" : "Back on your list", undoAction),
      showSaveError,
    );
  };
}
