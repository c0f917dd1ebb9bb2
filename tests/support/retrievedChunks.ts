import { buildMemory } from "../../dev/fakes/buildMemory";
import { MAX_RETRIEVED_CHUNK_COUNT, MIN_COSINE_SIMILARITY } from "../../domain/limits";
import type { Memory } from "../../domain/memory";
import { buildNoteText } from "../../domain/memoryText";
import { embedChunks, embedQuestion, getMemoryTitle } from "../../functions/src/chunks/embedding";
import { buildChunkFields } from "../../functions/src/chunks/memoryChunks";
import type { RetrievedChunk } from "../../functions/src/chunks/retrieveChunks";
import { loadEmbeddingModels } from "../../functions/src/language/languageModels";

/** A note's body, or a memory whose `body` stands for its text. */
export type MemoryInput = string | Partial<Memory>;

/** Retrieves without Firestore. Memory n has the id "memory-n" and was saved on n January 2026. */
export async function retrieveInMemory(question: string, inputs: MemoryInput[]) {
  const models = await loadEmbeddingModels();
  const queryVector = await embedQuestion(models, question);
  const chunks: RetrievedChunk[] = [];
  for (const [index, input] of inputs.entries()) {
    const memory = buildMemory({
      id: `memory-${index + 1}`,
      createdAt: Date.UTC(2026, 0, index + 1),
      ...(typeof input === "string" ? { body: input } : input),
    });
    const chunkFields = await buildChunkFields(memory, buildNoteText(memory.body ?? ""));
    const vectors = await embedChunks(models, memory, chunkFields);
    chunks.push(
      ...chunkFields.map((fields, chunkIndex) => ({
        ...fields,
        id: `${memory.id}-chunk-${chunkIndex}`,
        similarity: vectors[chunkIndex]!.reduce(
          (sum, value, dimension) => sum + value * queryVector[dimension]!,
          0,
        ),
        memoryTitle: getMemoryTitle(memory) || fields.heading,
        memoryCreatedAt: memory.createdAt,
      })),
    );
  }
  return chunks
    .filter(({ similarity }) => similarity >= MIN_COSINE_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_RETRIEVED_CHUNK_COUNT);
}
