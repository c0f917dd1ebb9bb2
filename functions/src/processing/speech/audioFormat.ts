/** Both models take mono audio at this rate. */
export const SAMPLE_RATE = 16_000;

/** The voice activity model's input size, 32 ms. Recordings are cut only at multiples of it. */
export const FRAME_SAMPLE_COUNT = 512;

/** Half-open range of frame indexes. */
export type FrameRange = { start: number; end: number };

export function convertSecondsToFrames(durationSec: number): number {
  return Math.round((durationSec * SAMPLE_RATE) / FRAME_SAMPLE_COUNT);
}

export function convertFramesToSeconds(frameCount: number): number {
  return (frameCount * FRAME_SAMPLE_COUNT) / SAMPLE_RATE;
}

export function countFrames({ start, end }: FrameRange): number {
  return end - start;
}

export function getMidpoint({ start, end }: FrameRange): number {
  return Math.floor((start + end) / 2);
}

/** Returns the 16-bit samples of `range` scaled to the interval [-1, 1]. */
export function readFrames(samples: Int16Array, { start, end }: FrameRange): Float32Array {
  const rangeSamples = samples.subarray(start * FRAME_SAMPLE_COUNT, end * FRAME_SAMPLE_COUNT);
  return new Float32Array(rangeSamples).map((sample) => sample / 32_768);
}

export function computeEnergy(samples: Int16Array | Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += (samples[index] ?? 0) ** 2;
  return energy;
}
