import { minBy, sumBy } from "es-toolkit";

import { convertSecondsToFrames, countFrames, type FrameRange } from "./audioFormat";
import { findSpeechRuns } from "./findUtterances";
import type { RecognizedRange } from "./transcribeUtterance";

const MAX_SNAP_FRAME_COUNT = convertSecondsToFrames(1);
const SENTENCE_PAUSE_FRAME_COUNT = convertSecondsToFrames(0.6);
// A full stop after a title or an initial does not end a sentence.
const SENTENCE_END_PATTERN = /^(?!(?:Mr|Mrs|Ms|Dr|St|[A-Z])\.$).*[.?!]["']?$/;

/** `speechOffset` counts the frames of speech, without pauses, that precede a word or run. */
type Word = { text: string; speechOffset: number };
type SpeechRun = FrameRange & { speechOffset: number; pauseFrameCount: number };

/**
 * Splits recognised text into timed sentences. The model gives no timestamps, so the characters are
 * spread evenly over the frames of speech, and each sentence moves to the end of a nearby pause.
 */
export function alignSentences(
  utterance: RecognizedRange,
  probabilities: number[],
): RecognizedRange[] {
  const runs = measureRuns(findSpeechRuns(probabilities, utterance));
  const framesPerCharacter = sumBy(runs, countFrames) / utterance.text.length;
  const words = [...utterance.text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    speechOffset: match.index * framesPerCharacter,
  }));
  const startIndexes = findSentenceStartIndexes(words, runs);
  const startFrames = startIndexes.map((index) =>
    locateSpeechOffset(runs, words[index]?.speechOffset ?? 0),
  );
  return startFrames.map((start, index) => ({
    text: words
      .slice(startIndexes[index], startIndexes[index + 1])
      .map(({ text }) => text)
      .join(" "),
    start,
    end: findSpeechEnd(runs, startFrames[index + 1] ?? utterance.end),
  }));
}

function measureRuns(runs: FrameRange[]): SpeechRun[] {
  return runs.map((run, index) => ({
    ...run,
    speechOffset: sumBy(runs.slice(0, index), countFrames),
    pauseFrameCount: run.start - (runs[index - 1]?.end ?? run.start),
  }));
}

/** The model sometimes omits a full stop, so a long pause with none nearby also starts a sentence. */
function findSentenceStartIndexes(words: Word[], runs: SpeechRun[]): number[] {
  const punctuatedStarts = words.filter((_, index) =>
    SENTENCE_END_PATTERN.test(words[index - 1]?.text ?? ""),
  );
  const pauseStarts = runs
    .filter((run) => run.pauseFrameCount >= SENTENCE_PAUSE_FRAME_COUNT)
    .map(
      ({ speechOffset }) =>
        findNearby(punctuatedStarts, speechOffset) ?? findNearby(words, speechOffset),
    );
  const startWords = new Set([...punctuatedStarts, ...pauseStarts]);
  return [0, ...words.flatMap((word, index) => (index > 0 && startWords.has(word) ? index : []))];
}

/** Returns the frame index at `speechOffset`, or the start of a run that is close to it. */
function locateSpeechOffset(runs: SpeechRun[], speechOffset: number): number {
  const nearbyRun = findNearby(runs, speechOffset);
  if (nearbyRun) return nearbyRun.start;
  const run = runs.findLast((candidate) => candidate.speechOffset <= speechOffset);
  return run ? Math.round(run.start + speechOffset - run.speechOffset) : 0;
}

/** Returns `frameIndex`, or the start of the pause that precedes it. */
function findSpeechEnd(runs: SpeechRun[], frameIndex: number): number {
  return Math.min(frameIndex, runs.findLast(({ start }) => start < frameIndex)?.end ?? frameIndex);
}

/** Returns the nearest item within MAX_SNAP_FRAME_COUNT of `speechOffset`, if there is one. */
function findNearby<Item extends Word | SpeechRun>(
  items: Item[],
  speechOffset: number,
): Item | undefined {
  const getDistance = (item: Item): number => Math.abs(item.speechOffset - speechOffset);
  return minBy(
    items.filter((item) => getDistance(item) <= MAX_SNAP_FRAME_COUNT),
    getDistance,
  );
}
