import { hash } from "node:crypto";

import type { Memory } from "../../../domain/memory";
import { sliceText } from "../../../domain/truncateText";
import type { EmbeddingModels } from "../language/languageModels";
import { getContentTokens, type Token } from "../language/textAnalyzer";
import { containsRange } from "../language/textRanges";
import type { Chunk } from "./chunk";

// An embedding joins a sentence vector, which matches paraphrases, to a vector of hashed terms,
// which matches names and reference numbers. The cosine is the weighted mean of the two cosines.

/** Increment when a change makes new vectors incomparable with stored ones. */
export const EMBEDDING_VERSION = 1;
// With the sentence vector's 512, this reaches Firestore's limit of 2,048 dimensions.
const TERM_DIMENSION_COUNT = 1_536;
const DIMENSIONS_PER_TERM = 4;
const SENTENCE_SHARE = 0.6;
const CONTEXT_TERM_WEIGHT = 0.25;
const RARITY_EXPONENT = 1.5;
// Encoding time is proportional to this length. Later words still reach the term vector.
const MAX_ENCODED_LENGTH = 220;

/** Context adds only to the term vector. */
type EmbeddingInput = { tokens: Token[]; contextTokens: Token[] };

/** The owner's name for a memory; empty if it has none. */
export function getMemoryTitle({ title, fileName }: Pick<Memory, "title" | "fileName">): string {
  return title ?? fileName?.replace(/\.\w+$/, "").replace(/[_-]+/g, " ") ?? "";
}

export function embedChunks(
  models: EmbeddingModels,
  memory: Memory,
  chunks: Pick<Chunk, "text" | "focus" | "heading">[],
): Promise<number[][]> {
  const tokenize = (text: string): Token[] => getContentTokens(models.analyzeText(text));
  const inputs = chunks.map(({ text, focus, heading }) => {
    const titleTokens = tokenize(getMemoryTitle(memory) || heading);
    const tokens = tokenize(text);
    return {
      tokens: [...titleTokens, ...tokens.filter((token) => containsRange(focus, token))],
      contextTokens: tokens,
    };
  });
  return embedInputs(models, inputs);
}

export async function embedQuestion(models: EmbeddingModels, text: string): Promise<number[]> {
  const tokens = getContentTokens(models.analyzeText(text));
  const [vector = []] = await embedInputs(models, [{ tokens, contextTokens: [] }]);
  return vector;
}

async function embedInputs(models: EmbeddingModels, inputs: EmbeddingInput[]): Promise<number[][]> {
  const sentenceVectors = await models.encodeTexts(inputs.map(buildEncoderText));
  return inputs.map((input, index) => [
    ...scaleToNorm(sentenceVectors[index] ?? [], Math.sqrt(SENTENCE_SHARE)),
    ...scaleToNorm(buildTermVector(models, input), Math.sqrt(1 - SENTENCE_SHARE)),
  ]);
}

/** Content words alone encode faster, and bring a question closer to the statement that answers it. */
function buildEncoderText({ tokens }: EmbeddingInput): string {
  const words = tokens.map(({ word }) => word).filter((word) => /^\p{L}/u.test(word));
  // The encoder rejects an empty text.
  return sliceText(words.join(" "), MAX_ENCODED_LENGTH) || "0";
}

/** Signed feature hashing. Several dimensions for each term keep one collision from being a match. */
function buildTermVector(models: EmbeddingModels, input: EmbeddingInput): number[] {
  const weighTerms = (tokens: Token[], scale: number): [string, number][] =>
    tokens.map(({ term, lemma }) => [term, scale * models.getWordRarity(lemma) ** RARITY_EXPONENT]);
  const termWeights = new Map([
    ...weighTerms(input.contextTokens, CONTEXT_TERM_WEIGHT),
    ...weighTerms(input.tokens, 1),
  ]);
  const vector = new Array<number>(TERM_DIMENSION_COUNT).fill(0);
  for (const [term, weight] of termWeights) {
    const digest = hash("sha256", term, "buffer");
    for (let probeIndex = 0; probeIndex < DIMENSIONS_PER_TERM; probeIndex++) {
      const probe = digest.readInt32BE(probeIndex * Int32Array.BYTES_PER_ELEMENT);
      const dimension = Math.abs(probe) % TERM_DIMENSION_COUNT;
      vector[dimension] = (vector[dimension] ?? 0) + Math.sign(probe) * weight;
    }
  }
  return vector;
}

function scaleToNorm(vector: number[], norm: number): number[] {
  const scale = norm / (Math.hypot(...vector) || 1);
  return vector.map((value) => value * scale);
}
