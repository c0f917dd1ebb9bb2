import { meanBy, median, medianBy } from "es-toolkit";

import { groupByDirection } from "./geometry";
import { groupIntoRows } from "./groupIntoRows";
import { buildLineBoxes, type LineBox, type RecognizedLine } from "./lineBox";
import { splitColumns } from "./splitColumns";

type Row = RecognizedLine[];
export type Paragraph = Row[];

/** A row starts a paragraph when it is this many times the usual pitch below the previous row. */
const MIN_PARAGRAPH_PITCH_RATIO = 1.25;
const MAX_PITCH_IN_LINE_HEIGHTS = 2;

/** Puts lines in reading order. Text that runs in another direction follows the main text. */
export function arrangeLines(lines: RecognizedLine[]): Paragraph[] {
  return groupByDirection(lines, ({ region }) => region)
    .map(buildLineBoxes)
    .flatMap(splitColumns)
    .map(groupIntoRows)
    .flatMap(splitIntoParagraphs);
}

function splitIntoParagraphs(rows: LineBox[][]): Paragraph[] {
  const rowYs = rows.map((row) => meanBy(row, ({ y }) => y));
  const pitches = rowYs.slice(1).map((y, index) => y - rowYs[index]!);
  const lineHeight = medianBy(rows.flat(), ({ height }) => height);
  const usualPitch = Math.min(median(pitches), MAX_PITCH_IN_LINE_HEIGHTS * lineHeight);
  const paragraphs: Paragraph[] = [];
  for (const [index, row] of rows.entries()) {
    const pitch = pitches[index - 1];
    if (pitch === undefined || pitch > MIN_PARAGRAPH_PITCH_RATIO * usualPitch) paragraphs.push([]);
    paragraphs.at(-1)!.push(row.map(({ line }) => line));
  }
  return paragraphs;
}
