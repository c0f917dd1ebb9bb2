import type { TextRange } from "../../../domain/textSection";
import { findClauseMatches, mergeRanges } from "./findClauseMatches";
import { foldText } from "./foldText";
import { parseQuery, type Clause } from "./parseQuery";

export const BLOCK_LENGTH = 4_000;
/** Text on each side of a block, so that the tokens at its edges are read whole. */
const CONTEXT_LENGTH = 200;

// Zero is left out because the tokeniser drops it from "09:45".
const PREFILTER_CHARACTER_PATTERN = /[\p{L}1-9]/gu;
const PREFILTER_GAP = "[^\\p{L}1-9]*";

/** Returns the matches of each word and phrase of `query`, sorted and not overlapping. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const clauses = parseQuery(query);
  const prefilter = buildPrefilter(clauses);
  const ranges: TextRange[] = [];
  for (let blockStart = 0; blockStart < text.length; blockStart += BLOCK_LENGTH) {
    const blockEnd = blockStart + BLOCK_LENGTH;
    const sliceStart = Math.max(0, blockStart - CONTEXT_LENGTH);
    const slice = text.slice(sliceStart, blockEnd + query.length + CONTEXT_LENGTH);
    if (!prefilter.test(foldText(slice))) continue;
    for (const match of findClauseMatches(slice, clauses)) {
      const start = sliceStart + match.start;
      if (start >= blockStart && start < blockEnd)
        ranges.push({ start, end: sliceStart + match.end });
    }
  }
  return mergeRanges(ranges);
}

/**
 * Matches folded text that has the letters of any clause's first word. It is much cheaper than
 * tokenising, which most blocks of a long document can then skip.
 */
function buildPrefilter(clauses: Clause[]): RegExp {
  const alternatives = clauses
    .flatMap((clause) => clause.patterns)
    .map(({ key }) => foldText(key).replace(/ .*/, "").match(PREFILTER_CHARACTER_PATTERN) ?? [])
    .map((characters) => characters.join(PREFILTER_GAP));
  return new RegExp(alternatives.join("|"), "u");
}
