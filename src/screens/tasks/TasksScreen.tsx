import { useRef, useState, type ReactNode } from "react";

import { ActionButton } from "../../components/base/ActionButton";
import { EmptyState } from "../../components/base/EmptyState";
import { ScreenHeader } from "../../components/base/ScreenHeader";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { TwoPaneLayout, useHasTwoPanes } from "../../components/base/TwoPaneLayout";
import { DISCARD_CHANGES_PROMPT } from "../../hooks/useEditorSubmit";
import { confirmDiscard } from "../../hooks/useDiscardConfirmation";
import type { TabScreenProps } from "../../types/navigation";
import { TimeZoneNotice } from "../TimeZoneNotice";
import { TaskEditorPane, type TaskTarget } from "./TaskEditorPane";
import { TaskList } from "./TaskList";

export function TasksScreen({ navigation }: TabScreenProps<"Tasks">): ReactNode {
  const hasTwoPanes = useHasTwoPanes();
  const [pane, setPane] = useState<{ target: TaskTarget | null; openCount: number }>({
    target: null,
    openCount: 0,
  });
  const isPaneDirty = useRef(false);

  function showInPane(target: TaskTarget | null): void {
    isPaneDirty.current = false;
    setPane({ target, openCount: pane.openCount + 1 });
  }

  async function switchPane(target: TaskTarget | null): Promise<void> {
    if (!isPaneDirty.current || (await confirmDiscard(DISCARD_CHANGES_PROMPT))) showInPane(target);
  }

  function openTask(target: TaskTarget): void {
    if (hasTwoPanes) void switchPane(target);
    else navigation.navigate("TaskEditor", target);
  }

  const detailPane = pane.target && (
    <TaskEditorPane
      key={pane.openCount}
      target={pane.target}
      isSidePane
      onBack={() => void switchPane(null)}
      onClose={() => showInPane(null)}
      onDirtyChange={(isDirty) => {
        isPaneDirty.current = isDirty;
      }}
    />
  );
  const emptyPane = (
    <EmptyState
      icon="create-outline"
      title="Nothing open"
      message="Choose a task to change it here."
    />
  );

  return (
    <ScreenLayout hasTabBar>
      <TwoPaneLayout
        detailPane={detailPane}
        emptyPane={emptyPane}
        onCloseDetail={() => void switchPane(null)}
      >
        <ScreenHeader title="Tasks">
          <ActionButton icon="add" label="New task" onPress={() => openTask({})} />
        </ScreenHeader>
        <TimeZoneNotice />
        <TaskList
          selectedTaskId={pane.target?.taskId}
          onOpenTask={(taskId) => openTask({ taskId })}
        />
      </TwoPaneLayout>
    </ScreenLayout>
  );
}
