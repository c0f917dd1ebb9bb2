import type { ReactNode } from "react";

import { ScreenLayout } from "../../components/base/ScreenLayout";
import type { RootScreenProps } from "../../types/navigation";
import { TaskEditorPane } from "./TaskEditorPane";

export function TaskEditorScreen({ navigation, route }: RootScreenProps<"TaskEditor">): ReactNode {
  const goBack = (): void => navigation.goBack();
  return (
    <ScreenLayout>
      <TaskEditorPane
        key={route.params.taskId}
        target={route.params}
        onBack={goBack}
        onClose={goBack}
      />
    </ScreenLayout>
  );
}
