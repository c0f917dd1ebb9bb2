import type { CropInsets, Size } from "../../types/captureDraft";
import type { PixelRect } from "../../types/captureServices";

// About 200 dots per inch for an A4 page.
const PAGE_LONG_SIDE_PIXELS = 2_400;
// A long receipt or screenshot keeps this width, and so exceeds PAGE_LONG_SIDE_PIXELS.
const MIN_PAGE_SHORT_SIDE_PIXELS = 1_200;
const MAX_PAGE_LONG_SIDE_PIXELS = 12_000;
const THUMBNAIL_LONG_SIDE_PIXELS = 400;

export function computePageSize(sourceSize: Size): Size {
  const longSide = Math.max(sourceSize.width, sourceSize.height);
  const shortSide = Math.min(sourceSize.width, sourceSize.height);
  const scale = Math.max(PAGE_LONG_SIDE_PIXELS / longSide, MIN_PAGE_SHORT_SIDE_PIXELS / shortSide);
  return downscaleSize(sourceSize, Math.min(scale, MAX_PAGE_LONG_SIDE_PIXELS / longSide));
}

export function computeThumbnailSize(pageSize: Size): Size {
  const longSide = Math.max(pageSize.width, pageSize.height);
  return downscaleSize(pageSize, THUMBNAIL_LONG_SIDE_PIXELS / longSide);
}

/** Rounds outwards to whole pixels inside the image; Android throws for any other rectangle. */
export function computeCropRect({ width, height }: Size, crop: CropInsets): PixelRect {
  const originX = Math.floor(width * crop.left);
  const originY = Math.floor(height * crop.top);
  return {
    originX,
    originY,
    width: width - originX - Math.floor(width * crop.right),
    height: height - originY - Math.floor(height * crop.bottom),
  };
}

function downscaleSize({ width, height }: Size, scale: number): Size {
  if (scale >= 1) return { width, height };
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
