import { clamp } from "es-toolkit";

import { sliceColumns } from "./grayImage";
import { shiftWords, type TextLine, type Word } from "./word";

/** Consecutive words of a line, with the part of the line's crop that shows them. */
export type Phrase = Pick<TextLine, "crop" | "words">;

type WordSelector = (word: Word, index: number, words: Word[]) => boolean;

type WordRun = { start: number; end: number; isSelected: boolean };

const MIN_PHRASE_WIDTH = 16;

/** Replaces each run of selected words with what `readPhrases` returns for it. */
export async function rereadWords(
  lines: TextLine[],
  isSelected: WordSelector,
  readPhrases: (phrases: Phrase[]) => Promise<Word[][]>,
): Promise<TextLine[]> {
  const runsByLine = lines.map(({ words }) => findRuns(words.map(isSelected)));
  const phrases = lines.flatMap((line, index) =>
    runsByLine[index]!.filter((run) => run.isSelected).map((run) => extractPhrase(line, run)),
  );
  const readings = await readPhrases(phrases);
  return lines.map((line, index) => ({
    ...line,
    words: runsByLine[index]!.flatMap((run) => {
      if (!run.isSelected) return line.words.slice(run.start, run.end);
      return shiftWords(readings.shift()!, findBoundary(line, run.start));
    }),
  }));
}

function findRuns(selection: boolean[]): WordRun[] {
  const runs: WordRun[] = [];
  for (const [index, isSelected] of selection.entries()) {
    const lastRun = runs.at(-1);
    if (lastRun?.isSelected === isSelected) lastRun.end++;
    else runs.push({ start: index, end: index + 1, isSelected });
  }
  return runs;
}

function extractPhrase(line: TextLine, { start, end }: WordRun): Phrase {
  const left = findBoundary(line, start);
  const width = Math.max(findBoundary(line, end) - left, MIN_PHRASE_WIDTH);
  return {
    crop: sliceColumns(line.crop, left, width),
    words: shiftWords(line.words.slice(start, end), -left),
  };
}

/** Returns the column of the crop that is midway between word `index` and the one before it. */
function findBoundary({ words, crop }: TextLine, index: number): number {
  const [previous, next] = [words[index - 1], words[index]];
  if (!previous) return 0;
  if (!next) return crop.width;
  return clamp(Math.round((previous.right + next.left) / 2), 0, crop.width);
}
