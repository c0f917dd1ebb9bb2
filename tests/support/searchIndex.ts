import { vi } from "vitest";

import { buildMemory } from "../../dev/fakes/buildMemory";
import { createInMemorySqlDatabaseProvider } from "../../dev/fakes/inMemorySqlDatabaseProvider";
import type { Memory } from "../../domain/memory";
import { buildNoteText } from "../../domain/memoryText";
import type { TextRange } from "../../domain/textSection";
import { openMemoryIndex } from "../../src/services/search/openMemoryIndex";
import type { MemoryContent, MemoryIndex, MemoryListQuery } from "../../src/types/memoryIndex";

export const FIRST_PAGE = { area: null, offset: 0, limit: 50 };

export function buildNote(text: string, fields: Partial<Memory> = {}): MemoryContent {
  return { memory: buildMemory({ body: text, ...fields }), memoryText: buildNoteText(text) };
}

/** The notes have the ids m0, m1, …, oldest first. */
export function buildNotes(...texts: string[]) {
  return texts.map((text, index) => buildNote(text, { id: `m${index}`, createdAt: index }));
}

/** `contents` stands for the offline copy. */
export function buildIndexOptions(contents: MemoryContent[] = []) {
  return {
    sqlDatabaseProvider: createInMemorySqlDatabaseProvider(),
    userId: "user-1",
    errorReporter: { reportError: vi.fn() },
    readAllMemories: vi.fn(async function* () {
      yield contents;
    }),
  };
}

/** A report of damage fails the test, so that a rebuild cannot hide a faulty statement. */
export function openTestIndex(contents: MemoryContent[] = []) {
  const options = buildIndexOptions(contents);
  options.errorReporter.reportError.mockImplementation((error) => {
    throw error;
  });
  return openMemoryIndex(options);
}

export function runSearch(index: MemoryIndex, text: string, page: Partial<MemoryListQuery> = {}) {
  return index.searchMemories({ ...FIRST_PAGE, ...page, text });
}

export async function searchIds(index: MemoryIndex, text: string, page?: Partial<MemoryListQuery>) {
  return (await runSearch(index, text, page)).hits.map((hit) => hit.summary.id);
}

export async function searchContents(contents: MemoryContent[], text: string) {
  return runSearch(await openTestIndex(contents), text);
}

export function sliceRanges(text: string, ranges: TextRange[]) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}
