import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { computeCropRect, computePageSize } from "./imageSizes";

describe("computePageSize", () => {
  it.each([
    ["a portrait photo", [3024, 4032], [1800, 2400]],
    ["a landscape photo", [8000, 6000], [2400, 1800]],
    ["a small image", [600, 800], [600, 800]],
    ["a scrolling screenshot", [1080, 9000], [1080, 9000]],
    ["a long receipt", [2400, 12_000], [1200, 6000]],
    ["an extremely long image", [1000, 48_000], [250, 12_000]],
  ])("sizes %s", (_, [width, height], [expectedWidth, expectedHeight]) => {
    expect(computePageSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe("computeCropRect", () => {
  it("returns a non-empty rectangle of whole pixels inside the image", () => {
    const side = fc.integer({ min: 1, max: 12_000 });
    const inset = fc.double({ min: 0, max: 0.45, noNaN: true });
    const property = fc.property(
      fc.record({ width: side, height: side }),
      fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
      (size, crop) => {
        const rect = computeCropRect(size, crop);

        expect(Object.values(rect).every(Number.isInteger)).toBe(true);
        expect(Math.min(rect.width, rect.height)).toBeGreaterThan(0);
        expect(rect.originX + rect.width).toBeLessThanOrEqual(size.width);
        expect(rect.originY + rect.height).toBeLessThanOrEqual(size.height);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
