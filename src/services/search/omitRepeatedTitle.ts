import type { SearchHit } from "../../types/memoryIndex";

/** An untitled memory's title is its first line, which a result row should not show twice. */
export function omitRepeatedTitle(hit: SearchHit): SearchHit {
  const { summary, snippet, snippetHighlights } = hit;
  if (summary.title) return hit;
  if (summary.displayTitle.includes(snippet.replace(/^…/, "")))
    return { ...hit, snippet: "", snippetHighlights: [] };
  if (!snippet.startsWith(summary.displayTitle)) return hit;
  const remainingSnippet = snippet.slice(summary.displayTitle.length).trimStart();
  const cutOffset = snippet.length - remainingSnippet.length;
  if (snippetHighlights.some(({ start, end }) => start < cutOffset && end > cutOffset)) return hit;
  return {
    ...hit,
    snippet: remainingSnippet,
    snippetHighlights: snippetHighlights
      .filter(({ start }) => start >= cutOffset)
      .map(({ start, end }) => ({ start: start - cutOffset, end: end - cutOffset })),
  };
}
