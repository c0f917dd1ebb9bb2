import { millisecondsInSecond, secondsInMinute } from "date-fns/constants";
import type { Firestore } from "firebase-admin/firestore";
import type { CallableRequest } from "firebase-functions/https";

import { deletionRequestSchema, MAX_SIGN_IN_AGE_MIN } from "../../../domain/account";
import { createRefusal, parseRequestData, requireUserId } from "../callable";
import { getDeletionMarkers } from "./deletionMarkers";

/** The marker is the only write: it ends all access to the account and triggers the purge. */
export async function requestAccountDeletion(
  firestore: Firestore,
  request: CallableRequest,
): Promise<void> {
  const userId = await requireUserId(firestore, request);
  parseRequestData(request, deletionRequestSchema);

  const signInAgeSec = Date.now() / millisecondsInSecond - (request.auth?.token.auth_time ?? 0);
  if (signInAgeSec > MAX_SIGN_IN_AGE_MIN * secondsInMinute) {
    throw createRefusal(
      "failed-precondition",
      `auth_time is older than MAX_SIGN_IN_AGE_MIN=${MAX_SIGN_IN_AGE_MIN}`,
      `It's over ${MAX_SIGN_IN_AGE_MIN} minutes since you confirmed it's you. Please confirm again.`,
    );
  }
  await getDeletionMarkers(firestore)
    .doc(userId)
    .set({ requestedAt: Date.now(), isPurgeComplete: false });
}
