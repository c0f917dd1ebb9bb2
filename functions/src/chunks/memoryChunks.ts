import { hash, randomUUID } from "node:crypto";

import { chunk as splitIntoBatches, groupBy, isEqual, sortBy } from "es-toolkit";
import { FieldValue, type Firestore, type WriteBatch } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { isRecordingKind, type Memory } from "../../../domain/memory";
import { summarizeMemory } from "../../../domain/memorySummary";
import type { MemoryText } from "../../../domain/memoryText";
import { loadEmbeddingModels } from "../language/languageModels";
import { loadTextAnalyzer } from "../language/textAnalyzer";
import { queryByMemory } from "../memoryDocuments";
import { chunkSchema, type Chunk, type ChunkContent } from "./chunk";
import { embedChunks, EMBEDDING_VERSION, getMemoryTitle } from "./embedding";
import { splitIntoChunks } from "./splitIntoChunks";

// Firestore's client needs about 1 MB to serialise one vector.
const EMBEDDING_BATCH_SIZE = 4;
const WRITE_BATCH_SIZE = 128;

/** Makes a memory without text findable by its title. */
const TITLE_ONLY_CONTENT: ChunkContent = {
  text: "",
  startOffset: 0,
  startSec: null,
  pageIndex: null,
  focus: { start: 0, end: 0 },
  statements: [],
};

/**
 * Makes the stored chunks of `memory` equal to those of `memoryText`, embedding only the chunks
 * whose content changed. Each batch is stored as it is embedded, so a repeated call resumes.
 */
export async function replaceMemoryChunks(
  firestore: Firestore,
  memory: Memory,
  memoryText: MemoryText,
): Promise<void> {
  const collection = firestore.collection(COLLECTIONS.chunks);
  const key = { userId: memory.userId, memoryId: memory.id };
  const { docs } = await queryByMemory(firestore, COLLECTIONS.chunks, key)
    .select(...Object.keys(chunkSchema.shape))
    .get();
  const unusedDocuments = groupBy(
    sortBy(docs, [(document) => document.get("startOffset")]),
    (document): string => document.get("contentHash"),
  );

  const newChunks: Chunk[] = [];
  const movedChunks: Chunk[] = [];
  for (const fields of await buildChunkFields(memory, memoryText)) {
    const document = unusedDocuments[fields.contentHash]?.shift();
    const chunk = { ...fields, id: document?.id ?? randomUUID() };
    if (!document) newChunks.push(chunk);
    else if (!isEqual(document.data(), chunk)) movedChunks.push(chunk);
  }

  await createChunks(firestore, memory, newChunks);
  await writeInBatches(firestore, movedChunks, (batch, chunk) =>
    batch.update(collection.doc(chunk.id), chunk),
  );
  await writeInBatches(firestore, Object.values(unusedDocuments).flat(), (batch, document) =>
    batch.delete(document.ref),
  );
}

export async function buildChunkFields(
  memory: Memory,
  memoryText: MemoryText,
): Promise<Omit<Chunk, "id">[]> {
  const title = getMemoryTitle(memory);
  const hasWrappedLines = memory.kind !== "note" && !isRecordingKind(memory.kind);
  const contents = splitIntoChunks(memoryText, hasWrappedLines, await loadTextAnalyzer());
  if (contents.length === 0 && title.trim() !== "") contents.push(TITLE_ONLY_CONTENT);
  // Most scans are untitled, and their first line names the sender or the shop.
  const isUntitledPage = hasWrappedLines && title === "";
  const heading = isUntitledPage ? summarizeMemory(memory, memoryText.text).displayTitle : "";
  return contents.map((content) => ({
    ...content,
    heading,
    userId: memory.userId,
    memoryId: memory.id,
    embeddingVersion: EMBEDDING_VERSION,
    contentHash: hash(
      "sha256",
      JSON.stringify([EMBEDDING_VERSION, title, heading, content.text, content.focus]),
    ),
  }));
}

async function createChunks(firestore: Firestore, memory: Memory, chunks: Chunk[]): Promise<void> {
  const collection = firestore.collection(COLLECTIONS.chunks);
  for (const batchChunks of splitIntoBatches(chunks, EMBEDDING_BATCH_SIZE)) {
    const vectors = await embedChunks(await loadEmbeddingModels(), memory, batchChunks);
    await writeInBatches(firestore, [...batchChunks.entries()], (batch, [index, chunk]) =>
      batch.set(collection.doc(chunk.id), {
        ...chunk,
        embedding: FieldValue.vector(vectors[index]),
      }),
    );
  }
}

async function writeInBatches<T>(
  firestore: Firestore,
  items: T[],
  addWrite: (batch: WriteBatch, item: T) => void,
): Promise<void> {
  for (const batchItems of splitIntoBatches(items, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const item of batchItems) addWrite(batch, item);
    await batch.commit();
  }
}
