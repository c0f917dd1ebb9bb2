import { randomUUID } from "node:crypto";

import { FieldValue, Timestamp, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { COLLECTIONS } from "../../../domain/collections";
import { mediaFileSchema } from "../../../domain/media";
import { deleteMediaFile } from "../media/mediaFiles";
import { getMemoryReference, type MemoryKey } from "../memoryDocuments";
import { PROCESSING_TIMEOUT_SEC } from "../processing/processingRun";
import { MAX_ATTEMPT_COUNT, processMemory } from "../processing/processMemory";
import { deleteQueryResults, handleQueryResults } from "../queryPages";
import type { FunctionServices } from "../services";
import { completeMemoryDeletion } from "./deleteMemory";

const EXPIRING_COLLECTIONS = [
  COLLECTIONS.magicLinks,
  COLLECTIONS.rateLimits,
  COLLECTIONS.reminderDeliveries,
];

/** A step or item that fails is logged and left for the next run; the others continue. */
export async function purgeExpiredData(
  services: FunctionServices,
  now = Date.now(),
): Promise<void> {
  const steps = {
    purgeDeletedMemories,
    failStuckMemories,
    deleteExpiredDocuments,
    deleteAbandonedUploads,
  };
  // Concurrent, so that a step which waits on the object store cannot use up the others' time.
  await Promise.all(
    Object.entries(steps).map(([stepName, runStep]) =>
      runStep(services, now).catch((error) => logger.error(`purge step=${stepName} failed`, error)),
    ),
  );
}

function purgeDeletedMemories(services: FunctionServices): Promise<void> {
  const tombstones = services.firestore
    .collection(COLLECTIONS.memories)
    .where("purgeStatus", "==", "pending");
  return handleQueryResults(tombstones, (tombstone) =>
    completeMemoryDeletion(services, getMemoryKey(tombstone)),
  );
}

/** Fails the memories whose task was lost. One that a run still holds the lease on is left alone. */
function failStuckMemories(services: FunctionServices, now: number): Promise<void> {
  const stuckMemories = services.firestore
    .collection(COLLECTIONS.memories)
    .where("status", "==", "processing")
    .where("serverUpdatedAt", "<", Timestamp.fromMillis(now - PROCESSING_TIMEOUT_SEC * 1000));
  return handleQueryResults(stuckMemories, (memory) =>
    // Stands in for the task's last delivery, which records the failure and does no work.
    processMemory(services, {
      key: getMemoryKey(memory),
      taskId: randomUUID(),
      retryCount: MAX_ATTEMPT_COUNT,
      deliveredAt: now,
    }),
  );
}

async function deleteExpiredDocuments({ firestore }: FunctionServices, now: number): Promise<void> {
  for (const collectionName of EXPIRING_COLLECTIONS) {
    await deleteQueryResults(firestore.collection(collectionName).where("expiresAt", "<=", now));
  }
}

/** Checks each upload once: it is kept if a memory of the same user lists it by then. */
function deleteAbandonedUploads(services: FunctionServices, now: number): Promise<void> {
  const uncheckedUploads = services.firestore
    .collection(COLLECTIONS.mediaFiles)
    .where("abandonmentCheckAt", "<=", now);
  return handleQueryResults(uncheckedUploads, async (upload) => {
    const { id: fileId, userId, memoryId } = mediaFileSchema.parse(upload.data());
    const memory = await getMemoryReference(services.firestore, memoryId).get();
    if (memory.get("userId") === userId && memory.get("mediaIds")?.includes(fileId)) {
      await upload.ref.update({ abandonmentCheckAt: FieldValue.delete() });
    } else {
      await deleteMediaFile(services, { userId, memoryId, fileId });
    }
  });
}

function getMemoryKey(memory: QueryDocumentSnapshot): MemoryKey {
  return { userId: memory.get("userId"), memoryId: memory.id };
}
