import type { Firestore } from "firebase-admin/firestore";
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from "firebase-functions/https";
import type { z } from "zod";

import { COLLECTIONS } from "../../domain/collections";

const MAX_CALLABLE_BODY_BYTES = 16 * 1024;

/** Builds the refusal of a callable. The app shows `userMessage`; `message` is for logs. */
export function createRefusal(
  code: FunctionsErrorCode,
  message: string,
  userMessage: string,
): HttpsError {
  return new HttpsError(code, message, { userMessage });
}

export function parseRequestData<T>(request: CallableRequest, schema: z.ZodType<T>): T {
  const bodyBytes = request.rawRequest.rawBody.length;
  if (bodyBytes > MAX_CALLABLE_BODY_BYTES) {
    throw createRefusal(
      "invalid-argument",
      `bodyBytes=${bodyBytes} exceeds MAX_CALLABLE_BODY_BYTES=${MAX_CALLABLE_BODY_BYTES}`,
      "That's too long to send. Shorten it and try again.",
    );
  }
  // A schema's own messages are written for users; every other issue gets this one.
  const result = schema.safeParse(request.data, {
    error: () => "That request wasn't understood. Update Tuckaway and try again.",
  });
  if (result.success) return result.data;
  const { issues } = result.error;
  throw createRefusal(
    "invalid-argument",
    `invalid request fields: ${issues.map((issue) => issue.path.join(".")).join(", ")}`,
    [...new Set(issues.map((issue) => issue.message))].join(" "),
  );
}

/** ID tokens outlive account deletion by up to an hour, so each function checks this marker. */
export async function isAccountDeleted(firestore: Firestore, userId: string): Promise<boolean> {
  const marker = await firestore.collection(COLLECTIONS.deletedAccounts).doc(userId).get();
  return marker.exists;
}

export async function requireUserId(
  firestore: Firestore,
  request: CallableRequest,
): Promise<string> {
  const userId = request.auth?.uid;
  if (!userId || (await isAccountDeleted(firestore, userId))) {
    throw createRefusal(
      "unauthenticated",
      "request has no ID token of a live account",
      "Sign in again to continue.",
    );
  }
  return userId;
}
