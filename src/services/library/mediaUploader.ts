import { Semaphore } from "async-mutex";
import { millisecondsInDay } from "date-fns/constants";

import { UserFacingError } from "../../../domain/errors";
import { ABANDONED_UPLOAD_AGE_DAYS } from "../../../domain/limits";
import type { Memory } from "../../../domain/memory";
import type { LocalMediaFile } from "../../types/mediaStore";
import type { LiveEntry } from "../sync/entry";
import type { EntryStore } from "../sync/entryStore";
import { buildEditedRecord, setPushState } from "../sync/entryTransitions";
import { assertConnected, type SyncContext } from "../sync/syncContext";
import { buildMediaPath } from "./memoryPaths";

const MAX_CONCURRENT_UPLOAD_COUNT = 3;
// The purge deletes a file that has no memory, so an old upload is repeated well before that age.
const UPLOAD_LIFETIME_MS = (ABANDONED_UPLOAD_AGE_DAYS / 2) * millisecondsInDay;

type MediaUploader = (store: EntryStore<Memory>, entry: LiveEntry<Memory>) => Promise<void>;

/** Returns a function that uploads the files that the server needs before the entry is committed. */
export function createMediaUploader(context: SyncContext): MediaUploader {
  const semaphore = new Semaphore(MAX_CONCURRENT_UPLOAD_COUNT);

  return async (store, initialEntry) => {
    if (!needsUpload(initialEntry)) return;
    const memoryId = initialEntry.baseRecord.id;
    await store.updateLiveEntry(memoryId, (entry) => setPushState(entry, { status: "sending" }));
    for (const file of await listFilesToUpload(context, initialEntry)) {
      await semaphore.runExclusive(async () => {
        if ((await store.readEntry(memoryId))?.type !== "live") return;
        assertConnected(context);
        await context.mediaStore.put(file, memoryId);
      });
      await store.updateLiveEntry(memoryId, (entry) => ({
        ...entry,
        fileUploadedAt: { ...entry.fileUploadedAt, [file.id]: Date.now() },
      }));
    }
  };
}

function needsUpload(entry: LiveEntry<Memory>): boolean {
  const { status, failedStep } = entry.baseRecord;
  const isRetryRequested = status === "failed" && buildEditedRecord(entry).status === "processing";
  return entry.version === null || (isRetryRequested && failedStep === "upload");
}

async function listFilesToUpload(
  { fileStore, userId }: SyncContext,
  { baseRecord: memory, fileUploadedAt, version }: LiveEntry<Memory>,
): Promise<LocalMediaFile[]> {
  const files: LocalMediaFile[] = [];
  if (memory.mediaMime === null) return files;
  for (const [pageIndex, id] of memory.mediaIds.entries()) {
    const uploadAgeMs = Math.abs(Date.now() - (fileUploadedAt[id] ?? Infinity));
    if (uploadAgeMs < UPLOAD_LIFETIME_MS) continue;
    const localPath = buildMediaPath(userId, memory.id, id, memory.mediaMime);
    const sizeBytes = await fileStore.getSizeBytes(localPath);
    if (sizeBytes !== null) {
      files.push({ id, mime: memory.mediaMime, sizeBytes, localPath, pageIndex });
    } else if (version === null) {
      // After creation a file may be absent, because Retry also works on the user's other devices.
      throw new UserFacingError(
        `media file is missing: memoryId=${memory.id} fileId=${id}`,
        "The original file is no longer on this device. Delete this and capture it again.",
      );
    }
  }
  return files;
}
