import { useNavigation } from "@react-navigation/native";

import { buildTaskValues, type TaskSource } from "../../services/tasks/taskForm";

/** Returns a function that opens the Task editor, prefilled from text of the `source` memory. */
export function useMakeTask(): (text: string, source: TaskSource | null) => void {
  const navigation = useNavigation();
  return (text, source) =>
    navigation.navigate("TaskEditor", { initialValues: buildTaskValues(text, source) });
}
