import { FieldValue, type Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { redactMemoryFromAnswers } from "../ask/redactAnswers";
import { buildObjectPrefix } from "../media/objectKeys";
import { getMemoryReference, queryByMemory, type MemoryKey } from "../memoryDocuments";
import { deleteQueryResults, PAGE_SIZE } from "../queryPages";
import type { FunctionServices } from "../services";

const MEMORY_CONTENT_COLLECTIONS = [
  COLLECTIONS.textParts,
  COLLECTIONS.corrections,
  COLLECTIONS.checkpoints,
  COLLECTIONS.mediaFiles,
];

/** Responds to a new tombstone. It is marked first, so that the purge repairs any later failure. */
export async function startMemoryDeletion(
  { firestore }: FunctionServices,
  key: MemoryKey,
): Promise<void> {
  await setPurgeStatus(firestore, key.memoryId, "pending");
  await detachMemory(firestore, key);
}

export async function completeMemoryDeletion(
  services: FunctionServices,
  key: MemoryKey,
): Promise<void> {
  await purgeMemoryContent(services, key);
  await setPurgeStatus(services.firestore, key.memoryId, "done");
}

/** Removes everything of a deleted memory except its tombstone. Repeating it is harmless. */
export async function purgeMemoryContent(
  services: FunctionServices,
  key: MemoryKey,
): Promise<void> {
  await detachMemory(services.firestore, key);
  for (const collectionName of MEMORY_CONTENT_COLLECTIONS) {
    await deleteQueryResults(queryByMemory(services.firestore, collectionName, key));
  }
  const objectStore = services.getObjectStore();
  await objectStore.deleteObjects(await objectStore.listKeys(buildObjectPrefix(key)));
}

export function deleteChunks(firestore: Firestore, key: MemoryKey): Promise<void> {
  return deleteQueryResults(queryByMemory(firestore, COLLECTIONS.chunks, key));
}

/** Removes what the owner could still see of the memory: in Ask, in old answers and on tasks. */
async function detachMemory(firestore: Firestore, key: MemoryKey): Promise<void> {
  await deleteChunks(firestore, key);
  await redactMemoryFromAnswers(firestore, key.userId, key.memoryId);
  await unlinkTasks(firestore, key);
}

async function unlinkTasks(firestore: Firestore, key: MemoryKey): Promise<void> {
  const linkedTasks = queryByMemory(firestore, COLLECTIONS.tasks, key).select().limit(PAGE_SIZE);
  let unlinkedCount: number;
  do {
    // In a transaction, so that the update cannot land on a task's tombstone.
    unlinkedCount = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(linkedTasks);
      for (const { ref } of docs) {
        transaction.update(ref, { memoryId: null, serverUpdatedAt: FieldValue.serverTimestamp() });
      }
      return docs.length;
    });
  } while (unlinkedCount === PAGE_SIZE);
}

/** Does nothing if account deletion has removed the tombstone. */
async function setPurgeStatus(
  firestore: Firestore,
  memoryId: string,
  purgeStatus: "pending" | "done",
): Promise<void> {
  const reference = getMemoryReference(firestore, memoryId);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (typeof snapshot.get("deletedAt") !== "number") return;
    transaction.update(reference, { purgeStatus, serverUpdatedAt: FieldValue.serverTimestamp() });
  });
}
