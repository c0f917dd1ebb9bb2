import { clamp } from "es-toolkit";

import type { Size } from "../../types/captureDraft";
import type { PageRegion } from "../../types/highlight";
import { computeFitScale, fitSize, scaleSize } from "../capture/cropGeometry";

const MAX_ZOOM = 2.5;
/** The share of the frame that the region may fill, which leaves a margin around it. */
const REGION_FILL_FRACTION = 0.92;

/** Returns the image's size and offset in the frame that enlarge and centre `region`. */
export function computeFocusLayout(
  imageSize: Size,
  frameSize: Size,
  { left, right, top, bottom }: PageRegion,
): Size & { left: number; top: number } {
  const fittedSize = fitSize(imageSize, frameSize);
  const regionSize = {
    width: fittedSize.width * (right - left),
    height: fittedSize.height * (bottom - top),
  };
  const zoom = clamp(computeFitScale(regionSize, frameSize) * REGION_FILL_FRACTION, 1, MAX_ZOOM);
  const size = scaleSize(fittedSize, zoom);
  return {
    ...size,
    left: computeOffset(size.width, frameSize.width, (left + right) / 2),
    top: computeOffset(size.height, frameSize.height, (top + bottom) / 2),
  };
}

/** Centres `focusFraction` of the image on one axis, as far as the image's edges allow. */
function computeOffset(imageLength: number, frameLength: number, focusFraction: number): number {
  const freeLength = frameLength - imageLength;
  if (freeLength >= 0) return freeLength / 2;
  return clamp(frameLength / 2 - focusFraction * imageLength, freeLength, 0);
}
