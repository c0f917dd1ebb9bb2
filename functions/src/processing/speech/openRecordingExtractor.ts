import type { Extractor } from "../extractor";
import { alignSentences } from "./alignSentences";
import { buildParagraphs } from "./buildParagraphs";
import { decodeFrames, decodeRange } from "./decodeAudio";
import { findUtterances } from "./findUtterances";
import { planSegments } from "./planSegments";
import { openSpeechRecognizer } from "./moonshine/speechRecognizer";
import { transcribeUtterance, type RecognizedRange } from "./transcribeUtterance";
import { openVoiceActivityDetector } from "./voiceActivityDetector";

/** Transcribes English speech. Only one segment's samples are in memory at a time. */
export async function openRecordingExtractor(audioPath: string): Promise<Extractor> {
  const segments = await planSegments(decodeFrames(audioPath));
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
      const samples = await decodeRange(audioPath, segment);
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
