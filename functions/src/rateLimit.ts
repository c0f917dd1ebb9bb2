import type { Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../domain/collections";

type RateLimit = {
  /** Document id of the counter. */
  key: string;
  /** Lets account deletion find the counter; null when the caller is signed out. */
  userId: string | null;
  maxRequestCount: number;
  windowMs: number;
};

/** Records a request in a sliding window. Returns false, recording nothing, if the window is full. */
export function consumeRateLimit(firestore: Firestore, limit: RateLimit): Promise<boolean> {
  const reference = firestore.collection(COLLECTIONS.rateLimits).doc(limit.key);
  return firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const storedTimes: number[] = (await transaction.get(reference)).get("requestTimes") ?? [];
    const requestTimes = storedTimes.filter((time) => time > now - limit.windowMs);
    if (requestTimes.length >= limit.maxRequestCount) return false;
    transaction.set(reference, {
      userId: limit.userId,
      requestTimes: [...requestTimes, now],
      expiresAt: now + limit.windowMs,
    });
    return true;
  });
}
