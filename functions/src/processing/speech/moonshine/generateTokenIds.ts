import { maxBy, partition, sumBy, uniqBy, zip } from "es-toolkit";

import { END_TOKEN_ID, START_TOKEN_ID } from "./modelProperties";
import type { Continuation, DecodeStep } from "./tokenDecoder";

// A hypothesis is kept only while its log-probability is within BEAM_MARGIN of the best and its
// last tokens differ from those of every better one, so clear speech costs little more than one.
const BEAM_WIDTH = 5;
const BEAM_MARGIN = 3;
const DISTINCT_SUFFIX_LENGTH = 3;
// Tokens this far below the best logit add nothing measurable to the softmax denominator.
const NEGLIGIBLE_LOGIT_MARGIN = 10;

type Hypothesis = Continuation & { tokenIds: number[]; logProbability: number };

/** Beam search. Returns no tokens if no hypothesis ends within `maxTokenCount`. */
export async function generateTokenIds(
  decodeStep: DecodeStep,
  maxTokenCount: number,
): Promise<number[]> {
  let beam: Hypothesis[] = [
    { tokenId: START_TOKEN_ID, parentIndex: 0, tokenIds: [], logProbability: 0 },
  ];
  const results: Hypothesis[] = [];
  for (let tokenCount = 0; tokenCount < maxTokenCount && beam.length > 0; tokenCount++) {
    const candidates = zip(beam, await decodeStep(beam)).flatMap(([parent, logits], parentIndex) =>
      findLikelyTokens(logits).map(({ tokenId, logProbability }) => ({
        tokenId,
        parentIndex,
        tokenIds: [...parent.tokenIds, tokenId],
        logProbability: parent.logProbability + logProbability,
      })),
    );
    const [finished, unfinished] = partition(
      pruneHypotheses(candidates),
      ({ tokenId }) => tokenId === END_TOKEN_ID,
    );
    results.push(...finished);
    beam = unfinished;
  }
  // Scoring per token keeps a hypothesis from winning by ending early.
  const best = maxBy(results, ({ logProbability, tokenIds }) => logProbability / tokenIds.length);
  return best?.tokenIds.slice(0, -1) ?? [];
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
