import { randomUUID } from "expo-crypto";

import { createCaptureContext, type CaptureContext } from "../../services/capture/captureContext";
import type { Library } from "../../types/library";
import type { AppServices } from "../../types/services";
import { useServices } from "../useServices";
import { useSession, type Session } from "../useSession";

// Keyed by Library, so that every screen shares one context and none outlives its session.
const contexts = new WeakMap<Library, CaptureContext>();

export function useCaptureContext(): CaptureContext {
  return getCaptureContext(useServices(), useSession());
}

function getCaptureContext(
  { fileStore, imageEditor, errorReporter }: AppServices,
  { userId, library }: Session,
): CaptureContext {
  const context =
    contexts.get(library) ??
    createCaptureContext(
      { fileStore, imageEditor, errorReporter, memories: library.memories, createId: randomUUID },
      userId,
    );
  contexts.set(library, context);
  return context;
}
