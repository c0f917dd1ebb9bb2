import type { SqlDatabase } from "../../types/storage";
import { ID_BASE, MAX_MATCH_COUNT } from "./rowIds";
import { listTermRanges } from "./indexTerms";
import type { Clause, Pattern } from "./parseQuery";

/** A clause with one list of postings (see ID_BASE) for each of its patterns. */
export type ClausePostings = { clause: Clause; postingLists: number[][] };

type Lookup = { pattern: Pattern; parameters: [string, string] };

/** Each subquery returns the postings for one row of `lookups`, as a JSON array. */
const POSTINGS_SQL: Record<Pattern["kind"], string> = {
  // MATCH is faster for one term, but for a prefix it would merge the terms that share a posting.
  compound: `
    SELECT CASE WHEN lookups.column1 = lookups.column2
      THEN (SELECT json_group_array(rowid) FROM terms WHERE terms MATCH '"' || lookups.column1 || '"')
      ELSE (SELECT json_group_array(doc) FROM term_postings
            WHERE term >= lookups.column1 AND term <= lookups.column2)
    END`,
  // FTS5 finds the memories that have a phrase, but reports neither its count nor its offset.
  phrase: `
    WITH matches AS MATERIALIZED (
      SELECT
        rowid AS first_fragment_id,
        last_fragment_id,
        instr(normalized_text, lookups.column2) AS match_offset,
        ${buildPhraseCountSql("normalized_text")} - ${buildPhraseCountSql("overlap_text")}
          AS match_count
      FROM phrases WHERE phrases MATCH lookups.column1
    )
    SELECT json_group_array(min(match_count, ${MAX_MATCH_COUNT}) + ${ID_BASE} * (
      SELECT max(id) FROM fragments
      WHERE id BETWEEN first_fragment_id AND last_fragment_id AND normalized_offset < match_offset
    ))
    FROM matches WHERE match_count > 0`,
};

/** Makes at most two calls, for any number of clauses. */
export async function readPostings(
  database: SqlDatabase,
  clauses: Clause[],
): Promise<ClausePostings[]> {
  const allLookups = clauses.flatMap((clause) => clause.patterns).flatMap(listLookups);
  const postingLists = new Map<Pattern, number[]>();
  for (const [kind, postingsSql] of Object.entries(POSTINGS_SQL)) {
    const lookups = allLookups.filter(({ pattern }) => pattern.kind === kind);
    if (lookups.length === 0) continue;
    const rows = await database.executeQuery<{ postings: string }>(
      `SELECT (${postingsSql}) AS postings
       FROM (VALUES ${lookups.map(() => "(?, ?)").join()}) AS lookups`,
      lookups.flatMap((lookup) => lookup.parameters),
    );
    lookups.forEach(({ pattern }, rowIndex) => {
      const postings: number[] = JSON.parse(rows[rowIndex]?.postings ?? "[]");
      postingLists.set(pattern, postings.concat(postingLists.get(pattern) ?? []));
    });
  }
  return clauses.map((clause) => ({
    clause,
    postingLists: clause.patterns.map((pattern) => postingLists.get(pattern) ?? []),
  }));
}

export function hasPostings({ postingLists }: ClausePostings): boolean {
  return postingLists.some((postings) => postings.length > 0);
}

function listLookups(pattern: Pattern): Lookup[] {
  if (pattern.kind === "compound") {
    return listTermRanges(pattern).map((parameters) => ({ pattern, parameters }));
  }
  // A key has no quote mark, so it cannot end the FTS5 string.
  const { key, isPrefix } = pattern;
  return [{ pattern, parameters: isPrefix ? [`"${key}"*`, ` ${key}`] : [`"${key}"`, ` ${key} `] }];
}

function buildPhraseCountSql(column: string): string {
  return `(octet_length(${column}) - octet_length(replace(${column}, lookups.column2, '')))
          / octet_length(lookups.column2)`;
}
