import { deburr, without, zipWith } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { alignReadings } from "./alignReadings";
import { findLetterRuns, getWordFrequency } from "./lexicon";
import { ACCENTED_LANGUAGES, readWithTesseract, type Language } from "./readWithTesseract";
import { rereadWords, type Phrase } from "./rereadWords";
import {
  computeMeanConfidence,
  joinWords,
  reduceToBaseCharacters,
  type TextLine,
  type Word,
} from "./word";

type ReadingComparator = (original: Word[], rereading: Word[]) => boolean;

const MAX_RARE_WORD_FREQUENCY = 0.00001;
const MIN_ACCENT_CONFIDENCE = 0.85;
const MIN_SAME_LETTERS_CONFIDENCE = 0.5;
const MAX_CHANGED_CHARACTER_SHARE = 0.3;
const MIN_LANGUAGE_SAMPLE_LENGTH = 60;
const MIN_PAGE_LANGUAGE_CONFIDENCE = 0.7;
const MIN_ACCENTED_WORD_SHARE = 0.02;

/**
 * PP-OCR and Tesseract's English model drop accents, and no one model has them all. The French
 * model has the most, so it probes the rare words; if it sees an accent, the other models are used.
 */
export async function restoreAccents(lines: TextLine[]): Promise<TextLine[]> {
  let result = await rereadRareWords(lines, "fra");
  const words = result.flatMap((line) => line.words);
  const accentedWords = words.filter(hasAccent);
  if (!accentedWords.some(({ confidence }) => confidence >= MIN_ACCENT_CONFIDENCE)) return lines;

  const pageLanguage = await detectAccentedLanguage(words);
  if (pageLanguage) {
    const readings = await rereadPhrases(result, pageLanguage, isBetterInPageLanguage);
    return zipWith(result, readings, (line, reading) => ({ ...line, words: reading }));
  }
  for (const language of without(ACCENTED_LANGUAGES, "fra")) {
    result = await rereadRareWords(result, language);
  }
  return result;
}

async function detectAccentedLanguage(words: Word[]): Promise<Language | undefined> {
  if (words.filter(hasAccent).length < MIN_ACCENTED_WORD_SHARE * words.length) return undefined;
  const { franc } = await import("franc-min");
  const only = ["eng", ...ACCENTED_LANGUAGES];
  const code = franc(joinWords(words), { only, minLength: MIN_LANGUAGE_SAMPLE_LENGTH });
  return ACCENTED_LANGUAGES.find((language) => language === code);
}

function rereadRareWords(lines: TextLine[], language: Language): Promise<TextLine[]> {
  return rereadWords(lines, isRareWord, (phrases) =>
    rereadPhrases(phrases, language, hasBetterAccents),
  );
}

async function rereadPhrases(
  phrases: Phrase[],
  language: Language,
  isBetter: ReadingComparator,
): Promise<Word[][]> {
  const crops = phrases.map(({ crop }) => crop);
  return zipWith(phrases, await readWithTesseract(crops, language), ({ words }, reading) =>
    alignReadings(words, reading).flatMap(([original, rereading]) =>
      isAlphabetic(original) && isBetter(original, rereading) ? rereading : original,
    ),
  );
}

function hasBetterAccents(original: Word[], rereading: Word[]): boolean {
  const characters = reduceToBaseCharacters(original);
  const changedCount = distance(characters, reduceToBaseCharacters(rereading));
  return (
    rereading.some(hasAccent) &&
    changedCount <= MAX_CHANGED_CHARACTER_SHARE * characters.length &&
    isConfident(
      original,
      rereading,
      changedCount === 0 ? MIN_SAME_LETTERS_CONFIDENCE : MIN_ACCENT_CONFIDENCE,
    )
  );
}

function isBetterInPageLanguage(original: Word[], rereading: Word[]): boolean {
  return isConfident(original, rereading, MIN_PAGE_LANGUAGE_CONFIDENCE);
}

/** An accent that one model has read gives way only to a model that is more confident. */
function isConfident(original: Word[], rereading: Word[], minConfidence: number): boolean {
  const rivalConfidence = original.some(hasAccent) ? computeMeanConfidence(original) : 0;
  return computeMeanConfidence(rereading) > Math.max(minConfidence, rivalConfidence);
}

/** These models are weak on numbers, and some have no "@". */
function isAlphabetic(words: Word[]): boolean {
  return !/[\d£€$@]/.test(joinWords(words));
}

function isRareWord({ text }: Word): boolean {
  return findLetterRuns(text).some(
    (letters) => letters.length > 2 && getWordFrequency(letters) <= MAX_RARE_WORD_FREQUENCY,
  );
}

function hasAccent({ text }: Word): boolean {
  return deburr(text) !== text;
}
