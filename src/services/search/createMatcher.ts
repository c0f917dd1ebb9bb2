import type { TextRange } from "../../../domain/textSection";
import { findClauseMatches, type ClauseMatch } from "./findClauseMatches";
import { foldText } from "./foldText";
import type { Clause, Pattern } from "./parseQuery";

export type Matcher = (text: string) => ClauseMatch[];

// Letters and digits of folded text. Zero is left out because the tokeniser drops it from "09:45".
const PREFILTER_CLASS = "a-z1-9\\u00C0-\\u1FFF\\u3040-\\uD7FF";
const PREFILTER_CHARACTER_PATTERN = new RegExp(`[${PREFILTER_CLASS}]`, "g");
/** Characters that folding may lengthen or remove, which moves the offsets after them. */
const VARIABLE_LENGTH_PATTERN = /[^\t-~£€‘’“”–—•]/;
const ASCII_LETTER_PATTERN = /[a-z]/;

/**
 * Returns a faster equivalent of findClauseMatches. A regular expression first finds the letters of
 * each clause, so that only the text around them is tokenised.
 */
export function createMatcher(clauses: Clause[]): Matcher {
  const patterns = clauses.flatMap((clause) => clause.patterns);
  const prefilter = new RegExp(patterns.map(buildPrefilterSource).join("|"), "g");
  const hasPhrase = patterns.some((pattern) => pattern.kind === "phrase");
  return (text) => {
    const range = findCandidateRange(text, prefilter);
    if (!range) return [];
    // The prefilter covers only the first word of a phrase.
    const candidateText = text.slice(range.start, hasPhrase ? text.length : range.end);
    return findClauseMatches(candidateText, clauses).map(({ start, end, clause }) => ({
      start: range.start + start,
      end: range.start + end,
      clause,
    }));
  };
}

function buildPrefilterSource({ key }: Pattern): string {
  const firstWord = foldText(key).replace(/ .*/, "");
  return (firstWord.match(PREFILTER_CHARACTER_PATTERN) ?? []).join(`[^${PREFILTER_CLASS}]*`);
}

function findCandidateRange(text: string, prefilter: RegExp): TextRange | null {
  if (VARIABLE_LENGTH_PATTERN.test(text)) {
    return foldText(text).search(prefilter) === -1 ? null : { start: 0, end: text.length };
  }
  const foldedText = text.toLowerCase();
  const candidates = [...foldedText.matchAll(prefilter)];
  const [first, last] = [candidates[0], candidates.at(-1)];
  if (!first || !last) return null;
  return {
    start: findCompoundEdge(foldedText, first.index, -1),
    end: findCompoundEdge(foldedText, last.index + last[0].length, 1),
  };
}

/** No compound continues across a space that follows a letter. */
function findCompoundEdge(text: string, startOffset: number, step: 1 | -1): number {
  const limit = step === 1 ? text.length : 0;
  for (let offset = startOffset; offset !== limit; offset += step) {
    if (text[offset] === " " && ASCII_LETTER_PATTERN.test(text.charAt(offset - 1))) return offset;
  }
  return limit;
}
