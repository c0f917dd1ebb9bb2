import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { buildMemory } from "../../dev/fakes/buildMemory";
import { buildTextSection } from "../../dev/fakes/buildTextSection";
import { COLLECTIONS } from "../../domain/collections";
import { MAX_RETRIEVED_CHUNK_COUNT } from "../../domain/limits";
import type { Memory } from "../../domain/memory";
import { buildMemoryText } from "../../domain/memoryText";
import { findQuestion, saveQuestion } from "../../functions/src/ask/questionStore";
import { redactMemoryFromAnswers } from "../../functions/src/ask/redactAnswers";
import type { StoredQuestion } from "../../functions/src/ask/storedQuestion";
import { EMBEDDING_VERSION, embedQuestion } from "../../functions/src/chunks/embedding";
import { replaceMemoryChunks } from "../../functions/src/chunks/memoryChunks";
import { retrieveChunks } from "../../functions/src/chunks/retrieveChunks";
import { loadEmbeddingModels } from "../../functions/src/language/languageModels";
import { loadSentenceEncoder } from "../../functions/src/language/sentenceEncoder";
import { getMemoryReference } from "../../functions/src/memoryDocuments";
import { functionServices } from "./support/functionServices";
import { deleteMemory, readMemoryDocuments, reserveLease } from "./support/memories";

const { firestore } = functionServices;
const TRIP_NOTE = "The school trip costs 40 on Friday";

function storePages(memory: Memory, pages: string[]) {
  const sections = pages.map((text, pageIndex) => buildTextSection({ text, pageIndex }));
  return replaceMemoryChunks(firestore, memory, buildMemoryText(sections));
}

/** Stores a memory and its chunks without the emulated processMemory. */
async function storeMemory(fields: Partial<Memory>, pages: string[]) {
  const memory = buildMemory({ id: randomUUID(), userId: randomUUID(), kind: "scan", ...fields });
  await reserveLease({ userId: memory.userId, memoryId: memory.id }, "test");
  await getMemoryReference(firestore, memory.id).set(memory);
  await storePages(memory, pages);
  return memory;
}

async function readChunks(memory: Memory) {
  const chunks = await readMemoryDocuments(COLLECTIONS.chunks, memory);
  return chunks.sort((first, second) => first.startOffset - second.startOffset);
}

async function retrieveMemoryIds(userId: string, question: string) {
  const chunks = await retrieveChunks(
    firestore,
    userId,
    await embedQuestion(await loadEmbeddingModels(), question),
  );
  return chunks.map(({ memoryId }) => memoryId);
}

/** Returns a unit vector whose cosine with `embedding` is `similarity`. */
function buildQueryVector(embedding: number[], similarity: number) {
  const scale = similarity / Math.hypot(...embedding);
  const queryVector = embedding.map((value) => value * scale);
  // The term vector is sparse, and a dimension that is 0 in `embedding` is orthogonal to it.
  queryVector[embedding.indexOf(0)] = Math.sqrt(1 - similarity ** 2);
  return queryVector;
}

function buildQuestion(memory: Memory, fields: Partial<StoredQuestion> = {}): StoredQuestion {
  return {
    id: randomUUID(),
    userId: memory.userId,
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
    text: "How much?",
    resolvedText: "How much?",
    status: "answered",
    answer: `${TRIP_NOTE} [1]`,
    emphasisRanges: [],
    sourceChunkIds: ["chunk-1"],
    sources: [
      {
        memoryId: memory.id,
        start: 0,
        quote: TRIP_NOTE,
        pageIndex: 0,
        startSec: null,
        isDeleted: false,
      },
    ],
    memoryIds: [memory.id],
    isVerbatim: true,
    ...fields,
  };
}

