import { sumBy } from "es-toolkit";

import { findLetterRuns, isKnownWord } from "./lexicon";
import type { RecognizedLine } from "./lineBox";
import {
  computeMeanConfidence,
  countCharacters,
  joinWords,
  type TextLine,
  type Word,
} from "./word";

type LegibleLines = { lines: RecognizedLine[]; isUnclear: boolean };

const MIN_CLEAR_PAGE_CONFIDENCE = 0.7;
/** In crop pixels, about ten characters. Less than this is a texture mistaken for text. */
const MIN_UNREAD_WIDTH = 170;
const MIN_LINE_CONFIDENCE = 0.45;
const MIN_CERTAIN_WORD_CONFIDENCE = 0.9;
const MIN_PLAUSIBLE_WORD_CONFIDENCE = 0.25;
const MIN_LEGIBLE_SHARE = 0.6;

/**
 * Drops gibberish, and tells whether the page is worth retaking. On an unclear page confidence
 * alone does not keep a line, because blur and other scripts are misread with fair confidence.
 */
export function selectLegibleLines(textLines: TextLine[]): LegibleLines {
  const isUnclear = isUnclearPage(textLines);
  const lines = textLines
    .filter(
      ({ words }) =>
        isMostlyLegible(words) ||
        (!isUnclear && computeMeanConfidence(words) >= MIN_LINE_CONFIDENCE),
    )
    .map(({ region, words }) => ({
      region,
      text: joinWords(words),
      confidence: computeMeanConfidence(words),
    }));
  // A window frame or a wheel can be read as one character.
  const hasText = lines.some(({ text }) => /[\p{L}\d].*[\p{L}\d]/u.test(text));
  return { lines: hasText ? lines : [], isUnclear };
}

function isUnclearPage(lines: TextLine[]): boolean {
  const totalWidth = sumBy(lines, ({ crop }) => crop.width);
  const readWidth = sumBy(lines, ({ crop, words }) => crop.width * computeMeanConfidence(words));
  return (
    readWidth < MIN_CLEAR_PAGE_CONFIDENCE * totalWidth && totalWidth - readWidth >= MIN_UNREAD_WIDTH
  );
}

function isMostlyLegible(words: Word[]): boolean {
  return countCharacters(words.filter(isLegibleWord)) > MIN_LEGIBLE_SHARE * countCharacters(words);
}

function isLegibleWord({ text, confidence }: Word): boolean {
  const isPlausible =
    /^\W*\d+[.,]\d\d\W*$/.test(text) ||
    findLetterRuns(text).some((letters) => letters.length > 2 && isKnownWord(letters));
  return confidence >= (isPlausible ? MIN_PLAUSIBLE_WORD_CONFIDENCE : MIN_CERTAIN_WORD_CONFIDENCE);
}
