import type { ReactNode } from "react";

import type { TaskTarget } from "../screens/tasks/TaskEditorPane";
import { TaskEditorScreen } from "../screens/tasks/TaskEditorScreen";
import { RootStack } from "./RootStack";

export type TaskParamList = { TaskEditor: TaskTarget };

export function renderTaskRoutes(): ReactNode {
  return <RootStack.Screen name="TaskEditor" component={TaskEditorScreen} />;
}
