import { cp } from "node:fs/promises";

/** Puts the SQLite build where dev/public/index.html loads it. */
export async function copySqliteBuild(): Promise<void> {
  for (const fileName of ["sqlite3.js", "sqlite3.wasm"]) {
    await cp(
      `node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/${fileName}`,
      `dev/public/sqlite/${fileName}`,
    );
  }
}
