import { maxBy, partition } from "es-toolkit";

import type { SqlDatabase } from "../../types/storage";
import { parseQuery, type Clause } from "./parseQuery";
import { filterMatchingKeys } from "./rankMemories";
import { hasPostings, readPostings, type ClausePostings } from "./readPostings";
import {
  findNearCompletions,
  findNearWords,
  findWordPairs,
  isDictionaryWord,
  MIN_WORD_LENGTH,
} from "./spellingDictionary";

type Correction = { text: string; memoryKeys: number[] };

type SpellingSource = {
  minKeyLength: number;
  findSpellings: (database: SqlDatabase, key: string) => Promise<string[]>;
  requiresPrefix?: boolean;
};

const MAX_CORRECTED_WORD_COUNT = 4;
const MAX_SPELLING_COUNT = 50;
const PLAIN_WORD_PATTERN = /^[\p{L}\p{M}'’]+$/u;

/** Most likely mistake first. Short words have too many neighbours for the looser sources. */
const SPELLING_SOURCES: SpellingSource[] = [
  { minKeyLength: 4, findSpellings: (database, key) => findNearWords(database, key, 1) },
  { minKeyLength: 2 * MIN_WORD_LENGTH, findSpellings: findWordPairs },
  { minKeyLength: 8, findSpellings: (database, key) => findNearWords(database, key, 2) },
  { minKeyLength: 6, findSpellings: findNearCompletions, requiresPrefix: true },
];

/**
 * Respells each word that no memory has, so that the whole query matches one of `memoryKeys`.
 * Returns null if no spelling achieves that. Numbers, codes, addresses and quotes stay as typed.
 */
export async function correctSpelling(
  database: SqlDatabase,
  query: string,
  clauses: ClausePostings[],
  memoryKeys: number[],
): Promise<string | null> {
  const [matched, unmatched] = partition(clauses, hasPostings);
  if (unmatched.length > MAX_CORRECTED_WORD_COUNT) return null;
  if (!unmatched.every(({ clause }) => isCorrectable(query, clause))) return null;
  let candidateKeys = filterMatchingKeys(matched, memoryKeys);
  let correctedQuery = query;
  // Last to first, so that a replacement does not move the ranges that remain.
  for (const { clause } of unmatched.reverse()) {
    const correction = await selectCorrection(database, clause, candidateKeys);
    if (!correction) return null;
    candidateKeys = correction.memoryKeys;
    correctedQuery =
      correctedQuery.slice(0, clause.start) + correction.text + correctedQuery.slice(clause.end);
  }
  return correctedQuery;
}

function isCorrectable(query: string, { start, end, key, isQuoted }: Clause): boolean {
  return !isQuoted && isDictionaryWord(key) && PLAIN_WORD_PATTERN.test(query.slice(start, end));
}

async function selectCorrection(
  database: SqlDatabase,
  { key, patterns }: Clause,
  candidateKeys: number[],
): Promise<Correction | null> {
  const isPrefix = patterns.some((pattern) => pattern.isPrefix);
  for (const { minKeyLength, findSpellings, requiresPrefix } of SPELLING_SOURCES) {
    if (key.length < minKeyLength || (requiresPrefix && !isPrefix)) continue;
    const spellings = await findSpellings(database, key);
    const correction = await selectCommonestSpelling(database, spellings, candidateKeys);
    if (correction) return correction;
  }
  return null;
}

async function selectCommonestSpelling(
  database: SqlDatabase,
  spellings: string[],
  candidateKeys: number[],
): Promise<Correction | undefined> {
  const clauses = spellings.slice(0, MAX_SPELLING_COUNT).flatMap((text) => parseQuery(`"${text}"`));
  const corrections = (await readPostings(database, clauses))
    .filter(hasPostings)
    .map((postings) => ({
      text: postings.clause.key.replace(/ +/g, " "),
      memoryKeys: filterMatchingKeys([postings], candidateKeys),
    }))
    .filter((correction) => correction.memoryKeys.length > 0);
  return maxBy(corrections, (correction) => correction.memoryKeys.length);
}
