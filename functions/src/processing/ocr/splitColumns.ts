import { groupBy, maxBy, median, medianBy, partition } from "es-toolkit";

import { getCenterX, getWidth, type LineBox } from "./lineBox";

/** Returns the x of the gutter at `y`. Perspective makes a gutter lean. */
type Gutter = (y: number) => number;

const MIN_COLUMN_LINE_COUNT = 3;
const MIN_PROSE_WORD_COUNT = 3;
const MIN_PROSE_SHARE = 0.6;
const MAX_GUTTER_LEAN = 0.1;

/**
 * Splits a page into blocks in reading order. Only columns of prose are separated: a table or a
 * receipt stays one block, so that its rows are read across.
 */
export function splitColumns(boxes: LineBox[]): LineBox[][] {
  const columnLines = findAlignedLines(boxes.filter((box) => followsGutter(box, boxes)));
  if (columnLines.length < MIN_COLUMN_LINE_COUNT) return [boxes];
  const gutter = fitGutter(columnLines);
  const { top, bottom } = findGutterExtent(gutter, columnLines, boxes);
  const [left, right] = partition(
    boxes.filter(({ y }) => y > top && y < bottom),
    (box) => getCenterX(box) < gutter(box.y),
  );
  if (!isProseColumn(left) || !isProseColumn(right)) return [boxes];
  const above = boxes.filter(({ y }) => y <= top);
  const below = boxes.filter(({ y }) => y >= bottom);
  return [above, left, right, below].filter((block) => block.length > 0).flatMap(splitColumns);
}

/** A line that ends in a colon is a form's label. */
function isProse({ line: { text } }: LineBox): boolean {
  return (text.match(/\p{L}{2,}/gu) ?? []).length >= MIN_PROSE_WORD_COUNT && !text.endsWith(":");
}

function isProseColumn(boxes: LineBox[]): boolean {
  const proseCount = boxes.filter(isProse).length;
  return proseCount >= Math.max(MIN_COLUMN_LINE_COUNT, MIN_PROSE_SHARE * boxes.length);
}

/** True for a line of prose that has another to its left, less than half a line's width away. */
function followsGutter(box: LineBox, boxes: LineBox[]): boolean {
  return (
    isProse(box) &&
    boxes.some(
      (other) =>
        Math.abs(other.y - box.y) < box.height &&
        other.right < box.left + box.height &&
        box.left - other.right < Math.min(getWidth(box), getWidth(other)) / 2 &&
        isProse(other),
    )
  );
}

/** Returns the largest subset whose left edges line up. */
function findAlignedLines(boxes: LineBox[]): LineBox[] {
  const groups = boxes.map((anchor) =>
    boxes.filter(
      ({ left, y }) =>
        Math.abs(left - anchor.left) < anchor.height + MAX_GUTTER_LEAN * Math.abs(y - anchor.y),
    ),
  );
  return maxBy(groups, (group) => group.length) ?? [];
}

/** Fits the lines' left edges by medians (Theil-Sen), which indented lines do not disturb. */
function fitGutter(columnLines: LineBox[]): Gutter {
  const leans = columnLines.flatMap((upper) =>
    columnLines
      .filter((lower) => lower.y > upper.y)
      .map((lower) => (lower.left - upper.left) / (lower.y - upper.y)),
  );
  const lean = median(leans);
  const offset = medianBy(columnLines, ({ left, y }) => left - lean * y);
  return (y) => offset + lean * y;
}

/** Lines that cross the gutter, such as headings, end it. Returns its longest stretch. */
function findGutterExtent(
  gutter: Gutter,
  columnLines: LineBox[],
  boxes: LineBox[],
): { top: number; bottom: number } {
  const crossingYs = boxes
    .filter(
      ({ left, right, y, height }) => left < gutter(y) - 2 * height && right > gutter(y) + height,
    )
    .map(({ y }) => y);
  const stretches = groupBy(columnLines, (box) => crossingYs.filter((y) => y < box.y).length);
  const innerY = maxBy(Object.values(stretches), (stretch) => stretch.length)![0]!.y;
  return {
    top: Math.max(...crossingYs.filter((y) => y < innerY)),
    bottom: Math.min(...crossingYs.filter((y) => y >= innerY)),
  };
}
