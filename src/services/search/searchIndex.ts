import { UserFacingError } from "../../../domain/errors";
import type { SearchResults } from "../../types/memoryIndex";
import type { SqlDatabase } from "../../types/storage";
import { correctSpelling } from "./correctSpelling";
import { joinSplitWord } from "./joinSplitWord";
import { MAX_SEARCH_QUERY_LENGTH, parseQuery } from "./parseQuery";
import { rankMemories } from "./rankMemories";
import { readHits } from "./readHits";
import { hasPostings, readPostings } from "./readPostings";

type SearchRequest = { text: string; offset: number; limit: number };

export const SEARCH_PAGE_SIZE = 20;
const NO_RESULTS: SearchResults = { hits: [], totalCount: 0, correctedQuery: null };

/** `memoryKeys` lists the memories to search, newest first. */
export async function searchIndex(
  database: SqlDatabase,
  request: SearchRequest,
  memoryKeys: number[],
): Promise<SearchResults> {
  assertQueryLength(request.text);
  let postings = await readPostings(database, parseQuery(request.text));
  if (postings.length === 0) return NO_RESULTS;

  let correctedQuery: string | null = null;
  if (!postings.every(hasPostings)) {
    correctedQuery =
      (await correctSpelling(database, request.text, postings, memoryKeys)) ??
      (await joinSplitWord(database, request.text, postings));
    if (correctedQuery === null) return NO_RESULTS;
    postings = await readPostings(database, parseQuery(correctedQuery));
  }

  const { totalCount, page } = rankMemories(postings, memoryKeys, request);
  if (totalCount === 0) return NO_RESULTS;
  const clauses = postings.map(({ clause }) => clause);
  return { hits: await readHits(database, page, clauses), totalCount, correctedQuery };
}

function assertQueryLength({ length }: string): void {
  if (length <= MAX_SEARCH_QUERY_LENGTH) return;
  throw new UserFacingError(
    `query length=${length} exceeds MAX_SEARCH_QUERY_LENGTH=${MAX_SEARCH_QUERY_LENGTH}`,
    `A search can be up to ${MAX_SEARCH_QUERY_LENGTH} characters. Try a few key words.`,
  );
}
