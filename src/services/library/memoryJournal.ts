import { Mutex } from "async-mutex";

import { generateId } from "../sync/generateId";
import { throwStorageWriteError } from "../sync/storageErrors";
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
  { lifecycle, statusStore, openKeyDirectory }: SyncContext,
  reconcile: (memories: ChangedMemory[]) => Promise<void>,
): MemoryJournal {
  const directory = openKeyDirectory("journal");
  const activeIds = new Set<string>();
  // Serial runs keep an older state of a memory from being indexed after a newer one.
  const mutex = new Mutex();

  /** The change itself is already saved, so a failure here goes to the sync status. */
  function finishChange(journalId: string, memories: ChangedMemory[]): Promise<void> {
    return statusStore.runMonitored(`journal/${journalId}`, async () => {
      try {
        await lifecycle.runWrite(async () => {
          await mutex.runExclusive(() => reconcile(memories)).catch(throwStorageWriteError);
          await directory.removeValues([journalId]);
        });
      } finally {
        activeIds.delete(journalId);
      }
    });
  }

  return {
    async beginChange(memories) {
      if (memories.length === 0) return async () => {};
      const journalId = generateId();
      activeIds.add(journalId);
      await directory.writeValues([[journalId, memories.map(({ id }) => id).join(ID_SEPARATOR)]]);
      return () => finishChange(journalId, memories);
    },
    recover: () =>
      statusStore.runMonitored("journal", async () => {
        const journalIds = [...(await directory.getIds())].filter((id) => !activeIds.has(id));
        for (const [journalId, value] of await directory.readValues(journalIds)) {
          const memories = value.split(ID_SEPARATOR).map((id) => ({ id, isTextChanged: true }));
          await finishChange(journalId, memories);
        }
      }),
  };
}
