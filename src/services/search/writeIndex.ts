import type { Memory } from "../../../domain/memory";
import { summarizeMemory } from "../../../domain/memorySummary";
import type { SqlDatabase } from "../../types/storage";
import type { IndexEntry } from "./buildIndexEntries";
import { insertWords } from "./spellingDictionary";
import { TABLE_WRITERS } from "./tableWriters";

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
