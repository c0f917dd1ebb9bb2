import type { ReactNode } from "react";

import { CameraScreen } from "../screens/capture/CameraScreen";
import { DocumentImportScreen } from "../screens/capture/DocumentImportScreen";
import { PageCropScreen } from "../screens/capture/PageCropScreen";
import { PageOrderScreen } from "../screens/capture/PageOrderScreen";
import { PageReviewScreen } from "../screens/capture/PageReviewScreen";
import { PageZoomScreen } from "../screens/capture/PageZoomScreen";
import { RootStack } from "./RootStack";

type DraftParams = { draftId: string };

export type CaptureParamList = {
  /** With `isFromReview`, the camera returns to PageReview and closing it keeps the draft. */
  Camera: DraftParams & { isFromReview?: boolean; retakePageId?: string };
  PageReview: DraftParams & { pageIndex?: number };
  PageZoom: DraftParams & { pageIndex: number };
  PageCrop: DraftParams & { pageId: string };
  PageOrder: DraftParams;
  DocumentImport: DraftParams;
};

export function renderCaptureRoutes(): ReactNode {
  return (
    // On iOS, swiping back would compete with swiping pages and dragging crop handles.
    <RootStack.Group screenOptions={{ gestureEnabled: false }}>
      <RootStack.Screen name="Camera" component={CameraScreen} getId={getDraftId} />
      <RootStack.Screen name="PageReview" component={PageReviewScreen} getId={getDraftId} />
      <RootStack.Screen name="PageZoom" component={PageZoomScreen} getId={getDraftId} />
      <RootStack.Screen name="PageCrop" component={PageCropScreen} getId={getDraftId} />
      <RootStack.Screen name="PageOrder" component={PageOrderScreen} getId={getDraftId} />
      <RootStack.Screen name="DocumentImport" component={DocumentImportScreen} getId={getDraftId} />
    </RootStack.Group>
  );
}

/** Gives each draft its own screens, so that an incoming share never replaces an open draft. */
function getDraftId({ params }: { params: DraftParams }): string {
  return params.draftId;
}
