import { warn } from "firebase-functions/logger";

import type { LanguageModels } from "../language/languageModels";
import type { FunctionSettings } from "../services";
import type { AnswerGenerator, AnswerRequest, CitedClaim } from "./answerGenerator";
import { createExtractiveGenerator } from "./extractive/extractiveGenerator";
import { createModelGenerator } from "./modelGenerator";
import { validateClaims } from "./validateClaims";

/** Uses the operator's answer model if there is one and its answer is valid, else quotes passages. */
export async function generateClaims(
  models: LanguageModels,
  request: AnswerRequest,
  answerModel: FunctionSettings["answerModel"],
): Promise<{ claims: CitedClaim[]; isVerbatim: boolean }> {
  const runGenerator = async (generator: AnswerGenerator): Promise<CitedClaim[]> => {
    const claims = validateClaims(models, await generator.generateAnswer(request), request.chunks);
    if (!claims) throw new Error("a claim has an unknown citation or a fact that its source lacks");
    return claims;
  };

  if (answerModel && request.chunks.length > 0) {
    try {
      return { claims: await runGenerator(createModelGenerator(answerModel)), isVerbatim: false };
    } catch (error) {
      // The message of a SyntaxError quotes the reply, which can hold saved text.
      const reason = error instanceof SyntaxError ? "reply is not JSON" : String(error);
      warn("answer model failed; using the extractive generator", { reason });
    }
  }
  return { claims: await runGenerator(createExtractiveGenerator(models)), isVerbatim: true };
}
