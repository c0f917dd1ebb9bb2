import { Mutex } from "async-mutex";
import { invariant } from "es-toolkit";

import type { ErrorReporter } from "../../types/backend";
import type { MemoryContent } from "../../types/memoryIndex";
import type { SqlDatabase, SqlDatabaseProvider } from "../../types/storage";
import { buildIndexDatabaseName } from "../userStorage";
import { buildIndexEntries } from "./buildIndexEntries";
import { SCHEMA_SQL, SCHEMA_VERSION } from "./indexSchema";
import { writeEntries } from "./writeIndex";

export type MemoryIndexOptions = {
  sqlDatabaseProvider: SqlDatabaseProvider;
  userId: string;
  errorReporter: ErrorReporter;
  /**
   * Reads the offline copy in batches, for a rebuild. Any call to the index can start one, so this
   * must not call the index or wait for a lock that a caller of the index holds.
   */
  readAllMemories: () => AsyncIterable<MemoryContent[]>;
};

export type IndexConnection = {
  /** Runs operations one at a time. One that finds damage runs again after a rebuild. */
  runOperation<Result>(operation: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

// This is the file's only connection, so it keeps its lock instead of taking one for each statement.
// The journal then stays on disk; the size limit empties it, because deleteDatabase would leave it.
const CONNECTION_SQL = "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_size_limit = 0";

// expo-sqlite has no usable result code on Android, so damage is recognised by SQLite's messages.
// SyntaxError comes from JSON.parse on a damaged value.
const DAMAGE_PATTERN =
  /malformed|corrupt|not a database|file format|no such (?:fts5 )?(?:table|column)|vtable constructor|missing row|SyntaxError/i;

export function createIndexConnection(options: MemoryIndexOptions): IndexConnection {
  const { sqlDatabaseProvider, userId, errorReporter, readAllMemories } = options;
  const databaseName = buildIndexDatabaseName(userId);
  const mutex = new Mutex();
  let currentDatabase: SqlDatabase | null = null;
  let isComplete = false;
  let isClosed = false;

  async function getCompleteDatabase(): Promise<SqlDatabase> {
    const database = currentDatabase ?? (await openDatabase());
    isComplete ||= (await readSchemaVersion(database)) === SCHEMA_VERSION;
    return isComplete ? database : rebuildDatabase();
  }

  async function rebuildDatabase(): Promise<SqlDatabase> {
    await closeDatabase();
    await sqlDatabaseProvider.deleteDatabase(databaseName);
    const database = await openDatabase();
    await database.executeScript(`BEGIN; ${SCHEMA_SQL} COMMIT;`);
    for await (const contents of readAllMemories()) {
      await writeEntries(database, await buildIndexEntries(contents));
    }
    // The version is written last, so an interrupted rebuild starts again.
    await database.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    return database;
  }

  async function openDatabase(): Promise<SqlDatabase> {
    currentDatabase = await sqlDatabaseProvider.openDatabase(databaseName);
    await currentDatabase.executeScript(CONNECTION_SQL);
    return currentDatabase;
  }

  async function closeDatabase(): Promise<void> {
    const database = currentDatabase;
    currentDatabase = null;
    isComplete = false;
    await database?.close();
  }

  return {
    runOperation: (operation) =>
      mutex.runExclusive(async () => {
        invariant(!isClosed, "The memory index is closed");
        try {
          return await operation(await getCompleteDatabase());
        } catch (error) {
          const symptom = DAMAGE_PATTERN.exec(String(error))?.[0];
          if (!symptom) throw error;
          // The original message can quote stored text.
          errorReporter.reportError(new Error(`Rebuilding a damaged index: symptom=${symptom}`));
          return operation(await rebuildDatabase());
        }
      }),
    close: () =>
      mutex.runExclusive(() => {
        isClosed = true;
        return closeDatabase();
      }),
  };
}

async function readSchemaVersion(database: SqlDatabase): Promise<number | undefined> {
  const [row] = await database.executeQuery<{ user_version: number }>("PRAGMA user_version");
  return row?.user_version;
}
