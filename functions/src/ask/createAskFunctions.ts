import { onCall, type CallableOptions } from "firebase-functions/https";

import { askRequestSchema, questionSchema, type Question } from "../../../domain/question";
import { parseRequestData, requireUserId } from "../callable";
import type { FunctionServices } from "../services";

// The models run on the main thread, so a second CPU would idle and a high concurrency would queue
// requests behind each other. The timeout leaves room for the operator's answer model.
const ASK_OPTIONS: CallableOptions = { memory: "1GiB", cpu: 1, concurrency: 4, timeoutSeconds: 60 };

export function createAskFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    ask: onCall(ASK_OPTIONS, async (request): Promise<Question> => {
      const userId = await requireUserId(services.firestore, request);
      const askRequest = parseRequestData(request, askRequestSchema);
      // Imported here so that the other functions do not load the language libraries.
      const { answerQuestion } = await import("./answerQuestion");
      return questionSchema.parse(await answerQuestion(services, userId, askRequest));
    }),
  };
}
