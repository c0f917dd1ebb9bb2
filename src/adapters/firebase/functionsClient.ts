import { FunctionsError, httpsCallable, type Functions } from "firebase/functions";
import { z } from "zod";

import { NetworkError, UserFacingError } from "../../../domain/errors";
import type { FunctionsClient } from "../../types/backend";

const refusalDetailsSchema = z.object({ userMessage: z.string() });

export function createFunctionsClient(functions: Functions): FunctionsClient {
  return {
    async callFunction(name, request) {
      try {
        return (await httpsCallable(functions, name)(request)).data;
      } catch (error) {
        throw error instanceof FunctionsError ? translateError(name, error) : error;
      }
    },
  };
}

function translateError(functionName: string, error: FunctionsError): UserFacingError {
  const message = `function=${functionName} failed with code=${error.code}`;
  // The SDK ends its message with the HTTP status, which is 0 when no response arrived.
  if (error.code === "functions/deadline-exceeded" || error.message.endsWith("[0]")) {
    return new NetworkError(message, { cause: error });
  }
  const userMessage =
    refusalDetailsSchema.safeParse(error.details).data?.userMessage ??
    "Something went wrong at our end. Try again in a moment.";
  return new UserFacingError(message, userMessage, { cause: error });
}
