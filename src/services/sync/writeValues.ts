import type { KeyValueStore } from "../../types/storage";
import { throwStorageWriteError } from "./storageErrors";

// On iOS a value of this length has a file of its own, which is replaced atomically. A shorter one
// goes in a manifest of all keys: storing it deletes its old file, then rewrites the whole manifest.
const MIN_FILE_VALUE_LENGTH = 1_025;

/**
 * Writes each value atomically, padded with trailing spaces. A kill can interrupt the batch between
 * two values. If the write fails, the keys keep their previous values.
 */
export async function writeValues(
  keyValueStore: KeyValueStore,
  entries: [key: string, value: string][],
): Promise<void> {
  // AsyncStorage rejects an empty batch.
  if (entries.length === 0) return;
  const previousEntries = await keyValueStore.multiGet(entries.map(([key]) => key));
  try {
    await keyValueStore.multiSet(
      entries.map(([key, value]) => [key, value.padEnd(MIN_FILE_VALUE_LENGTH)]),
    );
  } catch (error) {
    // iOS serves a rejected value from memory, so a repeated save would find nothing to write.
    // Restoring changes that memory even if it fails too.
    const newKeys = previousEntries.filter(([, value]) => value === null).map(([key]) => key);
    await Promise.allSettled([
      keyValueStore.multiRemove(newKeys),
      ...previousEntries.map(([key, value]) => value !== null && keyValueStore.setItem(key, value)),
    ]);
    throwStorageWriteError(error);
  }
}
