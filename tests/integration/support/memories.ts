import { randomUUID } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import { COLLECTIONS } from "../../../domain/collections";
import type { MediaMime } from "../../../domain/media";
import { memorySchema, type Memory } from "../../../domain/memory";
import { saveMediaFile } from "../../../functions/src/media/mediaFiles";
import { buildObjectPrefix } from "../../../functions/src/media/objectKeys";
import {
  getMemoryReference,
  queryByMemory,
  type MemoryKey,
} from "../../../functions/src/memoryDocuments";
import { getLeaseReference } from "../../../functions/src/processing/processingRun";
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
    createdAt: Date.now(),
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
  return waitUntilMemory(
    memoryId,
    ({ status, revision }) => status !== "processing" && revision >= minRevision,
  );
}

export function waitUntilMemory(
  memoryId: string,
  isExpected: (memory: Memory) => boolean,
): Promise<Memory> {
  return new Promise((resolve, reject) => {
    const unsubscribe = getMemoryReference(firestore, memoryId).onSnapshot((snapshot) => {
      const memory = memorySchema.safeParse(snapshot.data()).data;
      if (!memory || !isExpected(memory)) return;
      unsubscribe();
      resolve(memory);
    }, reject);
  });
}

/** Makes the emulated processMemory skip a memory, so that a test can deliver `taskId` itself. */
export async function reserveLease(key: MemoryKey, taskId: string, durationMin = 30) {
  const expiresAt = Date.now() + durationMin * 60_000;
  await getLeaseReference(firestore, key).set({ ...key, taskId, expiresAt });
}

export async function readMemoryData(memoryId: string) {
  return (await getMemoryReference(firestore, memoryId).get()).data();
}

export async function readMemoryDocuments(collectionName: string, { id, userId }: Memory) {
  const { docs } = await queryByMemory(firestore, collectionName, { userId, memoryId: id }).get();
  return docs.map((document) => document.data());
}

/** Returns the ids of the memory's stored files, then the collections that hold data of it. */
export async function listMemoryContent(memory: Memory) {
  const prefix = buildObjectPrefix({ userId: memory.userId, memoryId: memory.id });
  const objectKeys = await functionServices.getObjectStore().listKeys(prefix);
  const locations = objectKeys.map((objectKey) => objectKey.slice(prefix.length));
  for (const collectionName of Object.values(COLLECTIONS)) {
    const documents = await readMemoryDocuments(collectionName, memory);
    if (documents.length > 0) locations.push(collectionName);
  }
  return locations;
}

export async function readChunkText(memory: Memory) {
  const chunks = await readMemoryDocuments(COLLECTIONS.chunks, memory);
  return chunks.map((chunk) => chunk.text).join("\n");
}
