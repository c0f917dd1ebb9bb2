import { FILE_EXTENSIONS, type MediaMime } from "../../../domain/media";
import { buildUserPath } from "../userStorage";

/** Holds every file of one memory, so that deleting it leaves nothing behind. */
export function buildMemoryDirectoryPath(userId: string, memoryId: string): string {
  return buildUserPath(userId, "memories", memoryId);
}

export function buildMediaPath(
  userId: string,
  memoryId: string,
  fileId: string,
  mime: MediaMime,
): string {
  return `${buildMemoryDirectoryPath(userId, memoryId)}/${fileId}.${FILE_EXTENSIONS[mime]}`;
}
