import type { SqlDatabase } from "../../types/storage";
import type { IndexEntry } from "./buildIndexEntries";
import { getTermKey } from "./indexTerms";
import { isWithinEditDistance } from "./isWithinEditDistance";

const DICTIONARY_WORD_PATTERN = /^[\p{L}\p{M}]{3,32}$/u;
const LETTER_MASK_BIT_COUNT = 31;

export function isDictionaryWord(key: string): boolean {
  return DICTIONARY_WORD_PATTERN.test(key);
}

/** Words are never deleted: a correction is used only if the index has postings for it. */
export async function insertWords(database: SqlDatabase, entries: IndexEntry[]): Promise<void> {
  const allTerms = new Set(entries.flatMap(({ terms }) => [...terms.keys()]));
  // Sorted words touch fewer pages.
  const words = [...allTerms].map(getTermKey).filter(isDictionaryWord).sort();
  // Not built from an object, because Hermes limits the number of an object's properties.
  const members = words.map((word) => `${JSON.stringify(word)}:${computeLetterMask(word)}`);
  await database.executeQuery(
    `INSERT OR IGNORE INTO words (first_letter, last_letter, length, word, letter_mask)
     SELECT substr(key, 1, 1), substr(key, -1), length(key), key, value FROM json_each(?)`,
    [`{${members.join()}}`],
  );
}

/**
 * One edit keeps the first or the last letter, and adds and removes at most one distinct letter.
 * Two edits that change both ends of a word are not found.
 */
export async function findNearWords(
  database: SqlDatabase,
  key: string,
  maxDistance: number,
): Promise<string[]> {
  const isNearSql = `length BETWEEN length(?1) - ${maxDistance} AND length(?1) + ${maxDistance}
    AND ${buildMaxBitCountSql("?2 & ~letter_mask", maxDistance)}
    AND ${buildMaxBitCountSql("letter_mask & ~?2", maxDistance)}`;
  const words = await readWords(
    database,
    key,
    `SELECT word FROM words WHERE first_letter = substr(?1, 1, 1) AND ${isNearSql}
     UNION SELECT word FROM words WHERE last_letter = substr(?1, -1) AND ${isNearSql}`,
  );
  return words.filter((word) => isWithinEditDistance(key, word, maxDistance));
}

/** Returns longer words that start with `key` after one edit, other than to its first letter. */
export async function findNearCompletions(database: SqlDatabase, key: string): Promise<string[]> {
  const words = await readWords(
    database,
    key,
    `SELECT word FROM words WHERE first_letter = substr(?1, 1, 1) AND length > length(?1)
     AND ${buildMaxBitCountSql("?2 & ~letter_mask", 1)}`,
  );
  return words.filter((word) => isWithinEditDistance(key, word, 1, true));
}

/** In `sql`, parameter 1 is `key` and parameter 2 is its letter mask. */
async function readWords(database: SqlDatabase, key: string, sql: string): Promise<string[]> {
  const [row] = await database.executeQuery<{ words: string }>(
    `SELECT json_group_array(word) AS words FROM (${sql})`,
    [key, computeLetterMask(key)],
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
