import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from "firebase-admin/firestore";

import { COLLECTIONS } from "../../domain/collections";
import { memorySchema, type Memory } from "../../domain/memory";

/** Clients choose ids, so a memory's data is always addressed together with its owner. */
export type MemoryKey = { userId: string; memoryId: string };

export function getMemoryReference(firestore: Firestore, memoryId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.memories).doc(memoryId);
}

export function queryByMemory(firestore: Firestore, collectionName: string, key: MemoryKey): Query {
  return firestore
    .collection(collectionName)
    .where("userId", "==", key.userId)
    .where("memoryId", "==", key.memoryId);
}

/** Returns null if the memory is missing, deleted or another user's, or if the account is deleted. */
export async function readLiveMemory(
  firestore: Firestore,
  transaction: Transaction,
  { userId, memoryId }: MemoryKey,
): Promise<Memory | null> {
  const [snapshot, deletedAccountMarker] = await transaction.getAll(
    getMemoryReference(firestore, memoryId),
    firestore.collection(COLLECTIONS.deletedAccounts).doc(userId),
  );
  const data = snapshot?.data();
  const isLive = data?.userId === userId && data.deletedAt === null;
  return isLive && !deletedAccountMarker?.exists ? memorySchema.parse(data) : null;
}

/** The transaction must have read the memory, so that the update cannot land on a tombstone. */
export function updateMemory(
  firestore: Firestore,
  transaction: Transaction,
  memoryId: string,
  fields: Partial<Memory>,
): void {
  transaction.update(getMemoryReference(firestore, memoryId), {
    ...fields,
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
}
