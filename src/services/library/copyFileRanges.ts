import { BYTES_PER_MEGABYTE } from "../../../domain/limits";
import type { FileStore } from "../../types/storage";

const SLICE_SIZE_BYTES = BYTES_PER_MEGABYTE;

/** `end` is exclusive, and may lie past the end of the file. */
export type FileRange = { path: string; start: number; end: number };

/** Concatenates `ranges`, one slice in memory at a time. The destination is complete or absent. */
export async function copyFileRanges(
  fileStore: FileStore,
  ranges: FileRange[],
  destinationPath: string,
): Promise<void> {
  const temporaryPath = `${destinationPath}.partial`;
  await fileStore.deletePath(temporaryPath);
  for (const { path, start, end } of ranges) {
    for (let offset = start; offset < end; offset += SLICE_SIZE_BYTES) {
      const length = Math.min(SLICE_SIZE_BYTES, end - offset);
      const bytes = await fileStore.readBytes(path, offset, length);
      await fileStore.appendBytes(temporaryPath, bytes);
      if (bytes.length < length) break;
    }
  }
  await fileStore.moveFile(temporaryPath, destinationPath);
}
