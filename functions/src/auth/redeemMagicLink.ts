import { randomBytes } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { millisecondsInSecond } from "date-fns/constants";
import type { Auth, DecodedIdToken, UserRecord } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import {
  OTHER_DEVICE_MESSAGE,
  type RedemptionRequest,
  type RedemptionResponse,
} from "../../../domain/account";
import { COLLECTIONS } from "../../../domain/collections";
import { createRefusal, isAccountDeleted } from "../callable";
import type { FunctionServices } from "../services";
import { ignoreAuthError } from "./ignoreAuthError";
import { computeHash, getMagicLinkReference, magicLinkSchema, type MagicLink } from "./magicLinks";

/** `caller` is set when a signed-in user redeems a link to renew their sign-in. */
export async function redeemMagicLink(
  services: FunctionServices,
  request: RedemptionRequest,
  caller: DecodedIdToken | undefined,
): Promise<RedemptionResponse> {
  const { auth, firestore } = services;
  const { email } = await consumeLink(firestore, request, caller);
  const user = await getOrCreateUser(auth, email);
  if (user.disabled || (await isAccountDeleted(firestore, user.uid))) {
    throw createRefusal(
      "failed-precondition",
      `userId=${user.uid} is disabled or being deleted`,
      "This account has been closed.",
    );
  }

  const wasPasswordReplaced = !user.emailVerified && caller?.uid !== user.uid;
  if (wasPasswordReplaced) await revokeCredentials(services, user.uid);
  // Verified last, so that the next link repeats an interrupted revocation.
  if (!user.emailVerified) await auth.updateUser(user.uid, { emailVerified: true });
  return { customToken: await auth.createCustomToken(user.uid), wasPasswordReplaced };
}

/** The transaction lets one of several concurrent redemptions succeed. A refusal keeps the link. */
function consumeLink(
  firestore: Firestore,
  { code, deviceSecret }: RedemptionRequest,
  caller: DecodedIdToken | undefined,
): Promise<MagicLink> {
  const reference = getMagicLinkReference(firestore, code);
  return firestore.runTransaction(async (transaction) => {
    const link = magicLinkSchema.optional().parse((await transaction.get(reference)).data());
    if (!link || link.expiresAt <= Date.now()) {
      throw createRefusal(
        "not-found",
        "code is unknown, used or expired",
        "That link has expired or has already been used. Ask for a new one.",
      );
    }
    if (link.deviceSecretHash !== computeHash(deviceSecret)) {
      throw createRefusal("permission-denied", "deviceSecret does not match", OTHER_DEVICE_MESSAGE);
    }
    if (caller && caller.email !== link.email) {
      throw createRefusal(
        "failed-precondition",
        `link is not for the signed-in userId=${caller.uid}`,
        "That link is for a different account. Sign out first to use it.",
      );
    }
    transaction.delete(reference);
    return link;
  });
}

async function getOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  const creation = auth.createUser({ email, emailVerified: true });
  const newUser = await ignoreAuthError(creation, "auth/email-already-exists");
  return newUser ?? auth.getUserByEmail(email);
}

/** Anyone can register an address with a password; this ends their access once its owner signs in. */
async function revokeCredentials(
  { auth, firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  await auth.updateUser(userId, { password: randomBytes(32).toString("base64") });
  // `auth_time` is in whole seconds, so the old and new sign-ins must fall in different seconds.
  await setTimeout(millisecondsInSecond);
  const revokedAtSec = Math.floor(Date.now() / millisecondsInSecond);
  await auth.revokeRefreshTokens(userId);
  // ID tokens outlive revokeRefreshTokens by up to an hour; rules and functions check this marker.
  await firestore
    .collection(COLLECTIONS.tokenRevocations)
    .doc(userId)
    .set({ userId, revokedAtSec });
}
