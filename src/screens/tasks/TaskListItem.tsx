import type { ReactNode } from "react";

import type { Task } from "../../../domain/task";
import { TaskRow } from "../../components/tasks/TaskRow";
import { useSetTaskDone } from "../../hooks/tasks/useTasks";
import { useMemorySummary } from "../../hooks/useMemoryQueries";

type TaskListItemProps = {
  task: Task;
  now: number;
  showsSource: boolean;
  isSelected?: boolean;
  onPress: () => void;
};

export function TaskListItem({ task, showsSource, ...rowProps }: TaskListItemProps): ReactNode {
  const { data: source } = useMemorySummary(showsSource ? task.memoryId : null);
  const setTaskDone = useSetTaskDone();
  return (
    <TaskRow
      {...rowProps}
      task={task}
      sourceTitle={source?.displayTitle}
      onToggle={() => setTaskDone(task.id, !task.done)}
    />
  );
}
