import { windowed } from "es-toolkit";

import type { SqlDatabase } from "../../types/storage";
import { parseQuery, type Clause } from "./parseQuery";
import { hasPostings, readPostings, type ClausePostings } from "./readPostings";

type JoinCandidate = { joinedQuery: string; joinedClause: Clause };

const JOINED_WORD_COUNTS = [2, 3, 4];
// Joining short groups of digits, as in "12 50", would make a different number.
const SHORT_DIGIT_GROUP_PATTERN = /\b\d{1,2}\s+\d|\d\s+\d{1,2}\b/;

/**
 * Removes the spaces from a word or code that the memories write without them, such as
 * "tooth brush" or "07700 900123". Returns null unless that covers every word with no match.
 */
export async function joinSplitWord(
  database: SqlDatabase,
  query: string,
  clauses: ClausePostings[],
): Promise<string | null> {
  const unmatched = clauses.filter((postings) => !hasPostings(postings));
  const candidates = JOINED_WORD_COUNTS.flatMap((wordCount) => windowed(clauses, wordCount))
    .filter((run) => unmatched.every((postings) => run.includes(postings)))
    .flatMap((run) => buildCandidate(query, run) ?? []);
  const joinedClauses = candidates.map((candidate) => candidate.joinedClause);
  const candidateIndex = (await readPostings(database, joinedClauses)).findIndex(hasPostings);
  return candidates[candidateIndex]?.joinedQuery ?? null;
}

function buildCandidate(query: string, run: ClausePostings[]): JoinCandidate | null {
  const start = Math.min(...run.map(({ clause }) => clause.start));
  const end = Math.max(...run.map(({ clause }) => clause.end));
  const words = query.slice(start, end);
  if (run.some(({ clause }) => clause.isQuoted) || SHORT_DIGIT_GROUP_PATTERN.test(words))
    return null;
  const joinedWord = words.replace(/\s/g, "");
  const [joinedClause, ...otherClauses] = parseQuery(joinedWord);
  if (!joinedClause || otherClauses.length > 0) return null;
  return { joinedQuery: query.slice(0, start) + joinedWord + query.slice(end), joinedClause };
}
