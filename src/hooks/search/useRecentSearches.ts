import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createRecentSearchStore } from "../../services/search/recentSearches";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useShowError } from "../useShowError";

type RecentSearches = {
  /** Newest first; null until they have been read. */
  queries: string[] | null;
  addSearch: (query: string) => void;
  removeSearches: (queries: string[]) => void;
};

const QUERY_KEY = ["recentSearches"];

export function useRecentSearches(): RecentSearches {
  const store = createRecentSearchStore(useServices().keyValueStore, useSession().userId);
  const queryClient = useQueryClient();
  const showError = useShowError();

  const { data = [], isPending } = useQuery({ queryKey: QUERY_KEY, queryFn: store.listSearches });
  const { mutate } = useMutation({
    // Mutations that share a scope run one at a time.
    scope: { id: "recentSearches" },
    mutationFn: (applyChange: () => Promise<void>) => applyChange(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: (error) => showError(error, "Your recent searches couldn't be updated."),
  });

  return {
    queries: isPending ? null : data,
    addSearch: (query) => mutate(() => store.addSearch(query)),
    removeSearches: (queries) => mutate(() => store.removeSearches(queries)),
  };
}
