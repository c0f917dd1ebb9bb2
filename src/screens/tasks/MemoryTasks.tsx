import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/base/ActionButton";
import { ThemedText } from "../../components/base/ThemedText";
import { SuggestionRow } from "../../components/tasks/SuggestionRow";
import { useMakeTask } from "../../hooks/tasks/useMakeTask";
import { useTasks } from "../../hooks/tasks/useTasks";
import { useTaskSuggestions } from "../../hooks/tasks/useTaskSuggestions";
import { useNow } from "../../hooks/useNow";
import { spacing } from "../../theme/tokens";
import type { MemoryContent } from "../../types/memoryIndex";
import { TaskListItem } from "./TaskListItem";

/** The suggestions and linked tasks under a memory's text. */
export function MemoryTasks({ content }: { content: MemoryContent }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const makeTask = useMakeTask();
  const linkedTasks =
    useTasks().data?.filter(({ memoryId }) => memoryId === content.memory.id) ?? [];
  const { suggestions, dismissSuggestion } = useTaskSuggestions(content, linkedTasks);
  return (
    <>
      {suggestions.length > 0 && (
        <View style={styles.group}>
          <ThemedText role="heading" variant="label" color="gold">
            Suggested tasks
          </ThemedText>
          {suggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion.title}
              title={suggestion.title}
              onPress={() => navigation.navigate("TaskEditor", { initialValues: suggestion })}
              onDismiss={() => dismissSuggestion(suggestion)}
            />
          ))}
        </View>
      )}
      <View style={styles.group}>
        <ThemedText role="heading" variant="label" color="gold">
          Tasks
        </ThemedText>
        {linkedTasks.map((task) => (
          <TaskListItem
            key={task.id}
            task={task}
            now={now}
            showsSource={false}
            onPress={() => navigation.navigate("TaskEditor", { taskId: task.id })}
          />
        ))}
        {linkedTasks.length === 0 && content.memoryText.text !== "" && (
          <ThemedText variant="secondary" color="mutedText">
            Select any words above to turn them into a task.
          </ThemedText>
        )}
        <ActionButton
          variant="secondary"
          icon="add"
          label="Add a task"
          onPress={() => makeTask("", content.memory)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
