import { useNavigation } from "@react-navigation/native";

import { resizePendingPages } from "../../services/capture/pageImages";
import type { CaptureDraft } from "../../types/captureDraft";
import { useCaptureContext } from "./useCaptureContext";

/** Returns a function that opens the screen on which a draft is checked and saved. */
export function useOpenDraft(): (draft: CaptureDraft) => void {
  const context = useCaptureContext();
  const navigation = useNavigation();
  return ({ id: draftId, kind }) => {
    // Resumed here instead of at launch, where an image that exhausts memory would crash each start.
    void resizePendingPages(context, draftId);
    navigation.navigate(kind === "document" ? "DocumentImport" : "PageReview", { draftId });
  };
}
