import { onDocumentWritten } from "firebase-functions/firestore";
import { onTaskDispatched } from "firebase-functions/tasks";

import { COLLECTIONS } from "../../../domain/collections";
import type { MemoryKey } from "../memoryDocuments";
import type { FunctionServices } from "../services";
import { PROCESSING_TIMEOUT_SEC } from "./processingRun";
import { MAX_ATTEMPT_COUNT, processMemory } from "./processMemory";
import { handleCorrectionChange, handleMemoryChange } from "./triggers";

const MAX_PROCESSING_INSTANCE_COUNT = 20;

const TRIGGER_OPTIONS = {
  memory: "512MiB",
  cpu: 1,
  concurrency: 80,
  timeoutSeconds: 300,
  retry: true,
} as const;

export function createProcessingFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    onMemoryWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: `${COLLECTIONS.memories}/{memoryId}` },
      ({ params, data }) =>
        handleMemoryChange(services, params.memoryId, {
          before: data?.before.data(),
          after: data?.after.data(),
        }),
    ),

    onCorrectionWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: `${COLLECTIONS.corrections}/{correctionId}` },
      ({ data }) =>
        handleCorrectionChange(services, {
          before: data?.before.data(),
          after: data?.after.data(),
        }),
    ),

    processMemory: onTaskDispatched<MemoryKey>(
      {
        secrets: services.secretNames.objectStore,
        // An instance keeps the OCR, speech and embedding models loaded. One memory occupies both
        // cores, and a file that exhausts an instance must not take another memory down with it.
        memory: "4GiB",
        cpu: 2,
        concurrency: 1,
        timeoutSeconds: PROCESSING_TIMEOUT_SEC,
        maxInstances: MAX_PROCESSING_INSTANCE_COUNT,
        rateLimits: { maxConcurrentDispatches: MAX_PROCESSING_INSTANCE_COUNT },
        retryConfig: { maxAttempts: MAX_ATTEMPT_COUNT + 1, minBackoffSeconds: 2 },
      },
      ({ data, id, retryCount }) =>
        processMemory(services, { key: data, taskId: id, retryCount, deliveredAt: Date.now() }),
    ),
  };
}
