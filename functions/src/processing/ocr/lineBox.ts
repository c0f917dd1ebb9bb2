import { computeTextAngle, getEndpoints, rotatePoint, type LineRegion } from "./geometry";

export type RecognizedLine = { region: LineRegion; text: string; confidence: number };

/** A line's position after the page is rotated upright. `y` is that of the line's midpoint. */
export type LineBox = {
  line: RecognizedLine;
  left: number;
  right: number;
  y: number;
  height: number;
  /** What perspective and creases leave of the line's tilt, as dy/dx. */
  slope: number;
};

export function buildLineBoxes(lines: RecognizedLine[]): LineBox[] {
  const pageAngle = computeTextAngle(lines.map(({ region }) => region));
  return lines.map((line) => {
    const [pageStart, pageEnd] = getEndpoints(line.region);
    const start = rotatePoint(pageStart, -pageAngle);
    const end = rotatePoint(pageEnd, -pageAngle);
    return {
      line,
      left: start.x,
      right: end.x,
      y: (start.y + end.y) / 2,
      height: line.region.height,
      slope: (end.y - start.y) / (end.x - start.x),
    };
  });
}

export function getWidth(box: LineBox): number {
  return box.right - box.left;
}

export function getCenterX(box: LineBox): number {
  return (box.left + box.right) / 2;
}
