import { useState, type ReactNode } from "react";

import { formatShortDate } from "../../../domain/formatDate";
import type { MemorySummary } from "../../../domain/memorySummary";
import { MemoryListRow } from "../../components/memory/MemoryListRow";
import { useRetryMemory } from "../../hooks/memory/useRetryMemory";
import { useThumbnailUri } from "../../hooks/memory/useMediaUris";
import type { SearchHit } from "../../types/memoryIndex";

type MemoryListItemProps = {
  summary: MemorySummary;
  hit?: SearchHit;
  /** Defaults to the date of capture. */
  timeLabel?: string;
  isSelected: boolean;
  onPress: () => void;
};

export function MemoryListItem({
  summary,
  timeLabel,
  ...rowProps
}: MemoryListItemProps): ReactNode {
  const [mountedAt] = useState(Date.now);
  const thumbnailUri = useThumbnailUri(summary).data ?? null;
  const retryMemory = useRetryMemory(summary.id);
  return (
    <MemoryListRow
      {...rowProps}
      summary={summary}
      thumbnailUri={thumbnailUri}
      timeLabel={timeLabel ?? formatShortDate(summary.createdAt, mountedAt)}
      onRetry={retryMemory}
    />
  );
}
