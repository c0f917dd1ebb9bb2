/// <reference types="node" />
import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { once } from "es-toolkit";

import type { SqlDatabaseProvider } from "../../src/types/storage";
import { createWasmSqlDatabaseProvider } from "./wasmSqlDatabaseProvider";

/** Uses Node's own loader, because Jest's cannot load this ES module. */
export const loadSqlite = once((): Promise<Sqlite3Static> => {
  const loadModule = process.getBuiltinModule("module").createRequire(`${process.cwd()}/`);
  return loadModule("@sqlite.org/sqlite-wasm").default();
});

export function createInMemorySqlDatabaseProvider(): SqlDatabaseProvider {
  return createWasmSqlDatabaseProvider(loadSqlite);
}
