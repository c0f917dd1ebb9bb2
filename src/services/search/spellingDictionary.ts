import type { SqlDatabase } from "../../types/storage";
import type { IndexEntry } from "./buildIndexEntries";
import { computeEditDistances } from "./computeEditDistances";
import { getTermKey } from "./indexTerms";

/** A lower `cost` is a more likely correction. */
export type Spelling = { word: string; cost: number };

const DICTIONARY_WORD_PATTERN = /^[\p{L}\p{M}]{3,32}$/u;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_COMPLETION = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** A word that must be both corrected and completed ranks after every whole word. */
const COMPLETION_COST = 3;
const LETTER_MASK_BIT_COUNT = 31;

/** Words are never deleted: a correction is used only if the index has postings for it. */
export async function insertWords(database: SqlDatabase, entries: IndexEntry[]): Promise<void> {
  const keys = new Set<string>();
  for (const { terms } of entries) terms.forEach((_, term) => keys.add(getTermKey(term)));
  const rows = [...keys]
    .filter((key) => DICTIONARY_WORD_PATTERN.test(key))
    .map((word) => [word, computeLetterMask(word)]);
  await database.executeQuery(
    `INSERT OR IGNORE INTO words (first_letter, last_letter, length, word, letter_mask)
     SELECT substr(word, 1, 1), substr(word, -1), length(word), word, letter_mask
     FROM (SELECT value ->> 0 AS word, value ->> 1 AS letter_mask FROM json_each(?))`,
    [JSON.stringify(rows)],
  );
}

/** Returns indexed words near `key`, best first. Short keys and keys with a digit have none. */
export async function findSpellings(
  database: SqlDatabase,
  key: string,
  isPrefix: boolean,
): Promise<Spelling[]> {
  if (key.length < MIN_LENGTH_FOR_ONE_EDIT || !DICTIONARY_WORD_PATTERN.test(key)) return [];
  const maxDistance = key.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const canComplete = isPrefix && key.length >= MIN_LENGTH_FOR_COMPLETION;
  const words = await readCandidateWords(database, key, maxDistance, canComplete);
  return words
    .flatMap((word) => {
      const { wordDistance, prefixDistance } = computeEditDistances(key, word);
      if (wordDistance <= maxDistance) return { word, cost: wordDistance };
      return canComplete && prefixDistance <= 1 ? { word, cost: COMPLETION_COST } : [];
    })
    .sort((first, second) => first.cost - second.cost);
}

/**
 * One edit keeps the first or the last letter, and adds and removes at most one distinct letter.
 * Two edits that change both ends of a word are not found.
 */
async function readCandidateWords(
  database: SqlDatabase,
  key: string,
  maxDistance: number,
  canComplete: boolean,
): Promise<string[]> {
  const isNearSql = `length BETWEEN length(?1) - ${maxDistance} AND length(?1) + ${maxDistance}
    AND ${buildMaxBitCountSql("?2 & ~letter_mask", maxDistance)}
    AND ${buildMaxBitCountSql("letter_mask & ~?2", maxDistance)}`;
  const [row] = await database.executeQuery<{ words: string }>(
    `SELECT json_group_array(word) AS words FROM (
       SELECT word FROM words WHERE first_letter = substr(?1, 1, 1) AND ${isNearSql}
       UNION SELECT word FROM words WHERE last_letter = substr(?1, -1) AND ${isNearSql}
       UNION SELECT word FROM words WHERE ?3 AND first_letter = substr(?1, 1, 1)
         AND length > length(?1) AND ${buildMaxBitCountSql("?2 & ~letter_mask", 1)}
     )`,
    [key, computeLetterMask(key), Number(canComplete)],
  );
  return row ? JSON.parse(row.words) : [];
}

/** `x & (x - 1)` clears the lowest set bit of x. */
function buildMaxBitCountSql(bitsSql: string, maxBitCount: number): string {
  if (maxBitCount === 0) return `(${bitsSql}) = 0`;
  return buildMaxBitCountSql(`(${bitsSql}) & ((${bitsSql}) - 1)`, maxBitCount - 1);
}

function computeLetterMask(word: string): number {
  let mask = 0;
  for (const letter of word) mask |= 1 << (letter.charCodeAt(0) % LETTER_MASK_BIT_COUNT);
  return mask;
}
