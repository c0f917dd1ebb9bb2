import { randomUUID } from "node:crypto";

import { doc, getDoc } from "firebase/firestore";
import { describe, expect, it, onTestFinished } from "vitest";

import { createEmulatorClient, signUpClient } from "../../dev/backend/emulatorClient";
import { COLLECTIONS } from "../../domain/collections";
import { MAX_QUESTION_LENGTH } from "../../domain/limits";
import type { MemoryKind } from "../../domain/memory";
import type { TextSection } from "../../domain/textSection";
import { answerQuestion } from "../../functions/src/ask/answerQuestion";
import { askQuestion, createProcessedMemory } from "./support/ask";
import { functionServices } from "./support/functionServices";
import { deleteMemory } from "./support/memories";

const { firestore } = functionServices;
const TRIP_NOTE = "The school trip costs 40 on Friday";
const TRIP_QUESTION = "How much is the school trip?";

async function createOwner() {
  const client = await signUpClient();
  onTestFinished(() => client.close());
  const saveMemory = (kind: MemoryKind, sections: Partial<TextSection>[]) =>
    createProcessedMemory({ id: randomUUID(), userId: client.user.uid, kind }, sections);
  return { client, saveMemory, saveNote: (text: string) => saveMemory("note", [{ text }]) };
}

async function readDocument(collectionName: string, id: string) {
  return (await firestore.collection(collectionName).doc(id).get()).data();
}

describe("an answer", () => {
  it("cites the note and is stored where its owner can read it", async () => {
    const { client, saveNote } = await createOwner();
    const note = await saveNote(TRIP_NOTE);

    const question = await askQuestion(client, TRIP_QUESTION);

    expect(question).toMatchObject({
      status: "answered",
      answer: `${TRIP_NOTE} [1]`,
      emphasisRanges: [{ start: 22, end: 24 }],
      sources: [{ memoryId: note.id, start: 0, quote: TRIP_NOTE }],
    });
    const stored = await getDoc(doc(client.firestore, COLLECTIONS.questions, question.id));
    expect(stored.data()).toMatchObject({ ...question, serverUpdatedAt: expect.anything() });
  });

  it("maps each [n] to its own chunk, page and second", async () => {
    const { client, saveMemory } = await createOwner();
    const scan = await saveMemory("scan", [
      { text: "Dear parents", pageIndex: 0 },
      { text: TRIP_NOTE, pageIndex: 1 },
    ]);
    const spans = [
      { start: 0, end: 12, startSec: 60 },
      { start: 13, end: 41, startSec: 75 },
    ];
    const voice = await saveMemory("voice", [
      { text: "Hello again. The plumber comes on Monday.", startSec: 60, spans },
    ]);

    const question = await askQuestion(
      client,
      "How much is the school trip and when does the plumber come?",
    );

    expect(question.answer).toBe(`${TRIP_NOTE} [1]\n\nThe plumber comes on Monday. [2]`);
    expect(question.sources).toMatchObject([
      { memoryId: scan.id, start: 14, pageIndex: 1, startSec: null },
      { memoryId: voice.id, start: 13, pageIndex: null, startSec: 75 },
    ]);
    const chunks = await Promise.all(
      question.sourceChunkIds.map((id) => readDocument(COLLECTIONS.chunks, id)),
    );
    expect(chunks.map((chunk) => chunk?.memoryId)).toEqual([scan.id, voice.id]);
  });

  it("keeps the subject through a chain of follow-ups", async () => {
    const { client, saveNote } = await createOwner();
    await saveNote("The water bill is £84.20.\nThe water bill is due on 14 March.");
    const first = await askQuestion(client, "How much is the water bill?");

    const second = await askQuestion(client, "And when is it due?", {
      previousQuestionId: first.id,
    });
    const third = await askQuestion(client, "How much was it?", { previousQuestionId: second.id });

    expect(second.answer).toBe("The water bill is due on 14 March. [1]");
    expect(third.answer).toBe("The water bill is £84.20. [1]");
  });

  it("never cites another user's memory", async () => {
    await (await createOwner()).saveNote(TRIP_NOTE);
    const { client } = await createOwner();

    expect(await askQuestion(client, TRIP_QUESTION)).toMatchObject({
      status: "no_sources",
      sources: [],
    });
  });

  it("ignores another user's question as the previous one", async () => {
    const otherQuestion = await askQuestion((await createOwner()).client, TRIP_QUESTION);
    const { client } = await createOwner();

    const { id } = await askQuestion(client, "When is it?", {
      previousQuestionId: otherQuestion.id,
    });

    expect(JSON.stringify(await readDocument(COLLECTIONS.questions, id))).not.toContain("trip");
  });

  it("loses a deleted memory's text and keeps the other source's", async () => {
    const { client, saveNote } = await createOwner();
    const tripNote = await saveNote(TRIP_NOTE);
    await saveNote("The plumber comes on Monday");
    const { id } = await askQuestion(
      client,
      "How much is the school trip and when does the plumber come?",
    );

    await deleteMemory(tripNote);

    const answer =
      "This came from a memory that you deleted. [1]\n\nThe plumber comes on Monday [2]";
    await expect
      .poll(() => readDocument(COLLECTIONS.questions, id))
      .toMatchObject({
        answer,
        emphasisRanges: [{ start: answer.indexOf("Monday"), end: answer.indexOf(" [2]") }],
        sources: [{ quote: "", isDeleted: true }, { isDeleted: false }],
      });
  });
});

