import { attempt } from "es-toolkit";
import { z } from "zod";

import type { PullCursor } from "../../types/remoteDatabase";

/**
 * A server timestamp is taken before its write commits, so a document can become visible after one
 * with a later version. The pull allows this long between the two.
 */
export const MAX_COMMIT_DELAY_MS = 10_000;
const MICROSECONDS_PER_MILLISECOND = 1_000;

const pullProgressSchema = z.object({
  cursor: z.object({ version: z.number(), id: z.string().nullable() }),
  hasReachedEnd: z.boolean(),
});

export type PullProgress = z.infer<typeof pullProgressSchema>;

/** Missing or unreadable progress restarts the pull, which changes no record that is up to date. */
export function parsePullProgress(json: string | null): PullProgress {
  const [, progress] = attempt(() => pullProgressSchema.parse(JSON.parse(json ?? "")));
  return progress ?? { cursor: { version: 0, id: null }, hasReachedEnd: false };
}

/**
 * Returns the position of a delivered document, or an earlier one if a write can still commit before
 * it. `subscribedAt` is the server time, in milliseconds, at which its subscription started.
 */
export function computeSafeCursor({ version, id }: PullCursor, subscribedAt: number): PullCursor {
  const minReadVersion = Math.max(version, subscribedAt * MICROSECONDS_PER_MILLISECOND);
  const safeVersion = minReadVersion - MAX_COMMIT_DELAY_MS * MICROSECONDS_PER_MILLISECOND;
  return version <= safeVersion ? { version, id } : { version: safeVersion, id: null };
}
