import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { PageToolbar, type PageTool } from "../../components/capture/PageToolbar";
import { useCaptureContext } from "../../hooks/capture/useCaptureContext";
import { useShowWriteError } from "../../hooks/capture/useShowWriteError";
import { insertPage } from "../../services/capture/importPages";
import { removePage, rotatePage } from "../../services/capture/pageEdits";
import { showToast } from "../../stores/feedbackStore";
import type { CaptureDraft, DraftPage } from "../../types/captureDraft";

type PageReviewToolsProps = { draft: CaptureDraft; pageIndex: number; isDisabled: boolean };

export function PageReviewTools({ draft, pageIndex, isDisabled }: PageReviewToolsProps): ReactNode {
  const context = useCaptureContext();
  const navigation = useNavigation();
  const showWriteError = useShowWriteError();
  const draftId = draft.id;
  const page = draft.pages[pageIndex];
  if (!page) return null;

  function removePageWithUndo(removedPage: DraftPage): void {
    removePage(context, draftId, removedPage.id).catch(showWriteError);
    showToast(`Page ${pageIndex + 1} removed.`, {
      label: "Undo",
      onPress: () =>
        void insertPage(context, draftId, removedPage, pageIndex).catch(showWriteError),
    });
  }

  const imageTools: PageTool[] = [
    {
      label: "Retake",
      icon: "camera-outline",
      onPress: () =>
        navigation.navigate("Camera", { draftId, isFromReview: true, retakePageId: page.id }),
    },
    {
      label: "Rotate",
      icon: "refresh-outline",
      isDisabled: !page.imageSize,
      onPress: () => void rotatePage(context, draftId, page.id).catch(showWriteError),
    },
    {
      label: "Crop",
      icon: "crop-outline",
      isDisabled: !page.imageSize,
      onPress: () => navigation.navigate("PageCrop", { draftId, pageId: page.id }),
    },
  ];
  const isOnlyPage = draft.pages.length === 1;
  const scanTools: PageTool[] = [
    {
      label: "Reorder",
      icon: "swap-vertical-outline",
      isDisabled: isOnlyPage,
      onPress: () => navigation.navigate("PageOrder", { draftId }),
    },
    {
      label: "Remove",
      icon: "trash-outline",
      isDisabled: isOnlyPage,
      onPress: () => removePageWithUndo(page),
    },
  ];
  const tools = draft.kind === "scan" ? [...imageTools, ...scanTools] : imageTools;
  return <PageToolbar tools={tools} isDisabled={isDisabled} />;
}
