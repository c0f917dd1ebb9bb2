import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { CameraLayout } from "../../components/capture/CameraLayout";
import { CameraUnavailableState } from "../../components/capture/CameraUnavailableState";
import { useCameraPermission } from "../../hooks/capture/useCameraPermission";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDrafts";
import { useDraftExit } from "../../hooks/capture/useDraftExit";
import { usePageCapture } from "../../hooks/capture/usePageCapture";
import { useServices } from "../../hooks/useServices";
import { useAppLockStore } from "../../stores/appLockStore";
import type { CaptureDraft } from "../../types/captureDraft";
import type { RootScreenProps } from "../../types/navigation";
import { CameraPageStrip } from "./CameraPageStrip";

export function CameraScreen({ navigation, route }: RootScreenProps<"Camera">): ReactNode {
  const { draftId, retakePageId, isFromReview = false } = route.params;
  const { camera, openAppSettings } = useServices();
  const draft = useCaptureDraft(draftId);
  const isPermissionGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const isLocked = useAppLockStore((state) => state.isLocked);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // Built once, because a retake gives the page a new id.
  const [caption] = useState(() => buildCaption(draft, retakePageId));
  const allowExit = useDraftExit(draft, !isFromReview);
  const isUnavailable = isPermissionGranted === false || hasCameraFailed;
  const isMultiPage = draft.kind === "scan" && !retakePageId;

  function openReview(pageIndex?: number): void {
    // The camera can be closed while a picture is being stored.
    if (!navigation.isFocused()) return;
    allowExit();
    const params = pageIndex === undefined ? { draftId } : { draftId, pageIndex };
    if (isFromReview) navigation.popTo("PageReview", params, { merge: true });
    else navigation.replace("PageReview", params);
  }

  const { isCapturing, takePicture, pickImages } = usePageCapture({
    draft,
    retakePageId,
    onCaptured() {
      if (!isMultiPage || isUnavailable) openReview();
    },
  });
  const commonProps = {
    isCapturing,
    onPickImages: pickImages,
    onDone: isMultiPage && draft.pages.length > 0 ? () => openReview() : undefined,
    onClose: navigation.goBack,
  };

  if (isUnavailable) {
    return (
      <CameraUnavailableState
        {...commonProps}
        cause={hasCameraFailed ? "failed" : "denied"}
        onResolve={() => (hasCameraFailed ? setHasCameraFailed(false) : void openAppSettings())}
      />
    );
  }
  return (
    <CameraLayout
      {...commonProps}
      Viewfinder={isPermissionGranted && isFocused && !isLocked ? camera.Viewfinder : null}
      caption={caption}
      hasPageGuide={draft.kind === "scan"}
      pageStrip={isMultiPage && <CameraPageStrip draft={draft} onSelect={openReview} />}
      onTakePicture={takePicture}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}

function buildCaption({ kind, pages }: CaptureDraft, retakePageId?: string): string {
  if (kind === "photo") return retakePageId ? "Retake photo" : "Take a photo";
  if (retakePageId) return `Retake page ${pages.findIndex(({ id }) => id === retakePageId) + 1}`;
  return "Fit the page in the frame";
}
