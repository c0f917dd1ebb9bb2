import { clamp, round } from "es-toolkit";
import type { PageViewport } from "pdfjs-dist";

import type { Quad, TextSection, TextSpan } from "../../../../domain/textSection";
import {
  getLineText,
  groupIntoLines,
  insertFormValue,
  measureOffset,
  type TextLine,
} from "./pdfLines";
import type { PageRuns } from "./readPdfRuns";

export type PageText = Pick<TextSection, "text" | "spans">;

// As multiples of the font size.
const ASCENT = 0.9;
const DESCENT = 0.25;
const MIN_LINE_SPACING = 0.8;
const MAX_LINE_SPACING = 2.4;
// As a multiple of the page's usual line spacing.
const MIN_PARAGRAPH_SPACING = 1.3;

/** Returns a page's text with a span for each line, and a blank line between paragraphs. */
export function buildPdfPageText({ contentRuns, formValues, viewport }: PageRuns): PageText {
  const lines = groupIntoLines(contentRuns);
  for (const value of formValues) insertFormValue(lines, value);
  const paragraphStarts = findParagraphStarts(lines);

  let text = "";
  const spans: TextSpan[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    if (lineIndex > 0) text += paragraphStarts[lineIndex] ? "\n\n" : "\n";
    const start = text.length;
    text += getLineText(line);
    spans.push({ start, end: text.length, quad: computeQuad(line, viewport) });
  }
  return { text, spans };
}

function findParagraphStarts(lines: TextLine[]): boolean[] {
  const spacings = lines.map(([run], lineIndex) => {
    const previousRun = lines[lineIndex - 1]?.[0] ?? run;
    return -measureOffset(previousRun, run).above / Math.min(previousRun.height, run.height);
  });
  const lineSpacings = spacings
    .filter((spacing) => spacing >= MIN_LINE_SPACING && spacing <= MAX_LINE_SPACING)
    .sort((first, second) => first - second);
  // The lower quartile, because on a page of short paragraphs most gaps are paragraph gaps.
  const usualSpacing = lineSpacings[Math.floor(lineSpacings.length / 4)] ?? MIN_LINE_SPACING;
  return spacings.map((spacing) => spacing > usualSpacing * MIN_PARAGRAPH_SPACING);
}

function computeQuad(line: TextLine, viewport: PageViewport): Quad {
  const [origin] = line;
  let [left, right, fontSize] = [0, 0, 0];
  for (const run of line.filter(({ text }) => text.trim() !== "")) {
    const { along } = measureOffset(origin, run);
    left = Math.min(left, along);
    right = Math.max(right, along + run.width);
    fontSize = Math.max(fontSize, run.height);
  }

  const [cos, sin] = [Math.cos(origin.angle), Math.sin(origin.angle)];
  function convertCorner(along: number, above: number): [number, number] {
    const [x, y] = viewport.convertToViewportPoint(
      origin.x + along * cos - above * sin,
      origin.y + along * sin + above * cos,
    );
    return [computeFraction(x, viewport.width), computeFraction(y, viewport.height)];
  }
  const [top, bottom] = [ASCENT * fontSize, -DESCENT * fontSize];
  return [
    convertCorner(left, top),
    convertCorner(right, top),
    convertCorner(right, bottom),
    convertCorner(left, bottom),
  ];
}

/** A degenerate text matrix gives NaN, which JSON cannot hold. */
function computeFraction(position: number, length: number): number {
  return round(clamp(position / length, 0, 1), 4) || 0;
}
