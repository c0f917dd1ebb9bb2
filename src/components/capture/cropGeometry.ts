import type { CropEdge, CropInsets, Size } from "../../types/captureDraft";

/** A drag distance as a fraction of the image's width and height. */
type CropTranslation = { x: number; y: number };

export const MIN_CROP_FRACTION = 0.1;

const OPPOSITE_EDGES: Record<CropEdge, CropEdge> = {
  top: "bottom",
  right: "left",
  bottom: "top",
  left: "right",
};

/** Moves `edge` inwards by `distance`, or outwards if it is negative, within the image. */
export function insetEdge(crop: CropInsets, edge: CropEdge, distance: number): CropInsets {
  "worklet";
  const maxInset = 1 - MIN_CROP_FRACTION - crop[OPPOSITE_EDGES[edge]];
  return { ...crop, [edge]: Math.max(0, Math.min(crop[edge] + distance, maxInset)) };
}

/** Drags one edge, or the two edges of a corner. */
export function dragEdges(
  crop: CropInsets,
  edges: CropEdge[],
  { x, y }: CropTranslation,
): CropInsets {
  "worklet";
  const inwardDistances = { top: y, right: -x, bottom: -y, left: x };
  return edges.reduce((result, edge) => insetEdge(result, edge, inwardDistances[edge]), crop);
}

/** Moves the whole rectangle within the image, keeping its size. */
export function translateCrop(crop: CropInsets, translation: CropTranslation): CropInsets {
  "worklet";
  const x = Math.max(-crop.left, Math.min(translation.x, crop.right));
  const y = Math.max(-crop.top, Math.min(translation.y, crop.bottom));
  return { top: crop.top + y, right: crop.right - x, bottom: crop.bottom - y, left: crop.left + x };
}

/** Returns the insets of the same region after the image is rotated clockwise by 0 to 360 degrees. */
export function rotateCrop(crop: CropInsets, rotationDegrees: number): CropInsets {
  if (rotationDegrees <= 0) return crop;
  const { top, right, bottom, left } = crop;
  return rotateCrop({ top: left, right: top, bottom: right, left: bottom }, rotationDegrees - 90);
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function cropSize({ width, height }: Size, crop: CropInsets): Size {
  return {
    width: width * (1 - crop.left - crop.right),
    height: height * (1 - crop.top - crop.bottom),
  };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Returns the largest scale at which `size` fits inside `frameSize`. */
export function computeFitScale(size: Size, frameSize: Size): number {
  return Math.min(frameSize.width / size.width, frameSize.height / size.height);
}

export function fitSize(size: Size, frameSize: Size): Size {
  return scaleSize(size, computeFitScale(size, frameSize));
}
