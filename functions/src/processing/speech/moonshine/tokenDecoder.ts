import { mapValues } from "es-toolkit";
import { Tensor, type InferenceSession } from "onnxruntime-node";

import { getOutput, getOutputValues, openModelSession, readModelFile } from "../openModelSession";
import { buildDecoderModels } from "./buildDecoderModels";
import {
  DECODER_PATH,
  HEAD_COUNT,
  HEAD_SIZE,
  LOGIT_COUNT,
  VOCABULARY_SIZE,
} from "./modelProperties";

/** A token appended to the hypothesis that had index `parentIndex` in the previous step. */
export type Continuation = { tokenId: number; parentIndex: number };

/** Advances by one token. Returns the logits of the next token for each continuation. */
export type DecodeStep = (continuations: Continuation[]) => Promise<Float32Array[]>;

type TokenDecoder = {
  startDecoding(encodedAudio: Tensor): Promise<DecodeStep>;
  close(): Promise<void>;
};

export async function openTokenDecoder(threadCount: number): Promise<TokenDecoder> {
  const { audioModel, stepModel } = buildDecoderModels(await readModelFile(DECODER_PATH));
  const audioSession = await openModelSession(audioModel, threadCount);
  const stepSession = await openModelSession(stepModel, threadCount);
  return {
    startDecoding: async (encodedAudio) =>
      createDecodeStep(stepSession, await audioSession.run({ encodedAudio })),
    async close() {
      await Promise.all([audioSession.release(), stepSession.release()]);
    },
  };
}

function createDecodeStep(
  session: InferenceSession,
  audioProjections: InferenceSession.ReturnType,
): DecodeStep {
  const emptyTensor: Tensor = new Tensor(new Float32Array(0), [1, HEAD_COUNT, 0, HEAD_SIZE]);
  const cacheNames = session.inputNames.filter((name) => name.startsWith("past."));
  let cache = Object.fromEntries(cacheNames.map((name) => [name, emptyTensor]));
  let position = 0;
  return async (continuations) => {
    const tokenIds = continuations.map(({ tokenId }) => tokenId);
    const parentIndexes = continuations.map(({ parentIndex }) => parentIndex);
    const outputs = await session.run({
      ...audioProjections,
      ...cache,
      tokenIds: new Tensor("int64", tokenIds, [tokenIds.length, 1]),
      parentIndexes: new Tensor("int64", parentIndexes),
      position: new Tensor("int64", [position++]),
    });
    cache = mapValues(cache, (_, name) =>
      getOutput(outputs, String(name).replace("past.", "present.")),
    );
    const logits = getOutputValues(outputs, "logits");
    return tokenIds.map((_, index) =>
      logits.subarray(index * LOGIT_COUNT, index * LOGIT_COUNT + VOCABULARY_SIZE),
    );
  };
}
