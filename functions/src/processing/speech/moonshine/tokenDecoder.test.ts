import { meanBy } from "es-toolkit";
import { Tensor } from "onnxruntime-node";
import { expect, it } from "vitest";

import { FRAME_SAMPLE_COUNT, readFrames } from "../audioFormat";
import { decodeRange } from "../decodeAudio";
import { getOutputValues, openModelSession, readModelFile } from "../openModelSession";
import {
  DECODER_PATH,
  ENCODER_PATH,
  HEAD_COUNT,
  HEAD_SIZE,
  LOGIT_COUNT,
  START_TOKEN_ID,
} from "./modelProperties";
import { openTokenDecoder } from "./tokenDecoder";

// "A few things to" and "The new thing is".
const SPOKEN_TOKEN_IDS = [319, 2846, 2712, 304];
const RIVAL_TOKEN_IDS = [450, 716, 2655, 338];

/** Inputs that are not given are the decoder's empty caches. */
async function runPackagedModel(modelPath: string, inputs: Record<string, Tensor>) {
  const session = await openModelSession(await readModelFile(modelPath), 1);
  const emptyCache = new Tensor(new Float32Array(0), [1, HEAD_COUNT, 0, HEAD_SIZE]);
  const feeds = Object.fromEntries(
    session.inputNames.map((name) => [name, inputs[name] ?? emptyCache]),
  );
  return session.run(feeds).finally(() => session.release());
}

async function encodeAudio() {
  const range = { start: 0, end: 100 };
  const sampleBuffer = new Int16Array(range.end * FRAME_SAMPLE_COUNT);
  const decodedSamples = await decodeRange("tests/fixtures/voice-note.aac", range, sampleBuffer);
  const samples = readFrames(decodedSamples, range);
  const input_values = new Tensor(samples, [1, samples.length]);
  return (await runPackagedModel(ENCODER_PATH, { input_values })).last_hidden_state;
}

it("matches the packaged decoder for a hypothesis that changes its index in the beam", async () => {
  const encodedAudio = await encodeAudio();
  const packagedOutputs = await runPackagedModel(DECODER_PATH, {
    input_ids: new Tensor("int64", [START_TOKEN_ID, ...SPOKEN_TOKEN_IDS], [1, 5]),
    encoder_hidden_states: encodedAudio,
    use_cache_branch: new Tensor("bool", [false]),
  });
  const expectedLogits = getOutputValues(packagedOutputs, "logits").slice(-LOGIT_COUNT);
  const decoder = await openTokenDecoder(1);
  const decodeStep = await decoder.startDecoding(encodedAudio);

  let [logits] = await decodeStep(Array(2).fill({ tokenId: START_TOKEN_ID, parentIndex: 0 }));
  for (const [stepIndex, spokenTokenId] of SPOKEN_TOKEN_IDS.entries()) {
    const spokenIndex = stepIndex % 2;
    const continuations = [0, 1].map((index) => ({
      tokenId: index === spokenIndex ? spokenTokenId : RIVAL_TOKEN_IDS[stepIndex],
      parentIndex: 1 - index,
    }));
    logits = (await decodeStep(continuations))[spokenIndex];
  }
  await decoder.close();

  // Both graphs quantise activations to 8 bits, over different batches.
  expect(
    meanBy([...logits.keys()], (id) => Math.abs(logits[id] - expectedLogits[id])),
  ).toBeLessThan(0.4);
  expect(logits.indexOf(Math.max(...logits))).toBe(
    expectedLogits.indexOf(Math.max(...expectedLogits)),
  );
});