describe("a used questionId", () => {
  it("returns the stored question to its owner", async () => {
    const { client } = await createOwner();
    const first = await askQuestion(client, TRIP_QUESTION);

    expect(await askQuestion(client, "Another question?", { questionId: first.id })).toEqual(first);
  });

  it.each(["another user's question", "a tombstone"])("does not replace %s", async (kind) => {
    const { client } = await createOwner();
    const id = randomUUID();
    const document =
      kind === "a tombstone"
        ? { id, userId: client.user.uid, deletedAt: 1 }
        : { id, userId: "other", deletedAt: null };
    await firestore.collection(COLLECTIONS.questions).doc(id).set(document);

    await expect(askQuestion(client, TRIP_QUESTION, { questionId: id })).rejects.toMatchObject({
      code: "functions/failed-precondition",
    });

    expect(await readDocument(COLLECTIONS.questions, id)).toEqual(document);
  });
});

describe("a refusal", () => {
  it.each([
    ["empty", "  ", "Type a question first."],
    ["over-long", "a".repeat(MAX_QUESTION_LENGTH + 1), "A question can be up to 1,000 characters."],
  ])("explains an %s question", async (_, text, userMessage) => {
    const { client } = await createOwner();

    await expect(askQuestion(client, text)).rejects.toMatchObject({
      code: "functions/invalid-argument",
      details: { userMessage },
    });
  });

  it("names the rate limit", async () => {
    const settings = { ...functionServices.getSettings(), questionsPerMinute: 2 };
    const userId = randomUUID();
    const ask = () =>
      answerQuestion({ firestore, getSettings: () => settings }, userId, {
        questionId: randomUUID(),
        text: TRIP_QUESTION,
        previousQuestionId: null,
        timeZone: "UTC",
      });
    await ask();
    await ask();

    await expect(ask()).rejects.toMatchObject({
      code: "resource-exhausted",
      details: {
        userMessage: "You can ask up to 2 questions a minute. Wait a moment and try again.",
      },
    });
  });

  it("is unauthenticated for a signed-out caller", async () => {
    const client = createEmulatorClient();
    onTestFinished(() => client.close());

    await expect(askQuestion(client, TRIP_QUESTION)).rejects.toMatchObject({
      code: "functions/unauthenticated",
    });
  });
});
