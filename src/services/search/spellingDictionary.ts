import { range, reverseString } from "es-toolkit";

import type { SqlDatabase, SqlValue } from "../../types/storage";
import type { IndexEntry } from "./buildIndexEntries";
import { getTermKey, MAX_CODE_POINT } from "./indexTerms";
import { isWithinEditDistance } from "./isWithinEditDistance";
import { selectJsonArray } from "./selectJsonArray";

/** Selects the words of the given lengths that have either affix. A null affix selects nothing. */
type WordFilter = { lengths: number[]; prefix: string; reversedSuffix: string | null };

export const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 32;
const DICTIONARY_WORD_PATTERN = new RegExp(
  `^[\\p{L}\\p{M}]{${MIN_WORD_LENGTH},${MAX_WORD_LENGTH}}$`,
  "u",
);
const SHORT_AFFIX_LENGTH = 2;
const LETTER_MASK_BIT_COUNT = 31;

export function isDictionaryWord(key: string): boolean {
  return DICTIONARY_WORD_PATTERN.test(key);
}

/** Words are never deleted: a correction is used only if the index has postings for it. */
export async function insertWords(database: SqlDatabase, entries: IndexEntry[]): Promise<void> {
  const allTerms = new Set(entries.flatMap(({ terms }) => [...terms.keys()]));
  // Sorted words touch fewer pages.
  const words = [...allTerms].map(getTermKey).filter(isDictionaryWord).sort();
  const newWords = await selectWords(
    database,
    `SELECT value AS word FROM json_each(?) WHERE NOT ${buildWordExistsSql("value")}`,
    [JSON.stringify(words)],
  );
  if (newWords.length === 0) return;
  await database.executeQuery(
    `INSERT OR IGNORE INTO words (length, word, reversed_word, letter_mask)
     SELECT length(value ->> 0), value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(newWords.map((word) => [word, reverseString(word), computeLetterMask(word)]))],
  );
}

/**
 * One edit leaves the first or the last half of a word unchanged. Two edits are not found if they
 * change both the first two and the last two letters.
 */
export async function findNearWords(
  database: SqlDatabase,
  key: string,
  maxDistance: number,
): Promise<string[]> {
  const affixLength = maxDistance === 1 ? Math.floor((key.length - 1) / 2) : SHORT_AFFIX_LENGTH;
  const words = await readCandidateWords(database, key, maxDistance, {
    lengths: range(key.length - maxDistance, key.length + maxDistance + 1),
    prefix: key.slice(0, affixLength),
    reversedSuffix: reverseString(key).slice(0, affixLength),
  });
  return words.filter((word) => isWithinEditDistance(key, word, maxDistance));
}

/** Returns longer words that start with `key` after one edit, other than to its first two letters. */
export async function findNearCompletions(database: SqlDatabase, key: string): Promise<string[]> {
  const words = await readCandidateWords(database, key, 1, {
    lengths: range(key.length, MAX_WORD_LENGTH + 1),
    prefix: key.slice(0, SHORT_AFFIX_LENGTH),
    reversedSuffix: null,
  });
  return words.filter((word) => isWithinEditDistance(key, word, 1, true));
}

/** Returns `key` with a space at each offset that leaves two dictionary words. */
export function findWordPairs(database: SqlDatabase, key: string): Promise<string[]> {
  return selectWords(
    database,
    `SELECT first_word || ' ' || second_word AS word
     FROM (SELECT substr(?1, 1, value) AS first_word, substr(?1, value + 1) AS second_word
           FROM json_each(?2))
     WHERE ${buildWordExistsSql("first_word")} AND ${buildWordExistsSql("second_word")}`,
    [key, JSON.stringify(range(MIN_WORD_LENGTH, key.length - MIN_WORD_LENGTH + 1))],
  );
}

/** Each edit removes at most one distinct letter, so the letter mask rejects most words in SQL. */
function readCandidateWords(
  database: SqlDatabase,
  key: string,
  maxDistance: number,
  { lengths, prefix, reversedSuffix }: WordFilter,
): Promise<string[]> {
  const selectSql = `SELECT word FROM json_each(?1) CROSS JOIN words ON length = value
                     WHERE ${buildMaxBitCountSql("?2 & ~letter_mask", maxDistance)}`;
  return selectWords(
    database,
    `${selectSql} AND word BETWEEN ?3 AND ?3 || ?5
     UNION ${selectSql} AND reversed_word BETWEEN ?4 AND ?4 || ?5`,
    [JSON.stringify(lengths), computeLetterMask(key), prefix, reversedSuffix, MAX_CODE_POINT],
  );
}

function selectWords(
  database: SqlDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<string[]> {
  return selectJsonArray(database, "word", `(${sql})`, parameters);
}

function buildWordExistsSql(wordSql: string): string {
  return `EXISTS (SELECT 1 FROM words WHERE length = length(${wordSql}) AND word = ${wordSql})`;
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
