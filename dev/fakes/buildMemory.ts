import type { Memory } from "../../domain/memory";

/** Returns a `ready` note with `fields` in place of the defaults. */
export function buildMemory(fields: Partial<Memory> = {}): Memory {
  return {
    id: "memory-1",
    userId: "user-1",
    createdAt: 0,
    updatedAt: 0,
    deletedAt: null,
    kind: "note",
    title: null,
    area: "none",
    body: null,
    mediaIds: [],
    mediaMime: null,
    fileName: null,
    durationSec: null,
    status: "ready",
    revision: 0,
    transcript: null,
    extractedText: null,
    pageCount: null,
    progress: null,
    errorMessage: null,
    failedStep: null,
    ...fields,
  };
}
