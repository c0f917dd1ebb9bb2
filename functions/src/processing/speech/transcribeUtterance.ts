import { convertSecondsToFrames, countFrames, readFrames, type FrameRange } from "./audioFormat";
import { splitAtPause } from "./findUtterances";
import type { SpeechRecognizer } from "./speechRecognizer";

const MIN_SPLIT_FRAME_COUNT = convertSecondsToFrames(4);
const RETRY_PADDING_SAMPLE_COUNT = 4_000;

/** A segment's samples and the probability of speech in each of its frames. */
export type SegmentAudio = { samples: Int16Array; probabilities: number[] };

/** `text` is empty where the speech could not be recognised. */
export type RecognizedRange = FrameRange & { text: string };

/** Recognises `range`. An empty result is retried in two halves, or with padding if it is short. */
export async function transcribeUtterance(
  recognizer: Pick<SpeechRecognizer, "recognizeSpeech">,
  audio: SegmentAudio,
  range: FrameRange,
): Promise<RecognizedRange[]> {
  const samples = normalizeLevel(readFrames(audio.samples, range));
  const text = await recognizer.recognizeSpeech(padWithSilence(samples, 0, 0));
  if (text !== "") return [{ ...range, text }];
  if (countFrames(range) < MIN_SPLIT_FRAME_COUNT) {
    return [
      {
        ...range,
        text: await recognizer.recognizeSpeech(
          padWithSilence(samples, 0, RETRY_PADDING_SAMPLE_COUNT),
        ),
      },
    ];
  }
  const results: RecognizedRange[] = [];
  for (const part of splitAtPause(audio.probabilities, range)) {
    results.push(...(await transcribeUtterance(recognizer, audio, part)));
  }
  return results;
}

function normalizeLevel(samples: Float32Array): Float32Array {
  const target = 0;
  if (!target) return samples;
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
  return samples.map((sample) => (sample * target) / rms);
}

function padWithSilence(
  samples: Float32Array,
  leadingCount: number,
  trailingCount: number,
): Float32Array {
  const paddedSamples = new Float32Array(leadingCount + samples.length + trailingCount);
  paddedSamples.set(samples, leadingCount);
  return paddedSamples;
}
