import { camera } from "../../../src/adapters/capture/camera";
import { filePicker } from "../../../src/adapters/capture/filePicker";
import { imageEditor } from "../../../src/adapters/capture/imageEditor";
import type { CaptureServices, ShareInbox } from "../../../src/types/captureServices";
import { createInMemoryShareInbox } from "../../fakes/inMemoryShareInbox";
import { PreviewViewfinder } from "./PreviewViewfinder";

export function createPreviewCaptureServices(): CaptureServices {
  return {
    camera: { ...camera, Viewfinder: PreviewViewfinder },
    imageEditor,
    filePicker,
    shareInbox: createDropShareInbox(),
  };
}

/** Files or text dropped on the window stand in for a share from another app. */
function createDropShareInbox(): ShareInbox {
  const shareInbox = createInMemoryShareInbox();
  window.addEventListener("dragover", (event) => event.preventDefault());
  // An image dragged within the app is not a share.
  window.addEventListener("dragstart", (event) => event.preventDefault());
  window.addEventListener("drop", (event) => {
    if (!event.dataTransfer) return;
    event.preventDefault();
    shareInbox.deliverShare({
      text: event.dataTransfer.getData("text/plain"),
      files: Array.from(event.dataTransfer.files, (file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        mime: file.type,
      })),
    });
  });
  return shareInbox;
}
