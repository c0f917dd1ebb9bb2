import { Tensor } from "onnxruntime-node";

import { computeEnergy, SAMPLE_RATE } from "../audioFormat";
import { getOutput, openModelSession, readModelFile } from "../openModelSession";
import { generateTokenIds } from "./generateTokenIds";
import { ENCODER_PATH, MAX_TOKEN_COUNT } from "./modelProperties";
import { openTokenDecoder } from "./tokenDecoder";

const THREAD_COUNT = 2;
// Fast speech is about 6 tokens a second; output past this limit is the model repeating itself.
const MAX_TOKENS_PER_SECOND = 9;
// -30 dB. The model reads raw samples, so its result depends on how loud the speaker was.
const INPUT_RMS_LEVEL = 0.03;

export type SpeechRecognizer = {
  /** Returns the text of up to about 20 s of audio, or "" if the model finds none or loops. */
  recognizeSpeech(samples: Float32Array): Promise<string>;
  close(): Promise<void>;
};

export async function openSpeechRecognizer(): Promise<SpeechRecognizer> {
  const { default: tokenizer } = await import("llama-tokenizer-js");
  const encoder = await openModelSession(await readModelFile(ENCODER_PATH), THREAD_COUNT);
  const decoder = await openTokenDecoder(THREAD_COUNT);
  return {
    async recognizeSpeech(samples) {
      const input = new Tensor(normalizeLevel(samples), [1, samples.length]);
      const outputs = await encoder.run({ input_values: input });
      const decodeStep = await decoder.startDecoding(getOutput(outputs, "last_hidden_state"));
      const maxTokenCount = (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND;
      const tokenIds = await generateTokenIds(decodeStep, Math.min(maxTokenCount, MAX_TOKEN_COUNT));
      return tokenizer.decode(tokenIds).replace(/\s+/g, " ").trim();
    },
    async close() {
      await Promise.all([encoder.release(), decoder.close()]);
    },
  };
}

function normalizeLevel(samples: Float32Array): Float32Array {
  const rmsLevel = Math.sqrt(computeEnergy(samples) / samples.length);
  return rmsLevel === 0 ? samples : samples.map((sample) => (sample * INPUT_RMS_LEVEL) / rmsLevel);
}
