import type { KeyValueStore } from "../../types/storage";
import { buildUserPath } from "../userStorage";
import { throwStorageWriteError } from "./storageErrors";

/** The AsyncStorage keys under one prefix, addressed by their last segment. */
export type KeyDirectory = {
  getIds(): Promise<ReadonlySet<string>>;
  /** Omits the ids that have no value. */
  readValues(ids: string[]): Promise<Map<string, string>>;
  /** Each value is written atomically. The batch is not atomic on iOS. */
  writeValues(entries: [id: string, value: string][]): Promise<void>;
  removeValues(ids: string[]): Promise<void>;
};

/** The directories share one `getAllKeys` call, made on first use. Open each directory only once. */
export function createKeyDirectoryOpener(
  keyValueStore: KeyValueStore,
  userId: string,
): (...segments: string[]) => KeyDirectory {
  const getInitialKeys = memoizeUntilRejected(() => keyValueStore.getAllKeys());

  return (...segments) => {
    const prefix = `${buildUserPath(userId, ...segments)}/`;
    const extractId = (key: string): string => key.slice(prefix.length);
    const getIds = memoizeUntilRejected(async () => {
      const keys = await getInitialKeys();
      return new Set(keys.filter((key) => key.startsWith(prefix)).map(extractId));
    });

    return {
      getIds,
      async readValues(ids) {
        // AsyncStorage rejects an empty batch.
        if (ids.length === 0) return new Map();
        const entries = await keyValueStore.multiGet(ids.map((id) => prefix + id));
        return new Map(
          entries.flatMap(([key, value]) => (value === null ? [] : [[extractId(key), value]])),
        );
      },
      async writeValues(entries) {
        if (entries.length === 0) return;
        const storedIds = await getIds();
        await keyValueStore
          .multiSet(entries.map(([id, value]) => [prefix + id, value]))
          .catch(throwStorageWriteError);
        for (const [id] of entries) storedIds.add(id);
      },
      async removeValues(ids) {
        if (ids.length === 0) return;
        const storedIds = await getIds();
        await keyValueStore.multiRemove(ids.map((id) => prefix + id)).catch(throwStorageWriteError);
        for (const id of ids) storedIds.delete(id);
      },
    };
  };
}

function memoizeUntilRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | null = null;
  return () =>
    (promise ??= load().catch((error: unknown) => {
      promise = null;
      throw error;
    }));
}
