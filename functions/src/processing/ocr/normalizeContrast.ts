import { mean } from "es-toolkit";

import type { GrayImage } from "./grayImage";

const WHITE = 255;
/** Keeps the grain of blank paper from being stretched into marks. */
const MIN_CONTRAST = 32;
const MAX_DARK_BACKGROUND_MEAN = 85;
/** Share of the paper's brightness above which a pixel becomes white. */
const WHITE_POINT = 0.95;

/** Turns a line's crop into black text on white, whatever the ink, the paper and the lighting. */
export function normalizeContrast(crop: GrayImage): GrayImage {
  return removeShadows({ ...crop, pixels: ensureDarkText(stretchContrast(crop.pixels)) });
}

function stretchContrast(pixels: Uint8Array): Uint8Array {
  let darkest = WHITE;
  let lightest = 0;
  for (const value of pixels) {
    darkest = Math.min(darkest, value);
    lightest = Math.max(lightest, value);
  }
  const gain = WHITE / Math.max(lightest - darkest, MIN_CONTRAST);
  return pixels.map((value) => WHITE - (lightest - value) * gain);
}

/** Tesseract cannot read light text on a dark background. */
function ensureDarkText(pixels: Uint8Array): Uint8Array {
  const meanValue = pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
  return meanValue > MAX_DARK_BACKGROUND_MEAN ? pixels : pixels.map((value) => WHITE - value);
}

/** The lightest pixel of a column is paper, because a crop has margins above and below its text. */
function removeShadows({ pixels, width, height }: GrayImage): GrayImage {
  const columnMaxima = new Array<number>(width).fill(MIN_CONTRAST);
  for (let index = 0; index < pixels.length; index++) {
    columnMaxima[index % width] = Math.max(columnMaxima[index % width]!, pixels[index]!);
  }
  const gains = columnMaxima.map((_, column) => {
    const nearbyMaxima = columnMaxima.slice(Math.max(column - height / 2, 0), column + height / 2);
    return WHITE / (WHITE_POINT * mean(nearbyMaxima));
  });
  const evenPixels = pixels.map((value, index) => Math.min(value * gains[index % width]!, WHITE));
  return { pixels: evenPixels, width, height };
}
