import { Mutex } from "async-mutex";
import { asyncNoop } from "es-toolkit";

import type { LifeArea } from "../../../domain/area";
import type { MemoryIndex } from "../../types/memoryIndex";
import type { SqlDatabase } from "../../types/storage";
import { createEmitter } from "../createEmitter";
import { buildIndexEntries } from "./buildIndexEntries";
import {
  createIndexConnection,
  type IndexConnection,
  type MemoryIndexOptions,
} from "./indexConnection";
import { countByStatus, listMemoryKeys, listSummaries, readSummary } from "./readSummaries";
import { searchIndex } from "./searchIndex";
import { deleteEntries, writeEntries, writeMetadata } from "./writeIndex";

/** Resolves when the index is complete, after a rebuild if it needs one. */
export async function openMemoryIndex(options: MemoryIndexOptions): Promise<MemoryIndex> {
  const connection = createIndexConnection(options);
  try {
    await connection.runOperation(asyncNoop);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createMemoryIndex(connection);
}

function createMemoryIndex({ runOperation, close }: IndexConnection): MemoryIndex {
  const changes = createEmitter<string[]>();
  // Valid until the next write. A rebuild opens another database, which starts without an entry.
  const keyCache = new WeakMap<SqlDatabase, Map<LifeArea | null, number[]>>();
  // Keeps writes in order while one is being tokenised, during which reads continue.
  const writeMutex = new Mutex();

  async function getMemoryKeys(database: SqlDatabase, area: LifeArea | null): Promise<number[]> {
    const keysByArea = keyCache.get(database) ?? new Map<LifeArea | null, number[]>();
    const memoryKeys = keysByArea.get(area) ?? (await listMemoryKeys(database, area));
    keyCache.set(database, keysByArea.set(area, memoryKeys));
    return memoryKeys;
  }

  async function commitWrite<Input>(
    memoryIds: string[],
    prepareInput: () => Input | Promise<Input>,
    write: (database: SqlDatabase, input: Input) => Promise<void>,
  ): Promise<void> {
    if (memoryIds.length === 0) return;
    await writeMutex.runExclusive(async () => {
      const input = await prepareInput();
      await runOperation((database) => {
        keyCache.delete(database);
        return write(database, input);
      });
    });
    changes.emit(memoryIds);
  }

  return {
    upsertMemories(contents) {
      const memoryIds = contents.map(({ memory }) => memory.id);
      return commitWrite(memoryIds, () => buildIndexEntries(contents), writeEntries);
    },
    updateMetadata(memories) {
      const memoryIds = memories.map((memory) => memory.id);
      return commitWrite(memoryIds, () => memories, writeMetadata);
    },
    removeMemories: (memoryIds) => commitWrite(memoryIds, () => memoryIds, deleteEntries),
    listMemories: (query) => runOperation((database) => listSummaries(database, query)),
    getSummary: (memoryId) => runOperation((database) => readSummary(database, memoryId)),
    countByStatus: () => runOperation(countByStatus),
    searchMemories: (query) =>
      runOperation(async (database) =>
        searchIndex(database, query, await getMemoryKeys(database, query.area)),
      ),
    subscribe: changes.subscribe,
    close: () => writeMutex.runExclusive(close),
  };
}
