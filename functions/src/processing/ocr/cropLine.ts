import { getLineAngle, getLineLength, rotatePoint, type LineRegion, type Point } from "./geometry";
import type { GrayImage } from "./grayImage";
import { normalizeContrast } from "./normalizeContrast";

/** The input height of the PP-OCRv4 recognizer. */
const CROP_HEIGHT = 48;
const MIN_CROP_WIDTH = 16;

/** Straightens a line into an upright image, CROP_HEIGHT high, of black text on white. */
export function cropLine(page: GrayImage, region: LineRegion): GrayImage {
  const sampleSize = region.height / CROP_HEIGHT;
  const width = Math.max(MIN_CROP_WIDTH, Math.round(getLineLength(region) / sampleSize));
  const down = rotatePoint({ x: 0, y: sampleSize }, getLineAngle(region));
  const pixels = new Uint8Array(width * CROP_HEIGHT);
  for (let column = 0; column < width; column++) {
    const { x, y } = interpolatePoint(region.centerline, (column + 0.5) / width);
    for (let row = 0; row < CROP_HEIGHT; row++) {
      const offset = row + 0.5 - CROP_HEIGHT / 2;
      pixels[row * width + column] = sampleBilinear(page, x + offset * down.x, y + offset * down.y);
    }
  }
  const crop = { pixels, width, height: CROP_HEIGHT };
  normalizeContrast(crop);
  return crop;
}

/** `fraction` is in [0, 1), and the vertices are evenly spaced. */
function interpolatePoint(vertices: Point[], fraction: number): Point {
  const position = fraction * (vertices.length - 1);
  const index = Math.floor(position);
  const [start, end] = [vertices[index]!, vertices[index + 1]!];
  return {
    x: interpolate(start.x, end.x, position - index),
    y: interpolate(start.y, end.y, position - index),
  };
}

function sampleBilinear({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const column = Math.min(Math.max(x - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = Math.floor(column);
  const right = Math.ceil(column);
  const upperStart = Math.floor(row) * width;
  const lowerStart = Math.ceil(row) * width;
  return interpolate(
    interpolate(pixels[upperStart + left]!, pixels[upperStart + right]!, column - left),
    interpolate(pixels[lowerStart + left]!, pixels[lowerStart + right]!, column - left),
    row - Math.floor(row),
  );
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
