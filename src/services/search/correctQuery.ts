import { orderBy, partition } from "es-toolkit";

import type { SqlDatabase } from "../../types/storage";
import type { Clause } from "./parseQuery";
import { intersectPostings } from "./rankMemories";
import { hasPostings, readPostings, type ClausePostings } from "./readPostings";
import { findSpellings } from "./spellingDictionary";

type Correction = { word: string; cost: number; memoryKeys: number[] };

const MAX_CORRECTED_WORD_COUNT = 4;
const MAX_SPELLINGS_PER_WORD = 24;

/**
 * Respells each word that no memory has, so that the whole query matches one of `memoryKeys`.
 * Returns null if no word needs it or no spelling achieves it. Quoted words stay as typed.
 */
export async function correctQuery(
  database: SqlDatabase,
  query: string,
  clauses: ClausePostings[],
  memoryKeys: number[],
): Promise<string | null> {
  const [matched, unmatched] = partition(clauses, hasPostings);
  if (unmatched.length === 0 || unmatched.length > MAX_CORRECTED_WORD_COUNT) return null;
  let candidateKeys = intersectPostings(matched, memoryKeys).map((memory) => memory.memoryKey);
  let correctedQuery = query;
  // Last to first, so that a replacement does not move the ranges that remain.
  for (const { clause } of unmatched.reverse()) {
    const correction = await selectCorrection(database, clause, candidateKeys);
    if (!correction) return null;
    candidateKeys = correction.memoryKeys;
    correctedQuery =
      correctedQuery.slice(0, clause.start) + correction.word + correctedQuery.slice(clause.end);
  }
  return correctedQuery;
}

/** Prefers the nearest spelling, then the one in most memories. */
async function selectCorrection(
  database: SqlDatabase,
  clause: Clause,
  candidateKeys: number[],
): Promise<Correction | undefined> {
  if (clause.isQuoted) return undefined;
  const isPrefix = clause.patterns.some((pattern) => pattern.isPrefix);
  const spellings = await findSpellings(database, clause.key, isPrefix);
  const respelledClauses = spellings.slice(0, MAX_SPELLINGS_PER_WORD).map(({ word }): Clause => ({
    ...clause,
    key: word,
    patterns: [{ kind: "compound", key: word, isPrefix: false }],
  }));
  const corrections = (await readPostings(database, respelledClauses))
    .map((postings, spellingIndex) => ({
      word: postings.clause.key,
      cost: spellings[spellingIndex]?.cost ?? Infinity,
      memoryKeys: intersectPostings([postings], candidateKeys).map((memory) => memory.memoryKey),
    }))
    .filter((correction) => correction.memoryKeys.length > 0);
  return orderBy(corrections, ["cost", ({ memoryKeys }) => memoryKeys.length], ["asc", "desc"])[0];
}
