import type { z } from "zod";

import { UserFacingError } from "../../../domain/errors";
import { memoryTitleSchema, noteBodySchema, type Memory } from "../../../domain/memory";
import { buildNewRecordFields } from "../sync/syncedCollection";

type NewMemoryFields = Pick<Memory, "id" | "kind" | "title" | "area"> &
  Partial<Pick<Memory, "body" | "mediaIds" | "mediaMime" | "fileName" | "durationSec">>;

/** Returns the memory as it is created on the server. */
export function buildNewMemory(userId: string, fields: NewMemoryFields): Memory {
  return {
    ...buildNewRecordFields(fields.id, userId),
    body: null,
    mediaIds: [],
    mediaMime: null,
    fileName: null,
    durationSec: null,
    ...fields,
    title: parseTitle(fields.title),
    status: "processing",
    revision: 1,
    transcript: null,
    extractedText: null,
    pageCount: null,
    progress: null,
    errorMessage: null,
    failedStep: null,
  };
}

export function parseTitle(title: string | null): string | null {
  return parseText("title", memoryTitleSchema, title ?? "") || null;
}

export function parseBody(body: string): string {
  return parseText("body", noteBodySchema, body);
}

/** Throws UserFacingError with the schema's message. */
export function parseText(fieldName: string, schema: z.ZodString, text: string): string {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  const userMessage = result.error.issues.map((issue) => issue.message).join(" ");
  throw new UserFacingError(`invalid ${fieldName}: length=${text.length}`, userMessage);
}
