import { z } from "zod";

import { DEFAULT_QUESTIONS_PER_MINUTE } from "../../domain/limits";
import type { FunctionSettings } from "./services";

const baseUrlSchema = z.url().transform((url) => url.replace(/\/$/, ""));

const environmentSchema = z.object({
  PUBLIC_FUNCTIONS_URL: baseUrlSchema,
  QUESTIONS_PER_MINUTE: z.coerce.number().int().positive().default(DEFAULT_QUESTIONS_PER_MINUTE),
  ANSWER_MODEL_URL: baseUrlSchema.optional(),
  ANSWER_MODEL_NAME: z.string().default("default"),
  ANSWER_MODEL_TIMEOUT_MS: z.coerce.number().int().positive().default(20_000),
});

export function parseSettings(environment: Record<string, string | undefined>): FunctionSettings {
  const variables = environmentSchema.parse(environment);
  return {
    functionsBaseUrl: variables.PUBLIC_FUNCTIONS_URL,
    questionsPerMinute: variables.QUESTIONS_PER_MINUTE,
    answerModel: variables.ANSWER_MODEL_URL
      ? {
          baseUrl: variables.ANSWER_MODEL_URL,
          modelName: variables.ANSWER_MODEL_NAME,
          timeoutMs: variables.ANSWER_MODEL_TIMEOUT_MS,
        }
      : null,
  };
}
