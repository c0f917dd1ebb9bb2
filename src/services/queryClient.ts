import { QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { throttle } from "es-toolkit";

import { UserFacingError } from "../../domain/errors";
import type { ErrorReporter, Unsubscribe } from "../types/backend";
import type { MemoryIndex } from "../types/memoryIndex";

// A first sync commits many batches; lists refresh at this interval instead of after each one.
const LIST_REFRESH_INTERVAL_MS = 250;

/** Key of a query that is read again whenever any memory changes. */
export function buildIndexQueryKey(...parameters: unknown[]): QueryKey {
  return ["index", ...parameters];
}

/** Key of a query that is read again whenever this memory changes. */
export function buildMemoryQueryKey(memoryId: string, ...parameters: unknown[]): QueryKey {
  return ["memory", memoryId, ...parameters];
}

/** Queries read the offline copy, so they run without a network and stay fresh until invalidated. */
export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (!(error instanceof UserFacingError)) errorReporter.reportError(error);
      },
    }),
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function invalidateOnIndexChange(
  queryClient: QueryClient,
  memoryIndex: MemoryIndex,
): Unsubscribe {
  const invalidateLists = throttle(
    () => void queryClient.invalidateQueries({ queryKey: buildIndexQueryKey() }),
    LIST_REFRESH_INTERVAL_MS,
  );
  const unsubscribe = memoryIndex.subscribe((memoryIds) => {
    invalidateLists();
    for (const memoryId of memoryIds) {
      const filters = { queryKey: buildMemoryQueryKey(memoryId) };
      // Invalidation alone lets a first read that is still running finish with outdated data.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    }
  });
  return () => {
    unsubscribe();
    invalidateLists.cancel();
  };
}
