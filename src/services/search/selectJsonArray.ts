import type { SqlDatabase, SqlValue } from "../../types/storage";

/**
 * Returns `valueSql` for each row of `fromSql`. One JSON text crosses the native bridge much faster
 * than a value for each row.
 */
export async function selectJsonArray<Value>(
  database: SqlDatabase,
  valueSql: string,
  fromSql: string,
  parameters: SqlValue[],
): Promise<Value[]> {
  const [row] = await database.executeQuery<{ json: string }>(
    `SELECT json_group_array(${valueSql}) AS json FROM ${fromSql}`,
    parameters,
  );
  return row ? JSON.parse(row.json) : [];
}
