import sharp, { type Sharp } from "sharp";

import { UserFacingError } from "../../../../domain/errors";
import { MAX_IMAGE_PIXEL_COUNT, PIXELS_PER_MEGAPIXEL } from "../../../../domain/limits";

/** One byte a pixel, row by row. */
export type GrayImage = { pixels: Uint8Array; width: number; height: number };

/** sharp also decodes SVG, whose rendering time the pixel limit does not bound. */
const SUPPORTED_FORMATS = ["jpeg", "png", "webp"];
const MAX_DECODED_PIXEL_COUNT = 8_000_000;

/** Applies the EXIF orientation, and shrinks the image to at most MAX_DECODED_PIXEL_COUNT. */
export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const { width, height } = await readDisplayedSize(bytes).catch(throwUndecodable);
  const pixelCount = width * height;
  if (pixelCount > MAX_IMAGE_PIXEL_COUNT) {
    throw new UserFacingError(
      `pixelCount=${pixelCount} exceeds MAX_IMAGE_PIXEL_COUNT=${MAX_IMAGE_PIXEL_COUNT}`,
      `This image is ${Math.ceil(pixelCount / PIXELS_PER_MEGAPIXEL)} megapixels. ` +
        `Text can be read from images of up to ${MAX_IMAGE_PIXEL_COUNT / PIXELS_PER_MEGAPIXEL} megapixels.`,
    );
  }
  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXEL_COUNT / pixelCount));
  const decoder = sharp(bytes, { autoOrient: true, failOn: "error" })
    .flatten({ background: "white" })
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: "fill" });
  return renderGrayImage(decoder).catch(throwUndecodable);
}

export function resizeImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  return renderGrayImage(openGrayImage(image).resize(width, height, { fit: "fill" }));
}

/** Rotates clockwise about the centre by `angle` radians, on a canvas that grows to fit. */
export function rotateImage(image: GrayImage, angle: number): Promise<GrayImage> {
  const degrees = (angle * 180) / Math.PI;
  return renderGrayImage(openGrayImage(image).rotate(degrees, { background: "gray" }));
}

/** Columns past the right edge of `image` are white. */
export function sliceColumns(image: GrayImage, left: number, width: number): GrayImage {
  const pixels = new Uint8Array(width * image.height).fill(255);
  for (let row = 0; row < image.height; row++) {
    const sourceRow = image.pixels.subarray(row * image.width, (row + 1) * image.width);
    pixels.set(sourceRow.subarray(left, left + width), row * width);
  }
  return { pixels, width, height: image.height };
}

function openGrayImage({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

async function readDisplayedSize(bytes: Uint8Array): Promise<{ width: number; height: number }> {
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!SUPPORTED_FORMATS.includes(metadata.format)) {
    throw new Error(`format=${metadata.format} is not in SUPPORTED_FORMATS`);
  }
  return metadata.autoOrient;
}

async function renderGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function throwUndecodable(cause: unknown): never {
  throw new UserFacingError(
    "image bytes could not be decoded",
    "This image is damaged or in a format that can't be read.",
    { cause },
  );
}
