import type { TextRange } from "../../../domain/textSection";
import { containsRange, findMatchRanges, shiftRange, sliceRange } from "../language/textRanges";

/** An answer has one single-line paragraph for each source; paragraph n ends with " [n]". */
export type EmphasizedText = { text: string; emphasisRanges: TextRange[] };

const PARAGRAPH_SEPARATOR = "\n\n";

export function joinParagraphs(paragraphs: EmphasizedText[]): EmphasizedText {
  let text = "";
  const emphasisRanges: TextRange[] = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    if (index > 0) text += PARAGRAPH_SEPARATOR;
    emphasisRanges.push(...paragraph.emphasisRanges.map((range) => shiftRange(range, text.length)));
    // A footnote mark in saved text must not read as a citation. Parentheses keep every offset.
    text += `${paragraph.text.replace(/\[(\d+)\]/g, "($1)").replace(/\s/g, " ")} [${index + 1}]`;
  }
  return { text, emphasisRanges };
}

/** The inverse of `joinParagraphs`. */
export function splitParagraphs({ text, emphasisRanges }: EmphasizedText): EmphasizedText[] {
  return findMatchRanges(text, /^.*(?= \[\d+\]$)/gm).map((paragraph) => ({
    text: sliceRange(text, paragraph),
    emphasisRanges: emphasisRanges
      .filter((range) => containsRange(paragraph, range))
      .map((range) => shiftRange(range, -paragraph.start)),
  }));
}
