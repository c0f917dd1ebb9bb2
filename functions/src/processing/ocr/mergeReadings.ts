import { diffChars } from "diff";

import { alignReadings } from "./alignReadings";
import { copyCurrencySigns } from "./copyCurrencySigns";
import { isKnownWord } from "./lexicon";
import { computeMeanConfidence, joinWords, reduceToBaseCharacters, type Word } from "./word";

/** Tesseract is overconfident on poor print, above all about digits. */
const TESSERACT_LETTER_PENALTY = 0.15;
const TESSERACT_DIGIT_PENALTY = 0.3;
const PLAUSIBLE_TEXT_BONUS = 0.5;
const MIN_ADDED_SPACE_CONFIDENCE = 0.8;
const MIN_ADDED_WORD_CONFIDENCE = 0.9;

/** Combines both engines' readings of one line, word by word. */
export function mergeReadings(paddleWords: Word[], tesseractWords: Word[]): Word[] {
  return alignReadings(paddleWords, tesseractWords).flatMap(([paddle, tesseract]) =>
    isTesseractBetter(paddle, tesseract) ? tesseract : copyCurrencySigns(paddle, tesseract),
  );
}

function isTesseractBetter(paddle: Word[], tesseract: Word[]): boolean {
  if (paddle.length === 0) return computeMeanConfidence(tesseract) >= MIN_ADDED_WORD_CONFIDENCE;
  if (addsOnlySpaces(paddle, tesseract) || addsOnlyLetters(paddle, tesseract)) return true;
  // A single digit in both readings together is more often an "I" or an "l" than a number.
  const isNumber = /\d.*\d/.test(joinWords([...paddle, ...tesseract]));
  const penalty = isNumber ? TESSERACT_DIGIT_PENALTY : TESSERACT_LETTER_PENALTY;
  return scoreReading(tesseract) - penalty > scoreReading(paddle);
}

/** PP-OCR's confidence does not drop when it omits a space. */
function addsOnlySpaces(paddle: Word[], tesseract: Word[]): boolean {
  return (
    tesseract.length > paddle.length &&
    computeMeanConfidence(tesseract) >= MIN_ADDED_SPACE_CONFIDENCE &&
    reduceToBaseCharacters(tesseract) === reduceToBaseCharacters(paddle) &&
    joinNumbers(tesseract) === joinNumbers(paddle)
  );
}

/** Nor does it drop when PP-OCR omits a letter, and the lexicon cannot tell that in a name. */
function addsOnlyLetters(paddle: Word[], tesseract: Word[]): boolean {
  const edits = diffChars(joinWords(paddle), joinWords(tesseract)).filter(
    ({ added, removed }) => added || removed,
  );
  return (
    computeMeanConfidence(tesseract) >= MIN_ADDED_WORD_CONFIDENCE &&
    edits.length > 0 &&
    edits.every(({ added, value }) => added && /^\p{L}$/u.test(value))
  );
}

function joinNumbers(words: Word[]): string {
  return (joinWords(words).match(/\d+([.,]\d+)*/g) ?? []).join(" ");
}

function scoreReading(words: Word[]): number {
  const tokens = joinWords(words).match(/[\p{L}\d]+/gu) ?? [];
  const plausibleTokens = tokens.filter((token) => /^\d/.test(token) || isKnownWord(token));
  const plausibleShare = plausibleTokens.join("").length / Math.max(tokens.join("").length, 1);
  return computeMeanConfidence(words) + PLAUSIBLE_TEXT_BONUS * plausibleShare;
}
