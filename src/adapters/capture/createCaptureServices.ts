import type { CaptureServices } from "../../types/captureServices";

export function createCaptureServices(): CaptureServices {
  return {};
}
