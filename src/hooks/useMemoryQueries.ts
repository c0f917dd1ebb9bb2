import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { MemoryStatus } from "../../domain/memory";
import type { MemorySummary } from "../../domain/memorySummary";
import { buildIndexQueryKey, buildMemoryQueryKey } from "../services/queryClient";
import type { MemoryContent } from "../types/memoryIndex";
import { useLibrary } from "./useSession";

export function useStatusCounts(): UseQueryResult<Record<MemoryStatus, number>> {
  const { memoryIndex } = useLibrary();
  return useQuery({
    queryKey: buildIndexQueryKey("counts"),
    queryFn: () => memoryIndex.countByStatus(),
  });
}

/** `data` is null for a deleted memory. */
export function useMemorySummary(memoryId: string | null): UseQueryResult<MemorySummary | null> {
  const { memoryIndex } = useLibrary();
  return useQuery({
    queryKey: buildMemoryQueryKey(memoryId, "summary"),
    queryFn: memoryId === null ? skipToken : () => memoryIndex.getSummary(memoryId),
  });
}

/** `data` is null for a deleted memory. */
export function useMemoryContent(memoryId: string): UseQueryResult<MemoryContent | null> {
  const { memories } = useLibrary();
  return useQuery({
    queryKey: buildMemoryQueryKey(memoryId, "content"),
    queryFn: () => memories.getMemoryContent(memoryId),
    // A document's text can be megabytes long.
    gcTime: 0,
  });
}
