import { meanBy, median, medianBy } from "es-toolkit";

import { groupByDirection } from "./geometry";
import { groupIntoRows } from "./groupIntoRows";
import { buildLineBoxes, getWidth, type LineBox, type RecognizedLine } from "./lineBox";
import { splitColumns } from "./splitColumns";

type Row = RecognizedLine[];
export type Paragraph = Row[];

/** A row starts a paragraph when it is this many times the usual pitch below the previous row. */
const MIN_PARAGRAPH_PITCH_RATIO = 1.25;
const MIN_WRAPPED_WORD_COUNT = 5;
const MIN_WRAPPED_WIDTH_SHARE = 0.8;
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
  const maxWidth = Math.max(...rows.flat().map(getWidth));
  const paragraphs: Paragraph[] = [];
  for (const [index, row] of rows.entries()) {
    const pitch = pitches[index - 1];
    if (pitch === undefined || pitch > MIN_PARAGRAPH_PITCH_RATIO * usualPitch) paragraphs.push([]);
    const paragraph = paragraphs.at(-1)!;
    const lines = row.map(({ line }) => line);
    if (paragraph.length > 0 && isWrapped(rows[index - 1]!, row, maxWidth))
      paragraph.at(-1)!.push(...lines);
    else paragraph.push(lines);
  }
  return paragraphs;
}

/** True if a sentence fills `row` and goes on in `nextRow`. */
function isWrapped(row: LineBox[], nextRow: LineBox[], maxWidth: number): boolean {
  if (row.length > 1 || nextRow.length > 1) return false;
  const { text } = row[0]!.line;
  return (
    getWidth(row[0]!) >= MIN_WRAPPED_WIDTH_SHARE * maxWidth &&
    text.split(" ").length >= MIN_WRAPPED_WORD_COUNT &&
    (/ \p{Ll}+,?$/u.test(text) || /^\p{Ll}/u.test(nextRow[0]!.line.text))
  );
}
