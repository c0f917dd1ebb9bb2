import type { DecodedIdToken } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from "firebase-functions/https";
import type { z } from "zod";

import { COLLECTIONS } from "../../domain/collections";
import { SIGN_IN_REQUIRED_MESSAGE } from "../../domain/errors";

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

export async function isAccountDeleted(firestore: Firestore, userId: string): Promise<boolean> {
  const marker = await firestore.collection(COLLECTIONS.deletedAccounts).doc(userId).get();
  return marker.exists;
}

/** An ID token outlives its account, and the revocation of its sign-in, by up to an hour. */
export async function isTokenRevoked(
  firestore: Firestore,
  token: DecodedIdToken,
): Promise<boolean> {
  const [isDeleted, revocation] = await Promise.all([
    isAccountDeleted(firestore, token.uid),
    firestore.collection(COLLECTIONS.tokenRevocations).doc(token.uid).get(),
  ]);
  return isDeleted || (revocation.exists && token.auth_time < revocation.get("revokedAtSec"));
}

export async function requireUserId(
  firestore: Firestore,
  request: CallableRequest,
): Promise<string> {
  if (!request.auth || (await isTokenRevoked(firestore, request.auth.token))) {
    throw createRefusal(
      "unauthenticated",
      "ID token is missing or revoked",
      SIGN_IN_REQUIRED_MESSAGE,
    );
  }
  return request.auth.uid;
}
