import { attempt } from "es-toolkit";
import { z } from "zod";

import type { PullCursor } from "../../types/remoteDatabase";

// A server timestamp is taken shortly before its write commits, so a document can become visible
// after one with a later version. The cursor therefore trails the newest document by this much,
// but by no more than MAX_OVERLAP_COUNT documents.
const OVERLAP_MICROSECONDS = 10_000_000;
export const MAX_OVERLAP_COUNT = 5;

const pullProgressSchema = z.object({
  cursor: z.object({ version: z.number(), id: z.string().nullable() }),
  /** Version of the newest document that was stored. */
  latestVersion: z.number(),
  hasReachedEnd: z.boolean(),
});

export type PullProgress = z.infer<typeof pullProgressSchema>;

/** Missing or unreadable progress restarts the pull, which changes no record that is up to date. */
export function parsePullProgress(json: string | null): PullProgress {
  const [, progress] = attempt(() => pullProgressSchema.parse(JSON.parse(json ?? "")));
  return progress ?? { cursor: { version: 0, id: null }, latestVersion: 0, hasReachedEnd: false };
}

/**
 * `positions` are those of the last documents that a subscription delivered, and `initialProgress` is
 * where it started. Once the overlap was read again with nothing new, the cursor moves past it.
 */
export function advancePullProgress(
  initialProgress: PullProgress,
  positions: PullCursor[],
): PullProgress {
  const latestPosition = positions.at(-1);
  if (!latestPosition) return initialProgress;
  const latestVersion = latestPosition.version;
  if (latestVersion === initialProgress.latestVersion) {
    return { ...initialProgress, cursor: latestPosition };
  }
  const countLimit = positions.at(-1 - MAX_OVERLAP_COUNT) ?? initialProgress.cursor;
  const timeLimit = { version: latestVersion - OVERLAP_MICROSECONDS, id: null };
  const cursor = countLimit.version > timeLimit.version ? countLimit : timeLimit;
  return { ...initialProgress, cursor, latestVersion };
}
