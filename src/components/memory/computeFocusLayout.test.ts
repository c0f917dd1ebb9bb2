import { expect, it } from "vitest";

import { computeFocusLayout } from "./computeFocusLayout";

const IMAGE_SIZE = { width: 1500, height: 2000 };
const FRAME_SIZE = { width: 400, height: 400 };

it("enlarges a line to nearly the frame's width and centres it", () => {
  const region = { left: 0.2, right: 0.7, top: 0.58, bottom: 0.62 };

  const { left, top, width, height } = computeFocusLayout(IMAGE_SIZE, FRAME_SIZE, region);

  expect(left + region.left * width).toBeCloseTo(16);
  expect(left + region.right * width).toBeCloseTo(384);
  expect(top + 0.6 * height).toBeCloseTo(200);
});

it("limits the zoom and stops at the image's edges for a word in a corner", () => {
  const region = { left: 0, right: 0.05, top: 0.98, bottom: 1 };

  expect(computeFocusLayout(IMAGE_SIZE, FRAME_SIZE, region)).toEqual({
    left: 0,
    top: -600,
    width: 750,
    height: 1000,
  });
});

it("fits the whole page when the region covers it", () => {
  const region = { left: 0, right: 1, top: 0, bottom: 1 };

  expect(computeFocusLayout(IMAGE_SIZE, FRAME_SIZE, region)).toEqual({
    left: 50,
    top: 0,
    width: 300,
    height: 400,
  });
});
