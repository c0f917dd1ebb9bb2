import { uniq } from "es-toolkit";

import type { AskRequest } from "../../../domain/question";
import { createRefusal } from "../callable";
import { embedQuestion } from "../chunks/embedding";
import { retrieveChunks } from "../chunks/retrieveChunks";
import { loadLanguageModels } from "../language/languageModels";
import { consumeRateLimit } from "../rateLimit";
import type { FunctionServices } from "../services";
import { formatAnswer } from "./formatAnswer";
import { generateClaims } from "./generateClaims";
import { findQuestion, saveQuestion } from "./questionStore";
import { resolveFollowUp } from "./resolveFollowUp";
import type { StoredQuestion } from "./storedQuestion";

type AskServices = Pick<FunctionServices, "firestore" | "getSettings">;

const RATE_WINDOW_MS = 60_000;
const MAX_ATTEMPT_COUNT = 3;

/** Answers and stores a question. A repeated `questionId` returns the stored question. */
export async function answerQuestion(
  services: AskServices,
  userId: string,
  request: AskRequest,
): Promise<StoredQuestion> {
  const { firestore } = services;
  const repeatedQuestion = await findQuestion(firestore, userId, request.questionId);
  if (repeatedQuestion) return repeatedQuestion;
  await enforceRateLimit(services, userId);

  const createdAt = Date.now();
  const models = await loadLanguageModels();
  const previousQuestion =
    request.previousQuestionId &&
    (await findQuestion(firestore, userId, request.previousQuestionId));
  const resolvedText = previousQuestion
    ? resolveFollowUp(models, request.text, previousQuestion.resolvedText)
    : request.text;
  const queryVector = await embedQuestion(models, resolvedText);
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const chunks = await retrieveChunks(firestore, userId, queryVector);
    const { claims, isVerbatim } = await generateClaims(
      models,
      { question: resolvedText, chunks },
      services.getSettings().answerModel,
    );
    const usedChunks =
      isVerbatim || claims.length === 0 ? claims.map(({ chunk }) => chunk) : chunks;
    const savedQuestion = await saveQuestion(firestore, {
      ...formatAnswer(claims, request.timeZone),
      id: request.questionId,
      userId,
      text: request.text,
      resolvedText,
      memoryIds: uniq(usedChunks.map(({ memoryId }) => memoryId)),
      isVerbatim,
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
    });
    if (savedQuestion) return savedQuestion;
  }
  throw createRefusal(
    "aborted",
    `sources of questionId=${request.questionId} changed in each of ${MAX_ATTEMPT_COUNT} attempts`,
    "Your memories were changing while I looked. Please try again.",
  );
}

async function enforceRateLimit(services: AskServices, userId: string): Promise<void> {
  const { questionsPerMinute } = services.getSettings();
  const isAllowed = await consumeRateLimit(services.firestore, {
    key: `ask_${userId}`,
    userId,
    maxRequestCount: questionsPerMinute,
    windowMs: RATE_WINDOW_MS,
  });
  if (isAllowed) return;
  throw createRefusal(
    "resource-exhausted",
    `userId=${userId} exceeds questionsPerMinute=${questionsPerMinute}`,
    `You can ask up to ${questionsPerMinute} questions a minute. Wait a moment and try again.`,
  );
}
