import type { CaptureServices } from "../../types/captureServices";
import { camera } from "./camera";
import { filePicker } from "./filePicker";
import { imageEditor } from "./imageEditor";
import { createShareInbox } from "./shareInbox";

export function createCaptureServices(): CaptureServices {
  return { camera, imageEditor, filePicker, shareInbox: createShareInbox() };
}
