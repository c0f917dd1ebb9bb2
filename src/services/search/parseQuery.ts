import { uniq, uniqBy } from "es-toolkit";

import type { TextRange } from "../../../domain/textSection";
import { BOUNDARIES } from "./tokenBoundary";
import { tokenizeText, type Token } from "./tokenizeText";
import { joinPhraseKeys, listCompoundKeys } from "./tokenKeys";

export type Pattern = { kind: "compound" | "phrase"; key: string; isPrefix: boolean };

/** A word or quoted phrase, with its range in the query. It matches if any of `patterns` does. */
export type Clause = TextRange & { key: string; isQuoted: boolean; patterns: Pattern[] };

type TokenGroup = TextRange & { tokens: Token[]; quotation: TextRange | undefined };

export const MAX_SEARCH_QUERY_LENGTH = 500;

// A quote mark directly after a digit means inches, and opens no phrase.
const QUOTATION_PATTERN = /(?<!\d)["“”„«»「＂][^"“”„«»「」＂]*["“”«»」＂]/g;
const WORD_TERMINATOR_PATTERN = /^[?!%)]/;
// "check-up" and "500mg" are also written with a space; references and addresses are not.
const SPACEABLE_COMPOUND_PATTERN = /^(?:\p{L}+(?:[-\u2010-\u2013_/&]\p{L}+)+|[\d.,:]+\p{L}{2,})$/u;

/** Every clause must match. The query has no operators; a quote mark with no partner is ignored. */
export function parseQuery(query: string): Clause[] {
  const groups = groupTokens(query);
  const clauses = groups.map((group) => {
    const isQuoted = group.quotation !== undefined;
    const isTerminated = isQuoted || WORD_TERMINATOR_PATTERN.test(query.slice(group.end));
    const isPrefix = group === groups.at(-1) && !isTerminated;
    const patterns = buildPatterns(group.tokens, query.slice(group.start, group.end), isPrefix);
    const key = joinCompoundKeys(group.tokens);
    return { start: group.start, end: group.end, key, isQuoted, patterns };
  });
  return uniqBy(clauses, (clause) => clause.key);
}

function groupTokens(query: string): TokenGroup[] {
  const quotations = [...query.matchAll(QUOTATION_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const groups: TokenGroup[] = [];
  for (const token of tokenizeText(query)) {
    const quotation = quotations.find(({ start, end }) => start < token.start && token.start < end);
    const group = groups.at(-1);
    if (
      group &&
      group.quotation === quotation &&
      (quotation || continuesWord(query, group, token))
    ) {
      group.tokens.push(token);
      group.end = token.end;
    } else {
      groups.push({ start: token.start, end: token.end, tokens: [detachToken(token)], quotation });
    }
  }
  return groups;
}

function continuesWord(query: string, group: TokenGroup, token: Token): boolean {
  const gap = query.slice(group.end, token.start);
  if (gap === "") return token.kind !== "symbol" && group.tokens.at(-1)?.kind !== "symbol";
  return token.boundary.compoundSeparator !== null && gap.trim() !== "";
}

function detachToken(token: Token): Token {
  return { ...token, boundary: BOUNDARIES.word };
}

function buildPatterns(tokens: Token[], source: string, isPrefix: boolean): Pattern[] {
  const joinedKey = joinCompoundKeys(tokens);
  const spacedKey = joinPhraseKeys(tokens).trim();
  const isOneCompound = listCompoundKeys(tokens, 0).length === tokens.length;
  if (!isOneCompound) {
    return uniq([spacedKey, joinedKey]).map((key) => ({ kind: "phrase", key, isPrefix }));
  }
  const compound: Pattern = { kind: "compound", key: joinedKey, isPrefix };
  if (!SPACEABLE_COMPOUND_PATTERN.test(source)) return [compound];
  return [compound, { kind: "phrase", key: spacedKey, isPrefix: false }];
}

/** Like joinPhraseKeys, but writes each compound as one word. */
function joinCompoundKeys(tokens: Token[]): string {
  return tokens
    .map(({ boundary, key }) => (boundary.compoundSeparator ?? boundary.phraseSeparator) + key)
    .join("")
    .trim();
}
