import { expect, it } from "vitest";

import { convertFramesToSeconds, convertSecondsToFrames } from "./audioFormat";
import { planSegments } from "./planSegments";

async function* generateFrames(durationSec: number, silentSeconds: number[] = []) {
  for (let frameIndex = 0; frameIndex < convertSecondsToFrames(durationSec); frameIndex++) {
    const isSilent = silentSeconds.includes(Math.floor(convertFramesToSeconds(frameIndex)));
    yield Int16Array.of(isSilent ? 10 : 5_000);
  }
}

it("keeps 10 minutes in one segment", async () => {
  expect(await planSegments(generateFrames(600))).toEqual([{ start: 0, end: 18_750 }]);
});

it("cuts in a pause before each 10-minute mark and leaves no gap", async () => {
  const segments = await planSegments(generateFrames(1_500, [300, 585, 1_170]));

  expect(segments.map(({ end }) => Math.floor(convertFramesToSeconds(end)))).toEqual([
    585, 1_170, 1_500,
  ]);
  expect(segments.map(({ start }) => start)).toEqual([0, segments[0].end, segments[1].end]);
});

it("accepts a meeting that ends just after the 3-hour limit", async () => {
  expect(await planSegments(generateFrames(10_805))).toHaveLength(19);
});

it("stops reading endless audio and names the limit", async () => {
  await expect(planSegments(generateFrames(Infinity))).rejects.toMatchObject({
    userMessage: expect.stringContaining("3 hours"),
  });
});
