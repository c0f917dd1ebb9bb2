import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { MemoryStatus } from "../../domain/memory";
import type { MemorySummary } from "../../domain/memorySummary";
import { buildIndexQueryKey, buildMemoryQueryKey } from "../services/queryClient";
import type { MemoryContent } from "../types/memoryIndex";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";
import { useLibrary } from "./useSession";

export function useStatusCounts(): UseQueryResult<Record<MemoryStatus, number>> {
  const { memoryIndex } = useLibrary();
  return useQuery({
    queryKey: buildIndexQueryKey("counts"),
    queryFn: () => memoryIndex.countByStatus(),
  });
}

/** `data` is null for a deleted memory. */
export function useMemorySummary(memoryId: string): UseQueryResult<MemorySummary | null> {
  const { memoryIndex } = useLibrary();
  return useQuery({
    queryKey: buildMemoryQueryKey(memoryId, "summary"),
    queryFn: () => memoryIndex.getSummary(memoryId),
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

export function useThumbnailUri(summary: MemorySummary): string | null {
  const { fileStore } = useServices();
  const { mediaCache } = useLibrary();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ["thumbnail", summary.id, summary.pageCount, isOnline],
    queryFn: async () => {
      const path = await mediaCache.getThumbnailPath(summary);
      return { memoryId: summary.id, uri: path && (await fileStore.getUri(path)) };
    },
    placeholderData: keepPreviousData,
  });
  // A recycled row still holds the result for its previous memory.
  return data?.memoryId === summary.id ? data.uri : null;
}
