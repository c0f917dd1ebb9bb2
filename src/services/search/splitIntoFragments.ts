import { locateOffset, type MemoryText, type TextLocation } from "../../../domain/memoryText";
import { tokenizeText, type Token } from "./tokenizeText";

/** A slice of a memory's text that has one page or time. */
export type Fragment = { text: string; tokens: Token[]; location: TextLocation };

const MIN_LENGTH_AT_SENTENCE_END = 160;
const MIN_LENGTH_AT_WORD_END = 320;
const MAX_LENGTH = 2_000;
const SENTENCE_END_PATTERN = /[.?!。\n]/;

/** The fragments' texts, concatenated, equal `memoryText.text`. */
export function* splitIntoFragments(memoryText: MemoryText): Generator<Fragment> {
  const { text } = memoryText;
  const pendingOffsets = listLocationOffsets(memoryText).reverse();
  let location = locateOffset(memoryText, 0);
  let start = 0;
  let tokens: Token[] = [];
  for (const token of tokenizeText(text)) {
    const hasNewLocation = popOffsetsUpTo(pendingOffsets, token.start);
    const previous = tokens.at(-1);
    if (previous && (hasNewLocation || isSplitPoint(text, start, previous, token))) {
      // Opening punctuation, such as a currency sign, stays with its token.
      const end = previous.end + findWhitespaceEnd(text.slice(previous.end, token.start));
      yield { text: text.slice(start, end), tokens, location };
      start = end;
      tokens = [];
    }
    if (hasNewLocation) location = locateOffset(memoryText, token.start);
    tokens.push(token);
  }
  yield { text: text.slice(start), tokens, location };
}

/** Returns the offsets at which the page or time can change, in order. */
function listLocationOffsets({ sections }: MemoryText): number[] {
  return sections.flatMap(({ start, spans }) => [
    start,
    ...spans.filter((span) => span.startSec !== undefined).map((span) => start + span.start),
  ]);
}

/** Returns true if it removed any offset. */
function popOffsetsUpTo(descendingOffsets: number[], maxOffset: number): boolean {
  const initialLength = descendingOffsets.length;
  while ((descendingOffsets.at(-1) ?? Infinity) <= maxOffset) descendingOffsets.pop();
  return descendingOffsets.length < initialLength;
}

function isSplitPoint(text: string, fragmentStart: number, previous: Token, next: Token): boolean {
  const length = next.start - fragmentStart;
  if (length < MIN_LENGTH_AT_SENTENCE_END) return false;
  if (next.boundary.compoundSeparator !== null) return length >= MAX_LENGTH;
  if (length >= MIN_LENGTH_AT_WORD_END) return true;
  return SENTENCE_END_PATTERN.test(text.slice(previous.end, next.start));
}

/** Returns the offset after the last space or line break of `gap`, or its length if it has none. */
function findWhitespaceEnd(gap: string): number {
  const whitespaceIndex = Math.max(gap.lastIndexOf(" "), gap.lastIndexOf("\n"));
  return whitespaceIndex === -1 ? gap.length : whitespaceIndex + 1;
}
