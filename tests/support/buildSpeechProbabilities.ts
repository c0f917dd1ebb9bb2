import { convertSecondsToFrames } from "../../functions/src/processing/speech/audioFormat";

/** Returns one probability a frame for durations that alternate between pause and speech. */
export function buildSpeechProbabilities(...durationsSec: number[]): number[] {
  return durationsSec.flatMap((durationSec, index) =>
    Array(convertSecondsToFrames(durationSec)).fill(index % 2),
  );
}
