import { sumBy } from "es-toolkit";

import {
  convertFramesToSeconds,
  convertSecondsToFrames,
  countFrames,
  readFrames,
  SAMPLE_RATE,
  type FrameRange,
} from "./audioFormat";
import { findSpeechRuns, splitAtPause } from "./findUtterances";
import type { SpeechRecognizer } from "./moonshine/speechRecognizer";

// Speech has about 15 characters a second. Half of that means that the model skipped a part.
const MIN_CHARACTERS_PER_SECOND = 7;
const MIN_SPLIT_FRAME_COUNT = convertSecondsToFrames(4);
const RETRY_LEAD_FRAME_COUNT = convertSecondsToFrames(0.1);
const RETRY_PADDING_SAMPLE_COUNT = SAMPLE_RATE / 2;

/** A segment's samples and the probability of speech in each of its frames. */
type SegmentAudio = { samples: Int16Array; probabilities: number[] };

/** `text` is empty where the speech could not be recognised. */
export type RecognizedRange = FrameRange & { text: string };

/** Recognises `range`. A missing result is retried in two parts, or realigned if it is short. */
export async function transcribeUtterance(
  recognizer: Pick<SpeechRecognizer, "recognizeSpeech">,
  audio: SegmentAudio,
  range: FrameRange,
): Promise<RecognizedRange[]> {
  const runs = findSpeechRuns(audio.probabilities, range);
  const [firstRun] = runs;
  if (!firstRun) return [];
  const text = await recognizer.recognizeSpeech(readFrames(audio.samples, range));

  if (countFrames(range) < MIN_SPLIT_FRAME_COUNT) {
    if (text !== "") return [{ ...range, text }];
    // The model tends to return nothing for input that is very short or that starts with silence.
    const start = Math.max(range.start, firstRun.start - RETRY_LEAD_FRAME_COUNT);
    const samples = appendSilence(readFrames(audio.samples, { ...range, start }));
    return [{ ...range, text: await recognizer.recognizeSpeech(samples) }];
  }

  const speechSec = convertFramesToSeconds(sumBy(runs, countFrames));
  if (text.length >= speechSec * MIN_CHARACTERS_PER_SECOND) return [{ ...range, text }];
  const parts: RecognizedRange[] = [];
  for (const partRange of splitAtPause(audio.probabilities, range)) {
    parts.push(...(await transcribeUtterance(recognizer, audio, partRange)));
  }
  return sumBy(parts, (part) => part.text.length) > text.length ? parts : [{ ...range, text }];
}

function appendSilence(samples: Float32Array): Float32Array {
  const paddedSamples = new Float32Array(samples.length + RETRY_PADDING_SAMPLE_COUNT);
  paddedSamples.set(samples);
  return paddedSamples;
}
