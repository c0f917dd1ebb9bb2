import { meanBy, minBy, sortBy, sumBy } from "es-toolkit";

import { getCenterX, getWidth, type LineBox } from "./lineBox";

/** In line heights. */
const MAX_ROW_OFFSET = 0.5;
const SLOPE_NEIGHBORHOOD = 2;

/** Returns the rows of a block from top to bottom, each from left to right. */
export function groupIntoRows(boxes: LineBox[]): LineBox[][] {
  const smoothedBoxes = boxes.map((box) => ({ ...box, slope: estimateLocalSlope(box, boxes) }));
  const rows: LineBox[][] = [];
  for (const box of sortBy(smoothedBoxes, ["left"])) {
    const openRows = rows.filter((row) => canFollow(row.at(-1)!, box));
    const row = minBy(openRows, (candidate) => computeRowOffset(candidate.at(-1)!, box));
    if (row) row.push(box);
    else rows.push([box]);
  }
  const centerX = meanBy(boxes, getCenterX);
  return sortBy(rows, [(row) => meanBy(row, (box) => extrapolateY(box, centerX))]);
}

/** A short line's own slope is unreliable, so it takes that of the long lines near it. */
function estimateLocalSlope(box: LineBox, boxes: LineBox[]): number {
  function computeWeight(other: LineBox): number {
    const distance = (other.y - box.y) / (SLOPE_NEIGHBORHOOD * box.height);
    return getWidth(other) ** 2 / (1 + distance ** 4);
  }
  return sumBy(boxes, (other) => other.slope * computeWeight(other)) / sumBy(boxes, computeWeight);
}

function canFollow(previous: LineBox, box: LineBox): boolean {
  const isBeside = getCenterX(box) > previous.right && getCenterX(previous) < box.left;
  return isBeside && computeRowOffset(previous, box) < MAX_ROW_OFFSET;
}

/** The vertical distance, in line heights, between two lines when both are extended to meet. */
function computeRowOffset(previous: LineBox, box: LineBox): number {
  const x = (previous.right + box.left) / 2;
  const distance = Math.abs(extrapolateY(previous, x) - extrapolateY(box, x));
  return distance / Math.max(previous.height, box.height);
}

function extrapolateY(box: LineBox, x: number): number {
  return box.y + box.slope * (x - getCenterX(box));
}
