import { range } from "es-toolkit";

import { UserFacingError } from "../../../domain/errors";
import { assertFileSize } from "../../../domain/fileSize";
import { BYTES_PER_MEGABYTE, MAX_SCAN_PAGE_COUNT } from "../../../domain/limits";
import { isRecordingKind } from "../../../domain/memory";
import type { NewMediaMemory } from "../../types/library";
import type { FileStore } from "../../types/storage";
import { throwStorageWriteError } from "../sync/storageErrors";
import type { SyncContext } from "../sync/syncContext";
import { copyFileRanges, type FileRange } from "./copyFileRanges";
import { buildMediaPath } from "./memoryPaths";

export const RECORDING_PART_SIZE_BYTES = 16 * BYTES_PER_MEGABYTE;

type SourcePart = FileRange & { isWholeFile: boolean };

/** Copies the captured files into the memory's directory and returns their media ids. */
export async function importMedia(
  { fileStore, userId }: SyncContext,
  memory: NewMediaMemory,
): Promise<string[]> {
  assertFileCount(memory.sourcePaths.length);
  const partsByFile = await Promise.all(
    memory.sourcePaths.map((path) => splitSource(fileStore, path, isRecordingKind(memory.kind))),
  );
  const mediaIds: string[] = [];
  for (const [index, part] of partsByFile.flat().entries()) {
    // Derived ids make a repeated import overwrite its own files.
    const mediaId = `${memory.id}-${index}`;
    const mediaPath = buildMediaPath(userId, memory.id, mediaId, memory.mime);
    const copy = part.isWholeFile
      ? fileStore.copyFile(part.path, mediaPath)
      : copyFileRanges(fileStore, [part], mediaPath);
    await copy.catch(throwStorageWriteError);
    mediaIds.push(mediaId);
  }
  return mediaIds;
}

async function splitSource(
  fileStore: FileStore,
  path: string,
  isRecording: boolean,
): Promise<SourcePart[]> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  if (!sizeBytes) {
    throw new UserFacingError(
      `source file has sizeBytes=${sizeBytes}`,
      "This file is empty or can't be read.",
    );
  }
  if (!isRecording) assertFileSize(sizeBytes);
  const partSizeBytes = isRecording ? RECORDING_PART_SIZE_BYTES : sizeBytes;
  return range(0, sizeBytes, partSizeBytes).map((start) => ({
    path,
    start,
    end: start + partSizeBytes,
    isWholeFile: sizeBytes <= partSizeBytes,
  }));
}

function assertFileCount(fileCount: number): void {
  if (fileCount >= 1 && fileCount <= MAX_SCAN_PAGE_COUNT) return;
  throw new UserFacingError(
    `fileCount=${fileCount} is outside 1..MAX_SCAN_PAGE_COUNT=${MAX_SCAN_PAGE_COUNT}`,
    `A scan can have 1 to ${MAX_SCAN_PAGE_COUNT} pages.`,
  );
}
