import type { CaptureServices } from "../../../src/types/captureServices";

export function createPreviewCaptureServices(): CaptureServices {
  return {};
}
