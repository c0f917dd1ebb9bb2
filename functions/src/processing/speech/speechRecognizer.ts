import { Tensor, type InferenceSession } from "onnxruntime-node";

import { SAMPLE_RATE } from "./audioFormat";
import { getOutput, openModelSession } from "./openModelSession";

const MODEL_DIRECTORY = "@moonshine-ai/moonshine-js/dist/model/tiny/quantized";
const THREAD_COUNT = 2;

// Properties of Moonshine tiny.
const START_TOKEN_ID = 1;
const END_TOKEN_ID = 2;
const VOCABULARY_SIZE = 32_000;
const EMPTY_CACHE_DIMENSIONS = [1, 8, 0, 36];

// Fast speech is about 6 tokens a second; output past this limit is the model repeating itself.
const MAX_TOKENS_PER_SECOND = 9;

export type SpeechRecognizer = {
  /** Returns the text of up to about 20 s of audio, or "" if the model finds none or loops. */
  recognizeSpeech(samples: Float32Array): Promise<string>;
  close(): Promise<void>;
};

export async function openSpeechRecognizer(): Promise<SpeechRecognizer> {
  const { default: tokenizer } = await import("llama-tokenizer-js");
  const encoder = await openModelSession(`${MODEL_DIRECTORY}/encoder_model.onnx`, THREAD_COUNT);
  const decoder = await openModelSession(
    `${MODEL_DIRECTORY}/decoder_model_merged.onnx`,
    THREAD_COUNT,
  );
  return {
    async recognizeSpeech(samples) {
      const outputs = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
      const maxTokenCount = (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND;
      const encodedAudio = getOutput(outputs, "last_hidden_state");
      const tokenIds = await generateTokenIds(decoder, encodedAudio, maxTokenCount);
      return tokenizer.decode(tokenIds).replace(/\s+/g, " ").trim();
    },
    async close() {
      await Promise.all([encoder.release(), decoder.release()]);
    },
  };
}

/** Greedy decoding. Returns no tokens if the end token is not reached within `maxTokenCount`. */
async function generateTokenIds(
  decoder: InferenceSession,
  encodedAudio: Tensor,
  maxTokenCount: number,
): Promise<number[]> {
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith("past_key_values."));
  const emptyCache = new Tensor(new Float32Array(0), EMPTY_CACHE_DIMENSIONS);
  const cache = Object.fromEntries<Tensor>(cacheNames.map((name) => [name, emptyCache]));
  const tokenIds: number[] = [];
  while (tokenIds.length <= maxTokenCount) {
    const isFirstStep = tokenIds.length === 0;
    // The keys and values of the encoded audio are computed in the first step only.
    const updatedNames = cacheNames.filter((name) => isFirstStep || name.includes(".decoder."));
    const outputs = await decoder.run({
      ...cache,
      input_ids: new Tensor("int64", [tokenIds.at(-1) ?? START_TOKEN_ID], [1, 1]),
      encoder_hidden_states: encodedAudio,
      use_cache_branch: new Tensor("bool", [!isFirstStep]),
    });
    const tokenId = findMostLikelyTokenId(getOutput(outputs, "logits"));
    if (tokenId === END_TOKEN_ID) return tokenIds;
    tokenIds.push(tokenId);
    for (const name of updatedNames) {
      cache[name] = getOutput(outputs, name.replace("past_key_values", "present"));
    }
  }
  return [];
}

function findMostLikelyTokenId({ data: logits }: Tensor): number {
  let bestTokenId = 0;
  for (let tokenId = 1; tokenId < VOCABULARY_SIZE; tokenId++) {
    if (Number(logits[tokenId]) > Number(logits[bestTokenId])) bestTokenId = tokenId;
  }
  return bestTokenId;
}
