import { z } from "zod";

import { formatCount } from "./format";
import { MAX_QUESTION_LENGTH } from "./limits";
import { idSchema, recordSchema } from "./record";
import { textRangeSchema } from "./textSection";

/** The passage behind one citation. Deleting the memory empties `quote` and sets `isDeleted`. */
export const answerSourceSchema = z.object({
  memoryId: idSchema,
  /** Offset of `quote` in the memory's text when the question was answered. */
  start: z.number().int(),
  quote: z.string(),
  pageIndex: z.number().int().nullable(),
  startSec: z.number().nullable(),
  isDeleted: z.boolean(),
});

/** Only the server writes a question; its owner can only delete it. */
export const questionSchema = recordSchema.extend({
  text: z.string(),
  status: z.enum(["pending", "answered", "no_sources", "failed"]),
  /** Plain text in which [n] refers to `sourceChunkIds[n - 1]` and `sources[n - 1]`. */
  answer: z.string().nullable(),
  /** Ranges of `answer` that hold the asked value. */
  emphasisRanges: z.array(textRangeSchema),
  sourceChunkIds: z.array(z.string()),
  sources: z.array(answerSourceSchema),
});

export const questionTextSchema = z
  .string()
  .trim()
  .min(1, "Type a question first.")
  .max(
    MAX_QUESTION_LENGTH,
    `A question can be up to ${formatCount(MAX_QUESTION_LENGTH, "character")}.`,
  );

/** Request of the `ask` callable, which responds with the stored Question. */
export const askRequestSchema = z.object({
  /** Chosen by the client, so that a repeated request stores one question. */
  questionId: idSchema,
  text: questionTextSchema,
  previousQuestionId: idSchema.nullable(),
  /** IANA time zone in which an answer dates its sources. */
  timeZone: z.string().max(64),
});

export type AnswerSource = z.infer<typeof answerSourceSchema>;
export type Question = z.infer<typeof questionSchema>;
export type AskRequest = z.infer<typeof askRequestSchema>;

export const NO_SOURCES_MESSAGE = "I couldn't find this in your memories";

/** The answer without its citation markers, for copying, speech and tasks. */
export function getAnswerText({ answer }: Pick<Question, "answer">): string {
  return answer === null ? NO_SOURCES_MESSAGE : answer.replace(/ ?\[\d+\]/g, "").trim();
}
