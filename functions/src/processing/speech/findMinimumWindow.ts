import { sum } from "es-toolkit";

import type { FrameRange } from "./audioFormat";

/** Returns the range of the `windowLength` consecutive values in `range` with the least sum. */
export function findMinimumWindow(
  values: number[],
  range: FrameRange,
  windowLength: number,
): FrameRange {
  let minimumSum = Infinity;
  let minimumStart = range.start;
  for (let start = range.start; start + windowLength <= range.end; start++) {
    const windowSum = sum(values.slice(start, start + windowLength));
    if (windowSum <= minimumSum) {
      minimumSum = windowSum;
      minimumStart = start;
    }
  }
  return { start: minimumStart, end: minimumStart + windowLength };
}
