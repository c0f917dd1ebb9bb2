import type { LifeArea } from "../../domain/area";
import type { Memory, MemoryStatus } from "../../domain/memory";
import type { MemorySummary } from "../../domain/memorySummary";
import type { MemoryText, TextLocation } from "../../domain/memoryText";
import type { TextRange } from "../../domain/textSection";
import type { Unsubscribe } from "./backend";

export type MemoryContent = { memory: Memory; memoryText: MemoryText };

export type MemoryListQuery = { area: LifeArea | null; offset: number; limit: number };

export type SearchHit = {
  summary: MemorySummary;
  matchCount: number;
  /** Ranges of `summary.displayTitle`. */
  titleHighlights: TextRange[];
  snippet: string;
  /** Ranges of `snippet`. */
  snippetHighlights: TextRange[];
  location: TextLocation;
};

export type SearchResults = {
  hits: SearchHit[];
  totalCount: number;
  /** The respelled query that produced `hits`; null if the query was used as typed. */
  correctedQuery: string | null;
};

/**
 * One user's SQLite read model, which serves Home and Search. It is derived from the offline copy
 * and rebuilds itself when it is missing or damaged.
 */
export interface MemoryIndex {
  upsertMemories(contents: MemoryContent[]): Promise<void>;
  /** Updates every indexed field except the title and the text, without tokenising again. */
  updateMetadata(memories: Memory[]): Promise<void>;
  removeMemories(memoryIds: string[]): Promise<void>;
  /** Newest first. */
  listMemories(query: MemoryListQuery): Promise<MemorySummary[]>;
  getSummary(memoryId: string): Promise<MemorySummary | null>;
  countByStatus(): Promise<Record<MemoryStatus, number>>;
  searchMemories(query: MemoryListQuery & { text: string }): Promise<SearchResults>;
  /** Calls `listener` after each committed write, with the ids that it changed. */
  subscribe(listener: (memoryIds: string[]) => void): Unsubscribe;
  close(): Promise<void>;
}
