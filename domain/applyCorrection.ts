import { diffWordsWithSpace, type Change } from "diff";

import type { TextSection } from "./textSection";

// The diff is quadratic in the number of edits. Past this count the section was rewritten, and its
// lines no longer correspond to the page.
const MAX_DIFF_EDIT_COUNT = 1_000;

/** Replaces a section's text and moves its spans so that they still cover the same words. */
export function applyCorrection(section: TextSection, correctedText: string): TextSection {
  const changes = diffWordsWithSpace(section.text, correctedText, {
    maxEditLength: MAX_DIFF_EDIT_COUNT,
  });
  const movedSpans = changes
    ? section.spans.map((span) => ({
        ...span,
        start: mapOffset(changes, span.start, "start"),
        end: mapOffset(changes, span.end, "end"),
      }))
    : [];
  const spans = movedSpans.filter((span) => span.end > span.start);
  return { ...section, text: correctedText, isUnclear: false, spans };
}

/** Maps an offset in the original text to the corrected text. Insertions at an edge join the span. */
function mapOffset(changes: Change[], offset: number, edge: "start" | "end"): number {
  let originalOffset = 0;
  let correctedOffset = 0;
  for (const { added, removed, value } of changes) {
    if (originalOffset === offset && edge === "start") break;
    if (added) {
      correctedOffset += value.length;
      continue;
    }
    const consumedLength = Math.min(value.length, offset - originalOffset);
    originalOffset += consumedLength;
    if (!removed) correctedOffset += consumedLength;
    if (consumedLength < value.length) break;
  }
  return correctedOffset;
}
