import { Mutex } from "async-mutex";
import type { Auth } from "firebase/auth";

import { NetworkError } from "../../../domain/errors";

const MEASUREMENT_LIFETIME_MS = 10 * 60 * 1000;
// A token's issue time is truncated to a second, so a smaller offset cannot be measured.
const MEASUREMENT_TOLERANCE_MS = 2_000;

/**
 * Returns a function that reads the server's time minus the device's time. The Firestore SDK does not
 * expose the server's time, so it is taken from a newly issued ID token.
 */
export function createClockOffsetReader(auth: Auth): () => Promise<number> {
  let measurement: { measuredAt: number; offsetMs: number } | null = null;
  // Concurrent callers share one measurement.
  const mutex = new Mutex();

  async function readOffsetMs(): Promise<number> {
    // The age is negative after the device's clock was set back.
    if (!measurement || Math.abs(Date.now() - measurement.measuredAt) > MEASUREMENT_LIFETIME_MS) {
      measurement = { offsetMs: await measureClockOffset(auth), measuredAt: Date.now() };
    }
    return measurement.offsetMs;
  }

  return () => mutex.runExclusive(readOffsetMs);
}

async function measureClockOffset(auth: Auth): Promise<number> {
  await auth.authStateReady();
  const { currentUser } = auth;
  if (!currentUser) throw new NetworkError("cannot refresh the ID token: currentUser=null");
  const requestedAt = Date.now();
  const { issuedAtTime } = await currentUser.getIdTokenResult(true).catch((error: unknown) => {
    throw new NetworkError("ID token refresh failed", { cause: error });
  });
  const halfRoundTripMs = Math.round((Date.now() - requestedAt) / 2);
  const offsetMs = Date.parse(issuedAtTime) - (requestedAt + halfRoundTripMs);
  return Math.abs(offsetMs) > MEASUREMENT_TOLERANCE_MS + halfRoundTripMs ? offsetMs : 0;
}
