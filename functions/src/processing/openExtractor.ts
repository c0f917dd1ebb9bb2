import { randomUUID } from "node:crypto";
import { appendFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { BYTES_PER_MEGABYTE } from "../../../domain/limits";
import { isRecordingKind, type Memory } from "../../../domain/memory";
import { buildObjectKey } from "../media/objectKeys";
import type { ObjectStore } from "../services";
import type { Extractor, MediaSource } from "./extractor";
import { MissingFileError, UnreadableFileError } from "./mediaErrors";

// Temporary files count against the instance's memory. The app records three hours in 45 MB.
const MAX_RECORDING_MEGABYTES = 200;

/** Each extractor is imported on first use, to keep its libraries out of every other cold start. */
export async function openExtractor(objectStore: ObjectStore, memory: Memory): Promise<Extractor> {
  const source = createMediaSource(objectStore, memory);
  if (isRecordingKind(memory.kind)) return openJoinedRecording(source);
  if (memory.kind === "document") {
    const { openDocumentExtractor } = await import("./documents/openDocumentExtractor");
    return openDocumentExtractor(await source.readFile(0), memory.mediaMime);
  }
  const { openImageExtractor } = await import("./images/openImageExtractor");
  return openImageExtractor(source);
}

function createMediaSource(objectStore: ObjectStore, memory: Memory): MediaSource {
  const key = { userId: memory.userId, memoryId: memory.id };
  return {
    fileCount: memory.mediaIds.length,
    async readFile(fileIndex) {
      const fileId = memory.mediaIds[fileIndex];
      const object = fileId && (await objectStore.getObject(buildObjectKey(key, fileId)));
      if (!object) throw new MissingFileError(fileIndex);
      return Buffer.from(object.bytes);
    },
  };
}

/** Joins the recording's byte ranges in a temporary file, which closing the extractor removes. */
async function openJoinedRecording(source: MediaSource): Promise<Extractor> {
  const { openRecordingExtractor } = await import("./speech/openRecordingExtractor");
  const audioPath = join(tmpdir(), `recording-${randomUUID()}`);
  const removeAudioFile = (): Promise<void> => rm(audioPath, { force: true });
  try {
    await joinFiles(source, audioPath);
    const extractor = await openRecordingExtractor(audioPath);
    return { ...extractor, close: () => extractor.close().finally(removeAudioFile) };
  } catch (error) {
    await removeAudioFile();
    throw error;
  }
}

async function joinFiles(source: MediaSource, outputPath: string): Promise<void> {
  let sizeBytes = 0;
  for (let fileIndex = 0; fileIndex < source.fileCount; fileIndex++) {
    const bytes = await source.readFile(fileIndex);
    sizeBytes += bytes.length;
    if (sizeBytes > MAX_RECORDING_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new UnreadableFileError(
        "over-limit",
        `sizeBytes=${sizeBytes} exceeds MAX_RECORDING_MEGABYTES=${MAX_RECORDING_MEGABYTES}`,
        `This recording is too large to transcribe. The limit is ${MAX_RECORDING_MEGABYTES} MB.`,
      );
    }
    await appendFile(outputPath, bytes, { mode: 0o600 });
  }
}
