import { randomUUID } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import type { MediaMime } from "../../../domain/media";
import { memorySchema, type Memory } from "../../../domain/memory";
import { saveMediaFile } from "../../../functions/src/media/mediaFiles";
import { getMemoryReference } from "../../../functions/src/memoryDocuments";
import { functionServices } from "./functionServices";

const { firestore } = functionServices;

/** Stores `media` and then the memory, with the Admin SDK, which starts the real pipeline. */
export async function createMemory(
  fields: Partial<Memory>,
  media?: { mime: MediaMime; files: Uint8Array[] },
): Promise<Memory> {
  const memory = buildMemory({
    id: randomUUID(),
    userId: randomUUID(),
    status: "processing",
    revision: 1,
    body: null,
    mediaIds: [],
    mediaMime: media?.mime ?? null,
    ...fields,
  });
  for (const [pageIndex, bytes] of media?.files.entries() ?? []) {
    const key = { userId: memory.userId, memoryId: memory.id, fileId: randomUUID() };
    await saveMediaFile(functionServices, key, { bytes, mime: media!.mime, pageIndex });
    memory.mediaIds.push(key.fileId);
  }
  await getMemoryReference(firestore, memory.id).set({
    ...memory,
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
  return memory;
}

/** Writes what the app writes for Retry, or for an edit if `fields` are given. */
export async function requestProcessing(memoryId: string, fields: Partial<Memory> = {}) {
  await getMemoryReference(firestore, memoryId).update({
    ...fields,
    status: "processing",
    revision: FieldValue.increment(1),
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
}

/** Replaces the memory with its tombstone, as the app does. */
export async function deleteMemory({ id, userId }: Pick<Memory, "id" | "userId">) {
  await getMemoryReference(firestore, id).set({
    id,
    userId,
    deletedAt: Date.now(),
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
}

/** Resolves with the memory once it is `ready` or `failed` at `minRevision` or later. */
export function waitUntilProcessed(memoryId: string, minRevision = 1): Promise<Memory> {
  return new Promise((resolve, reject) => {
    const unsubscribe = getMemoryReference(firestore, memoryId).onSnapshot((snapshot) => {
      const memory = memorySchema.safeParse(snapshot.data()).data;
      if (!memory || memory.status === "processing" || memory.revision < minRevision) return;
      unsubscribe();
      resolve(memory);
    }, reject);
  });
}
