import { noop } from "es-toolkit";
import type { ReactNode } from "react";

import { camera } from "../../../src/adapters/capture/camera";
import type { ViewfinderProps } from "../../../src/types/captureServices";

/** In a browser, expo-camera mirrors a webcam and reports readiness before the first frame. */
export function PreviewViewfinder({ onReady, ...viewfinderProps }: ViewfinderProps): ReactNode {
  return (
    <div
      onCanPlayThroughCapture={onReady}
      style={{ position: "absolute", inset: 0, transform: "scaleX(-1)" }}
    >
      <camera.Viewfinder {...viewfinderProps} onReady={noop} />
    </div>
  );
}
