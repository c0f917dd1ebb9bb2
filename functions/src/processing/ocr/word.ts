import { deburr, sumBy } from "es-toolkit";

import type { LineRegion } from "./geometry";
import type { GrayImage } from "./grayImage";

export type Word = {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** Horizontal extent in the line's crop, in pixels. */
  left: number;
  right: number;
};

export type TextLine = { region: LineRegion; crop: GrayImage; words: Word[] };

export function joinWords(words: Word[]): string {
  return words.map((word) => word.text).join(" ");
}

/** Drops spaces, punctuation, accents and case. */
export function reduceToBaseCharacters(words: Word[]): string {
  return deburr(joinWords(words))
    .toLowerCase()
    .replace(/[^a-z\d]/g, "");
}

export function countCharacters(words: Word[]): number {
  return sumBy(words, (word) => word.text.length);
}

/** Mean over characters; 0 if there are none. */
export function computeMeanConfidence(words: Word[]): number {
  const confidenceSum = sumBy(words, (word) => word.confidence * word.text.length);
  return confidenceSum / Math.max(countCharacters(words), 1);
}

export function shiftWords(words: Word[], offset: number): Word[] {
  return words.map((word) => ({ ...word, left: word.left + offset, right: word.right + offset }));
}
