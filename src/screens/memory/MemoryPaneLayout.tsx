import type { ReactNode } from "react";

import { EmptyState } from "../../components/base/EmptyState";
import { TwoPaneLayout } from "../../components/base/TwoPaneLayout";
import type { MemorySelection } from "../../hooks/useMemorySelection";
import { MemoryDetailPane } from "./MemoryDetailPane";

type MemoryPaneLayoutProps = {
  selection: MemorySelection;
  emptyMessage?: string;
  children: ReactNode;
};

/** Shows the selected memory beside `children` on a tablet. Place it inside ScreenLayout. */
export function MemoryPaneLayout({
  selection,
  emptyMessage = "Choose a memory and it will open here.",
  children,
}: MemoryPaneLayoutProps): ReactNode {
  const { target, closeMemory } = selection;
  return (
    <TwoPaneLayout
      detailPane={
        target && (
          <MemoryDetailPane
            key={target.memoryId}
            target={target}
            isSidePane
            onClose={closeMemory}
          />
        )
      }
      emptyPane={<EmptyState icon="albums-outline" title="Nothing open" message={emptyMessage} />}
      onCloseDetail={closeMemory}
    >
      {children}
    </TwoPaneLayout>
  );
}
