import { meanBy } from "es-toolkit";

import { fitLineRegions } from "./fitLineRegions";
import { rotatePoint, type LineRegion, type Point } from "./geometry";
import { resizeImage, rotateImage, type GrayImage } from "./grayImage";
import { loadPaddleModels } from "./paddleModels";
import { resolveOverlaps } from "./resolveOverlaps";

/** The detector's time and memory grow with its input. */
const MAX_INPUT_PIXEL_COUNT = 1_800_000;
const MAX_INPUT_SIDE = 6_000;
const DETECTOR_STRIDE = 32;
const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_COMPONENT_PROBABILITY = 0.55;
const MIN_COMPONENT_PIXEL_COUNT = 20;

/**
 * Runs the detector on `page`, resized by `scale` and turned so that text at `textAngle` is level.
 * The lines are in the coordinates of `page`, and may be upside down.
 */
export async function detectLines(
  page: GrayImage,
  scale: number,
  textAngle: number,
): Promise<LineRegion[]> {
  if (textAngle === 0) return detectLevelLines(page, scale);
  const levelPage = await rotateImage(page, -textAngle);

  function mapToPage({ x, y }: Point): Point {
    const offset = rotatePoint(
      { x: x - levelPage.width / 2, y: y - levelPage.height / 2 },
      textAngle,
    );
    return { x: offset.x + page.width / 2, y: offset.y + page.height / 2 };
  }

  const regions = await detectLevelLines(levelPage, scale);
  return regions.map((region) => ({ ...region, centerline: region.centerline.map(mapToPage) }));
}

async function detectLevelLines(page: GrayImage, requestedScale: number): Promise<LineRegion[]> {
  const scale = Math.min(
    requestedScale,
    Math.sqrt(MAX_INPUT_PIXEL_COUNT / page.pixels.length),
    MAX_INPUT_SIDE / Math.max(page.width, page.height),
  );
  const width = roundToStride(page.width * scale);
  const height = roundToStride(page.height * scale);
  const { runDetector } = await loadPaddleModels();
  const probabilities = await runDetector(await resizeImage(page, width, height));

  const pixelWidth = page.width / width;
  const pixelHeight = page.height / height;
  const components = findComponents(probabilities, width)
    .filter((points) => points.length >= MIN_COMPONENT_PIXEL_COUNT)
    .filter(
      (points) =>
        meanBy(points, ({ x, y }) => probabilities[y * width + x]!) >= MIN_COMPONENT_PROBABILITY,
    )
    .map((points) =>
      points.map(({ x, y }) => ({ x: (x + 0.5) * pixelWidth, y: (y + 0.5) * pixelHeight })),
    );
  return resolveOverlaps(fitLineRegions(components, Math.sqrt(pixelWidth * pixelHeight)));
}

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
}

/** Returns the 4-connected components of the pixels above MIN_PIXEL_PROBABILITY. */
function findComponents(probabilities: Float32Array, width: number): Point[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const components: Point[][] = [];

  function visitPixel(x: number, y: number, component: Point[]): void {
    const index = y * width + x;
    if (x < 0 || x >= width || isVisited[index] !== 0) return;
    isVisited[index] = 1;
    if (probabilities[index]! > MIN_PIXEL_PROBABILITY) component.push({ x, y });
  }

  for (let index = 0; index < probabilities.length; index++) {
    if (isVisited[index] || probabilities[index]! <= MIN_PIXEL_PROBABILITY) continue;
    const component: Point[] = [];
    visitPixel(index % width, Math.floor(index / width), component);
    // The component doubles as the queue of the breadth-first search.
    for (const { x, y } of component) {
      visitPixel(x - 1, y, component);
      visitPixel(x + 1, y, component);
      visitPixel(x, y - 1, component);
      visitPixel(x, y + 1, component);
    }
    components.push(component);
  }
  return components;
}
