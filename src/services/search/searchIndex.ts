import { UserFacingError } from "../../../domain/errors";
import type { SearchResults } from "../../types/memoryIndex";
import type { SqlDatabase } from "../../types/storage";
import { correctQuery } from "./correctQuery";
import { parseQuery } from "./parseQuery";
import { rankMemories } from "./rankMemories";
import { readHits } from "./readHits";
import { readPostings } from "./readPostings";

type SearchRequest = { text: string; offset: number; limit: number };

export const SEARCH_PAGE_SIZE = 20;
const MAX_SEARCH_QUERY_LENGTH = 500;

/** `memoryKeys` lists the memories to search, newest first. */
export async function searchIndex(
  database: SqlDatabase,
  { text, offset, limit }: SearchRequest,
  memoryKeys: number[],
): Promise<SearchResults> {
  assertQueryLength(text);
  const typedPostings = await readPostings(database, parseQuery(text));
  if (typedPostings.length === 0) return { hits: [], totalCount: 0, correctedQuery: null };

  const correctedQuery = await correctQuery(database, text, typedPostings, memoryKeys);
  const postings =
    correctedQuery === null
      ? typedPostings
      : await readPostings(database, parseQuery(correctedQuery));
  const memories = rankMemories(postings, memoryKeys);
  const clauses = postings.map(({ clause }) => clause);
  const hits = await readHits(database, memories.slice(offset, offset + limit), clauses);
  return { hits, totalCount: memories.length, correctedQuery };
}

function assertQueryLength({ length }: string): void {
  if (length <= MAX_SEARCH_QUERY_LENGTH) return;
  throw new UserFacingError(
    `query length=${length} exceeds MAX_SEARCH_QUERY_LENGTH=${MAX_SEARCH_QUERY_LENGTH}`,
    `A search can be up to ${MAX_SEARCH_QUERY_LENGTH} characters. Try a few key words.`,
  );
}
