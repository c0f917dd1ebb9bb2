import {
  resolvePassage,
  type MemoryText,
  type PositionedSection,
} from "../../../domain/memoryText";
import type { TextRange } from "../../../domain/textSection";
import type { Highlight, LineMark, PageRegion } from "../../types/highlight";
import type { MemoryTarget } from "../../types/navigation";
import { findMatchRanges } from "../search/findMatchRanges";

/** The ranges of `text` that a source chip or a search result points to. */
export function findTargetRanges(
  text: string,
  { passage, searchQuery }: MemoryTarget,
): TextRange[] {
  if (searchQuery) return findMatchRanges(text, searchQuery);
  const range = passage && resolvePassage(text, passage);
  return range ? [range] : [];
}

/** Returns the parts of `highlights` inside `section`, as ranges of the section's own text. */
export function clipToSection(highlights: Highlight[], section: PositionedSection): Highlight[] {
  const sectionEnd = section.start + section.text.length;
  return highlights
    .filter(({ start, end }) => start < sectionEnd && end > section.start)
    .map(({ start, end, isActive }) => ({
      start: Math.max(start, section.start) - section.start,
      end: Math.min(end, sectionEnd) - section.start,
      isActive,
    }));
}

/** Returns one mark for each line of the page that a highlight touches. */
export function findLineMarks(
  { sections }: MemoryText,
  highlights: Highlight[],
  pageIndex: number,
): LineMark[] {
  return sections
    .filter((section) => section.pageIndex === pageIndex)
    .flatMap((section) => {
      const sectionHighlights = clipToSection(highlights, section);
      return section.spans.flatMap(({ start, end, quad }) => {
        const lineHighlights = sectionHighlights.filter(
          (range) => range.start < end && range.end > start,
        );
        if (!quad || lineHighlights.length === 0) return [];
        return { quad, isActive: lineHighlights.some(({ isActive }) => isActive) };
      });
    });
}

/** Returns the active marks' rows at the width of the page's text; null without an active mark. */
export function findFocusRegion(
  { sections }: MemoryText,
  marks: LineMark[],
  pageIndex: number,
): PageRegion | null {
  const yValues = marks.flatMap(({ quad, isActive }) => (isActive ? quad.map(([, y]) => y) : []));
  if (yValues.length === 0) return null;
  const xValues = sections
    .filter((section) => section.pageIndex === pageIndex)
    .flatMap(({ spans }) => spans.flatMap(({ quad }) => quad?.map(([x]) => x) ?? []));
  const [left, right] = computeExtent(xValues);
  const [top, bottom] = computeExtent(yValues);
  return { left, right, top, bottom };
}

function computeExtent(values: number[]): [min: number, max: number] {
  // Spreading a dense page's values into Math.min could exceed the argument limit.
  return [
    values.reduce((min, value) => Math.min(min, value)),
    values.reduce((max, value) => Math.max(max, value)),
  ];
}
