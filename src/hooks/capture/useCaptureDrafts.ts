import { invariant } from "es-toolkit";
import { useState, useSyncExternalStore } from "react";

import type { CaptureDraft } from "../../types/captureDraft";
import { useCaptureContext } from "./useCaptureContext";

export function useCaptureDrafts(): CaptureDraft[] {
  const { drafts } = useCaptureContext();
  return useSyncExternalStore(drafts.subscribe, drafts.getDrafts);
}

/** Keeps the last value of a saved or discarded draft, for the screen's closing animation. */
export function useCaptureDraft(draftId: string): CaptureDraft {
  const currentDraft = useCaptureDrafts().find(({ id }) => id === draftId);
  const [lastDraft, setLastDraft] = useState(currentDraft);
  if (currentDraft && currentDraft !== lastDraft) setLastDraft(currentDraft);
  const draft = currentDraft ?? lastDraft;
  invariant(draft, `no draft has draftId=${draftId}`);
  return draft;
}
