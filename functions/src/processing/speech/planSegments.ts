import { MAX_RECORDING_DURATION_SEC } from "../../../../domain/limits";
import { UnreadableFileError } from "../mediaErrors";
import { computeEnergy, convertSecondsToFrames, getMidpoint, type FrameRange } from "./audioFormat";
import { findMinimumWindow } from "./findMinimumWindow";

const MAX_SEGMENT_FRAME_COUNT = convertSecondsToFrames(10 * 60);
const CUT_SEARCH_FRAME_COUNT = convertSecondsToFrames(30);
const CUT_PAUSE_FRAME_COUNT = convertSecondsToFrames(0.5);
// A recorder stops slightly after its limit.
const MAX_DURATION_SEC = MAX_RECORDING_DURATION_SEC.meeting + 60;

/** Divides a recording into contiguous segments of at most 10 minutes, each cut in a pause. */
export async function planSegments(frames: AsyncIterable<Int16Array>): Promise<FrameRange[]> {
  const energies = await measureFrameEnergies(frames);
  const segments: FrameRange[] = [];
  let start = 0;
  while (energies.length - start > MAX_SEGMENT_FRAME_COUNT) {
    const maxEnd = start + MAX_SEGMENT_FRAME_COUNT;
    const searchRange = { start: maxEnd - CUT_SEARCH_FRAME_COUNT, end: maxEnd };
    const end = getMidpoint(findMinimumWindow(energies, searchRange, CUT_PAUSE_FRAME_COUNT));
    segments.push({ start, end });
    start = end;
  }
  return [...segments, { start, end: energies.length }];
}

async function measureFrameEnergies(frames: AsyncIterable<Int16Array>): Promise<number[]> {
  const energies: number[] = [];
  for await (const frame of frames) {
    energies.push(computeEnergy(frame));
    if (energies.length > convertSecondsToFrames(MAX_DURATION_SEC)) {
      throw new UnreadableFileError(
        "over-limit",
        `decoded audio exceeds MAX_DURATION_SEC=${MAX_DURATION_SEC}`,
        "Recordings of up to 3 hours can be transcribed, and this one is longer. The audio is still saved.",
      );
    }
  }
  return energies;
}
