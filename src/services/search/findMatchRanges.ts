import type { TextRange } from "../../../domain/textSection";
import { createMatcher } from "./createMatcher";
import { mergeRanges } from "./findClauseMatches";
import { parseQuery } from "./parseQuery";

/** A long document is matched in blocks, most of which the matcher skips without tokenising. */
export const BLOCK_LENGTH = 4_000;
/** Text on each side of a block, so that the tokens at its edges are read whole. */
const CONTEXT_LENGTH = 200;

/** Returns the matches of each word and phrase of `query`, sorted and not overlapping. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const findMatches = createMatcher(parseQuery(query));
  const ranges: TextRange[] = [];
  for (let blockStart = 0; blockStart < text.length; blockStart += BLOCK_LENGTH) {
    const blockEnd = blockStart + BLOCK_LENGTH;
    const sliceStart = Math.max(0, blockStart - CONTEXT_LENGTH);
    const slice = text.slice(sliceStart, blockEnd + query.length + CONTEXT_LENGTH);
    for (const match of findMatches(slice)) {
      const start = sliceStart + match.start;
      if (start >= blockStart && start < blockEnd)
        ranges.push({ start, end: sliceStart + match.end });
    }
  }
  return mergeRanges(ranges);
}
