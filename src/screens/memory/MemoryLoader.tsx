import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { EmptyState } from "../../components/base/EmptyState";
import { useMemoryContent } from "../../hooks/useMemoryQueries";
import type { MemoryContent } from "../../types/memoryIndex";
import { PendingContent } from "../PendingContent";

type HeaderProps = { onBack: () => void; isSidePane?: boolean };
type MemoryLoaderProps = HeaderProps & {
  memoryId: string;
  children: (content: MemoryContent) => ReactNode;
};

/** Renders `children` with the memory's current content. */
export function MemoryLoader({ memoryId, children, ...headerProps }: MemoryLoaderProps): ReactNode {
  const query = useMemoryContent(memoryId);
  return query.data ? children(query.data) : <PendingMemory query={query} {...headerProps} />;
}

/** Renders `children` with the content as first read, so that a remote change cannot reset a form. */
export function MemorySnapshotLoader({
  memoryId,
  children,
  ...headerProps
}: MemoryLoaderProps): ReactNode {
  const query = useMemoryContent(memoryId);
  const [snapshot, setSnapshot] = useState(query.data);
  if (!snapshot && query.data) setSnapshot(query.data);
  return snapshot ? children(snapshot) : <PendingMemory query={query} {...headerProps} />;
}

function PendingMemory(props: HeaderProps & { query: UseQueryResult }): ReactNode {
  return (
    <PendingContent {...props}>
      <EmptyState
        icon="trash-outline"
        title="This memory was deleted"
        message="Any tasks made from it are still in Tasks."
      />
    </PendingContent>
  );
}
