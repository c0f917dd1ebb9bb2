import type { LifeArea } from "../../../domain/area";
import type { MemoryStatus } from "../../../domain/memory";
import type { MemorySummary } from "../../../domain/memorySummary";
import type { MemoryListQuery } from "../../types/memoryIndex";
import type { SqlDatabase } from "../../types/storage";
import { selectJsonArray } from "./selectJsonArray";

type SummaryRow = { summary: string };

/** Parameter 1 is `area`. Two conditions, because SQLite would use no index for their disjunction. */
function buildNewestFirstSql(column: string, area: LifeArea | null): string {
  return `SELECT ${column} FROM memories WHERE ${area === null ? "?1 IS NULL" : "area = ?1"}
          ORDER BY created_at DESC, id DESC`;
}

export async function listSummaries(
  database: SqlDatabase,
  { area, offset, limit }: MemoryListQuery,
): Promise<MemorySummary[]> {
  const rows = await database.executeQuery<SummaryRow>(
    `${buildNewestFirstSql("summary", area)} LIMIT ?2 OFFSET ?3`,
    [area, limit, offset],
  );
  return rows.map((row) => JSON.parse(row.summary));
}

/** Returns the key of every memory in `area`, newest first. */
export function listMemoryKeys(database: SqlDatabase, area: LifeArea | null): Promise<number[]> {
  return selectJsonArray(database, "memory_key", `(${buildNewestFirstSql("memory_key", area)})`, [
    area,
  ]);
}

export async function readSummary(
  database: SqlDatabase,
  memoryId: string,
): Promise<MemorySummary | null> {
  const [row] = await database.executeQuery<SummaryRow>(
    "SELECT summary FROM memories WHERE id = ?",
    [memoryId],
  );
  return row ? JSON.parse(row.summary) : null;
}

export async function countByStatus(database: SqlDatabase): Promise<Record<MemoryStatus, number>> {
  const rows = await database.executeQuery<{ status: MemoryStatus; memoryCount: number }>(
    "SELECT status, count(*) AS memoryCount FROM memories GROUP BY status",
  );
  const counts = { local: 0, uploading: 0, processing: 0, ready: 0, failed: 0 };
  for (const { status, memoryCount } of rows) counts[status] = memoryCount;
  return counts;
}
