import { uniqBy } from "es-toolkit";

import type { KeyValueStore } from "../../types/storage";
import { buildUserPath } from "../userStorage";

/** One user's searches on this device, newest first. Callers make one change at a time. */
type RecentSearchStore = {
  listSearches(): Promise<string[]>;
  addSearch(query: string): Promise<void>;
  removeSearches(queries: string[]): Promise<void>;
};

export const MAX_RECENT_SEARCH_COUNT = 8;

export function createRecentSearchStore(
  keyValueStore: KeyValueStore,
  userId: string,
): RecentSearchStore {
  const storageKey = buildUserPath(userId, "recentSearches");

  async function listSearches(): Promise<string[]> {
    const lines = await keyValueStore.getItem(storageKey);
    return lines ? lines.split("\n") : [];
  }

  function saveSearches(queries: string[]): Promise<void> {
    return keyValueStore.setItem(storageKey, queries.slice(0, MAX_RECENT_SEARCH_COUNT).join("\n"));
  }

  return {
    listSearches,
    async addSearch(query) {
      const queries = [query.replace(/\s+/g, " ").trim(), ...(await listSearches())];
      await saveSearches(uniqBy(queries, (text) => text.toLowerCase()));
    },
    async removeSearches(queries) {
      await saveSearches((await listSearches()).filter((query) => !queries.includes(query)));
    },
  };
}
