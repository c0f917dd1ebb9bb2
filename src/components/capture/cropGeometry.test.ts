import { describe, expect, it } from "vitest";

import { NO_CROP } from "../../types/captureDraft";
import { dragEdges, MIN_CROP_FRACTION, rotateCrop, translateCrop } from "./cropGeometry";

const CROP = { top: 0.125, right: 0.25, bottom: 0.375, left: 0.5 };

describe("dragEdges", () => {
  it("moves both edges of a corner", () => {
    const crop = dragEdges(NO_CROP, ["bottom", "right"], { x: -0.25, y: -0.5 });

    expect(crop).toEqual({ top: 0, right: 0.25, bottom: 0.5, left: 0 });
  });

  it("ignores movement along an edge", () => {
    expect(dragEdges(NO_CROP, ["top"], { x: 0.5, y: 0.25 })).toEqual({ ...NO_CROP, top: 0.25 });
  });

  it("stops at the image's boundary", () => {
    expect(dragEdges(CROP, ["left"], { x: -2, y: 0 }).left).toBe(0);
  });

  it("stops MIN_CROP_FRACTION before the opposite edge", () => {
    const { left, right } = dragEdges(CROP, ["left"], { x: 2, y: 0 });

    expect(1 - left - right).toBeCloseTo(MIN_CROP_FRACTION);
  });
});

describe("translateCrop", () => {
  it("keeps the rectangle's size at the image's boundary", () => {
    expect(translateCrop(CROP, { x: 2, y: -2 })).toEqual({
      top: 0,
      right: 0,
      bottom: 0.5,
      left: 0.75,
    });
  });
});

describe("rotateCrop", () => {
  it("maps the left inset to the top for 90 degrees", () => {
    expect(rotateCrop({ ...NO_CROP, left: 0.5 }, 90)).toEqual({ ...NO_CROP, top: 0.5 });
  });

  it.each([0, 90, 180, 270])("is inverted by the complement of %i degrees", (degrees) => {
    expect(rotateCrop(rotateCrop(CROP, degrees), 360 - degrees)).toEqual(CROP);
  });
});
