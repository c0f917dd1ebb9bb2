import { percentile } from "es-toolkit";

import { detectLines } from "./detectLines";
import { computeTextAngle, getLineLength, type LineRegion } from "./geometry";
import type { GrayImage } from "./grayImage";
import { orientLines } from "./orientLines";

const FIRST_PASS_PIXEL_COUNT = 900_000;
const MAX_SCALE = 1.5;
/** In the detector's pixels. Below the minimum, it breaks lines up and fuses neighbours. */
const MIN_LINE_HEIGHT = 12;
const TARGET_LINE_HEIGHT = 22;
const SMALL_PRINT_PERCENTILE = 15;
const MIN_MEASURED_LINE_ASPECT = 2.5;
const MAX_TILT = Math.PI / 9;

/**
 * Finds the text lines of a page, each pointing in its reading direction. A quick pass serves most
 * pages. If it shows that the text is small or rotated, a second pass sees it larger and upright.
 */
export async function findLines(page: GrayImage): Promise<LineRegion[]> {
  const firstScale = Math.min(Math.sqrt(FIRST_PASS_PIXEL_COUNT / page.pixels.length), MAX_SCALE);
  const regions = await orientLines(page, await detectLines(page, firstScale, 0));

  const scale = chooseScale(regions, firstScale);
  const textAngle = computeTextAngle(regions);
  const angle = Math.abs(textAngle) > MAX_TILT ? textAngle : 0;
  if (scale === firstScale && angle === 0) return regions;
  return orientLines(page, await detectLines(page, scale, angle));
}

function chooseScale(regions: LineRegion[], firstScale: number): number {
  const heights = regions
    .filter((region) => getLineLength(region) >= MIN_MEASURED_LINE_ASPECT * region.height)
    .map(({ height }) => height);
  // Text can be too small to be detected at all.
  if (heights.length === 0) return regions.length === 0 ? MAX_SCALE : firstScale;
  const smallPrintHeight = percentile(heights, SMALL_PRINT_PERCENTILE);
  if (smallPrintHeight * firstScale >= MIN_LINE_HEIGHT) return firstScale;
  return Math.min(TARGET_LINE_HEIGHT / smallPrintHeight, MAX_SCALE);
}
