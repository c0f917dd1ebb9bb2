import type { CollectionReference, Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";

/**
 * A marker's id is the user id, and it holds only `requestedAt` and `isPurgeComplete`. It is never
 * removed, so that a device which was offline for months still learns of the deletion.
 */
export function getDeletionMarkers(firestore: Firestore): CollectionReference {
  return firestore.collection(COLLECTIONS.deletedAccounts);
}
