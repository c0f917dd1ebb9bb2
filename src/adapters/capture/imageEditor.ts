import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import type { Size } from "../../types/captureDraft";
import type { EncodedImage, ImageEditor } from "../../types/captureServices";

const JPEG_QUALITY = 0.85;

export const imageEditor: ImageEditor = {
  resizeImage: (uri, computeSize) =>
    encodeJpeg(uri, (context, sourceSize) => {
      const size = computeSize(sourceSize);
      if (size.width !== sourceSize.width) context.resize(size);
    }),

  transformImage: (uri, cropRect, rotationDegrees) =>
    encodeJpeg(uri, (context) => context.crop(cropRect).rotate(rotationDegrees)),
};

/** Both platforms apply the EXIF orientation on load and encode only pixels, which drops location. */
async function encodeJpeg(
  uri: string,
  addOperations: (context: ImageManipulatorContext, sourceSize: Size) => void,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  let source: ImageRef | undefined;
  let result: ImageRef | undefined;
  try {
    source = await context.renderAsync();
    addOperations(context, { width: source.width, height: source.height });
    result = await context.renderAsync();
    return await result.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // Without release, each bitmap stays in native memory until the next garbage collection.
    source?.release();
    result?.release();
    context.release();
  }
}
