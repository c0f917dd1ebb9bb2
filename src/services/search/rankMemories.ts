import { minBy, sumBy } from "es-toolkit";

import { ID_BASE, TITLE_FRAGMENT_INDEX } from "./indexSchema";
import type { ClausePostings } from "./readPostings";

export type RankedMemory = { memoryKey: number; matchCount: number; clauseHits: ClauseHit[] };

/** The matches of one clause in one memory. */
type ClauseHit = { matchCount: number; firstFragmentIndex: number };

/** Returns the memories of `memoryKeys` that match every clause, in the order of `memoryKeys`. */
export function intersectPostings(clauses: ClausePostings[], memoryKeys: number[]): RankedMemory[] {
  const hitMaps = clauses.map(collectClauseHits).sort((first, second) => first.size - second.size);
  const matchedKeys = hitMaps.reduce(
    (keys, hits) => keys.filter((memoryKey) => hits.has(memoryKey)),
    memoryKeys,
  );
  return matchedKeys.map((memoryKey) => {
    const clauseHits = hitMaps
      .map((hits) => hits.get(memoryKey))
      .filter((hit) => hit !== undefined);
    return { memoryKey, matchCount: sumBy(clauseHits, (hit) => hit.matchCount), clauseHits };
  });
}

/** Ranks by match count. `memoryKeys` is newest first and the sort is stable, so recency is next. */
export function rankMemories(clauses: ClausePostings[], memoryKeys: number[]): RankedMemory[] {
  return intersectPostings(clauses, memoryKeys).sort(
    (first, second) => second.matchCount - first.matchCount,
  );
}

/** The snippet shows the first match of the clause that is rarest in the memory's text. */
export function selectSnippetFragmentId({ memoryKey, clauseHits }: RankedMemory): number {
  const textHits = clauseHits.filter((hit) => hit.firstFragmentIndex !== TITLE_FRAGMENT_INDEX);
  const rarestHit = minBy(textHits, (hit) => hit.matchCount);
  return memoryKey * ID_BASE + (rarestHit?.firstFragmentIndex ?? TITLE_FRAGMENT_INDEX);
}

/** A clause's patterns can match the same text, so a memory keeps the one that matches most. */
function collectClauseHits({ postingLists }: ClausePostings): Map<number, ClauseHit> {
  return postingLists.map(decodePostings).reduce((bestHits, hits) => {
    hits.forEach((hit, memoryKey) => {
      if (hit.matchCount > (bestHits.get(memoryKey)?.matchCount ?? 0)) bestHits.set(memoryKey, hit);
    });
    return bestHits;
  });
}

function decodePostings(postings: number[]): Map<number, ClauseHit> {
  const hits = new Map<number, ClauseHit>();
  for (const posting of postings) {
    const fragmentId = Math.floor(posting / ID_BASE);
    const memoryKey = Math.floor(fragmentId / ID_BASE);
    const matchCount = posting - fragmentId * ID_BASE;
    const firstFragmentIndex = fragmentId - memoryKey * ID_BASE;
    const hit = hits.get(memoryKey);
    if (hit) {
      hit.matchCount += matchCount;
      hit.firstFragmentIndex = Math.min(hit.firstFragmentIndex, firstFragmentIndex);
    } else {
      hits.set(memoryKey, { matchCount, firstFragmentIndex });
    }
  }
  return hits;
}
