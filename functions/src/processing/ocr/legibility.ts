import { medianBy, sumBy } from "es-toolkit";

import type { GrayImage } from "./grayImage";
import { findLetterRuns, isKnownWord } from "./lexicon";
import type { RecognizedLine } from "./lineBox";
import {
  computeMeanConfidence,
  countCharacters,
  joinWords,
  type TextLine,
  type Word,
} from "./word";

/** In crop pixels, about 15 characters. Less may be a texture that was mistaken for text. */
const MIN_TEXT_WIDTH = 250;
const MIN_CLEAR_PAGE_CONFIDENCE = 0.7;
/** In gray levels a pixel. Print in focus measures 40 or more, and blurred print under 20. */
const MIN_CLEAR_PAGE_SHARPNESS = 20;
const MIN_TRUSTED_PAGE_CONFIDENCE = 0.6;
const MIN_LINE_CONFIDENCE = 0.45;
const MIN_CERTAIN_WORD_CONFIDENCE = 0.9;
const MIN_PLAUSIBLE_WORD_CONFIDENCE = 0.25;
const MIN_LEGIBLE_SHARE = 0.6;
const AMOUNT_PATTERN = /^\W*\d+[.,]\d\d\W*$/;

/** True if the page has text, and a better photo would be read much better. */
export function isUnclearPage(lines: TextLine[]): boolean {
  if (sumBy(lines, ({ crop }) => crop.width) < MIN_TEXT_WIDTH) return false;
  // The detector misses blurred small print altogether, so confidence alone would not show blur.
  const sharpness = medianBy(lines, ({ crop }) => measureSharpness(crop));
  return (
    sharpness < MIN_CLEAR_PAGE_SHARPNESS || computePageConfidence(lines) < MIN_CLEAR_PAGE_CONFIDENCE
  );
}

/**
 * Drops gibberish. On a page that is mostly misread, confidence alone does not keep a line, because
 * blur and other scripts produce fairly confident nonsense.
 */
export function selectLegibleLines(textLines: TextLine[]): RecognizedLine[] {
  const isPageTrusted = computePageConfidence(textLines) >= MIN_TRUSTED_PAGE_CONFIDENCE;
  const lines = textLines.flatMap(({ region, words }) => {
    const confidence = computeMeanConfidence(words);
    const minConfidence = /^\D$/.test(joinWords(words))
      ? MIN_CERTAIN_WORD_CONFIDENCE
      : MIN_LINE_CONFIDENCE;
    const isLegible =
      (isPageTrusted && confidence >= minConfidence) || hasMostlyLegibleWords(words);
    return isLegible ? [{ region, text: joinWords(words), confidence }] : [];
  });
  // A window frame or a wheel can be read as a single character.
  return lines.some(({ text }) => /[\p{L}\d].*[\p{L}\d]/u.test(text)) ? lines : [];
}

/** Weighted by width, so that a line that yields no words still counts. */
function computePageConfidence(lines: TextLine[]): number {
  const weightedSum = sumBy(lines, ({ crop, words }) => crop.width * computeMeanConfidence(words));
  return weightedSum / sumBy(lines, ({ crop }) => crop.width);
}

/** The mean step between neighbouring pixels, weighted by size so that blank paper is ignored. */
function measureSharpness({ pixels }: GrayImage): number {
  let stepSum = 0;
  let squaredStepSum = 0;
  for (let index = 1; index < pixels.length; index++) {
    const step = Math.abs(pixels[index]! - pixels[index - 1]!);
    stepSum += step;
    squaredStepSum += step * step;
  }
  return squaredStepSum / Math.max(stepSum, 1);
}

function hasMostlyLegibleWords(words: Word[]): boolean {
  return countCharacters(words.filter(isLegibleWord)) > MIN_LEGIBLE_SHARE * countCharacters(words);
}

function isLegibleWord({ text, confidence }: Word): boolean {
  const isPlausible =
    AMOUNT_PATTERN.test(text) ||
    findLetterRuns(text).some((letters) => letters.length > 2 && isKnownWord(letters));
  return confidence >= (isPlausible ? MIN_PLAUSIBLE_WORD_CONFIDENCE : MIN_CERTAIN_WORD_CONFIDENCE);
}
