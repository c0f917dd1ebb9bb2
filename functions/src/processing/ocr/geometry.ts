import { maxBy, partition, sumBy } from "es-toolkit";

export type Point = { x: number; y: number };

/** A band of constant height around a polyline, in image pixels. The text runs along `centerline`. */
export type LineRegion = { centerline: Point[]; height: number };

/** `angle` is in radians, clockwise on screen, about the origin. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getEndpoints({ centerline }: LineRegion): [Point, Point] {
  return [centerline[0]!, centerline.at(-1)!];
}

export function getLineLength(region: LineRegion): number {
  const [start, end] = getEndpoints(region);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getLineAngle(region: LineRegion): number {
  const [start, end] = getEndpoints(region);
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** The direction in which a page reads, with long lines weighted the most; 0 if there are none. */
export function computeTextAngle(regions: LineRegion[]): number {
  return Math.atan2(
    sumBy(regions, (region) => getLineLength(region) ** 2 * Math.sin(getLineAngle(region))),
    sumBy(regions, (region) => getLineLength(region) ** 2 * Math.cos(getLineAngle(region))),
  );
}

/** Returns the same band read from its other end, which turns its crop by 180 degrees. */
export function reverseLine(region: LineRegion): LineRegion {
  return { ...region, centerline: region.centerline.toReversed() };
}

/** Returns the corners clockwise from the top left of the text. */
export function getCorners(region: LineRegion): Point[] {
  const [start, end] = getEndpoints(region);
  const down = rotatePoint({ x: 0, y: region.height / 2 }, getLineAngle(region));
  return [
    { x: start.x - down.x, y: start.y - down.y },
    { x: end.x - down.x, y: end.y - down.y },
    { x: end.x + down.x, y: end.y + down.y },
    { x: start.x + down.x, y: start.y + down.y },
  ];
}

/** Groups items whose lines point within 45 degrees of each other, the longest line's group first. */
export function groupByDirection<T>(items: T[], getRegion: (item: T) => LineRegion): T[][] {
  const longest = maxBy(items.map(getRegion), getLineLength);
  if (!longest) return [];
  const [parallel, others] = partition(
    items,
    (item) => Math.cos(getLineAngle(getRegion(item)) - getLineAngle(longest)) > Math.SQRT1_2,
  );
  return [parallel, ...groupByDirection(others, getRegion)];
}
