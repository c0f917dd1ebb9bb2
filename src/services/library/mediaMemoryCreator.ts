import { Mutex } from "async-mutex";

import { MAX_FILE_NAME_LENGTH } from "../../../domain/limits";
import type { Memory } from "../../../domain/memory";
import { idSchema } from "../../../domain/record";
import { sliceText } from "../../../domain/truncateText";
import type { NewMediaMemory } from "../../types/library";
import { openStoredSet } from "../sync/storedSet";
import { importMedia } from "./importMedia";
import type { LibraryStores } from "./libraryStores";
import { buildMemoryDirectoryPath } from "./memoryPaths";
import { buildNewMemory } from "./newMemory";

export type MediaMemoryCreator = {
  createMediaMemory(memory: NewMediaMemory): Promise<void>;
  /** Deletes the files that an interrupted save copied before it stored its record. Never rejects. */
  removeAbandonedFiles(): Promise<void>;
};

export function createMediaMemoryCreator({ context, memories }: LibraryStores): MediaMemoryCreator {
  const { fileStore, lifecycle, statusStore, userId } = context;
  const importMarkers = openStoredSet(context, "imports");
  // Neither a repeated save nor the clean-up may touch the files of a save in progress.
  const mutex = new Mutex();
  const runExclusive = (write: () => Promise<void>): Promise<void> =>
    lifecycle.runWrite(() => mutex.runExclusive(write));

  async function importMemory(memory: NewMediaMemory): Promise<void> {
    if (await memories.readEntry(idSchema.parse(memory.id))) return;
    await importMarkers.addItems([memory.id]);
    const mediaIds = await importMedia(context, memory);
    await memories.insertRecord(buildMediaMemory(userId, memory, mediaIds));
  }

  async function clearImportMarkers(): Promise<void> {
    for (const memoryId of [...(await importMarkers.getItems())]) {
      const isAbandoned = (await memories.readEntry(memoryId)) === null;
      if (isAbandoned) await fileStore.deletePath(buildMemoryDirectoryPath(userId, memoryId));
      await importMarkers.removeItems([memoryId]);
    }
  }

  function removeAbandonedFiles(): Promise<void> {
    return statusStore.runMonitored("imports", () => runExclusive(clearImportMarkers));
  }

  return {
    removeAbandonedFiles,
    createMediaMemory: (memory) =>
      runExclusive(() => importMemory(memory)).finally(removeAbandonedFiles),
  };
}

function buildMediaMemory(userId: string, memory: NewMediaMemory, mediaIds: string[]): Memory {
  const { id, kind, title, area, mime, fileName, durationSec } = memory;
  return buildNewMemory(userId, {
    id,
    kind,
    title,
    area,
    mediaIds,
    mediaMime: mime,
    fileName: fileName ? sliceText(fileName, MAX_FILE_NAME_LENGTH) : null,
    durationSec: durationSec === undefined ? null : Math.round(durationSec),
  });
}
