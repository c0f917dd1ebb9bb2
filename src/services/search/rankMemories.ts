import { groupBy, sortBy } from "es-toolkit";
import { max } from "es-toolkit/compat";

import type { ClausePostings } from "./readPostings";
import { buildFragmentId, decodePosting, TITLE_FRAGMENT_INDEX } from "./rowIds";

export type RankedMemory = { matchCount: number; snippetFragmentId: number };

type Ranking = { totalCount: number; page: RankedMemory[] };

/** One clause's matches, indexed by memory key. A common word matches every memory. */
type MatchTable = { matchCounts: Uint32Array; firstFragmentIndexes: Uint16Array };

/** Ranks by match count. `memoryKeys` is newest first, and equal counts keep that order. */
export function rankMemories(
  clauses: ClausePostings[],
  memoryKeys: number[],
  { offset, limit }: { offset: number; limit: number },
): Ranking {
  const tables = clauses.map(buildMatchTable);
  const matchingKeys = filterKeys(tables, memoryKeys);
  const keysByCount = groupBy(matchingKeys, (memoryKey) => countMatches(tables, memoryKey));
  const rankedKeys: number[] = [];
  // An object lists its integer keys in ascending order.
  for (const keys of Object.values(keysByCount).reverse()) {
    rankedKeys.push(...keys.slice(0, offset + limit - rankedKeys.length));
  }
  const page = rankedKeys.slice(offset).map((memoryKey) => ({
    matchCount: countMatches(tables, memoryKey),
    snippetFragmentId: buildFragmentId(memoryKey, selectSnippetFragmentIndex(tables, memoryKey)),
  }));
  return { totalCount: matchingKeys.length, page };
}

/** Returns those of `memoryKeys` that match every clause. */
export function filterMatchingKeys(clauses: ClausePostings[], memoryKeys: number[]): number[] {
  return filterKeys(clauses.map(buildMatchTable), memoryKeys);
}

function filterKeys(tables: MatchTable[], memoryKeys: number[]): number[] {
  return tables.reduce(
    (keys, { matchCounts }) => keys.filter((memoryKey) => matchCounts[memoryKey]),
    memoryKeys,
  );
}

function countMatches(tables: MatchTable[], memoryKey: number): number {
  let matchCount = 0;
  for (const { matchCounts } of tables) matchCount += matchCounts[memoryKey] ?? 0;
  return matchCount;
}

/** The snippet shows the first match of the clause that is rarest in the memory's text. */
function selectSnippetFragmentIndex(tables: MatchTable[], memoryKey: number): number {
  const textMatches = tables
    .map((table) => ({
      matchCount: table.matchCounts[memoryKey] ?? 0,
      fragmentIndex: table.firstFragmentIndexes[memoryKey] ?? TITLE_FRAGMENT_INDEX,
    }))
    .filter(({ fragmentIndex }) => fragmentIndex !== TITLE_FRAGMENT_INDEX);
  const [rarest] = sortBy(textMatches, ["matchCount", "fragmentIndex"]);
  return rarest?.fragmentIndex ?? TITLE_FRAGMENT_INDEX;
}

/** A clause's patterns can match the same text, so a memory keeps the highest of their counts. */
function buildMatchTable({ postingLists }: ClausePostings): MatchTable {
  const maxPosting = Math.max(...postingLists.map((postings) => max(postings) ?? 0));
  const keyCount = decodePosting(maxPosting).memoryKey + 1;
  const matchCounts = new Uint32Array(keyCount);
  const firstFragmentIndexes = new Uint16Array(keyCount).fill(TITLE_FRAGMENT_INDEX);
  for (const postings of postingLists) {
    const patternCounts = new Uint32Array(keyCount);
    for (const posting of postings) {
      const { memoryKey, fragmentIndex, matchCount } = decodePosting(posting);
      const patternCount = (patternCounts[memoryKey] ?? 0) + matchCount;
      patternCounts[memoryKey] = patternCount;
      matchCounts[memoryKey] = Math.max(matchCounts[memoryKey] ?? 0, patternCount);
      firstFragmentIndexes[memoryKey] = Math.min(
        firstFragmentIndexes[memoryKey] ?? 0,
        fragmentIndex,
      );
    }
  }
  return { matchCounts, firstFragmentIndexes };
}
