import { minBy, sumBy } from "es-toolkit";

import { convertSecondsToFrames, countFrames, type FrameRange } from "./audioFormat";
import { findSpeechRuns } from "./findUtterances";
import type { RecognizedRange } from "./transcribeUtterance";

const MAX_SNAP_FRAME_COUNT = convertSecondsToFrames(1);
// A full stop after a title or an initial does not end a sentence.
const SENTENCE_BOUNDARY_PATTERN =
  /(?<=[.?!]["']?)(?<!\b(?:Mr|Mrs|Ms|Dr|St|[A-Z])\.) (?=["']?[A-Z\d])/;

/**
 * Splits recognised text into timed sentences. The model gives no timestamps, so the characters are
 * spread evenly over the frames of speech, and each sentence moves to the end of a nearby pause.
 */
export function alignSentences(
  utterance: RecognizedRange,
  probabilities: number[],
): RecognizedRange[] {
  const detectedRuns = findSpeechRuns(probabilities, utterance);
  const runs = detectedRuns.length > 0 ? detectedRuns : [utterance];
  const framesPerCharacter = sumBy(runs, countFrames) / Math.max(utterance.text.length, 1);
  const speechEnd = runs.at(-1)?.end ?? utterance.end;
  const sentences: RecognizedRange[] = [];
  let characterOffset = 0;
  for (const text of utterance.text.split(SENTENCE_BOUNDARY_PATTERN)) {
    const start = locateSpeechOffset(runs, characterOffset * framesPerCharacter);
    const previousSentence = sentences.at(-1);
    if (previousSentence) previousSentence.end = start;
    sentences.push({ text, start, end: speechEnd });
    characterOffset += text.length + 1;
  }
  return sentences;
}

/** Returns the frame index reached after `speechOffset` frames of speech, not counting pauses. */
function locateSpeechOffset(runs: FrameRange[], speechOffset: number): number {
  const candidates = runs.map(({ start }, runIndex) => ({
    start,
    distance: speechOffset - sumBy(runs.slice(0, runIndex), countFrames),
  }));
  const nearest = minBy(candidates, ({ distance }) => Math.abs(distance));
  if (nearest && Math.abs(nearest.distance) <= MAX_SNAP_FRAME_COUNT) return nearest.start;
  const enclosing = candidates.findLast(({ distance }) => distance >= 0);
  return enclosing ? Math.round(enclosing.start + enclosing.distance) : 0;
}
