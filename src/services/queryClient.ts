import { QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { throttle } from "es-toolkit";

import type { SyncedRecord } from "../../domain/record";
import type { ErrorReporter, Unsubscribe } from "../types/backend";
import type { SyncedCollection } from "../types/library";
import type { MemoryIndex } from "../types/memoryIndex";
import { reportUnexpectedError } from "./reportUnexpectedError";

// A first sync commits many batches; lists refresh at this interval instead of after each one.
const LIST_REFRESH_INTERVAL_MS = 250;

export const TASKS_QUERY_KEY: QueryKey = ["tasks"];
export const QUESTIONS_QUERY_KEY: QueryKey = ["questions"];

/** Key of a query that is read again whenever any memory changes. */
export function buildIndexQueryKey(...parameters: unknown[]): QueryKey {
  return ["index", ...parameters];
}

/** Key of a query that is read again whenever this memory changes. */
export function buildMemoryQueryKey(memoryId: string | null, ...parameters: unknown[]): QueryKey {
  return ["memory", memoryId, ...parameters];
}

/** Queries read the offline copy, so they run without a network and stay fresh until invalidated. */
export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => reportUnexpectedError(errorReporter, error),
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
    () => void restartQueries(queryClient, buildIndexQueryKey()),
    LIST_REFRESH_INTERVAL_MS,
  );
  const unsubscribe = memoryIndex.subscribe((memoryIds) => {
    invalidateLists();
    for (const memoryId of memoryIds)
      void restartQueries(queryClient, buildMemoryQueryKey(memoryId));
  });
  return () => {
    unsubscribe();
    invalidateLists.cancel();
  };
}

/** Applies each change to the cached `listRecords` result, so that the collection is read once. */
export function mirrorCollection<T extends SyncedRecord>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  collection: SyncedCollection<T>,
): Unsubscribe {
  return collection.subscribe((changes) => {
    const records = queryClient.getQueryData<T[]>(queryKey);
    if (!records) return void restartQueries(queryClient, queryKey);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const { id, record } of changes) {
      if (record) recordsById.set(id, record);
      else recordsById.delete(id);
    }
    queryClient.setQueryData(queryKey, [...recordsById.values()]);
  });
}

async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone lets a first read that is still running finish with outdated data.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
