import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { once } from "es-toolkit";

import type { SqlDatabaseProvider } from "../../src/types/storage";
import { createWasmSqlDatabaseProvider } from "../fakes/wasmSqlDatabaseProvider";

/** Defined by the preview page's script tag, because Metro cannot import the module. */
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

/** expo-sqlite's web build lacks FTS5. The index is in memory, so each page load rebuilds it. */
export function createPreviewSqlDatabaseProvider(): SqlDatabaseProvider {
  return createWasmSqlDatabaseProvider(once(() => sqlite3InitModule()));
}
