import { deburr, zipWith } from "es-toolkit";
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

const NAME_LANGUAGES: Language[] = ["deu", "spa", "por"];
const MAX_RARE_WORD_FREQUENCY = 0.000005;
const MIN_ACCENT_CONFIDENCE = 0.85;
/** Tesseract reaches this only for a word in its model's dictionary. */
const DICTIONARY_WORD_CONFIDENCE = 0.95;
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
  let result = await rereadAccents(lines, isRareWord, "fra");
  const words = result.flatMap((line) => line.words);
  const accentedWords = words.filter(hasAccent);
  if (!accentedWords.some(({ confidence }) => confidence >= MIN_ACCENT_CONFIDENCE)) return lines;

  const pageLanguage = await detectAccentedLanguage(words);
  if (pageLanguage) result = await rereadPage(result, pageLanguage);
  if (!result.some((line) => line.words.some(hasDoubtfulAccent))) return result;
  for (const language of NAME_LANGUAGES) {
    result = await rereadAccents(result, mayBeForeignName, language);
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

async function rereadPage(lines: TextLine[], language: Language): Promise<TextLine[]> {
  const readings = await rereadPhrases(lines, language, isBetterInPageLanguage);
  return zipWith(lines, readings, (line, words) => ({ ...line, words }));
}

function rereadAccents(
  lines: TextLine[],
  isSelected: (word: Word) => boolean,
  language: Language,
): Promise<TextLine[]> {
  return rereadWords(lines, isSelected, (phrases) =>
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

function isRareWord(word: Word): boolean {
  return (
    isAlphabetic([word]) &&
    findLetterRuns(word.text).some(
      (letters) => letters.length > 2 && getWordFrequency(letters) <= MAX_RARE_WORD_FREQUENCY,
    )
  );
}

/** A model gives the nearest letter that it has: "ô" for "ó", and "B" for "ß". */
function hasDoubtfulAccent(word: Word): boolean {
  return hasAccent(word) ? word.confidence < DICTIONARY_WORD_CONFIDENCE : /[a-z]B/.test(word.text);
}

function mayBeForeignName(word: Word): boolean {
  return hasDoubtfulAccent(word) || (isRareWord(word) && /^\p{Lu}/u.test(word.text));
}

function hasAccent({ text }: Word): boolean {
  return deburr(text) !== text;
}
