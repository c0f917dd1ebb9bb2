import { applyCorrection } from "./applyCorrection";
import type { Correction, TextRange, TextSection } from "./textSection";

const SECTION_SEPARATOR = "\n\n";

export type PositionedSection = TextSection & {
  /** Offset of the section in `MemoryText.text`. */
  start: number;
  isCorrected: boolean;
};

/** A memory's one text. Chunks, search matches, citations and selections are ranges in `text`. */
export type MemoryText = { text: string; sections: PositionedSection[] };

export type TextLocation = { pageIndex: number | null; startSec: number | null };

/** A range together with its content, so that it can be verified after the text is edited. */
export type Passage = { start: number; quote: string };

export function buildMemoryText(
  sections: TextSection[],
  corrections: Pick<Correction, "sectionIndex" | "text">[] = [],
): MemoryText {
  const correctedTexts = new Map(corrections.map(({ sectionIndex, text }) => [sectionIndex, text]));
  const positionedSections: PositionedSection[] = [];
  let start = 0;
  for (const [sectionIndex, extractedSection] of sections.entries()) {
    const correctedText = correctedTexts.get(sectionIndex);
    const isCorrected = correctedText !== undefined;
    const section = isCorrected
      ? applyCorrection(extractedSection, correctedText)
      : extractedSection;
    positionedSections.push({ ...section, start, isCorrected });
    start += section.text.length + SECTION_SEPARATOR.length;
  }
  const text = positionedSections.map((section) => section.text).join(SECTION_SEPARATOR);
  return { text, sections: positionedSections };
}

export function buildNoteText(body: string): MemoryText {
  return buildMemoryText([
    { text: body, pageIndex: null, startSec: null, isUnclear: false, spans: [] },
  ]);
}

/** Returns the index of the section that contains `offset`, or -1 if there are no sections. */
export function findSectionIndex({ sections }: MemoryText, offset: number): number {
  return sections.findLastIndex((section) => section.start <= offset);
}

export function locateOffset(memoryText: MemoryText, offset: number): TextLocation {
  const section = memoryText.sections[findSectionIndex(memoryText, offset)];
  if (!section) return { pageIndex: null, startSec: null };
  const span = section.spans.findLast(({ start }) => section.start + start <= offset);
  return { pageIndex: section.pageIndex, startSec: span?.startSec ?? section.startSec };
}

/** Returns the occurrence of `passage.quote` nearest to `passage.start`, or null if there is none. */
export function resolvePassage(text: string, { start, quote }: Passage): TextRange | null {
  if (quote === "") return null;
  const [nearestStart] = [text.lastIndexOf(quote, start), text.indexOf(quote, start)]
    .filter(
      (index) =>
        index !== -1 && !splitsNumber(text, index) && !splitsNumber(text, index + quote.length),
    )
    .sort((first, second) => Math.abs(first - start) - Math.abs(second - start));
  if (nearestStart === undefined) return null;
  return { start: nearestStart, end: nearestStart + quote.length };
}

/** A quote that ends in "40" must not be marked inside "400". */
function splitsNumber(text: string, offset: number): boolean {
  return offset > 0 && /^\d[.,]?\d/.test(text.slice(offset - 1, offset + 2));
}
