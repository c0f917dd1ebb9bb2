import { Mutex } from "async-mutex";
import { difference } from "es-toolkit";

import { buildUserPath } from "../userStorage";
import { memoizeUntilRejected } from "./memoizeUntilRejected";
import type { SyncContext } from "./syncContext";
import { writeValues } from "./writeValues";

/**
 * Strings without whitespace. They share one AsyncStorage value, because on iOS adding or removing a
 * key takes time in proportion to the number of keys.
 */
type StoredSet = {
  getItems(): Promise<ReadonlySet<string>>;
  addItems(items: string[]): Promise<void>;
  removeItems(items: string[]): Promise<void>;
};

/** The items are read on first use and then cached, so open each set only once. */
export function openStoredSet(
  { keyValueStore, userId }: SyncContext,
  ...segments: string[]
): StoredSet {
  const key = buildUserPath(userId, ...segments);
  const mutex = new Mutex();
  const getItems = memoizeUntilRejected(
    async () => new Set((await keyValueStore.getItem(key))?.match(/\S+/g)),
  );
  const writeItems = (items: string[]): Promise<void> =>
    writeValues(keyValueStore, [[key, items.join(" ")]]);

  return {
    getItems,
    addItems: (items) =>
      mutex.runExclusive(async () => {
        const storedItems = await getItems();
        const newItems = items.filter((item) => !storedItems.has(item));
        if (newItems.length === 0) return;
        await writeItems([...storedItems, ...newItems]);
        for (const item of newItems) storedItems.add(item);
      }),
    removeItems: (items) =>
      mutex.runExclusive(async () => {
        const storedItems = await getItems();
        if (!items.some((item) => storedItems.has(item))) return;
        await writeItems(difference([...storedItems], items));
        for (const item of items) storedItems.delete(item);
      }),
  };
}
