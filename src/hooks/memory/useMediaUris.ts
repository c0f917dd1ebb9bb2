import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { invariant } from "es-toolkit";
import { useEffect } from "react";

import type { MediaOwner } from "../../types/library";
import { useServices } from "../useServices";
import { useLibrary } from "../useSession";

export function usePageImageUri(
  memory: MediaOwner,
  pageIndex: number,
): UseQueryResult<string | null> {
  const { mediaCache } = useLibrary();
  return useFileUri(["page", memory.id, pageIndex], () =>
    mediaCache.getPageImagePath(memory, pageIndex),
  );
}

export function useThumbnailUri(memory: MediaOwner): UseQueryResult<string | null> {
  const { mediaCache } = useLibrary();
  return useFileUri(["thumbnail", memory.id, memory.pageCount], () =>
    mediaCache.getThumbnailPath(memory),
  );
}

export function useRecordingUri(memory: MediaOwner): UseQueryResult<string | null> {
  const { mediaCache } = useLibrary();
  return useFileUri(["recording", memory.id], async () => {
    const [path] = await mediaCache.getOriginalPaths(memory);
    invariant(path, `memoryId=${memory.id} has no recording`);
    return path;
  });
}

/** A download that failed starts again when the network returns. */
function useFileUri(
  queryKey: QueryKey,
  getPath: () => Promise<string | null>,
): UseQueryResult<string | null> {
  const { fileStore, networkMonitor } = useServices();
  const query = useQuery({
    queryKey: ["media", ...queryKey],
    queryFn: async () => {
      const path = await getPath();
      return path === null ? null : fileStore.getUri(path);
    },
  });
  const { isError, refetch } = query;
  useEffect(() => {
    if (!isError) return;
    return networkMonitor.subscribe((isOnline) => {
      if (isOnline) void refetch();
    });
  }, [isError, refetch, networkMonitor]);
  return query;
}
