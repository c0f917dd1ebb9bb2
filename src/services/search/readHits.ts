import { invariant, zipWith } from "es-toolkit";

import type { MemorySummary } from "../../../domain/memorySummary";
import type { TextLocation } from "../../../domain/memoryText";
import type { SearchHit } from "../../types/memoryIndex";
import type { SqlDatabase } from "../../types/storage";
import { buildSnippet, SNIPPET_LENGTH } from "./buildSnippet";
import { createMatcher, type Matcher } from "./createMatcher";
import { mergeRanges } from "./findClauseMatches";
import { ID_BASE, TITLE_FRAGMENT_INDEX } from "./rowIds";
import { selectJsonArray } from "./selectJsonArray";
import type { Clause } from "./parseQuery";
import type { RankedMemory } from "./rankMemories";

type HitRow = TextLocation & {
  summary: MemorySummary;
  fragmentIndex: number;
  fragmentText: string;
  followingText: string;
};

const HIT_ROW_SQL = `
  json_object(
    'summary', json(summary),
    'pageIndex', page_index,
    'startSec', start_sec,
    'fragmentIndex', fragment.id % ${ID_BASE},
    'fragmentText', text,
    'followingText', (
      SELECT substr(ifnull(group_concat(text, ''), ''), 1, ?2) FROM (
        SELECT text FROM fragments
        WHERE id > fragment.id AND id < memory_key * ${ID_BASE} + ${TITLE_FRAGMENT_INDEX} LIMIT ?3
      )
    )
  )`;

// CROSS JOIN keeps the order of the ids.
const HIT_TABLES_SQL = `
  json_each(?1) AS fragment_ids
  CROSS JOIN fragments AS fragment ON fragment.id = fragment_ids.value
  CROSS JOIN memories ON memory_key = fragment.id / ${ID_BASE}`;

/** The length of a short sentence; a transcript has one fragment for each sentence. */
const SHORT_FRAGMENT_LENGTH = 50;

/** Reads one page of results in one call. The cost does not depend on the memories' lengths. */
export async function readHits(
  database: SqlDatabase,
  memories: RankedMemory[],
  clauses: Clause[],
): Promise<SearchHit[]> {
  // A phrase that starts at the end of a fragment continues in the following ones.
  const followingLength = SNIPPET_LENGTH + Math.max(...clauses.map(({ key }) => key.length));
  const rows = await selectJsonArray<HitRow>(database, HIT_ROW_SQL, HIT_TABLES_SQL, [
    JSON.stringify(memories.map((memory) => memory.snippetFragmentId)),
    followingLength,
    Math.floor(followingLength / SHORT_FRAGMENT_LENGTH),
  ]);
  invariant(
    rows.length === memories.length,
    `The index is corrupt: expected ${memories.length} fragments, found ${rows.length}`,
  );
  const findMatches = createMatcher(clauses);
  return zipWith(rows, memories, (row, { matchCount }) => buildHit(row, matchCount, findMatches));
}

function buildHit(row: HitRow, matchCount: number, findMatches: Matcher): SearchHit {
  const { summary, pageIndex, startSec, fragmentText, followingText } = row;
  const hasPrecedingText = row.fragmentIndex > 0 && row.fragmentIndex !== TITLE_FRAGMENT_INDEX;
  const snippet = buildSnippet({ fragmentText, followingText, hasPrecedingText }, findMatches);
  return {
    summary,
    matchCount,
    titleHighlights: mergeRanges(findMatches(summary.displayTitle)),
    snippet: snippet?.text ?? summary.preview,
    snippetHighlights: snippet?.highlights ?? [],
    location: { pageIndex, startSec },
  };
}
