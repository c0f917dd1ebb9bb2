import type { RetrievedChunk } from "../chunks/retrieveChunks";
import { findDates } from "../language/findEntities";
import type { LanguageModels } from "../language/languageModels";
import { sliceRange } from "../language/textRanges";
import type { CitedClaim, Claim } from "./answerGenerator";

const WORD_PATTERN = /\p{L}+|\d+(?:[.,:]\d+)*|\p{Sc}/gu;

/**
 * Resolves each claim's citation. Returns null if a claim cites a chunk that was not retrieved, or
 * states a number, currency, date or name that its chunk does not contain.
 */
export function validateClaims(
  models: LanguageModels,
  claims: Claim[],
  chunks: RetrievedChunk[],
): CitedClaim[] | null {
  const validClaims = claims.flatMap((claim) => {
    const chunk = chunks.find(({ id }) => id === claim.chunkId);
    return chunk && isSupported(models, claim, chunk) ? { ...claim, chunk } : [];
  });
  return validClaims.length === claims.length ? validClaims : null;
}

function isSupported(models: LanguageModels, claim: Claim, chunk: RetrievedChunk): boolean {
  // The passage is listed because its ends can fall inside a very long word.
  const sourceTexts = [chunk.memoryTitle, chunk.text, sliceRange(chunk.text, claim.passage)];
  const sourceWords = new Set(sourceTexts.flatMap(splitIntoWords));
  return listFactWords(models, claim.text).every((word) => sourceWords.has(word));
}

function listFactWords(models: LanguageModels, text: string): string[] {
  const analysis = models.analyzeText(text);
  const factTokens = analysis.tokens.filter((token) => {
    if (token.partOfSpeech === "NUM") return true;
    if (!token.isCapitalized || !token.isContent) return false;
    const startsSentence = analysis.sentences.some(({ start }) => start === token.start);
    return !startsSentence || token.partOfSpeech === "PROPN";
  });
  const factWords = new Set(
    [...factTokens, ...findDates(analysis)].flatMap((range) =>
      splitIntoWords(sliceRange(text, range)),
    ),
  );
  const functionWords = new Set(
    analysis.tokens.flatMap(({ isContent, word }) => (isContent ? [] : word)),
  );
  return splitIntoWords(text).filter(
    (word) => /[\d\p{Sc}]/u.test(word) || (factWords.has(word) && !functionWords.has(word)),
  );
}

/** "1,175" and "1175" are the same word. */
function splitIntoWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/(?<=\d),(?=\d{3})/g, "")
      .match(WORD_PATTERN) ?? []
  );
}
