import { clamp, groupBy, maxBy, meanBy, minBy, range, sumBy } from "es-toolkit";

import { rotatePoint, type LineRegion, type Point } from "./geometry";

type PrincipalAxis = { center: Point; angle: number; elongation: number };

/** The detector marks a shrunken core of each line; this is DBNet's factor for growing it back. */
const UNCLIP_RATIO = 2.2;
/** The core often stops short of a quote, a full stop or a currency sign. */
const END_MARGIN_RATIO = 1.4;
/** Below this ratio of length to thickness, a component's shape does not give its direction. */
const MIN_RELIABLE_ELONGATION = 4;
const MAX_PARALLEL_ANGLE = Math.PI / 12;
const SEGMENT_LENGTH_IN_THICKNESSES = 10;

/**
 * Fits a band to each component of the detector's map. Points are in image pixels, `pixelSize`
 * apart. All lines that are parallel to the page's dominant axis point the same way.
 */
export function fitLineRegions(components: Point[][], pixelSize: number): LineRegion[] {
  const axes = components.map(computePrincipalAxis);
  const pageAngle = computeDominantAngle(axes);
  return components.map((points, index) => {
    const angle = chooseAngle(axes[index]!, axes, pageAngle);
    const alignedAngle = Math.cos(angle - pageAngle) < 0 ? angle + Math.PI : angle;
    return fitLineRegion(points, alignedAngle, pixelSize);
  });
}

/** A short component takes the angle of the nearest long line that runs along the page. */
function chooseAngle(axis: PrincipalAxis, axes: PrincipalAxis[], pageAngle: number): number {
  if (axis.elongation >= MIN_RELIABLE_ELONGATION) return axis.angle;
  const reliableAxes = axes.filter(
    ({ angle, elongation }) =>
      elongation >= MIN_RELIABLE_ELONGATION &&
      Math.abs(Math.cos(angle - pageAngle)) > Math.cos(MAX_PARALLEL_ANGLE),
  );
  const { x, y } = axis.center;
  return (
    minBy(reliableAxes, ({ center }) => Math.hypot(center.x - x, center.y - y))?.angle ?? pageAngle
  );
}

function computePrincipalAxis(points: Point[]): PrincipalAxis {
  const center = computeCentroid(points);
  const varianceX = meanBy(points, ({ x }) => (x - center.x) ** 2);
  const varianceY = meanBy(points, ({ y }) => (y - center.y) ** 2);
  const covariance = meanBy(points, ({ x, y }) => (x - center.x) * (y - center.y));
  const total = varianceX + varianceY;
  const difference = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    center,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((total + difference) / Math.max(total - difference, 1)),
  };
}

/** An axis repeats every 180 degrees, so the circular mean is taken over doubled angles. */
function computeDominantAngle(axes: PrincipalAxis[]): number {
  const elongatedAxes = axes.filter(({ elongation }) => elongation >= MIN_RELIABLE_ELONGATION / 2);
  const sine = sumBy(elongatedAxes, ({ angle, elongation }) => elongation * Math.sin(2 * angle));
  const cosine = sumBy(elongatedAxes, ({ angle, elongation }) => elongation * Math.cos(2 * angle));
  return Math.atan2(sine, cosine) / 2;
}

function fitLineRegion(points: Point[], angle: number, pixelSize: number): LineRegion {
  const levelPoints = points.map((point) => rotatePoint(point, -angle));
  const left = minBy(levelPoints, ({ x }) => x)!.x - pixelSize / 2;
  const length = maxBy(levelPoints, ({ x }) => x)!.x + pixelSize / 2 - left;
  const area = points.length * pixelSize ** 2;
  const thickness = area / length;
  const margin = (UNCLIP_RATIO * area) / (2 * (length + thickness));
  const endMargin = END_MARGIN_RATIO * margin;

  // The centerline passes through the centroid of each segment, so it follows a curled page.
  const segmentCount = Math.ceil(length / (thickness * SEGMENT_LENGTH_IN_THICKNESSES));
  const segments = groupBy(levelPoints, ({ x }) =>
    Math.floor(((x - left) / length) * segmentCount),
  );
  const knots = Object.values(segments).map(computeCentroid);
  const centerline = range(2 * segmentCount + 1).map((index) => {
    const x = left - endMargin + ((length + 2 * endMargin) * index) / (2 * segmentCount);
    return rotatePoint({ x, y: interpolateY(knots, x) }, angle);
  });
  return { centerline, height: thickness + 2 * margin };
}

/** Interpolates linearly between `knots`, and extrapolates past the first and the last. */
function interpolateY(knots: Point[], x: number): number {
  if (knots.length === 1) return knots[0]!.y;
  const precedingIndex = knots.findLastIndex((knot) => knot.x <= x);
  const index = clamp(precedingIndex, 0, knots.length - 2);
  const [start, end] = [knots[index]!, knots[index + 1]!];
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

function computeCentroid(points: Point[]): Point {
  return { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
}
