import { hash } from "node:crypto";

import type { Memory } from "../../../domain/memory";
import { sliceText } from "../../../domain/truncateText";
import type { LanguageModels } from "../language/languageModels";
import { containsRange, sliceRange } from "../language/textRanges";
import type { ChunkContent } from "./chunk";

// An embedding joins a sentence vector, which matches paraphrases, to a vector of hashed terms,
// which matches names and reference numbers. The cosine is the weighted mean of the two cosines.

/** Increment when a change makes new vectors incomparable with stored ones. */
export const EMBEDDING_VERSION = 1;
const TERM_DIMENSION_COUNT = 512;
const DIMENSIONS_PER_TERM = 4;
const SENTENCE_SHARE = 0.5;
const OVERLAP_TERM_WEIGHT = 0.4;
const MAX_ENCODED_LENGTH = 300;

/** The owner's name for a memory; empty if it has none. */
export function getMemoryTitle({ title, fileName }: Pick<Memory, "title" | "fileName">): string {
  return title ?? fileName?.replace(/\.\w+$/, "").replace(/[_-]+/g, " ") ?? "";
}

export async function embedChunks(
  models: LanguageModels,
  title: string,
  chunks: Pick<ChunkContent, "text" | "focus">[],
): Promise<number[][]> {
  const sentenceVectors = await models.encodeTexts(
    chunks.map(({ text, focus }) => prepareForEncoder(`${title} ${sliceRange(text, focus)}`)),
  );
  return chunks.map(({ text, focus }, index) => {
    const weights = new Map<string, number>();
    for (const token of models.analyzeText(text).tokens.filter(({ isContent }) => isContent)) {
      const weight = containsRange(focus, token) ? 1 : OVERLAP_TERM_WEIGHT;
      weights.set(
        token.term,
        Math.max(weights.get(token.term) ?? 0, weight * models.getWordRarity(token.lemma)),
      );
    }
    const termVector = buildTermVector(new Map([...weights, ...weighTerms(models, title)]));
    return joinVectors(sentenceVectors[index] ?? [], termVector);
  });
}

export async function embedQuestion(models: LanguageModels, text: string): Promise<number[]> {
  const [sentenceVector = []] = await models.encodeTexts([prepareForEncoder(text)]);
  return joinVectors(sentenceVector, buildTermVector(weighTerms(models, text)));
}

function prepareForEncoder(text: string): string {
  return sliceText(text.replace(/\s+/g, " ").trim(), MAX_ENCODED_LENGTH);
}

function weighTerms(models: LanguageModels, text: string): Map<string, number> {
  const tokens = models.analyzeText(text).tokens.filter(({ isContent }) => isContent);
  return new Map(tokens.map(({ term, lemma }) => [term, models.getWordRarity(lemma)]));
}

/** Signed feature hashing. Several dimensions for each term keep one collision from being a match. */
function buildTermVector(termWeights: Map<string, number>): number[] {
  const vector = new Array<number>(TERM_DIMENSION_COUNT).fill(0);
  for (const [term, weight] of termWeights) {
    const digest = hash("sha256", term, "buffer");
    for (let probeIndex = 0; probeIndex < DIMENSIONS_PER_TERM; probeIndex++) {
      const probe = digest.readInt32BE(probeIndex * 4);
      const dimension = Math.abs(probe) % TERM_DIMENSION_COUNT;
      vector[dimension] = (vector[dimension] ?? 0) + Math.sign(probe) * weight;
    }
  }
  return vector;
}

function joinVectors(sentenceVector: number[], termVector: number[]): number[] {
  return [
    ...scaleToNorm(sentenceVector, Math.sqrt(SENTENCE_SHARE)),
    ...scaleToNorm(termVector, Math.sqrt(1 - SENTENCE_SHARE)),
  ];
}

function scaleToNorm(vector: number[], norm: number): number[] {
  const scale = norm / (Math.hypot(...vector) || 1);
  return vector.map((value) => value * scale);
}
