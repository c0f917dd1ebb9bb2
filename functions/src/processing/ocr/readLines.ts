import { partition, sumBy, zipWith } from "es-toolkit";

import { cropLine } from "./cropLine";
import type { LineRegion } from "./geometry";
import type { GrayImage } from "./grayImage";
import { findLetterRuns, isKnownWord } from "./lexicon";
import { mergeReadings } from "./mergeReadings";
import { readWithPaddle } from "./readWithPaddle";
import { readWithTesseract } from "./readWithTesseract";
import { rereadWords, type Phrase } from "./rereadWords";
import type { TextLine, Word } from "./word";

type Engine = (crops: GrayImage[]) => Promise<Word[][]>;

/** In crop pixels, of which a character takes about 17. */
const MIN_PROSE_LINE_WIDTH = 400;
const MIN_PROSE_TOTAL_WIDTH = 20_000;
const MIN_TRUSTED_CONFIDENCE = 0.7;

/**
 * PP-OCR is the more accurate engine on receipts, forms and numbers; Tesseract is the faster and
 * more accurate on pages of prose. One reads each line, and the other rereads its doubtful words.
 */
export async function readLines(page: GrayImage, regions: LineRegion[]): Promise<TextLine[]> {
  const lines = regions.map((region) => ({ region, crop: cropLine(page, region), words: [] }));
  const proseWidth = sumBy(lines.filter(isLongLine), ({ crop }) => crop.width);
  const [proseLines, otherLines] = partition(
    lines,
    (line) => proseWidth >= MIN_PROSE_TOTAL_WIDTH && isLongLine(line),
  );
  const prose = await readWholeLines(proseLines, readEnglish);
  const others = await readWholeLines(otherLines, readWithPaddle);
  const checkedLines = await Promise.all([
    rereadWords(others, isNearDoubtfulWord, checkWithTesseract),
    rereadWords(prose, isNearDoubtfulWord, checkWithPaddle),
  ]);
  return checkedLines.flat();
}

function isLongLine({ crop }: TextLine): boolean {
  return crop.width >= MIN_PROSE_LINE_WIDTH;
}

async function readWholeLines(lines: TextLine[], engine: Engine): Promise<TextLine[]> {
  const readings = await engine(lines.map(({ crop }) => crop));
  return zipWith(lines, readings, (line, words) => ({ ...line, words }));
}

/** Tesseract reads a sans-serif "I" as a vertical bar. */
async function readEnglish(crops: GrayImage[]): Promise<Word[][]> {
  const readings = await readWithTesseract(crops, "eng");
  return readings.map((words) =>
    words.map((word, index) => {
      const isBeforeLowercase = /^[a-z]/.test(words[index + 1]?.text ?? "");
      return isBeforeLowercase ? { ...word, text: word.text.replace("|", "I") } : word;
    }),
  );
}

/** An engine needs the neighbouring words as context, for example to tell "I" from "1". */
function isNearDoubtfulWord(_word: Word, index: number, words: Word[]): boolean {
  return words.slice(Math.max(index - 1, 0), index + 2).some(isDoubtful);
}

/** No lexicon can confirm a number, so both engines read every one. */
function isDoubtful({ text, confidence }: Word): boolean {
  return (
    confidence < MIN_TRUSTED_CONFIDENCE ||
    /[\d|[\]]/.test(text) ||
    !findLetterRuns(text).every(isKnownWord)
  );
}

async function checkWithPaddle(phrases: Phrase[]): Promise<Word[][]> {
  const readings = await readWithPaddle(phrases.map(({ crop }) => crop));
  return zipWith(phrases, readings, ({ words }, reading) => mergeReadings(reading, words));
}

async function checkWithTesseract(phrases: Phrase[]): Promise<Word[][]> {
  const readings = await readEnglish(phrases.map(({ crop }) => crop));
  return zipWith(phrases, readings, ({ words }, reading) => mergeReadings(words, reading));
}
