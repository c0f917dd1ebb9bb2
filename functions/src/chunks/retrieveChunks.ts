import { chunk as splitIntoBatches, orderBy, uniq } from "es-toolkit";
import type { DocumentSnapshot, Firestore, Query } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { MAX_RETRIEVED_CHUNK_COUNT, MIN_COSINE_SIMILARITY } from "../../../domain/limits";
import { memorySchema } from "../../../domain/memory";
import { getMemoryReference } from "../memoryDocuments";
import { chunkSchema, type Chunk } from "./chunk";
import { EMBEDDING_VERSION, getMemoryTitle } from "./embedding";

export type RetrievedChunk = Chunk & {
  similarity: number;
  memoryTitle: string;
  memoryCreatedAt: number;
};

// The surplus replaces chunks of memories that are being processed again or await deletion.
const CANDIDATE_COUNT = 3 * MAX_RETRIEVED_CHUNK_COUNT;
const MAX_IN_FILTER_VALUE_COUNT = 30;
const DISTANCE_FIELD = "distance";
const sourceMemorySchema = memorySchema.pick({ title: true, fileName: true, createdAt: true });

/** The fields that `isCitableMemory` reads. */
export const CITABLE_FIELDS = ["userId", "status", "deletedAt"];

export function isCitableMemory(memory: DocumentSnapshot, userId: string): boolean {
  return (
    memory.get("userId") === userId &&
    memory.get("status") === "ready" &&
    memory.get("deletedAt") === null
  );
}

/** Returns the chunks of the user's ready memories that are nearest to `queryVector`, best first. */
export async function retrieveChunks(
  firestore: Firestore,
  userId: string,
  queryVector: number[],
): Promise<RetrievedChunk[]> {
  const userChunks = firestore
    .collection(COLLECTIONS.chunks)
    .where("userId", "==", userId)
    .where("embeddingVersion", "==", EMBEDDING_VERSION);
  const candidates = await findNearestChunks(userChunks, queryVector, CANDIDATE_COUNT);
  const chunks = await joinCitableMemories(firestore, userId, candidates);
  if (chunks.length >= MAX_RETRIEVED_CHUNK_COUNT || candidates.length < CANDIDATE_COUNT) {
    return chunks.slice(0, MAX_RETRIEVED_CHUNK_COUNT);
  }

  // Unready memories filled the candidates, so the ready ones are searched by id.
  const memoryIds = await listReadyMemoryIds(firestore, userId);
  const results = await Promise.all(
    splitIntoBatches(memoryIds, MAX_IN_FILTER_VALUE_COUNT).map((ids) =>
      findNearestChunks(
        userChunks.where("memoryId", "in", ids),
        queryVector,
        MAX_RETRIEVED_CHUNK_COUNT,
      ),
    ),
  );
  const nearest = orderBy(results.flat(), [(document) => document.get(DISTANCE_FIELD)], ["asc"]);
  return joinCitableMemories(firestore, userId, nearest.slice(0, MAX_RETRIEVED_CHUNK_COUNT));
}

async function findNearestChunks(
  query: Query,
  queryVector: number[],
  limit: number,
): Promise<DocumentSnapshot[]> {
  const { docs } = await query
    .select(...Object.keys(chunkSchema.shape), DISTANCE_FIELD)
    .findNearest({
      vectorField: "embedding",
      queryVector,
      limit,
      distanceMeasure: "COSINE",
      distanceThreshold: 1 - MIN_COSINE_SIMILARITY,
      distanceResultField: DISTANCE_FIELD,
    })
    .get();
  return docs;
}

async function listReadyMemoryIds(firestore: Firestore, userId: string): Promise<string[]> {
  const { docs } = await firestore
    .collection(COLLECTIONS.memories)
    .where("userId", "==", userId)
    .where("status", "==", "ready")
    .select()
    .get();
  return docs.map((document) => document.id);
}

async function joinCitableMemories(
  firestore: Firestore,
  userId: string,
  chunkDocuments: DocumentSnapshot[],
): Promise<RetrievedChunk[]> {
  if (chunkDocuments.length === 0) return [];
  const memoryIds = uniq(chunkDocuments.map((document): string => document.get("memoryId")));
  const memories = await firestore.getAll(
    ...memoryIds.map((id) => getMemoryReference(firestore, id)),
    { fieldMask: [...CITABLE_FIELDS, ...Object.keys(sourceMemorySchema.shape)] },
  );
  return chunkDocuments.flatMap((document) => {
    const snapshot = memories.find(({ id }) => id === document.get("memoryId"));
    if (!snapshot || !isCitableMemory(snapshot, userId)) return [];
    const chunk = chunkSchema.parse(document.data());
    const memory = sourceMemorySchema.parse(snapshot.data());
    return {
      ...chunk,
      similarity: 1 - document.get(DISTANCE_FIELD),
      memoryTitle: getMemoryTitle(memory) || chunk.heading,
      memoryCreatedAt: memory.createdAt,
    };
  });
}
