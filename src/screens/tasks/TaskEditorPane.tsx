import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Task } from "../../../domain/task";
import { ActionButton } from "../../components/base/ActionButton";
import { EditorLayout } from "../../components/base/EditorLayout";
import { EmptyState } from "../../components/base/EmptyState";
import { FormAreaPicker } from "../../components/base/FormAreaPicker";
import { FormTextField } from "../../components/base/FormTextField";
import { SourceLink } from "../../components/tasks/SourceLink";
import { useTaskEditor } from "../../hooks/tasks/useTaskEditor";
import { useSetTaskDone, useTasks } from "../../hooks/tasks/useTasks";
import { useMemorySummary } from "../../hooks/useMemoryQueries";
import { EMPTY_TASK_VALUES, getTaskValues, type TaskValues } from "../../services/tasks/taskForm";
import { spacing } from "../../theme/tokens";
import { PendingContent } from "../PendingContent";
import { TaskScheduleFields } from "./TaskScheduleFields";

/** The task to edit, or the values that a new task starts with. */
export type TaskTarget = { taskId?: string; initialValues?: TaskValues };

type TaskEditorPaneProps = {
  target: TaskTarget;
  isSidePane?: boolean;
  /** The user is leaving without saving. */
  onBack: () => void;
  /** The task was saved or deleted. */
  onClose: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
};

export function TaskEditorPane(props: TaskEditorPaneProps): ReactNode {
  const { target, isSidePane, onBack } = props;
  const tasksQuery = useTasks();
  const task = tasksQuery.data?.find(({ id }) => id === target.taskId);
  // The values are fixed once read, so that a change on another device cannot reset the form.
  const [initialValues, setInitialValues] = useState(
    target.taskId ? null : (target.initialValues ?? EMPTY_TASK_VALUES),
  );
  if (!initialValues && task) setInitialValues(getTaskValues(task));

  if (initialValues) return <TaskEditor {...props} task={task} initialValues={initialValues} />;
  return (
    <PendingContent query={tasksQuery} isSidePane={isSidePane} onBack={onBack}>
      <EmptyState
        icon="trash-outline"
        title="This task was deleted"
        message="There's nothing more to do for it."
      />
    </PendingContent>
  );
}

type TaskEditorProps = TaskEditorPaneProps & { task: Task | undefined; initialValues: TaskValues };

function TaskEditor({
  task,
  initialValues,
  isSidePane,
  onBack,
  onClose,
  onDirtyChange,
}: TaskEditorProps): ReactNode {
  const navigation = useNavigation();
  const { form, controls, deleteTask } = useTaskEditor({ task, initialValues, onClose });
  const { data: source } = useMemorySummary(initialValues.memoryId);
  const setTaskDone = useSetTaskDone();
  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  return (
    <EditorLayout
      title={task ? "Edit task" : "New task"}
      {...controls}
      isSidePane={isSidePane}
      onBack={onBack}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={initialValues.title === ""}
        multiline
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      {source && (
        <SourceLink
          summary={source}
          onPress={() => navigation.navigate("MemoryDetail", { memoryId: source.id })}
        />
      )}
      <TaskScheduleFields control={form.control} />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
        scrollEnabled={false}
        style={styles.note}
      />
      <FormAreaPicker control={form.control} name="area" />
      {task && (
        <View style={styles.actions}>
          <ActionButton
            variant="secondary"
            icon={task.done ? "arrow-undo-outline" : "checkmark"}
            label={task.done ? "Mark as not done" : "Mark as done"}
            onPress={() => setTaskDone(task.id, !task.done)}
          />
          <ActionButton
            variant="danger"
            icon="trash-outline"
            label="Delete this task"
            onPress={() => void deleteTask(task.id)}
          />
        </View>
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
