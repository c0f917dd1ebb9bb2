import { onDocumentWritten } from "firebase-functions/firestore";
import { onTaskDispatched } from "firebase-functions/tasks";

import { COLLECTIONS } from "../../../domain/collections";
import type { MemoryKey } from "../memoryDocuments";
import type { FunctionServices } from "../services";
import { PROCESSING_TIMEOUT_SEC } from "./processingRun";
import { MAX_ATTEMPT_COUNT, processMemory } from "./processMemory";
import { handleCorrectionChange, handleMemoryChange } from "./triggers";

const DEFAULT_MAX_INSTANCE_COUNT = 20;

// The attempts span 30 s, which outlasts a cold start or a brief outage. Later deliveries only record
// the failure, and span 20 minutes in case Firestore is what failed.
const RETRY_CONFIG = { maxAttempts: MAX_ATTEMPT_COUNT + 5, minBackoffSeconds: 10 };

const TRIGGER_OPTIONS = {
  memory: "512MiB",
  cpu: 1,
  concurrency: 80,
  timeoutSeconds: 300,
  retry: true,
} as const;

export function createProcessingFunctions(services: FunctionServices): Record<string, unknown> {
  const maxInstances = services.maxProcessingInstanceCount ?? DEFAULT_MAX_INSTANCE_COUNT;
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
        maxInstances,
        rateLimits: { maxConcurrentDispatches: maxInstances },
        retryConfig: RETRY_CONFIG,
      },
      ({ data, id, retryCount }) =>
        processMemory(services, { key: data, taskId: id, retryCount, deliveredAt: Date.now() }),
    ),
  };
}
