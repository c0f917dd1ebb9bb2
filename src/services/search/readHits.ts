import type { MemorySummary } from "../../../domain/memorySummary";
import type { TextLocation } from "../../../domain/memoryText";
import type { SearchHit } from "../../types/memoryIndex";
import type { SqlDatabase } from "../../types/storage";
import { buildSnippet, SNIPPET_LENGTH } from "./buildSnippet";
import { findClauseMatches, mergeRanges } from "./findMatchRanges";
import { ID_BASE, TITLE_FRAGMENT_INDEX } from "./indexSchema";
import type { Clause } from "./parseQuery";
import { selectSnippetFragmentId, type RankedMemory } from "./rankMemories";

type HitRow = TextLocation & {
  summary: MemorySummary;
  matchCount: number;
  fragmentIndex: number;
  fragmentText: string;
  followingText: string;
};

// One JSON value for the page costs less to transfer than a value for each row and column.
const HITS_SQL = `
  SELECT json_group_array(json_object(
    'summary', json(summary),
    'matchCount', hit.value ->> 'matchCount',
    'pageIndex', page_index,
    'startSec', start_sec,
    'fragmentIndex', fragment.id % ${ID_BASE},
    'fragmentText', text,
    'followingText', (
      SELECT substr(ifnull(group_concat(text, ''), ''), 1, ${SNIPPET_LENGTH + 1}) FROM fragments
      WHERE id > fragment.id
        AND id < min(fragment.id + 3, memory_key * ${ID_BASE} + ${TITLE_FRAGMENT_INDEX})
    )
  )) AS hitRows
  FROM json_each(?) AS hit
  CROSS JOIN fragments AS fragment ON fragment.id = hit.value ->> 'fragmentId'
  CROSS JOIN memories ON memory_key = fragment.id / ${ID_BASE}`;

/** Reads one page of results in one call. The cost does not depend on the memories' lengths. */
export async function readHits(
  database: SqlDatabase,
  memories: RankedMemory[],
  clauses: Clause[],
): Promise<SearchHit[]> {
  if (memories.length === 0) return [];
  const requests = memories.map((memory) => ({
    fragmentId: selectSnippetFragmentId(memory),
    matchCount: memory.matchCount,
  }));
  const [result] = await database.executeQuery<{ hitRows: string }>(HITS_SQL, [
    JSON.stringify(requests),
  ]);
  const rows: HitRow[] = result ? JSON.parse(result.hitRows) : [];
  return rows.map((row) => buildHit(row, clauses));
}

function buildHit(row: HitRow, clauses: Clause[]): SearchHit {
  const { summary, matchCount, pageIndex, startSec, fragmentText, followingText } = row;
  const hasPrecedingText = row.fragmentIndex > 0 && row.fragmentIndex !== TITLE_FRAGMENT_INDEX;
  const snippet = buildSnippet({ fragmentText, followingText, hasPrecedingText }, clauses);
  return {
    summary,
    matchCount,
    titleHighlights: mergeRanges(findClauseMatches(summary.displayTitle, clauses)),
    snippet: snippet?.text ?? summary.preview,
    snippetHighlights: snippet?.highlights ?? [],
    location: { pageIndex, startSec },
  };
}
