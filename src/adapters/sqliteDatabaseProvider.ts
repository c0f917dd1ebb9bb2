import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqlDatabase, SqlDatabaseProvider } from "../types/storage";

async function openDatabase(name: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(name, {
    // The default also finalizes FTS5's internal statements, which FTS5 then frees a second time.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

async function deleteDatabase(name: string): Promise<void> {
  try {
    await deleteDatabaseAsync(name);
  } catch (error) {
    // On iOS a missing file has the same error code as every other failure to delete.
    const isMissing = error instanceof Error && /Database .* not found/.test(error.message);
    if (!isMissing) throw error;
  }
}

export const sqliteDatabaseProvider: SqlDatabaseProvider = { openDatabase, deleteDatabase };
