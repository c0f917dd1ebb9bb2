import type { Firestore, Query, Transaction } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import type { TextSection } from "../../../domain/textSection";
import { queryByMemory, type MemoryKey } from "../memoryDocuments";
import { deleteQueryResults } from "../queryPages";

// A Firestore document holds 1 MiB.
const MAX_CHECKPOINT_BYTES = 1_000_000;

/** Returns the sections of each unit that an earlier run completed, by unit index. */
export async function readCheckpoints(
  firestore: Firestore,
  key: MemoryKey,
): Promise<Map<number, TextSection[]>> {
  const { docs } = await queryCheckpoints(firestore, key).get();
  return new Map(docs.map((doc) => [doc.get("unitIndex"), JSON.parse(doc.get("sectionsJson"))]));
}

/** A unit above MAX_CHECKPOINT_BYTES is not stored; a resumed run extracts it again. */
export function writeCheckpoint(
  firestore: Firestore,
  transaction: Transaction,
  key: MemoryKey,
  { unitIndex, sections }: { unitIndex: number; sections: TextSection[] },
): void {
  const sectionsJson = JSON.stringify(sections);
  if (Buffer.byteLength(sectionsJson) > MAX_CHECKPOINT_BYTES) return;
  const reference = firestore
    .collection(COLLECTIONS.checkpoints)
    .doc(`${key.userId}:${key.memoryId}:${unitIndex}`);
  transaction.set(reference, { ...key, type: "unit", unitIndex, sectionsJson });
}

export function deleteCheckpoints(firestore: Firestore, key: MemoryKey): Promise<void> {
  return deleteQueryResults(queryCheckpoints(firestore, key));
}

/** The collection also holds the run's lease, which has no `type`. */
function queryCheckpoints(firestore: Firestore, key: MemoryKey): Query {
  return queryByMemory(firestore, COLLECTIONS.checkpoints, key).where("type", "==", "unit");
}
