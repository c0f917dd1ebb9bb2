import { FieldValue, type Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { joinParagraphs, splitParagraphs } from "./answerParagraphs";
import { storedQuestionSchema, type StoredQuestion } from "./storedQuestion";

const DELETED_SOURCE_TEXT = "This came from a memory that you deleted.";

/**
 * Removes a memory's text from the user's answers. Call it after the memory's tombstone is stored:
 * from then on `saveQuestion` refuses any answer that draws on the memory.
 */
export async function redactMemoryFromAnswers(
  firestore: Firestore,
  userId: string,
  memoryId: string,
): Promise<void> {
  const { docs } = await firestore
    .collection(COLLECTIONS.questions)
    .where("userId", "==", userId)
    .where("memoryIds", "array-contains", memoryId)
    .select()
    .get();
  for (const { ref } of docs) {
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      if (snapshot.get("deletedAt") !== null) return;
      transaction.update(ref, {
        ...redactQuestion(storedQuestionSchema.parse(snapshot.data()), memoryId),
        updatedAt: Date.now(),
        serverUpdatedAt: FieldValue.serverTimestamp(),
      });
    });
  }
}

function redactQuestion(question: StoredQuestion, memoryId: string): StoredQuestion {
  const sources = question.sources.map((source) =>
    source.memoryId === memoryId ? { ...source, quote: "", isDeleted: true } : source,
  );
  const verbatimParagraphs = question.isVerbatim
    ? splitParagraphs({ text: question.answer ?? "", emphasisRanges: question.emphasisRanges })
    : [];
  const { text, emphasisRanges } = joinParagraphs(
    sources.map((source, index) =>
      source.isDeleted
        ? { text: DELETED_SOURCE_TEXT, emphasisRanges: [] }
        : (verbatimParagraphs[index] ?? { text: source.quote, emphasisRanges: [] }),
    ),
  );
  const memoryIds = question.memoryIds.filter((id) => id !== memoryId);
  return { ...question, answer: text, emphasisRanges, sources, memoryIds };
}
