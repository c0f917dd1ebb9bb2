import { FirebaseError } from "firebase/app";

import { NetworkError, SIGN_IN_REQUIRED_MESSAGE, UserFacingError } from "../../../domain/errors";

const WRONG_CREDENTIALS_MESSAGE = "That e-mail and password don't match. Check them and try again.";
const WEAK_PASSWORD_MESSAGE = "That password is too easy to guess. Choose a longer one.";

const NETWORK_ERROR_CODES = new Set([
  "auth/network-request-failed",
  "auth/timeout",
  "deadline-exceeded",
  "unavailable",
]);

const USER_MESSAGES: Record<string, string> = {
  "auth/invalid-credential": WRONG_CREDENTIALS_MESSAGE,
  "auth/user-not-found": WRONG_CREDENTIALS_MESSAGE,
  "auth/wrong-password": WRONG_CREDENTIALS_MESSAGE,
  "auth/invalid-email": "That e-mail address can't be used. Check it and try again.",
  "auth/email-already-in-use": "There's already an account for this address. Sign in instead.",
  "auth/weak-password": WEAK_PASSWORD_MESSAGE,
  "auth/password-does-not-meet-requirements": WEAK_PASSWORD_MESSAGE,
  "auth/too-many-requests": "That's too many tries for now. Wait a few minutes and try again.",
  "auth/user-disabled": "This account has been closed.",
  "auth/user-token-expired": SIGN_IN_REQUIRED_MESSAGE,
  "permission-denied": SIGN_IN_REQUIRED_MESSAGE,
  unauthenticated: SIGN_IN_REQUIRED_MESSAGE,
};

/** Rethrows the expected failures of an Auth or Firestore call as the app's own errors. */
export async function translateFirebaseErrors<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    const message = `Firebase call failed with code=${error.code}`;
    if (NETWORK_ERROR_CODES.has(error.code)) throw new NetworkError(message, { cause: error });
    const userMessage = USER_MESSAGES[error.code];
    throw userMessage ? new UserFacingError(message, userMessage, { cause: error }) : error;
  }
}
