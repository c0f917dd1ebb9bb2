import { chunk } from "es-toolkit";

import type { Memory } from "../../../domain/memory";
import { buildMemoryText, buildNoteText, type MemoryText } from "../../../domain/memoryText";
import { buildCorrectionId } from "../../../domain/textSection";
import type { MemoryContent } from "../../types/memoryIndex";
import type { LibraryStores } from "./libraryStores";
import { readExtractedSections } from "./textPartFiles";

// A batch holds its memories' whole text, and one document can have 2,000,000 characters.
const MAX_BATCH_TEXT_LENGTH = 2_000_000;
const MAX_BATCH_SIZE = 250;

export async function readMemoryContent(
  stores: LibraryStores,
  memoryId: string,
): Promise<MemoryContent | null> {
  const memory = stores.memories.getVisibleRecord(await stores.memories.readEntry(memoryId));
  return memory && { memory, memoryText: await readMemoryText(stores, memory) };
}

/** `memoryIds` defaults to every memory. Deleted and unreadable memories are omitted. */
export async function* readMemoryBatches(
  stores: LibraryStores,
  memoryIds?: string[],
): AsyncGenerator<MemoryContent[]> {
  for (const ids of chunk(memoryIds ?? [...(await stores.memories.getIds())], MAX_BATCH_SIZE)) {
    let batch: MemoryContent[] = [];
    let textLength = 0;
    for (const memory of await stores.memories.readRecords(ids)) {
      const memoryText = await readMemoryText(stores, memory);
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

async function readMemoryText(stores: LibraryStores, memory: Memory): Promise<MemoryText> {
  if (memory.body !== null) return buildNoteText(memory.body);
  const sections = await readExtractedSections(stores.context, memory.id);
  if (sections) {
    const storedIds = await stores.corrections.getIds();
    const correctionIds = sections
      .map((_section, sectionIndex) => buildCorrectionId(memory.id, sectionIndex))
      .filter((id) => storedIds.has(id));
    return buildMemoryText(sections, await stores.corrections.readRecords(correctionIds));
  }
  // The start of the text is on the memory itself, and is shown until the parts arrive.
  const inlineText = memory.transcript ?? memory.extractedText;
  return inlineText ? buildNoteText(inlineText) : buildMemoryText([]);
}
