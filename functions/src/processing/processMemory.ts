import * as logger from "firebase-functions/logger";

import { UserFacingError } from "../../../domain/errors";
import type { Memory } from "../../../domain/memory";
import { replaceMemoryChunks } from "../chunks/memoryChunks";
import { deleteChunks, purgeMemoryContent } from "../deletion/deleteMemory";
import type { FunctionServices } from "../services";
import { extractMemoryText } from "./extractMemoryText";
import { MissingFileError } from "./mediaErrors";
import {
  RunAbortedError,
  startProcessingRun,
  type ProcessingOutcome,
  type ProcessingRun,
  type TaskDelivery,
} from "./processingRun";
import { readMemoryText } from "./textParts";

/**
 * Deliveries of a task that attempt the work. The next delivery only records the failure, so that
 * it is recorded even when each attempt times out or exhausts the instance's memory.
 */
export const MAX_ATTEMPT_COUNT = 3;

/** Takes a memory from `processing` to `ready` or `failed`. Rejects to request another delivery. */
export async function processMemory(
  services: FunctionServices,
  delivery: TaskDelivery,
): Promise<void> {
  try {
    const run = await startProcessingRun(services.firestore, delivery);
    if (run) await processLatestRevision(services, run, delivery.retryCount);
  } catch (error) {
    if (!(error instanceof RunAbortedError)) throw error;
    // Chunks and page images are written outside transactions, so they can follow the deletion.
    if (error.reason === "deleted") await purgeMemoryContent(services, delivery.key);
  }
}

async function processLatestRevision(
  services: FunctionServices,
  run: ProcessingRun,
  retryCount: number,
): Promise<void> {
  while (true) {
    const memory = await run.readMemory();
    const outcome =
      retryCount < MAX_ATTEMPT_COUNT
        ? await runNextStep(services, run, memory)
        : buildInterruptedOutcome(memory);
    if (outcome?.status === "failed") await deleteChunks(services.firestore, run.key);
    if (outcome && (await run.finish(memory.revision, outcome))) return;
  }
}

function buildInterruptedOutcome(memory: Memory): ProcessingOutcome {
  return {
    status: "failed",
    errorMessage: "Something went wrong on our side. Everything you saved is safe, so try again.",
    failedStep: needsExtraction(memory) ? "extract" : "embed",
  };
}

function needsExtraction({ kind, transcript, extractedText }: Memory): boolean {
  return kind !== "note" && transcript === null && extractedText === null;
}

/** Returns null if another step follows. */
async function runNextStep(
  services: FunctionServices,
  run: ProcessingRun,
  memory: Memory,
): Promise<ProcessingOutcome | null> {
  try {
    if (needsExtraction(memory)) {
      await extractMemoryText(services, run, memory);
      return null;
    }
    const memoryText = await readMemoryText(services.firestore, memory);
    await replaceMemoryChunks(services.firestore, memory, memoryText);
    return { status: "ready", errorMessage: null, failedStep: null };
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    logger.info("memory cannot be processed", { ...run.key, reason: error.message });
    const failedStep = error instanceof MissingFileError ? "upload" : null;
    return { status: "failed", errorMessage: error.userMessage, failedStep };
  }
}
