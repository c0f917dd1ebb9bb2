import {
  getEndpoints,
  getLineAngle,
  getLineLength,
  rotatePoint,
  type LineRegion,
} from "./geometry";

const MAX_FRAGMENT_DISTANCE_IN_HEIGHTS = 1 / 3;
const MAX_HEIGHT_IN_PITCHES = 1.25;

/** Keeps the detector's lines from showing the same print twice. */
export function resolveOverlaps(regions: LineRegion[]): LineRegion[] {
  const lines = regions.filter((region) => !regions.some((other) => isFragmentOf(region, other)));
  return lines.map((line) => limitHeight(line, lines));
}

/** True for a piece that broke off a line's core. */
function isFragmentOf(fragment: LineRegion, line: LineRegion): boolean {
  return (
    getLineLength(fragment) < getLineLength(line) &&
    measureDistance(line, fragment) < MAX_FRAGMENT_DISTANCE_IN_HEIGHTS * line.height
  );
}

/** The detector overestimates small print, whose crop would then include the adjacent lines. */
function limitHeight(line: LineRegion, lines: LineRegion[]): LineRegion {
  const pitches = lines
    .filter((other) => getLineLength(other) > getLineLength(line) / 2)
    .map((other) => measureDistance(line, other))
    .filter((distance) => distance >= MAX_FRAGMENT_DISTANCE_IN_HEIGHTS * line.height);
  return { ...line, height: Math.min(line.height, MAX_HEIGHT_IN_PITCHES * Math.min(...pitches)) };
}

/** Distance from the axis of `line` to the midpoint of `other`; Infinity if that is past its ends. */
function measureDistance(line: LineRegion, other: LineRegion): number {
  const [origin] = getEndpoints(line);
  const [start, end] = getEndpoints(other);
  const offset = rotatePoint(
    { x: (start.x + end.x) / 2 - origin.x, y: (start.y + end.y) / 2 - origin.y },
    -getLineAngle(line),
  );
  return offset.x > 0 && offset.x < getLineLength(line) ? Math.abs(offset.y) : Infinity;
}
