import { chunk, isNotNil } from "es-toolkit";

import type { KeyValueStore } from "../../types/storage";
import { buildUserPath } from "../userStorage";
import { memoizeUntilRejected } from "./memoizeUntilRejected";
import { throwStorageWriteError } from "./storageErrors";
import { writeValues } from "./writeValues";

// AsyncStorage's multiGet takes time quadratic in the number of keys.
const READ_BATCH_SIZE = 250;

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
        const values = new Map<string, string>();
        for (const batchIds of chunk(ids, READ_BATCH_SIZE)) {
          const entries = await keyValueStore.multiGet(batchIds.map((id) => prefix + id));
          for (const [key, value] of entries)
            if (isNotNil(value)) values.set(extractId(key), value);
        }
        return values;
      },
      async writeValues(entries) {
        if (entries.length === 0) return;
        const storedIds = await getIds();
        await writeValues(
          keyValueStore,
          entries.map(([id, value]) => [prefix + id, value]),
        );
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
