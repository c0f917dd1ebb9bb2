import { Mutex } from "async-mutex";
import { useState } from "react";

import { addPages, replacePage } from "../../services/capture/importPages";
import { assertCanAddPage, getRemainingPageCount } from "../../services/capture/pageLimit";
import { runWithoutAppLock } from "../../stores/appLockStore";
import type { CaptureDraft } from "../../types/captureDraft";
import type { SourceImage, ViewfinderHandle } from "../../types/captureServices";
import { useServices } from "../useServices";
import { useShowError } from "../useShowError";
import { useCaptureContext } from "./useCaptureContext";

type PageCaptureOptions = {
  draft: CaptureDraft;
  /** The page that the next picture replaces. */
  retakePageId?: string;
  onCaptured: () => void;
};

type PageCapture = {
  isCapturing: boolean;
  takePicture: (viewfinder: ViewfinderHandle) => void;
  pickImages: () => void;
};

type ImageProvider = (maxCount: number) => Promise<SourceImage[]>;

export function usePageCapture({
  draft,
  retakePageId,
  onCaptured,
}: PageCaptureOptions): PageCapture {
  const context = useCaptureContext();
  const { filePicker } = useServices();
  const showError = useShowError();
  // A second press can arrive before `isCapturing` has disabled the buttons.
  const [captureMutex] = useState(() => new Mutex());
  const [isCapturing, setIsCapturing] = useState(false);

  async function storeImages(getImages: ImageProvider): Promise<void> {
    if (!retakePageId) assertCanAddPage(draft);
    const images = await getImages(retakePageId ? 1 : getRemainingPageCount(draft));
    const [firstImage] = images;
    if (!firstImage) return;
    if (retakePageId) await replacePage(context, draft.id, retakePageId, firstImage);
    else await addPages(context, draft.id, images);
    onCaptured();
  }

  function startCapture(getImages: ImageProvider): void {
    if (captureMutex.isLocked()) return;
    setIsCapturing(true);
    captureMutex
      .runExclusive(() => storeImages(getImages))
      .catch((error) =>
        showError(error, "Couldn't add that picture. Check your free space and try again."),
      )
      .finally(() => setIsCapturing(false));
  }

  return {
    isCapturing,
    takePicture: (viewfinder) =>
      startCapture(async () => [{ uri: await viewfinder.takePicture() }]),
    pickImages: () =>
      startCapture((maxCount) => runWithoutAppLock(() => filePicker.pickImages(maxCount))),
  };
}
