import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getReminder } from "../../../domain/reminder";
import { EmptyState } from "../../components/base/EmptyState";
import { LoadingState } from "../../components/base/LoadingState";
import { ReadFailureState } from "../../components/base/ReadFailureState";
import { ThemedText } from "../../components/base/ThemedText";
import { useTasks } from "../../hooks/tasks/useTasks";
import { useNow } from "../../hooks/useNow";
import { groupTasks } from "../../services/tasks/groupTasks";
import { spacing } from "../../theme/tokens";
import { ReminderNotice } from "./ReminderNotice";
import { TaskListItem } from "./TaskListItem";

type TaskListProps = { selectedTaskId?: string; onOpenTask: (taskId: string) => void };

export function TaskList({ selectedTaskId, onOpenTask }: TaskListProps): ReactNode {
  const { data: tasks, error, refetch } = useTasks();
  const now = useNow();
  const rows = useMemo(
    () => groupTasks(tasks ?? [], now).flatMap((group) => [group, ...group.tasks]),
    [tasks, now],
  );

  if (error) return <ReadFailureState error={error} onRetry={refetch} />;
  if (!tasks) return <LoadingState message="Opening your tasks" />;
  if (tasks.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="Nothing on your list"
        message="Add a task here, or select some words in a memory to make one."
      />
    );
  }

  const hasUpcomingReminder = tasks.some((task) => (getReminder(task)?.fireAt ?? 0) > now);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => ("tasks" in row ? row.name : row.id)}
      getItemType={(row) => ("tasks" in row ? "group" : "task")}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={hasUpcomingReminder ? <ReminderNotice /> : null}
      renderItem={({ item: row }) =>
        "tasks" in row ? (
          <ThemedText
            role="heading"
            variant="label"
            color={row.name === "Overdue" ? "gold" : "mutedText"}
            style={styles.groupTitle}
          >
            {`${row.name} · ${row.tasks.length}`}
          </ThemedText>
        ) : (
          <View style={styles.item}>
            <TaskListItem
              task={row}
              now={now}
              showsSource
              isSelected={row.id === selectedTaskId}
              onPress={() => onOpenTask(row.id)}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  groupTitle: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
