import type { Token } from "./tokenizeText";

/** A query compound with more tokens than this is matched as a phrase. */
const MAX_COMPOUND_TOKEN_COUNT = 6;

/**
 * Returns the keys of the compound's parts that start at `startIndex`, shortest first. From the
 * first token of "HX-4471-B" they are "hx", "hx4471" and "hx4471b".
 */
export function listCompoundKeys(tokens: Token[], startIndex: number): string[] {
  let key = tokens[startIndex]?.key ?? "";
  const keys = [key];
  while (keys.length < MAX_COMPOUND_TOKEN_COUNT) {
    const token = tokens[startIndex + keys.length];
    if (!token || token.boundary.compoundSeparator === null) break;
    key += token.boundary.compoundSeparator + token.key;
    keys.push(key);
  }
  return keys;
}

/** Returns the tokens as normalised text, which starts with the first token's separator. */
export function joinPhraseKeys(tokens: Token[]): string {
  return tokens.map((token) => token.boundary.phraseSeparator + token.key).join("");
}

export function isWordStart(token: Token): boolean {
  return token.boundary.phraseSeparator.startsWith(" ");
}
