import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { LifeArea } from "../../../domain/area";
import type { MemorySummary } from "../../../domain/memorySummary";
import { buildIndexQueryKey } from "../../services/queryClient";
import { useLibrary } from "../useSession";

const INITIAL_ROW_LIMIT = 50;

type MemoryList = {
  query: UseQueryResult<MemorySummary[]>;
  area: LifeArea | null;
  setArea: (area: LifeArea | null) => void;
  loadMore: () => void;
};

/** One query with a doubling limit: separate pages could repeat a row when a memory arrives. */
export function useMemoryList(): MemoryList {
  const { memoryIndex } = useLibrary();
  const [{ area, limit }, setFilter] = useState({
    area: null as LifeArea | null,
    limit: INITIAL_ROW_LIMIT,
  });
  const query = useQuery({
    queryKey: buildIndexQueryKey("list", area, limit),
    queryFn: () => memoryIndex.listMemories({ area, offset: 0, limit }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    query,
    area,
    setArea: (newArea) => setFilter({ area: newArea, limit: INITIAL_ROW_LIMIT }),
    loadMore() {
      if (query.data?.length === limit) setFilter({ area, limit: limit * 2 });
    },
  };
}
