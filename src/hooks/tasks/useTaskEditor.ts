import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import type { Task } from "../../../domain/task";
import { createTask, editTask } from "../../services/tasks/taskActions";
import {
  openTaskValuesSchema,
  taskValuesSchema,
  type TaskValues,
} from "../../services/tasks/taskForm";
import { requestConfirmation, showToast } from "../../stores/feedbackStore";
import { useEditorSubmit, type EditorControls } from "../useEditorSubmit";
import { useServices } from "../useServices";
import { useLibrary } from "../useSession";
import { useShowError } from "../useShowError";
import { useNotificationPermission } from "./useNotificationPermission";

type TaskEditorOptions = {
  /** Undefined for a new task, and for one that another device deleted during the edit. */
  task: Task | undefined;
  initialValues: TaskValues;
  onClose: () => void;
};

type TaskEditorState = {
  form: UseFormReturn<TaskValues>;
  controls: EditorControls;
  deleteTask: (taskId: string) => Promise<void>;
};

export function useTaskEditor({
  task,
  initialValues,
  onClose,
}: TaskEditorOptions): TaskEditorState {
  const { openAppSettings, errorReporter } = useServices();
  const { tasks } = useLibrary();
  const { requestPermission } = useNotificationPermission();
  const showError = useShowError();
  const [newTaskId] = useState(() => randomUUID());
  const form = useForm<TaskValues>({
    defaultValues: initialValues,
    resolver: zodResolver(task?.done ? taskValuesSchema : openTaskValuesSchema),
  });

  /** Returns true if the task has a reminder that this device is not allowed to show. */
  async function saveTask(values: TaskValues): Promise<boolean> {
    await (task
      ? editTask(tasks, task.id, initialValues, values)
      : createTask(tasks, newTaskId, values));
    if (values.remindOffsetMin === null || task?.done) return false;
    return !(await requestPermission().catch(errorReporter.reportError));
  }

  const { allowExit, ...controls } = useEditorSubmit({
    form,
    saveValues: saveTask,
    onSaved(areRemindersOff) {
      onClose();
      if (areRemindersOff)
        showToast("Task saved, but reminders are off.", {
          label: "Open settings",
          onPress: () => void openAppSettings(),
        });
      else showToast("Task saved");
    },
  });

  async function deleteTask(taskId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this task?",
      message: "It will be removed from all your devices, along with its reminder.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await tasks.deleteRecord(taskId);
      allowExit();
      onClose();
    } catch (error) {
      showError(error, SAVE_FAILURE_MESSAGE);
    }
  }

  return { form, controls, deleteTask };
}
