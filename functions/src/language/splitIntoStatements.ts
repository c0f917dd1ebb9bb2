import type { TextRange } from "../../../domain/textSection";
import { sliceText } from "../../../domain/truncateText";
import type { TextAnalyzer } from "./textAnalyzer";
import { findMatchRanges, mergeRanges, shiftRange, sliceRange } from "./textRanges";

const MAX_STATEMENT_LENGTH = 500;
// Shorter lines are headings, list items or table rows, however the next line starts.
const MIN_WRAPPED_LINE_LENGTH = 35;
const UNFINISHED_PROSE_PATTERN = / \p{Ll}+,?(?: [\p{L}\d]+,?){0,3}$/u;
const ROW_PATTERN = /^[^:]{1,30}:\s|\t| {2}|^[-•*☑☐]\s/;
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
  return mergeRanges(
    lines,
    (paragraph, line) => hasWrappedLines && isWrapped(text, paragraph, line),
  )
    .flatMap((paragraph) => splitLongRange(text, paragraph, MAX_PARAGRAPH_LENGTH))
    .flatMap((paragraph) => splitIntoSentences(text, paragraph, analyzeText))
    .flatMap((sentence) => splitAfterTimes(text, sentence))
    .flatMap((sentence) => splitLongRange(text, sentence, MAX_STATEMENT_LENGTH));
}

function splitIntoSentences(
  text: string,
  paragraph: TextRange,
  analyzeText: TextAnalyzer,
): TextRange[] {
  const { sentences } = analyzeText(sliceRange(text, paragraph));
  return mergeRanges(
    sentences.map((sentence) => shiftRange(sentence, paragraph.start)),
    // Neither a full stop inside a word nor a list number ends a sentence.
    (sentence, next) => sentence.end === next.start || /^[\d.]+$/.test(sliceRange(text, sentence)),
  );
}

/** wink-nlp reads the full stop of "at 8:30 am. We" as part of the time. */
function splitAfterTimes(text: string, sentence: TextRange): TextRange[] {
  return findMatchRanges(
    sliceRange(text, sentence),
    /\S.*?(?:\d ?[ap]\.?m\.(?=\s+\p{Lu})|$)/gsu,
  ).map((range) => shiftRange(range, sentence.start));
}

function isWrapped(text: string, paragraph: TextRange, nextLine: TextRange): boolean {
  const lineText = text.slice(text.lastIndexOf("\n", paragraph.end - 1) + 1, paragraph.end);
  const nextLineText = sliceRange(text, nextLine);
  const hasBlankLine = /\n\s*\n/.test(text.slice(paragraph.end, nextLine.start));
  if (hasBlankLine || lineText.length < MIN_WRAPPED_LINE_LENGTH) return false;
  if (/^\p{Ll}/u.test(nextLineText)) return true;
  return UNFINISHED_PROSE_PATTERN.test(lineText) && !ROW_PATTERN.test(nextLineText);
}

/** Cuts at the last clause boundary in the second half of each piece, else at the last space. */
export function splitLongRange(text: string, range: TextRange, maxLength: number): TextRange[] {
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
