import type { Pattern } from "./parseQuery";
import type { Token } from "./tokenizeText";
import { listCompoundKeys } from "./tokenKeys";

/** Inclusive bounds. */
type TermRange = [firstTerm: string, lastTerm: string];

/** Marks a key that ends inside its compound, which a prefix scan must not count a second time. */
const PARTIAL_MARKER = "=";
/** Marks a first letter, which spares a query's first keystroke the widest prefix scan. */
const INITIAL_MARKER = "*";
export const MAX_CODE_POINT = "\u{10FFFF}";

/** Returns one term per occurrence. "Wi-Fi" has "=wi", "wifi", "*w", "fi" and "*f". */
export function listTerms(tokens: Token[], includesCompounds: boolean): string[] {
  const terms: string[] = [];
  tokens.forEach((token, tokenIndex) => {
    if (!token.boundary.canStartMatch) return;
    const keys = includesCompounds ? listCompoundKeys(tokens, tokenIndex) : [token.key];
    keys.forEach((key, keyIndex) => {
      terms.push(keyIndex === keys.length - 1 ? key : PARTIAL_MARKER + key);
    });
    const initial = token.key.charAt(0);
    if (isIndexedInitial(initial)) terms.push(INITIAL_MARKER + initial);
  });
  return terms;
}

/** Returns the ranges that together hold exactly one term for each match of a compound pattern. */
export function listTermRanges({ key, isPrefix }: Pattern): TermRange[] {
  if (!isPrefix) return [key, PARTIAL_MARKER + key].map((term) => [term, term]);
  if (isIndexedInitial(key)) return [[INITIAL_MARKER + key, INITIAL_MARKER + key]];
  return [[key, key + MAX_CODE_POINT]];
}

export function getTermKey(term: string): string {
  return term.startsWith(PARTIAL_MARKER) ? term.slice(PARTIAL_MARKER.length) : term;
}

/** Alphabets lie below U+0E00; few terms start with any one character above it. */
function isIndexedInitial(key: string): boolean {
  return key.length === 1 && key < "\u0E00";
}
