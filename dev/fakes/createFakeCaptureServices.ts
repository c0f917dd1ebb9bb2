import { useEffect, useImperativeHandle } from "react";

import type {
  CaptureServices,
  DeviceCamera,
  ViewfinderProps,
} from "../../src/types/captureServices";
import { createInMemoryShareInbox, type InMemoryShareInbox } from "./inMemoryShareInbox";

const SOURCE_IMAGE_SIZE = { width: 3000, height: 4000 };

/** Images are short texts that the editor leaves unchanged, so that a test can identify each page. */
export function createFakeCaptureServices(): CaptureServices & { shareInbox: InMemoryShareInbox } {
  return {
    camera: createFakeCamera(),
    imageEditor: {
      resizeImage: async (uri, computeSize) => ({ uri, ...computeSize(SOURCE_IMAGE_SIZE) }),
      transformImage: async (uri, { width, height }) => ({ uri, width, height }),
    },
    filePicker: { pickImages: async () => [], pickDocument: async () => null },
    shareInbox: createInMemoryShareInbox(),
  };
}

/** The content of its pictures is "picture-1", "picture-2" and so on. */
function createFakeCamera(): DeviceCamera {
  let pictureCount = 0;

  async function takePicture(): Promise<string> {
    pictureCount += 1;
    return `data:,picture-${pictureCount}`;
  }

  function Viewfinder({ ref, onReady }: ViewfinderProps): null {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return { hasPermission: async () => true, requestPermission: async () => true, Viewfinder };
}
