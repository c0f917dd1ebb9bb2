import { convertSecondsToFrames, countFrames, type FrameRange } from "./audioFormat";
import { findMinimumWindow } from "./findMinimumWindow";

const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_END_PROBABILITY = 0.3;
const MIN_SPEECH_FRAME_COUNT = convertSecondsToFrames(0.2);
// The recogniser tends to stop at a long pause and to repeat itself on long input.
const MAX_PAUSE_FRAME_COUNT = convertSecondsToFrames(1);
const MAX_UTTERANCE_FRAME_COUNT = convertSecondsToFrames(20);
const PADDING_FRAME_COUNT = convertSecondsToFrames(0.4);
const SPLIT_PAUSE_FRAME_COUNT = convertSecondsToFrames(0.8);

/** Returns the runs of speech in `range`. Two thresholds keep a brief dip from ending a run. */
export function findSpeechRuns(probabilities: number[], range: FrameRange): FrameRange[] {
  const runs: FrameRange[] = [];
  for (const [offset, probability] of probabilities.slice(range.start, range.end).entries()) {
    const frameIndex = range.start + offset;
    const lastRun = runs.at(-1);
    if (lastRun?.end === frameIndex && probability >= SPEECH_END_PROBABILITY) {
      lastRun.end++;
    } else if (probability >= SPEECH_START_PROBABILITY) {
      runs.push({ start: frameIndex, end: frameIndex + 1 });
    }
  }
  return runs;
}

/** Returns disjoint ranges that cover all speech, each short enough to recognise in one pass. */
export function findUtterances(probabilities: number[]): FrameRange[] {
  const runs = findSpeechRuns(probabilities, { start: 0, end: probabilities.length });
  const ranges = mergeAcrossShortPauses(runs).filter(
    (range) => countFrames(range) >= MIN_SPEECH_FRAME_COUNT,
  );
  return ranges
    .map(({ start, end }, index) => ({
      start: Math.max(
        start - PADDING_FRAME_COUNT,
        0,
        Math.floor(((ranges[index - 1]?.end ?? -1e9) + start) / 2),
      ),
      end: Math.min(
        end + PADDING_FRAME_COUNT,
        probabilities.length,
        Math.floor(((ranges[index + 1]?.start ?? 1e9) + end) / 2),
      ),
    }))
    .flatMap((range) => splitToMaxLength(probabilities, range));
}

/** Splits `range` at the clearest pause that leaves at least a fifth of it on each side. */
export function splitAtPause(probabilities: number[], range: FrameRange): FrameRange[] {
  const margin = Math.floor(countFrames(range) / 5);
  const searchRange = { start: range.start + margin, end: range.end - margin };
  const cut = findMinimumWindow(probabilities, searchRange, SPLIT_PAUSE_FRAME_COUNT);
  const half = SPLIT_PAUSE_FRAME_COUNT >> 1;
  const fine = findMinimumWindow(probabilities, { start: cut - half, end: cut + half }, 5);
  return [
    { start: range.start, end: fine },
    { start: fine, end: range.end },
  ];
}

function mergeAcrossShortPauses(runs: FrameRange[]): FrameRange[] {
  const ranges: FrameRange[] = [];
  for (const run of runs) {
    const lastRange = ranges.at(-1);
    if (lastRange && run.start - lastRange.end <= MAX_PAUSE_FRAME_COUNT) lastRange.end = run.end;
    else ranges.push({ ...run });
  }
  return ranges;
}

function splitToMaxLength(probabilities: number[], range: FrameRange): FrameRange[] {
  if (countFrames(range) <= MAX_UTTERANCE_FRAME_COUNT) return [range];
  return splitAtPause(probabilities, range).flatMap((part) =>
    splitToMaxLength(probabilities, part),
  );
}
