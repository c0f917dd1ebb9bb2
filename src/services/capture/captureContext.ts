import { Mutex } from "async-mutex";

import type { MemoryService } from "../../types/library";
import type { AppServices } from "../../types/services";
import { createDraftRepository, type DraftRepository } from "./draftRepository";

type CaptureDependencies = Pick<AppServices, "fileStore" | "imageEditor" | "errorReporter"> & {
  memories: Pick<MemoryService, "createMediaMemory" | "getMemoryContent">;
  createId: () => string;
};

/** The state and services that one user's capture operations share. */
export type CaptureContext = CaptureDependencies & {
  drafts: DraftRepository;
  /** Held while an image is decoded, so that only one page is in memory at a time. */
  imageMutex: Mutex;
};

export function createCaptureContext(
  dependencies: CaptureDependencies,
  userId: string,
): CaptureContext {
  return {
    ...dependencies,
    drafts: createDraftRepository(dependencies.fileStore, userId, dependencies.createId),
    imageMutex: new Mutex(),
  };
}
