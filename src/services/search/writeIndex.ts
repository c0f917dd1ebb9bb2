import type { Memory } from "../../../domain/memory";
import { summarizeMemory } from "../../../domain/memorySummary";
import type { SqlDatabase, SqlValue } from "../../types/storage";
import type { IndexEntry } from "./buildIndexEntries";
import { buildFragmentId, encodePosting } from "./rowIds";
import { insertWords } from "./spellingDictionary";

type TableWriter = {
  table: string;
  columns: string[];
  buildRows: (entry: IndexEntry, memoryKey: number) => SqlValue[][];
};

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

const TABLE_WRITERS: TableWriter[] = [
  {
    table: "memories",
    columns: ["memory_key", "id", "summary"],
    buildRows: ({ summary }, memoryKey) => [[memoryKey, summary.id, JSON.stringify(summary)]],
  },
  {
    table: "fragments",
    columns: ["id", "normalized_offset", "page_index", "start_sec", "text"],
    buildRows: buildFragmentRows,
  },
  { table: "terms", columns: ["rowid", "term_list"], buildRows: buildTermRows },
  {
    table: "phrases",
    columns: ["rowid", "normalized_text"],
    buildRows: ({ fragments }, memoryKey) => [
      [memoryKey, `${fragments.map((fragment) => fragment.normalizedText).join("")} `],
    ],
  },
];

/** Replaces the entries in one transaction, with the same number of calls for any batch size. */
export async function writeEntries(database: SqlDatabase, entries: IndexEntry[]): Promise<void> {
  await runInTransaction(database, async () => {
    const memoryIds = entries.map((entry) => entry.summary.id);
    await deleteEntries(database, memoryIds);
    const [row] = await database.executeQuery<{ maxKey: number | null }>(
      "SELECT max(memory_key) AS maxKey FROM memories",
    );
    const firstKey = (row?.maxKey ?? 0) + 1;
    for (const { table, columns, buildRows } of TABLE_WRITERS) {
      const rows = entries.flatMap((entry, entryIndex) => buildRows(entry, firstKey + entryIndex));
      const values = columns.map((_, columnIndex) => `value ->> ${columnIndex}`);
      await database.executeQuery(
        `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
        [JSON.stringify(rows)],
      );
    }
    await insertWords(database, entries);
  });
}

export async function writeMetadata(database: SqlDatabase, memories: Memory[]): Promise<void> {
  await database.executeQuery(
    `UPDATE memories
     SET summary = json_set(change.value,
       '$.title', summary ->> 'title',
       '$.displayTitle', summary ->> 'displayTitle',
       '$.preview', summary ->> 'preview')
     FROM json_each(?) AS change WHERE memories.id = change.value ->> 'id'`,
    [JSON.stringify(memories.map((memory) => summarizeMemory(memory, "")))],
  );
}

export async function deleteEntries(database: SqlDatabase, memoryIds: string[]): Promise<void> {
  await database.executeQuery("DELETE FROM memories WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(memoryIds),
  ]);
}

async function runInTransaction(database: SqlDatabase, write: () => Promise<void>): Promise<void> {
  await database.executeScript("BEGIN");
  try {
    await write();
    await database.executeScript("COMMIT");
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await Promise.allSettled([database.executeScript("ROLLBACK")]);
    throw error;
  }
}

function buildFragmentRows({ fragments }: IndexEntry, memoryKey: number): SqlValue[][] {
  let nextOffset = 0;
  return fragments.map(({ fragmentIndex, normalizedText, pageIndex, startSec, text }) => {
    const offset = nextOffset;
    // SQLite's instr() counts code points.
    nextOffset += normalizedText.replace(SURROGATE_PAIR_PATTERN, " ").length;
    // SQLite's text functions stop at a NUL character.
    const storedText = text.replaceAll("\0", " ");
    return [buildFragmentId(memoryKey, fragmentIndex), offset, pageIndex, startSec, storedText];
  });
}

function buildTermRows({ terms }: IndexEntry, memoryKey: number): SqlValue[][] {
  const termLists = new Map<number, string>();
  terms.forEach(({ firstFragmentIndex, matchCount }, term) => {
    const posting = encodePosting({ memoryKey, fragmentIndex: firstFragmentIndex, matchCount });
    termLists.set(posting, `${termLists.get(posting) ?? ""} ${term}`);
  });
  // FTS5 writes a new segment whenever a row id is lower than the previous one.
  return [...termLists].sort(([first], [second]) => first - second);
}
