import { randomUUID } from "node:crypto";

import { httpsCallable } from "firebase/functions";

import type { EmulatorClient } from "../../../dev/backend/emulatorClient";
import { buildTextSection } from "../../../dev/fakes/buildTextSection";
import { MAX_INLINE_TEXT_LENGTH } from "../../../domain/limits";
import { isRecordingKind, type Memory } from "../../../domain/memory";
import { buildMemoryText } from "../../../domain/memoryText";
import { questionSchema, type AskRequest } from "../../../domain/question";
import type { TextSection } from "../../../domain/textSection";
import { splitSection } from "../../../functions/src/processing/splitSection";
import { buildTextParts, writeTextPart } from "../../../functions/src/processing/textParts";
import { functionServices } from "./functionServices";
import { createMemory, waitUntilProcessed } from "./memories";

const { firestore } = functionServices;

export async function askQuestion(
  client: EmulatorClient,
  text: string,
  fields: Partial<AskRequest> = {},
) {
  const request = { questionId: randomUUID(), text, previousQuestionId: null, timeZone: "UTC" };
  const response = await httpsCallable(client.functions, "ask")({ ...request, ...fields });
  return questionSchema.strict().parse(response.data);
}

/** Stores a memory whose extraction has finished, and resolves once processMemory made it ready. */
export async function createProcessedMemory(
  fields: Pick<Memory, "id" | "userId" | "kind"> & Partial<Memory>,
  sectionFields: Partial<TextSection>[],
) {
  const sections = sectionFields.map(buildTextSection);
  const { text } = buildMemoryText(sections);
  if (fields.kind === "note") {
    await createMemory({ ...fields, body: text });
  } else {
    const key = { userId: fields.userId, memoryId: fields.id };
    await firestore.runTransaction(async (transaction) => {
      const parts = buildTextParts(
        key,
        sections.flatMap((section) => splitSection(section)),
      );
      for (const part of parts) writeTextPart(firestore, transaction, part);
    });
    const textField = isRecordingKind(fields.kind) ? "transcript" : "extractedText";
    await createMemory({ ...fields, [textField]: text.slice(0, MAX_INLINE_TEXT_LENGTH) });
  }
  const memory = await waitUntilProcessed(fields.id);
  if (memory.status !== "ready")
    throw new Error(`memoryId=${memory.id} has status=${memory.status}`);
  return memory;
}
