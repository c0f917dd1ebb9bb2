import type { TextRange } from "../../../domain/textSection";
import { sliceText } from "../../../domain/truncateText";
import type { TextAnalyzer } from "./textAnalyzer";
import { findMatchRanges, shiftRange, sliceRange } from "./textRanges";

const MAX_STATEMENT_LENGTH = 500;
// Shorter lines are headings, list items or table rows, however the next line starts.
const MIN_WRAPPED_LINE_LENGTH = 35;
// Bounds the tokenizer's regular expressions, which are superlinear on text without spaces.
const MAX_PARAGRAPH_LENGTH = 4_000;

/**
 * Splits text into sentences, list items and table rows. `hasWrappedLines` is true for text laid
 * out on a page, where a line break can fall inside a sentence.
 */
export function splitIntoStatements(
  text: string,
  hasWrappedLines: boolean,
  analyzeText: TextAnalyzer,
): TextRange[] {
  const lines = findMatchRanges(text, /\S(?:.*\S)?/g);
  return (hasWrappedLines ? joinWrappedLines(text, lines) : lines)
    .flatMap((paragraph) => splitLongRange(text, paragraph, MAX_PARAGRAPH_LENGTH))
    .flatMap((paragraph) =>
      analyzeText(sliceRange(text, paragraph)).sentences.map((sentence) =>
        shiftRange(sentence, paragraph.start),
      ),
    )
    .flatMap((sentence) => splitLongRange(text, sentence, MAX_STATEMENT_LENGTH));
}

function joinWrappedLines(text: string, lines: TextRange[]): TextRange[] {
  const paragraphs: TextRange[] = [];
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1];
    const paragraph = paragraphs.at(-1);
    if (paragraph && previousLine && isWrapped(text, previousLine, line)) paragraph.end = line.end;
    else paragraphs.push({ ...line });
  }
  return paragraphs;
}

function isWrapped(text: string, line: TextRange, nextLine: TextRange): boolean {
  const lineText = sliceRange(text, line);
  const nextLineText = sliceRange(text, nextLine);
  const hasBlankLine = /\n\s*\n/.test(text.slice(line.end, nextLine.start));
  if (hasBlankLine || lineText.length < MIN_WRAPPED_LINE_LENGTH) return false;
  if (/^\p{Ll}/u.test(nextLineText)) return true;
  const isNextLineRow = /^[^:]{1,30}:\s|\t| {2}|^[-•*]\s/.test(nextLineText);
  return /[\p{Ll},]$/u.test(lineText) && !isNextLineRow;
}

/** Cuts at the last clause boundary in the second half of each piece, else at the last space. */
function splitLongRange(text: string, range: TextRange, maxLength: number): TextRange[] {
  const pieces: TextRange[] = [];
  let start = range.start;
  while (range.end - start > maxLength) {
    const head = sliceText(text.slice(start), maxLength);
    const cutIndex = [
      head.lastIndexOf("; ") + 1,
      head.lastIndexOf(", ") + 1,
      head.lastIndexOf(" "),
    ].find((index) => index > maxLength / 2);
    const end = start + head.slice(0, cutIndex).trimEnd().length;
    pieces.push({ start, end });
    start = end + text.slice(end).search(/\S/);
  }
  return [...pieces, { start, end: range.end }];
}
