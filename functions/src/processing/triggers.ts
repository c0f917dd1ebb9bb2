import type { DocumentData } from "firebase-admin/firestore";
import { getFunctions } from "firebase-admin/functions";

import { tombstoneSchema } from "../../../domain/record";
import { startMemoryDeletion } from "../deletion/deleteMemory";
import { readLiveMemory, updateMemory, type MemoryKey } from "../memoryDocuments";
import type { FunctionServices } from "../services";
import { PROCESSING_TIMEOUT_SEC } from "./processingRun";

/** Events arrive at least once and in any order, so handlers act on what they then read. */
type DocumentChange = { before: DocumentData | undefined; after: DocumentData | undefined };

/** Runs on every write to a memory, including progress; most writes need no I/O here. */
export async function handleMemoryChange(
  services: FunctionServices,
  memoryId: string,
  { before, after }: DocumentChange,
): Promise<void> {
  if (!after) return;
  const key: MemoryKey = { userId: after.userId, memoryId };
  if (tombstoneSchema.safeParse(after).success) {
    if (!after.purgeStatus) await startMemoryDeletion(services, key);
    return;
  }
  const isNewRequest = before?.status !== "processing" || before.revision !== after.revision;
  if (after.status === "processing" && isNewRequest) {
    await getFunctions()
      .taskQueue("processMemory")
      .enqueue(key, { dispatchDeadlineSeconds: PROCESSING_TIMEOUT_SEC });
  }
}

/** Sends the corrected memory through processing again, so that its chunks follow the text. */
export async function handleCorrectionChange(
  { firestore }: FunctionServices,
  { before, after }: DocumentChange,
): Promise<void> {
  if (!after || after.text === before?.text) return;
  const key: MemoryKey = { userId: after.userId, memoryId: after.memoryId };
  await firestore.runTransaction(async (transaction) => {
    const memory = await readLiveMemory(firestore, transaction, key);
    if (!memory) return;
    const revision = memory.revision + 1;
    updateMemory(firestore, transaction, memory.id, { status: "processing", revision });
  });
}
