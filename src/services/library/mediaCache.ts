import { Semaphore } from "async-mutex";
import { invariant } from "es-toolkit";

import {
  buildMediaUrl,
  buildPageImageFileId,
  JPEG_MIME,
  THUMBNAIL_FILE_ID,
  type MediaMime,
} from "../../../domain/media";
import { isRecordingKind } from "../../../domain/memory";
import type { MediaCache, MediaOwner } from "../../types/library";
import { throwStorageWriteError } from "../sync/storageErrors";
import { assertConnected } from "../sync/syncContext";
import { copyFileRanges } from "./copyFileRanges";
import type { LibraryStores } from "./libraryStores";
import { buildMediaPath, buildMemoryDirectoryPath } from "./memoryPaths";

export const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;
const JOINED_RECORDING_FILE_ID = "recording";

export function createMediaCache({ context, memories }: LibraryStores): MediaCache {
  const { fileStore, lifecycle, mediaStore, userId } = context;
  const downloadSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
  const activeRequests = new Map<string, Promise<void>>();

  /** Concurrent requests for one path share one call of `createFile`. */
  async function ensureFile(path: string, createFile: () => Promise<void>): Promise<string> {
    const request =
      activeRequests.get(path) ??
      fileStore
        .getSizeBytes(path)
        .then((sizeBytes) => (sizeBytes === null ? createFile() : undefined))
        .finally(() => activeRequests.delete(path));
    activeRequests.set(path, request);
    await request;
    return path;
  }

  function writeMemoryFile(memoryId: string, writeFile: () => Promise<void>): Promise<void> {
    return lifecycle.runWrite(async () => {
      await writeFile().catch(throwStorageWriteError);
      const wasDeletedMeanwhile = (await memories.readEntry(memoryId))?.type === "deleted";
      if (wasDeletedMeanwhile)
        await fileStore.deletePath(buildMemoryDirectoryPath(userId, memoryId));
    });
  }

  function getFilePath(memoryId: string, fileId: string, mime: MediaMime): Promise<string> {
    const path = buildMediaPath(userId, memoryId, fileId, mime);
    // Scrolling a list queues many thumbnails, and the file that the user opened must overtake them.
    const priority = fileId === THUMBNAIL_FILE_ID ? 0 : 1;
    async function downloadFile(): Promise<void> {
      assertConnected(context);
      const uri = await mediaStore.get(buildMediaUrl(memoryId, fileId));
      await writeMemoryFile(memoryId, () => fileStore.importFile(uri, path));
    }
    return ensureFile(path, () => downloadSemaphore.runExclusive(downloadFile, 1, priority));
  }

  async function getThumbnailPath(memory: MediaOwner): Promise<string | null> {
    const [firstFileId] = memory.mediaIds;
    const hasImagePages = memory.mediaMime === JPEG_MIME && firstFileId !== undefined;
    if (hasImagePages) {
      const firstPagePath = buildMediaPath(userId, memory.id, firstFileId, JPEG_MIME);
      if ((await fileStore.getSizeBytes(firstPagePath)) !== null) return firstPagePath;
    }
    return memory.pageCount === null ? null : getFilePath(memory.id, THUMBNAIL_FILE_ID, JPEG_MIME);
  }

  async function getPageImagePath(memory: MediaOwner, pageIndex: number): Promise<string> {
    const fileId =
      memory.mediaMime === JPEG_MIME ? memory.mediaIds[pageIndex] : buildPageImageFileId(pageIndex);
    invariant(fileId, `memoryId=${memory.id} has no pageIndex=${pageIndex}`);
    return getFilePath(memory.id, fileId, JPEG_MIME);
  }

  async function getOriginalPaths({
    id,
    kind,
    mediaIds,
    mediaMime,
  }: MediaOwner): Promise<string[]> {
    if (mediaMime === null) return [];
    const paths = await Promise.all(mediaIds.map((fileId) => getFilePath(id, fileId, mediaMime)));
    if (!isRecordingKind(kind) || paths.length === 1) return paths;

    const joinedPath = buildMediaPath(userId, id, JOINED_RECORDING_FILE_ID, mediaMime);
    const ranges = paths.map((path) => ({ path, start: 0, end: Infinity }));
    const joinParts = (): Promise<void> => copyFileRanges(fileStore, ranges, joinedPath);
    return [await ensureFile(joinedPath, () => writeMemoryFile(id, joinParts))];
  }

  return { getThumbnailPath, getPageImagePath, getOriginalPaths };
}
