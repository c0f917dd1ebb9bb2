import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { invariant, uniqBy } from "es-toolkit";

import type { LifeArea } from "../../../domain/area";
import { buildIndexQueryKey } from "../../services/queryClient";
import { SEARCH_PAGE_SIZE } from "../../services/search/searchIndex";
import type { SearchResults } from "../../types/memoryIndex";
import { useLibrary } from "../useSession";

/** Results with the request that produced them, which lags behind the field while the user types. */
export type CompletedSearch = SearchResults & { text: string; area: LifeArea | null };

/**
 * Each request has its own query key, so a slow response never replaces a newer one. The previous
 * results stay in `data` until the new ones arrive.
 */
export function useMemorySearch(
  text: string,
  area: LifeArea | null,
): UseInfiniteQueryResult<CompletedSearch> {
  const { memoryIndex } = useLibrary();
  return useInfiniteQuery({
    queryKey: buildIndexQueryKey("search", text, area),
    queryFn: async ({ pageParam: offset }): Promise<CompletedSearch> => {
      const request = { text, area, offset, limit: SEARCH_PAGE_SIZE };
      return { ...(await memoryIndex.searchMemories(request)), text, area };
    },
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, _, offset) =>
      offset + SEARCH_PAGE_SIZE < totalCount ? offset + SEARCH_PAGE_SIZE : null,
    select: mergePages,
    placeholderData: keepPreviousData,
    // Each keystroke makes a cache entry.
    gcTime: 0,
  });
}

function mergePages({ pages }: InfiniteData<CompletedSearch>): CompletedSearch {
  const [firstPage] = pages;
  invariant(firstPage, "An infinite query's data has no pages");
  // A change between two page reads can repeat a memory until the list is read again.
  const allHits = pages.flatMap((page) => page.hits);
  return { ...firstPage, hits: uniqBy(allHits, (hit) => hit.summary.id) };
}
