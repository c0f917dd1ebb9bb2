import { MAX_SECTION_LENGTH } from "../../../domain/limits";
import type { TextSection } from "../../../domain/textSection";
import { sliceText } from "../../../domain/truncateText";

const SEPARATORS_BY_PREFERENCE = ["\n\n", "\n", " "];
const MIN_SPLIT_SECTION_LENGTH = MAX_SECTION_LENGTH / 4;

/** Splits a section into sections of at most MAX_SECTION_LENGTH, dropping the separator between. */
export function splitSection(section: TextSection): TextSection[] {
  const sections: TextSection[] = [];
  let start = 0;
  while (section.text.length - start > MAX_SECTION_LENGTH) {
    const { index, separator } = findSplit(
      sliceText(section.text.slice(start), MAX_SECTION_LENGTH),
    );
    sections.push(sliceSection(section, start, start + index));
    start += index + separator.length;
  }
  return [...sections, sliceSection(section, start, section.text.length)];
}

function findSplit(text: string): { index: number; separator: string } {
  for (const separator of SEPARATORS_BY_PREFERENCE) {
    const index = text.lastIndexOf(separator);
    if (index >= MIN_SPLIT_SECTION_LENGTH) return { index, separator };
  }
  return { index: text.length, separator: "" };
}

function sliceSection(section: TextSection, start: number, end: number): TextSection {
  const spans = section.spans
    .filter((span) => span.start < end && span.end > start)
    .map((span) => ({
      ...span,
      start: Math.max(span.start, start) - start,
      end: Math.min(span.end, end) - start,
    }));
  const startSec = start === 0 ? section.startSec : (spans[0]?.startSec ?? section.startSec);
  return { ...section, text: section.text.slice(start, end), startSec, spans };
}
