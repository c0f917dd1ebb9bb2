import { randomUUID } from "node:crypto";

import { limitAsync } from "es-toolkit";
import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import type { Memory } from "../../../domain/memory";
import { readLiveMemory, updateMemory, type MemoryKey } from "../memoryDocuments";

/** The longest timeout that a task queue function can have. */
export const PROCESSING_TIMEOUT_SEC = 1_800;

export type TaskDelivery = {
  key: MemoryKey;
  taskId: string;
  retryCount: number;
  deliveredAt: number;
};

export type ProcessingOutcome = Pick<Memory, "status" | "errorMessage" | "failedStep">;

/** The memory was deleted, or a later delivery of the task holds its lease. */
export class RunAbortedError extends Error {
  constructor(readonly reason: "deleted" | "superseded") {
    super(`processing run aborted: reason=${reason}`);
  }
}

/** The exclusive right to process one memory. Methods reject with RunAbortedError once it ends. */
export type ProcessingRun = {
  key: MemoryKey;
  readMemory(): Promise<Memory>;
  /** Applies `write` atomically with the check that the run is still current. */
  commit(write: (transaction: Transaction) => void): Promise<void>;
  /** Stores `outcome` and ends the run. Returns false, doing neither, if `revision` is stale. */
  finish(revision: number, outcome: ProcessingOutcome): Promise<boolean>;
};

export function getLeaseReference(firestore: Firestore, key: MemoryKey): DocumentReference {
  return firestore.collection(COLLECTIONS.checkpoints).doc(`${key.userId}:${key.memoryId}:lease`);
}

/**
 * Returns null if the memory needs no processing, or if another task holds its lease: that task
 * continues until it has processed the latest revision. A task keeps the lease between deliveries.
 * Rejects with RunAbortedError if the memory is deleted.
 */
export async function startProcessingRun(
  firestore: Firestore,
  { key, taskId, deliveredAt }: TaskDelivery,
): Promise<ProcessingRun | null> {
  const leaseReference = getLeaseReference(firestore, key);
  const runId = randomUUID();
  const isAcquired = await firestore.runTransaction(async (transaction) => {
    const memory = await readLiveMemory(firestore, transaction, key);
    if (!memory) throw new RunAbortedError("deleted");
    if (memory.status !== "processing") return false;
    const lease = await transaction.get(leaseReference);
    if (lease.get("expiresAt") > deliveredAt && lease.get("taskId") !== taskId) return false;
    const expiresAt = deliveredAt + PROCESSING_TIMEOUT_SEC * 1000;
    transaction.set(leaseReference, { ...key, taskId, runId, expiresAt });
    return true;
  });
  return isAcquired ? createProcessingRun(firestore, key, runId) : null;
}

function createProcessingRun(firestore: Firestore, key: MemoryKey, runId: string): ProcessingRun {
  const leaseReference = getLeaseReference(firestore, key);

  function runGuardedTransaction<Result>(
    operation: (transaction: Transaction, memory: Memory) => Result,
  ): Promise<Result> {
    return firestore.runTransaction(async (transaction) => {
      const memory = await readLiveMemory(firestore, transaction, key);
      if (!memory) throw new RunAbortedError("deleted");
      const lease = await transaction.get(leaseReference);
      if (lease.get("runId") !== runId) throw new RunAbortedError("superseded");
      return operation(transaction, memory);
    });
  }

  return {
    key,
    readMemory: () => runGuardedTransaction((_transaction, memory) => memory),
    // Pages finish concurrently, and their transactions would deadlock on the memory's read lock.
    commit: limitAsync((write) => runGuardedTransaction<void>(write), 1),
    finish: (revision, outcome) =>
      runGuardedTransaction((transaction, memory) => {
        if (memory.revision !== revision) return false;
        updateMemory(firestore, transaction, key.memoryId, { ...outcome, progress: null });
        transaction.delete(leaseReference);
        return true;
      }),
  };
}
