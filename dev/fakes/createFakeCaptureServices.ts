import type { CaptureServices } from "../../src/types/captureServices";

export function createFakeCaptureServices(): CaptureServices {
  return {};
}
