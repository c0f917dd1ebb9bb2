import { formatCount } from "../../../domain/format";
import { discardDraft } from "../../services/capture/draftLifecycle";
import { hasDraftContent } from "../../services/capture/draftRepository";
import type { CaptureDraft } from "../../types/captureDraft";
import { useDiscardConfirmation } from "../useDiscardConfirmation";
import { useCaptureContext } from "./useCaptureContext";

/** Asks before the screen is left, and discards the draft. The returned function skips both. */
export function useDraftExit(draft: CaptureDraft, isEnabled: boolean): () => void {
  const context = useCaptureContext();
  return useDiscardConfirmation({
    hasUnsavedWork: isEnabled && hasDraftContent(draft),
    title: `Discard this ${draft.kind}?`,
    message:
      draft.kind === "scan"
        ? `You'll lose ${formatCount(draft.pages.length, "page")} that you haven't saved yet.`
        : "It hasn't been saved to Tuckaway yet.",
    cancelLabel: "Keep it",
    onDiscard: () => discardDraft(context, draft.id),
  });
}
