import { loadTextAnalyzer } from "../language/textAnalyzer";
import { sliceRange } from "../language/textRanges";
import type { FunctionSettings } from "../services";
import type { AnswerRequest } from "./answerGenerator";
import type { CitedClaim } from "./formatAnswer";

/** Quotes the nearest chunk that shares a term with the question. */
export async function generateClaims(
  { question, chunks }: AnswerRequest,
  _answerModel: FunctionSettings["answerModel"],
): Promise<{ claims: CitedClaim[]; isVerbatim: boolean }> {
  const analyzeText = await loadTextAnalyzer();
  const listTerms = (text: string): string[] =>
    analyzeText(text).tokens.flatMap((token) => (token.isContent ? token.term : []));
  const questionTerms = new Set(listTerms(question));
  const chunk = chunks.find(({ text }) => listTerms(text).some((term) => questionTerms.has(term)));
  if (!chunk) return { claims: [], isVerbatim: true };
  const text = sliceRange(chunk.text, chunk.focus);
  const emphasisRanges = analyzeText(text)
    .entities.slice(0, 1)
    .map(({ start, end }) => ({ start, end }));
  const claim = {
    text,
    emphasisRanges,
    chunk,
    chunkId: chunk.id,
    passage: chunk.focus,
    isDated: false,
  };
  return { claims: [claim], isVerbatim: true };
}
