import { partition } from "es-toolkit";

import type { MemoryIndex } from "../../types/memoryIndex";
import { editEntry } from "../sync/entryTransitions";
import { buildMemoryValueKeys } from "../userStorage";
import type { LibraryStores } from "./libraryStores";
import { readMemoryBatches } from "./memoryContent";
import type { ChangedMemory } from "./memoryJournal";
import { buildMemoryDirectoryPath } from "./memoryPaths";
import { clearTextPartErrors } from "./textPartFiles";

/** Makes everything that depends on these memories agree with the offline copy. Idempotent. */
export async function reconcileMemories(
  stores: LibraryStores,
  memoryIndex: MemoryIndex,
  changedMemories: ChangedMemory[],
): Promise<void> {
  const getId = ({ id }: ChangedMemory): string => id;
  const deletedIds = await stores.memories.findDeletedIds(changedMemories.map(getId));
  const [textChanges, metadataChanges] = partition(
    changedMemories.filter(({ id }) => !deletedIds.has(id)),
    ({ isTextChanged }) => isTextChanged,
  );

  if (deletedIds.size > 0) {
    await memoryIndex.removeMemories([...deletedIds]);
    await removeDependentData(stores, deletedIds);
  }
  for await (const contents of readMemoryBatches(stores, textChanges.map(getId))) {
    await memoryIndex.upsertMemories(contents);
  }
  if (metadataChanges.length > 0) {
    await memoryIndex.updateMetadata(await stores.memories.readRecords(metadataChanges.map(getId)));
  }
}

async function removeDependentData(stores: LibraryStores, memoryIds: Set<string>): Promise<void> {
  const { context, corrections } = stores;
  await unlinkTasks(stores, memoryIds);

  // The server purges a deleted memory's corrections without tombstones, so no pull removes them.
  const correctionIds = [...(await corrections.getIds())].filter((id) =>
    memoryIds.has(id.slice(0, id.lastIndexOf("_"))),
  );
  await corrections.updateEntries(new Map(correctionIds.map((id) => [id, () => null])));

  await context.keyValueStore.multiRemove(
    [...memoryIds].flatMap((id) => buildMemoryValueKeys(context.userId, id)),
  );
  for (const memoryId of memoryIds) {
    await context.fileStore.deletePath(buildMemoryDirectoryPath(context.userId, memoryId));
    clearTextPartErrors(context, memoryId);
  }
}

async function unlinkTasks({ tasks }: LibraryStores, memoryIds: Set<string>): Promise<void> {
  for (const { id, memoryId } of await tasks.readRecords([...(await tasks.getIds())])) {
    if (memoryId === null || !memoryIds.has(memoryId)) continue;
    await tasks.updateLiveEntry(id, (entry) => editEntry(entry, { memoryId: null }));
  }
}
