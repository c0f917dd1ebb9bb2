import type { Extractor } from "../extractor";
import { alignSentences } from "./alignSentences";
import { countFrames, FRAME_SAMPLE_COUNT } from "./audioFormat";
import { buildParagraphs } from "./buildParagraphs";
import { decodeFrames, decodeRange } from "./decodeAudio";
import { findUtterances } from "./findUtterances";
import { planSegments } from "./planSegments";
import { openSpeechRecognizer } from "./moonshine/speechRecognizer";
import { transcribeUtterance, type RecognizedRange } from "./transcribeUtterance";
import { openVoiceActivityDetector } from "./voiceActivityDetector";

/** Transcribes English speech. Segments share one sample buffer, so extract one at a time. */
export async function openRecordingExtractor(audioPath: string): Promise<Extractor> {
  const segments = await planSegments(decodeFrames(audioPath));
  const maxFrameCount = Math.max(...segments.map(countFrames));
  const sampleBuffer = new Int16Array(maxFrameCount * FRAME_SAMPLE_COUNT);
  const detector = await openVoiceActivityDetector();
  const recognizer = await openSpeechRecognizer();
  return {
    unit: "segment",
    unitCount: segments.length,
    async extractUnit(unitIndex) {
      const segment = segments[unitIndex];
      if (!segment) {
        throw new RangeError(`unitIndex=${unitIndex} is outside unitCount=${segments.length}`);
      }
      const samples = await decodeRange(audioPath, segment, sampleBuffer);
      const probabilities = await detector.computeSpeechProbabilities(samples);
      const utterances: RecognizedRange[] = [];
      for (const range of findUtterances(probabilities)) {
        utterances.push(
          ...(await transcribeUtterance(recognizer, { samples, probabilities }, range)),
        );
      }
      const sentences = utterances.flatMap((utterance) => alignSentences(utterance, probabilities));
      return { sections: buildParagraphs(sentences, segment.start) };
    },
    async close() {
      await Promise.all([detector.close(), recognizer.close()]);
    },
  };
}
