import { convertSecondsToFrames, countFrames, getMidpoint, type FrameRange } from "./audioFormat";
import { findMinimumWindow } from "./findMinimumWindow";

const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_END_PROBABILITY = 0.3;
const MIN_SPEECH_FRAME_COUNT = convertSecondsToFrames(0.2);
// The recogniser tends to stop at a long pause and to repeat itself on long input.
const MAX_PAUSE_FRAME_COUNT = convertSecondsToFrames(2);
const MAX_UTTERANCE_FRAME_COUNT = convertSecondsToFrames(20);
// At most half of MAX_PAUSE_FRAME_COUNT, so that padded utterances never overlap.
const PADDING_FRAME_COUNT = convertSecondsToFrames(0.4);
const LONG_PAUSE_FRAME_COUNT = convertSecondsToFrames(0.8);
const SHORT_PAUSE_FRAME_COUNT = convertSecondsToFrames(0.15);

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
  return mergeAcrossShortPauses(runs)
    .filter((range) => countFrames(range) >= MIN_SPEECH_FRAME_COUNT)
    .map(({ start, end }) => ({
      start: Math.max(start - PADDING_FRAME_COUNT, 0),
      end: Math.min(end + PADDING_FRAME_COUNT, probabilities.length),
    }))
    .flatMap((range) => splitToMaxLength(probabilities, range));
}

/** Splits `range` at the clearest pause that leaves at least a fifth of it on each side. */
export function splitAtPause(probabilities: number[], range: FrameRange): FrameRange[] {
  const margin = Math.floor(countFrames(range) / 5);
  const searchRange = { start: range.start + margin, end: range.end - margin };
  // The long window prefers the end of a sentence; the short one finds the gap within it.
  const pause = findMinimumWindow(probabilities, searchRange, LONG_PAUSE_FRAME_COUNT);
  const cut = getMidpoint(findMinimumWindow(probabilities, pause, SHORT_PAUSE_FRAME_COUNT));
  return [
    { start: range.start, end: cut },
    { start: cut, end: range.end },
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
