import type { TextRange } from "../../../domain/textSection";
import type { Clause, Pattern } from "./parseQuery";
import { tokenizeText, type Token } from "./tokenizeText";
import { isWordStart, listCompoundKeys } from "./tokenKeys";

export type ClauseMatch = TextRange & { clause: Clause };

/** Returns matches in order of `start`. Matches of different clauses can overlap. */
export function findClauseMatches(text: string, clauses: Clause[]): ClauseMatch[] {
  if (clauses.length === 0) return [];
  const tokens = [...tokenizeText(text)];
  const matches: ClauseMatch[] = [];
  tokens.forEach((token, tokenIndex) => {
    if (!token.boundary.canStartMatch) return;
    for (const clause of clauses) {
      for (const pattern of clause.patterns) {
        if (pattern.key[0] !== token.key[0]) continue;
        const findEnd = pattern.kind === "compound" ? findCompoundEnd : findPhraseEnd;
        const end = findEnd(tokens, tokenIndex, pattern);
        if (end !== undefined) matches.push({ start: token.start, end, clause });
      }
    }
  });
  return matches;
}

/** `ranges` must be in order of `start`. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start < lastRange.end) lastRange.end = Math.max(lastRange.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

function findCompoundEnd(
  tokens: Token[],
  startIndex: number,
  pattern: Pattern,
): number | undefined {
  const keyIndex = listCompoundKeys(tokens, startIndex).findIndex((key) =>
    pattern.isPrefix ? key.startsWith(pattern.key) : key === pattern.key,
  );
  return keyIndex === -1 ? undefined : tokens[startIndex + keyIndex]?.end;
}

function findPhraseEnd(tokens: Token[], startIndex: number, pattern: Pattern): number | undefined {
  let token = tokens[startIndex];
  if (!token || !isWordStart(token)) return undefined;
  let key = token.key;
  let nextIndex = startIndex + 1;
  while (!key.startsWith(pattern.key)) {
    token = tokens[nextIndex++];
    if (!token || !pattern.key.startsWith(key)) return undefined;
    key += token.boundary.phraseSeparator + token.key;
  }
  const nextToken = tokens[nextIndex];
  const isAtWordEnd = key === pattern.key && (!nextToken || isWordStart(nextToken));
  return pattern.isPrefix || isAtWordEnd ? token.end : undefined;
}
