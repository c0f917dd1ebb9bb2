import { UserFacingError } from "./errors";
import { BYTES_PER_MEGABYTE, MAX_FILE_SIZE_BYTES } from "./limits";

const BYTES_PER_KILOBYTE = 1024;

/** "42 KB" or "25.1 MB". Rounds up, so that a size over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  throw new UserFacingError(
    `sizeBytes=${sizeBytes} exceeds MAX_FILE_SIZE_BYTES=${MAX_FILE_SIZE_BYTES}`,
    `This file is ${formatFileSize(sizeBytes)}. Files can be up to ${formatFileSize(MAX_FILE_SIZE_BYTES)}.`,
  );
}
