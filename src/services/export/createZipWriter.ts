import { delay } from "es-toolkit";
import { strToU8, Zip, ZipDeflate } from "fflate";

import type { FileStore } from "../../types/storage";
import { concatenateBytes } from "../concatenateBytes";

/** Size of each read, and the amount of output at which it is appended to the file. */
const BUFFER_SIZE_BYTES = 512 * 1024;

/** Calls must not overlap. */
export type ZipWriter = {
  addText(entryName: string, text: string): Promise<void>;
  addFile(entryName: string, sourcePath: string): Promise<void>;
  finish(): Promise<void>;
};

/** Streams an archive to `path`. fflate switches to ZIP64 past 4 GB or 65,535 entries. */
export function createZipWriter(
  fileStore: FileStore,
  path: string,
  signal?: AbortSignal,
): ZipWriter {
  let bufferedChunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    bufferedChunks.push(chunk);
    bufferedByteCount += chunk.length;
  });

  async function flushBuffer(): Promise<void> {
    // File access is synchronous on the device; the timer lets it render and handle touches.
    await delay(0, { signal });
    const bytes = concatenateBytes(bufferedChunks);
    bufferedChunks = [];
    bufferedByteCount = 0;
    await fileStore.appendBytes(path, bytes);
  }

  async function pushBytes(entry: ZipDeflate, bytes: Uint8Array, isFinal: boolean): Promise<void> {
    entry.push(bytes, isFinal);
    if (bufferedByteCount >= BUFFER_SIZE_BYTES) await flushBuffer();
  }

  return {
    addText(entryName, text) {
      const entry = new ZipDeflate(entryName);
      zip.add(entry);
      return pushBytes(entry, strToU8(text), true);
    },
    async addFile(entryName, sourcePath) {
      // Media is already compressed. Java's ZipInputStream rejects a streamed ZipPassThrough entry.
      const entry = new ZipDeflate(entryName, { level: 0 });
      zip.add(entry);
      for (let offset = 0, isFinal = false; !isFinal; offset += BUFFER_SIZE_BYTES) {
        const bytes = await fileStore.readBytes(sourcePath, offset, BUFFER_SIZE_BYTES);
        isFinal = bytes.length < BUFFER_SIZE_BYTES;
        await pushBytes(entry, bytes, isFinal);
      }
    },
    finish() {
      zip.end();
      return flushBuffer();
    },
  };
}
