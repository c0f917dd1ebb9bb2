import { isEqual } from "es-toolkit";
import { doc, runTransaction, type Firestore } from "firebase/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { userProfileSchema, type UserProfile } from "../../../domain/userProfile";
import { getDeviceTimeZone } from "../../services/getDeviceTimeZone";
import type { ProfileGateway } from "../../types/accountServices";
import { translateFirebaseErrors } from "./translateFirebaseErrors";

export function createFirestoreProfileGateway(firestore: Firestore): ProfileGateway {
  return {
    syncProfile(user, changes) {
      const reference = doc(firestore, COLLECTIONS.users, user.id);
      // Offline, a transaction rejects, whereas a plain write would stay pending.
      const result = runTransaction(firestore, async (transaction) => {
        const snapshot = await transaction.get(reference);
        const storedProfile = userProfileSchema.optional().parse(snapshot.data());
        const profile: UserProfile = {
          id: user.id,
          userId: user.id,
          createdAt: Date.now(),
          pushToken: null,
          reminderEmailsEnabled: false,
          ...storedProfile,
          email: user.email,
          timeZone: getDeviceTimeZone(),
          ...changes,
        };
        if (!isEqual(profile, storedProfile)) transaction.set(reference, profile);
        return profile;
      });
      return translateFirebaseErrors(result);
    },
  };
}
