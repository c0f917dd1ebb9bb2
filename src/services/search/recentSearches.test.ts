import { expect, it, vi } from "vitest";

import { createInMemoryKeyValueStore } from "../../../dev/fakes/inMemoryKeyValueStore";
import { createRecentSearchStore, MAX_RECENT_SEARCH_COUNT } from "./recentSearches";

async function createFixture(queries: string[]) {
  const keyValueStore = createInMemoryKeyValueStore();
  const store = createRecentSearchStore(keyValueStore, "user-1");
  for (const query of queries) await store.addSearch(query);
  return { keyValueStore, store };
}

it("moves a repeated search to the front, ignoring case and spacing", async () => {
  const { store } = await createFixture(["gas bill", "vet", " Gas\n bill "]);

  expect(await store.listSearches()).toEqual(["Gas bill", "vet"]);
});

it("keeps at most MAX_RECENT_SEARCH_COUNT searches", async () => {
  const { store } = await createFixture([..."abcdefghijkl"]);

  expect(await store.listSearches()).toHaveLength(MAX_RECENT_SEARCH_COUNT);
});

it("does not show one user's searches to another", async () => {
  const { keyValueStore } = await createFixture(["vet"]);

  expect(await createRecentSearchStore(keyValueStore, "user-2").listSearches()).toEqual([]);
});

it("overwrites nothing after a failed read", async () => {
  const { keyValueStore, store } = await createFixture(["vet"]);
  vi.spyOn(keyValueStore, "getItem").mockRejectedValueOnce(new Error("unreadable"));

  await expect(store.addSearch("gas")).rejects.toThrow("unreadable");

  expect(await store.listSearches()).toEqual(["vet"]);
});
