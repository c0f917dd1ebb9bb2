import { mean, range } from "es-toolkit";

import type { GrayImage } from "./grayImage";

const WHITE = 255;
/** Keeps the grain of blank paper from being stretched into marks. */
const MIN_CONTRAST = 32;
const MAX_DARK_BACKGROUND_MEAN = 85;
/** Share of the paper's brightness above which a pixel becomes white. */
const WHITE_POINT = 0.95;

/** Changes a line's crop in place to black text on white, whatever the ink, paper and lighting. */
export function normalizeContrast(crop: GrayImage): void {
  stretchContrast(crop.pixels);
  ensureDarkText(crop.pixels);
  removeShadows(crop);
}

function stretchContrast(pixels: Uint8Array): void {
  let darkest = WHITE;
  let lightest = 0;
  for (let index = 0; index < pixels.length; index++) {
    darkest = Math.min(darkest, pixels[index]!);
    lightest = Math.max(lightest, pixels[index]!);
  }
  const gain = WHITE / Math.max(lightest - darkest, MIN_CONTRAST);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = WHITE - (lightest - pixels[index]!) * gain;
  }
}

/** Tesseract cannot read light text on a dark background. */
function ensureDarkText(pixels: Uint8Array): void {
  let sum = 0;
  for (let index = 0; index < pixels.length; index++) sum += pixels[index]!;
  if (sum / pixels.length > MAX_DARK_BACKGROUND_MEAN) return;
  for (let index = 0; index < pixels.length; index++) pixels[index] = WHITE - pixels[index]!;
}

/** The lightest pixel of a column is paper, because a crop has margins above and below its text. */
function removeShadows({ pixels, width, height }: GrayImage): void {
  const columnMaxima = range(width).map((column) => {
    let maximum = MIN_CONTRAST;
    for (let index = column; index < pixels.length; index += width) {
      maximum = Math.max(maximum, pixels[index]!);
    }
    return maximum;
  });
  for (let column = 0; column < width; column++) {
    const nearbyMaxima = columnMaxima.slice(Math.max(column - height / 2, 0), column + height / 2);
    const gain = WHITE / (WHITE_POINT * mean(nearbyMaxima));
    for (let index = column; index < pixels.length; index += width) {
      pixels[index] = Math.min(pixels[index]! * gain, WHITE);
    }
  }
}
