import { FieldValue, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { createRefusal } from "../callable";
import { CITABLE_FIELDS, isCitableMemory } from "../chunks/retrieveChunks";
import { getMemoryReference } from "../memoryDocuments";
import { storedQuestionSchema, type StoredQuestion } from "./storedQuestion";

/** Returns null if the question is missing, deleted or another user's. */
export async function findQuestion(
  firestore: Firestore,
  userId: string,
  questionId: string,
): Promise<StoredQuestion | null> {
  const snapshot = await firestore.collection(COLLECTIONS.questions).doc(questionId).get();
  return parseOwnQuestion(snapshot, userId);
}

/**
 * Creates the question and returns it, or returns the one that a concurrent repeat created. Returns
 * null, writing nothing, if one of `question.memoryIds` was deleted or edited since retrieval.
 */
export function saveQuestion(
  firestore: Firestore,
  question: StoredQuestion,
): Promise<StoredQuestion | null> {
  const { id, userId, memoryIds } = question;
  const reference = firestore.collection(COLLECTIONS.questions).doc(id);
  return firestore.runTransaction(async (transaction) => {
    const existing = await transaction.get(reference);
    const repeatedQuestion = parseOwnQuestion(existing, userId);
    if (repeatedQuestion) return repeatedQuestion;

    const [deletedAccount, ...memories] = await transaction.getAll(
      firestore.collection(COLLECTIONS.deletedAccounts).doc(userId),
      ...memoryIds.map((memoryId) => getMemoryReference(firestore, memoryId)),
      { fieldMask: CITABLE_FIELDS },
    );
    if (existing.exists || deletedAccount?.exists) {
      throw createRefusal(
        "failed-precondition",
        `questionId=${id} is taken, or its account is deleted`,
        "That question couldn't be saved. Ask it again as a new question.",
      );
    }
    if (!memories.every((memory) => isCitableMemory(memory, userId))) return null;
    transaction.create(reference, { ...question, serverUpdatedAt: FieldValue.serverTimestamp() });
    return question;
  });
}

function parseOwnQuestion(snapshot: DocumentSnapshot, userId: string): StoredQuestion | null {
  const isOwn = snapshot.get("userId") === userId && snapshot.get("deletedAt") === null;
  return isOwn ? storedQuestionSchema.parse(snapshot.data()) : null;
}