describe("replaceMemoryChunks", () => {
  it("changes nothing when it is repeated", async () => {
    const memory = await storeMemory({}, [TRIP_NOTE, TRIP_NOTE]);
    const chunks = await readChunks(memory);

    await storePages(memory, [TRIP_NOTE, TRIP_NOTE]);

    expect(chunks).toMatchObject([{ embeddingVersion: EMBEDDING_VERSION }, { pageIndex: 1 }]);
    expect(await readChunks(memory)).toEqual(chunks);
  });

  it("embeds only the corrected page and moves the chunks after it", async () => {
    const memory = await storeMemory({ title: "Letter" }, ["Dear parnts", TRIP_NOTE]);
    const encodeTexts = vi.spyOn(await loadSentenceEncoder(), "encodeTexts");
    onTestFinished(() => encodeTexts.mockRestore());

    await storePages(memory, ["Dear parents", TRIP_NOTE]);

    expect(encodeTexts.mock.calls).toEqual([[["letter dear parents"]]]);
    expect(await readChunks(memory)).toMatchObject([
      { text: "Dear parents", startOffset: 0 },
      { text: TRIP_NOTE, startOffset: 14, embedding: expect.anything() },
    ]);
  });

  it("makes a word that occurs only in an edited title findable", async () => {
    const memory = await storeMemory({}, ["Paid in full"]);
    expect(await retrieveMemoryIds(memory.userId, "Harker boiler")).toEqual([]);

    await storePages({ ...memory, title: "Harker boiler" }, ["Paid in full"]);

    expect(await retrieveMemoryIds(memory.userId, "Harker boiler")).toEqual([memory.id]);
  });
});

describe("retrieveChunks", () => {
  it.each([
    { similarity: 0.26, expectedCount: 1 },
    { similarity: 0.24, expectedCount: 0 },
  ])(
    "compares a similarity of $similarity with the threshold of 0.25",
    async ({ similarity, expectedCount }) => {
      const memory = await storeMemory({}, [TRIP_NOTE]);
      const [{ embedding }] = await readChunks(memory);
      const queryVector = buildQueryVector(embedding.toArray(), similarity);

      const chunks = await retrieveChunks(firestore, memory.userId, queryVector);

      expect(chunks).toHaveLength(expectedCount);
    },
  );

  it("returns the 8 nearest chunks, nearest first", async () => {
    const other = await storeMemory({}, Array(10).fill(TRIP_NOTE));
    const nearest = await storeMemory({ userId: other.userId }, ["School trip"]);

    const memoryIds = await retrieveMemoryIds(other.userId, "School trip");

    expect(memoryIds).toEqual([nearest.id, ...Array(7).fill(other.id)]);
  });

  it("returns no chunk of an unrelated memory", async () => {
    const { userId } = await storeMemory({}, ["Roast the leeks for 25 minutes, then add feta"]);

    expect(await retrieveMemoryIds(userId, "When are the tax deadlines?")).toEqual([]);
  });

  it.each([
    { status: "processing", chunkCount: 3 },
    { status: "failed", chunkCount: 30 },
  ] as const)(
    "fills every result despite $chunkCount nearer chunks of a $status memory",
    async ({ status, chunkCount }) => {
      const ready = await storeMemory(
        {},
        range(10).map(() => TRIP_NOTE),
      );
      await storeMemory(
        { userId: ready.userId, status },
        range(chunkCount).map(() => "School trip"),
      );

      const memoryIds = await retrieveMemoryIds(ready.userId, "School trip");

      expect(memoryIds).toEqual(Array(MAX_RETRIEVED_CHUNK_COUNT).fill(ready.id));
    },
  );

  it("skips the chunks that remain of a deleted memory", async () => {
    const memory = await storeMemory({}, [TRIP_NOTE]);
    await deleteMemory(memory);
    await expect.poll(() => readChunks(memory)).toEqual([]);
    await storePages(memory, [TRIP_NOTE]);

    expect(await retrieveMemoryIds(memory.userId, "School trip")).toEqual([]);
  });
});

describe("a deletion", () => {
  it("prevents saving an answer that was generated before it", async () => {
    const memory = await storeMemory({}, []);
    const question = buildQuestion(memory);
    await deleteMemory(memory);

    expect(await saveQuestion(firestore, question)).toBeNull();
    expect(await findQuestion(firestore, memory.userId, question.id)).toBeNull();
  });

  it("of a memory that the model read but did not cite replaces its prose with the quotes", async () => {
    const cited = await storeMemory({}, []);
    const { userId } = cited;
    const uncited = await storeMemory({ userId }, []);
    const question = buildQuestion(cited, {
      answer: "It costs 40, less than the zoo. [1]",
      memoryIds: [cited.id, uncited.id],
      isVerbatim: false,
    });
    await saveQuestion(firestore, question);

    await redactMemoryFromAnswers(firestore, userId, uncited.id);

    expect((await findQuestion(firestore, userId, question.id))?.answer).toBe(`${TRIP_NOTE} [1]`);
  });
});
