import { z } from "zod";

import { questionSchema, type Question } from "../../../domain/question";

/** A document of the `questions` collection, with the fields that only the server reads. */
export const storedQuestionSchema = questionSchema.extend({
  /** `text` after follow-up resolution, so that a chain of follow-ups keeps its subject. */
  resolvedText: z.string(),
  /** The memories whose text can occur in `answer`. */
  memoryIds: z.array(z.string()),
  /** False for model-written prose, any line of which can draw on any of `memoryIds`. */
  isVerbatim: z.boolean(),
});

export type StoredQuestion = z.infer<typeof storedQuestionSchema>;

export type AnswerFields = Pick<
  Question,
  "status" | "answer" | "emphasisRanges" | "sourceChunkIds" | "sources"
>;
