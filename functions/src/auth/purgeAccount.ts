import { millisecondsInHour } from "date-fns/constants";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { COLLECTIONS } from "../../../domain/collections";
import { deleteQueryResults, handleQueryResults } from "../queryPages";
import type { FunctionServices } from "../services";
import { getDeletionMarkers } from "./deletionMarkers";
import { ignoreAuthError } from "./ignoreAuthError";

/** Exceeds every function's timeout, so no run that began before the deletion can write later. */
const FINAL_PURGE_DELAY_MS = millisecondsInHour;

const PURGED_COLLECTIONS = Object.values(COLLECTIONS).filter(
  (name) => name !== COLLECTIONS.deletedAccounts,
);

/** Deletes the user's documents, then their objects, then the Auth user. Idempotent. */
export async function purgeAccount(services: FunctionServices, userId: string): Promise<void> {
  const { auth, firestore } = services;
  // Disabling signs out the user's other devices while a large account is being purged.
  const user = await ignoreAuthError(
    auth.updateUser(userId, { disabled: true }),
    "auth/user-not-found",
  );
  for (const name of PURGED_COLLECTIONS) {
    await deleteQueryResults(firestore.collection(name).where("userId", "==", userId));
  }
  if (user?.email) {
    const magicLinks = firestore.collection(COLLECTIONS.magicLinks);
    await deleteQueryResults(magicLinks.where("email", "==", user.email));
  }
  const objectStore = services.getObjectStore();
  await objectStore.deleteObjects(await objectStore.listKeys(`${userId}/`));
  await ignoreAuthError(auth.deleteUser(userId), "auth/user-not-found");
  logger.info("account purged", { userId });
}

/** Finishes interrupted purges, and removes what running functions wrote after an earlier purge. */
export async function resumeAccountPurges(services: FunctionServices): Promise<void> {
  const openMarkers = getDeletionMarkers(services.firestore).where("isPurgeComplete", "==", false);
  await handleQueryResults(openMarkers, (marker) => resumePurge(services, marker));
}

async function resumePurge(
  services: FunctionServices,
  marker: QueryDocumentSnapshot,
): Promise<void> {
  const isFinalPurge = Date.now() >= marker.get("requestedAt") + FINAL_PURGE_DELAY_MS;
  await purgeAccount(services, marker.id);
  if (isFinalPurge) await marker.ref.update({ isPurgeComplete: true });
}
