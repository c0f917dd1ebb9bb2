import { mapValues, maxBy, partition, sumBy, uniqBy } from "es-toolkit";
import { Tensor, type InferenceSession } from "onnxruntime-node";

import { getOutput, getOutputValues } from "./openModelSession";

// Properties of Moonshine tiny.
const START_TOKEN_ID = 1;
const END_TOKEN_ID = 2;
const VOCABULARY_SIZE = 32_000;
const EMPTY_CACHE_DIMENSIONS = [1, 8, 0, 36];

// Each hypothesis costs one decoder run a step, so a rival is kept only while its log-probability
// is within BEAM_MARGIN of the best and its last tokens differ from those of a better one.
const BEAM_WIDTH = 3;
const BEAM_MARGIN = 1;
const DISTINCT_SUFFIX_LENGTH = 2;
// Tokens this far below the best logit add nothing measurable to the softmax denominator.
const NEGLIGIBLE_LOGIT_MARGIN = 12;

/** The decoder's attention keys and values, by input name. */
type DecoderCache = Record<string, Tensor>;

type Hypothesis = { tokenIds: number[]; logProbability: number; cache: DecoderCache };

/** Beam search. Returns no tokens if no hypothesis ends within `maxTokenCount`. */
export async function generateTokenIds(
  decoder: InferenceSession,
  encodedAudio: Tensor,
  maxTokenCount: number,
): Promise<number[]> {
  let beam: Hypothesis[] = [{ tokenIds: [], logProbability: 0, cache: createEmptyCache(decoder) }];
  const results: Hypothesis[] = [];
  for (let stepIndex = 0; stepIndex <= maxTokenCount && beam.length > 0; stepIndex++) {
    const candidates = await Promise.all(
      beam.map((hypothesis) => extendHypothesis(decoder, encodedAudio, hypothesis)),
    );
    const [finished, unfinished] = partition(
      pruneHypotheses(candidates.flat()),
      ({ tokenIds }) => tokenIds.at(-1) === END_TOKEN_ID,
    );
    results.push(...finished);
    beam = unfinished;
  }
  // Scoring per token keeps a hypothesis from winning by ending early.
  const best = maxBy(results, ({ logProbability, tokenIds }) => logProbability / tokenIds.length);
  return best?.tokenIds.slice(0, -1) ?? [];
}

function createEmptyCache(decoder: InferenceSession): DecoderCache {
  const emptyTensor = new Tensor(new Float32Array(0), EMPTY_CACHE_DIMENSIONS);
  const names = decoder.inputNames.filter((name) => name.startsWith("past_key_values."));
  return Object.fromEntries(names.map((name) => [name, emptyTensor]));
}

async function extendHypothesis(
  decoder: InferenceSession,
  encodedAudio: Tensor,
  hypothesis: Hypothesis,
): Promise<Hypothesis[]> {
  const isFirstStep = hypothesis.tokenIds.length === 0;
  const outputs = await decoder.run({
    ...hypothesis.cache,
    input_ids: new Tensor("int64", [hypothesis.tokenIds.at(-1) ?? START_TOKEN_ID], [1, 1]),
    encoder_hidden_states: encodedAudio,
    use_cache_branch: new Tensor("bool", [!isFirstStep]),
  });
  // The keys and values of the encoded audio are computed in the first step only.
  const cache = mapValues(hypothesis.cache, (tensor, name) =>
    isFirstStep || name.includes(".decoder.")
      ? getOutput(outputs, name.replace("past_key_values", "present"))
      : tensor,
  );
  const logits = getOutputValues(outputs, "logits").subarray(0, VOCABULARY_SIZE);
  return findLikelyTokens(logits).map(({ tokenId, logProbability }) => ({
    tokenIds: [...hypothesis.tokenIds, tokenId],
    logProbability: hypothesis.logProbability + logProbability,
    cache,
  }));
}

function findLikelyTokens(logits: Float32Array): { tokenId: number; logProbability: number }[] {
  const tokens: { tokenId: number; logit: number }[] = [];
  let maxLogit = -Infinity;
  for (let tokenId = 0; tokenId < logits.length; tokenId++) {
    const logit = logits[tokenId] ?? -Infinity;
    maxLogit = Math.max(maxLogit, logit);
    if (logit > maxLogit - NEGLIGIBLE_LOGIT_MARGIN) tokens.push({ tokenId, logit });
  }
  const logSum = maxLogit + Math.log(sumBy(tokens, ({ logit }) => Math.exp(logit - maxLogit)));
  return tokens
    .filter(({ logit }) => logit >= maxLogit - BEAM_MARGIN)
    .map(({ tokenId, logit }) => ({ tokenId, logProbability: logit - logSum }));
}

function pruneHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  const maxLogProbability = Math.max(...hypotheses.map(({ logProbability }) => logProbability));
  const rankedHypotheses = hypotheses
    .filter(({ logProbability }) => logProbability >= maxLogProbability - BEAM_MARGIN)
    .sort((first, second) => second.logProbability - first.logProbability);
  return uniqBy(rankedHypotheses, ({ tokenIds }) =>
    tokenIds.slice(-DISTINCT_SUFFIX_LENGTH).join(),
  ).slice(0, BEAM_WIDTH);
}
