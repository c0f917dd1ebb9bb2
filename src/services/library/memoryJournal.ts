import { Mutex } from "async-mutex";

import { generateId } from "../sync/generateId";
import { throwStorageWriteError } from "../sync/storageErrors";
import { openStoredSet } from "../sync/storedSet";
import type { SyncContext } from "../sync/syncContext";

const ID_SEPARATOR = ",";

export type ChangedMemory = { id: string; isTextChanged: boolean };

/**
 * A write-ahead log of the memories whose dependent data (index rows, files, corrections and task
 * links) may be out of date. It spans stores that share no transaction.
 */
export type MemoryJournal = {
  /** Call before changing `memories`, and call the returned function afterwards. */
  beginChange(memories: ChangedMemory[]): Promise<() => Promise<void>>;
  /** Finishes the changes that a kill or a storage fault interrupted. Never rejects. */
  recover(): Promise<void>;
};

export function createMemoryJournal(
  context: SyncContext,
  reconcile: (memories: ChangedMemory[]) => Promise<void>,
): MemoryJournal {
  const { lifecycle, statusStore } = context;
  // An item is a unique id followed by the ids of the memories that one change affects.
  const storedItems = openStoredSet(context, "journal");
  const activeItems = new Set<string>();
  // Serial runs keep an older state of a memory from being indexed after a newer one.
  const mutex = new Mutex();

  /** The change itself is already saved, so a failure here goes to the sync status. */
  function finishChange(item: string, memories: ChangedMemory[]): Promise<void> {
    return statusStore.runMonitored(`journal/${item}`, async () => {
      try {
        await lifecycle.runWrite(async () => {
          await mutex.runExclusive(() => reconcile(memories)).catch(throwStorageWriteError);
          await storedItems.removeItems([item]);
        });
      } finally {
        activeItems.delete(item);
      }
    });
  }

  return {
    async beginChange(memories) {
      if (memories.length === 0) return async () => {};
      const item = [generateId(), ...memories.map(({ id }) => id)].join(ID_SEPARATOR);
      activeItems.add(item);
      await storedItems.addItems([item]);
      return () => finishChange(item, memories);
    },
    recover: () =>
      statusStore.runMonitored("journal", async () => {
        const items = [...(await storedItems.getItems())].filter((item) => !activeItems.has(item));
        for (const item of items) {
          const [, ...memoryIds] = item.split(ID_SEPARATOR);
          const memories = memoryIds.map((id) => ({ id, isTextChanged: true }));
          await finishChange(item, memories);
        }
      }),
  };
}
