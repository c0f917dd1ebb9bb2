import { maxBy } from "es-toolkit";

import type { TextRange } from "../../../domain/textSection";
import { sliceText } from "../../../domain/truncateText";
import type { Matcher } from "./createMatcher";
import { mergeRanges, type ClauseMatch } from "./findClauseMatches";

type Snippet = { text: string; highlights: TextRange[] };

type SnippetSource = {
  fragmentText: string;
  /** The text after the fragment; longer than SNIPPET_LENGTH unless the memory ends sooner. */
  followingText: string;
  hasPrecedingText: boolean;
};

/** Measured from the first highlight. */
export const SNIPPET_LENGTH = 100;
/** Short enough that the first highlight starts on a phone's first line. */
const MAX_LEADING_LENGTH = 30;
const ELLIPSIS = "…";
const SENTENCE_BOUNDARY_PATTERN = /[.?!]\s+|\n\s*/;
const LAYOUT_WHITESPACE_PATTERN = /[ \t-\r]{2,}|[\t-\r]/g;

/** Returns the part of the fragment that shows most clauses, or null if it has no match. */
export function buildSnippet(source: SnippetSource, findMatches: Matcher): Snippet | null {
  const text = source.fragmentText + source.followingText;
  const matches = findMatches(text);
  const firstMatch = maxBy(
    matches.filter((match) => match.start < source.fragmentText.length),
    (match) => new Set(listVisibleMatches(matches, match).map(({ clause }) => clause)).size,
  );
  if (!firstMatch) return null;

  const start = findSnippetStart(text, firstMatch.start);
  const end = findSnippetEnd(text, firstMatch);
  const ranges = mergeRanges(matches).filter((range) => range.end > start && range.start < end);
  let snippet = start > 0 || source.hasPrecedingText ? ELLIPSIS : "";
  let offset = start;
  function appendTextUpTo(endOffset: number): number {
    snippet += text.slice(offset, endOffset).replace(LAYOUT_WHITESPACE_PATTERN, " ");
    offset = Math.max(offset, endOffset);
    return snippet.length;
  }
  const highlights = ranges.map((range) => ({
    start: appendTextUpTo(range.start),
    end: appendTextUpTo(range.end),
  }));
  appendTextUpTo(end);
  return { text: snippet.trimEnd() + (offset < text.length ? ELLIPSIS : ""), highlights };
}

function listVisibleMatches(matches: ClauseMatch[], { start }: TextRange): ClauseMatch[] {
  return matches.filter((match) => match.start >= start && match.end <= start + SNIPPET_LENGTH);
}

/** Prefers the start of a sentence or line, then the start of a word. */
function findSnippetStart(text: string, matchStart: number): number {
  if (matchStart <= MAX_LEADING_LENGTH) return 0;
  const earliestStart = sliceText(text, matchStart - MAX_LEADING_LENGTH).length;
  const leadingText = text.slice(earliestStart, matchStart);
  const boundary = SENTENCE_BOUNDARY_PATTERN.exec(leadingText) ?? /\s+/.exec(leadingText);
  return earliestStart + (boundary ? boundary.index + boundary[0].length : 0);
}

function findSnippetEnd(text: string, firstMatch: TextRange): number {
  const latestEnd = firstMatch.start + SNIPPET_LENGTH;
  if (latestEnd >= text.length) return text.length;
  const spaceIndex = text.lastIndexOf(" ", latestEnd);
  return spaceIndex > firstMatch.end ? spaceIndex : sliceText(text, latestEnd).length;
}
