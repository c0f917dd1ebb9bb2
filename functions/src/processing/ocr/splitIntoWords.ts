import { clamp, minBy, range, sumBy } from "es-toolkit";

import type { Character } from "./decodeCharacters";
import { findLetterRuns, getWordFrequency } from "./lexicon";

/** `cost` is a negative log-likelihood. */
type Segmentation = { words: Character[][]; cost: number };

/** The recognizer underrates spaces: at this probability a space is as likely as none. */
const NEUTRAL_SPACE_PROBABILITY = 0.1;
const LEXICON_WEIGHT = 0.4;
const UNKNOWN_WORD_COST = 8;
const UNKNOWN_LETTER_COST = 2;
const MAX_WORD_LENGTH = 80;
const MIN_PROBABILITY = 1e-6;

/** Chooses the spaces that best fit both the image and English word frequencies (Viterbi). */
export function splitIntoWords(characters: Character[]): Character[][] {
  const bestByLength: Segmentation[] = [{ words: [], cost: 0 }];
  for (let end = 1; end <= characters.length; end++) {
    const candidates = range(Math.max(0, end - MAX_WORD_LENGTH), end).map((start) => {
      const word = characters.slice(start, end);
      const prefix = bestByLength[start]!;
      return { words: [...prefix.words, word], cost: prefix.cost + computeWordCost(word) };
    });
    bestByLength.push(minBy(candidates, ({ cost }) => cost)!);
  }
  return bestByLength.at(-1)!.words;
}

function computeWordCost(word: Character[]): number {
  const spaceCost =
    computeLogit(NEUTRAL_SPACE_PROBABILITY) - computeLogit(word[0]!.spaceProbability);
  const letterRuns = findLetterRuns(word.map(({ text }) => text).join(""));
  return spaceCost + LEXICON_WEIGHT * sumBy(letterRuns, computeLexiconCost);
}

function computeLexiconCost(letters: string): number {
  const unknownCost = UNKNOWN_WORD_COST + UNKNOWN_LETTER_COST * letters.length;
  return Math.min(-Math.log(getWordFrequency(letters)), unknownCost);
}

function computeLogit(probability: number): number {
  const bounded = clamp(probability, MIN_PROBABILITY, 1 - MIN_PROBABILITY);
  return Math.log(bounded / (1 - bounded));
}
