import type { Database, Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { invariant } from "es-toolkit";

import type { SqlDatabase, SqlDatabaseProvider, SqlValue } from "../../src/types/storage";

/** In-memory databases on the phone's SQLite version. Each survives `close` until it is deleted. */
export function createWasmSqlDatabaseProvider(
  loadSqlite: () => Promise<Sqlite3Static>,
): SqlDatabaseProvider {
  const databases = new Map<string, Database>();
  return {
    async openDatabase(name) {
      const sqlite = await loadSqlite();
      const database = databases.get(name) ?? new sqlite.oo1.DB(":memory:");
      databases.set(name, database);
      return createConnection(database, () => {
        const isInTransaction = sqlite.capi.sqlite3_txn_state(database, "main") > 0;
        if (isInTransaction) database.exec("ROLLBACK");
      });
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}

export function createConnection(database: Database, onClose: () => void): SqlDatabase {
  let isOpen = true;

  function getDatabase(): Database {
    invariant(isOpen, "The SQL connection is closed");
    return database;
  }

  return {
    executeScript: async (sql) => void getDatabase().exec(sql),
    async executeQuery<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = getDatabase().selectObjects(sql, parameters.length > 0 ? parameters : undefined);
      return rows as Row[];
    },
    async close() {
      if (isOpen && database.isOpen()) onClose();
      isOpen = false;
    },
  };
}
