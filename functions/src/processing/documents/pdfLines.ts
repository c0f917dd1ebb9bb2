import { minBy } from "es-toolkit";

/**
 * A run of text in PDF user space, where y points up. Its baseline starts at (x, y) and runs for
 * `width` at `angle` radians; `height` is the font size.
 */
export type TextRun = {
  text: string;
  x: number;
  y: number;
  angle: number;
  width: number;
  height: number;
};

export type TextLine = [TextRun, ...TextRun[]];

// Distances as multiples of the font size.
const MAX_BASELINE_SHIFT = 0.6;
const MIN_WORD_GAP = 0.2;

/** Returns the start of `run` relative to `origin`: along its baseline, and above it. */
export function measureOffset(origin: TextRun, run: TextRun): { along: number; above: number } {
  const [dx, dy] = [run.x - origin.x, run.y - origin.y];
  const [cos, sin] = [Math.cos(origin.angle), Math.sin(origin.angle)];
  return { along: dx * cos + dy * sin, above: dy * cos - dx * sin };
}

/** Keeps the file's own order of runs, in which its producer wrote one column after another. */
export function groupIntoLines(runs: TextRun[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (run.text.trim() === "" || (line && sharesBaseline(line[0], run))) line?.push(run);
    else lines.push([run]);
  }
  return lines;
}

/** Inserts a form value into its label's line, or as a new line after the nearest line above it. */
export function insertFormValue(lines: TextLine[], value: TextRun): void {
  const measureDistance = (line: TextLine): number =>
    Math.hypot(line[0].x - value.x, line[0].y - value.y);

  const labelLine = minBy(
    lines.filter((line) => sharesBaseline(line[0], value)),
    measureDistance,
  );
  if (labelLine) {
    const previousRunIndex = labelLine.findLastIndex((run) => measureOffset(run, value).along > 0);
    labelLine.splice(previousRunIndex + 1, 0, { ...value, text: ` ${value.text} ` });
    return;
  }
  const lineAbove = minBy(
    lines.filter((line) => measureOffset(line[0], value).above < 0),
    measureDistance,
  );
  lines.splice(lineAbove ? lines.indexOf(lineAbove) + 1 : 0, 0, [value]);
}

export function getLineText(line: TextLine): string {
  const texts = line.map((run, index) => {
    const previousRun = line[index - 1];
    return previousRun && hasWordGap(previousRun, run) ? ` ${run.text}` : run.text;
  });
  return texts.join("").replace(/\s+/g, " ").trim().normalize("NFC");
}

function sharesBaseline(first: TextRun, second: TextRun): boolean {
  const maxShift = MAX_BASELINE_SHIFT * Math.max(first.height, second.height);
  return Math.abs(measureOffset(first, second).above) <= maxShift;
}

function hasWordGap(previousRun: TextRun, run: TextRun): boolean {
  const { along } = measureOffset(previousRun, run);
  const gap = Math.max(along - previousRun.width, -along - run.width);
  return gap > MIN_WORD_GAP * run.height;
}
