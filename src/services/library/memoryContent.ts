import { chunk, groupBy } from "es-toolkit";

import type { Memory } from "../../../domain/memory";
import { buildMemoryText, buildNoteText, type MemoryText } from "../../../domain/memoryText";
import type { MemoryContent } from "../../types/memoryIndex";
import type { LibraryStores } from "./libraryStores";
import { readExtractedSections } from "./textPartFiles";

// A batch holds its memories' whole text, and one document can have 2,000,000 characters.
const MAX_BATCH_TEXT_LENGTH = 2_000_000;
const MAX_BATCH_SIZE = 250;

/** Returns the ids of the stored corrections, keyed by memory id. */
export async function groupCorrectionIds(stores: LibraryStores): Promise<Map<string, string[]>> {
  const ids = await stores.corrections.listIds();
  return new Map(Object.entries(groupBy(ids, (id) => id.slice(0, id.lastIndexOf("_")))));
}

export async function readMemoryContent(
  stores: LibraryStores,
  memoryId: string,
): Promise<MemoryContent | null> {
  const memory = stores.memories.getVisibleRecord(await stores.memories.readEntry(memoryId));
  if (!memory) return null;
  const memoryText = await readMemoryText(stores, memory, await groupCorrectionIds(stores));
  return { memory, memoryText };
}

/** `memoryIds` defaults to every memory. Deleted and unreadable memories are omitted. */
export async function* readMemoryBatches(
  stores: LibraryStores,
  memoryIds?: string[],
): AsyncGenerator<MemoryContent[]> {
  const correctionIds = await groupCorrectionIds(stores);
  for (const ids of chunk(memoryIds ?? (await stores.memories.listIds()), MAX_BATCH_SIZE)) {
    let batch: MemoryContent[] = [];
    let textLength = 0;
    for (const memory of await stores.memories.readRecords(ids)) {
      const memoryText = await readMemoryText(stores, memory, correctionIds);
      batch.push({ memory, memoryText });
      textLength += memoryText.text.length;
      if (textLength < MAX_BATCH_TEXT_LENGTH) continue;
      yield batch;
      batch = [];
      textLength = 0;
    }
    if (batch.length > 0) yield batch;
  }
}

async function readMemoryText(
  stores: LibraryStores,
  memory: Memory,
  correctionIds: Map<string, string[]>,
): Promise<MemoryText> {
  if (memory.body !== null) return buildNoteText(memory.body);
  const sections = await readExtractedSections(stores.context, memory.id);
  if (sections) {
    const corrections = await stores.corrections.readRecords(correctionIds.get(memory.id) ?? []);
    return buildMemoryText(sections, corrections);
  }
  // The start of the text is on the memory itself, and is shown until the parts arrive.
  const inlineText = memory.transcript ?? memory.extractedText;
  return inlineText ? buildNoteText(inlineText) : buildMemoryText([]);
}
