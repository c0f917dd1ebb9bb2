import type { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit";

import { NetworkError } from "../../../domain/errors";
import type { Unsubscribe } from "../../types/backend";
import type { PageUpdate, PullCursor, RemoteDocument } from "../../types/remoteDatabase";
import { buildUserPath } from "../userStorage";
import {
  advancePullProgress,
  MAX_OVERLAP_COUNT,
  parsePullProgress,
  type PullProgress,
} from "./pullProgress";
import { createRetryTimer } from "./retryTimer";
import { throwStorageWriteError } from "./storageErrors";
import { isConnected, type SyncContext } from "./syncContext";
import type { SyncWorker } from "./syncWorker";

export type PullTarget = {
  collectionName: string;
  pageSize: number;
  /** Must be idempotent: a document is delivered again until the cursor has passed it. */
  storeDocuments(documents: RemoteDocument[]): Promise<void>;
};

type Subscription = {
  initialProgress: PullProgress;
  recentPositions: PullCursor[];
  unsubscribe: Unsubscribe;
};

/**
 * Listens to the page after the stored cursor, and moves to the next page whenever it is full. The
 * workers share `pullMutex`, so that updates are stored in the order in which the server sent them.
 */
export async function openPullWorker(
  context: SyncContext,
  pullMutex: Mutex,
  { collectionName, pageSize, storeDocuments }: PullTarget,
): Promise<SyncWorker> {
  const { keyValueStore, lifecycle, remoteDatabase, statusStore, userId } = context;
  const progressKey = buildUserPath(userId, "cursors", collectionName);
  const errorSource = `pull/${collectionName}`;
  const retryTimer = createRetryTimer(resume);
  let progress = parsePullProgress(await keyValueStore.getItem(progressKey));
  let activeSubscription: Subscription | null = null;
  statusStore.setPullCompletion(collectionName, progress.hasReachedEnd);

  function stop(): void {
    retryTimer.cancel();
    activeSubscription?.unsubscribe();
    activeSubscription = null;
  }

  function resume(): void {
    if (!isConnected(context)) return stop();
    activeSubscription ??= subscribeToNextPage();
  }

  function subscribeToNextPage(): Subscription {
    const subscription: Subscription = {
      initialProgress: progress,
      recentPositions: [],
      unsubscribe: remoteDatabase.subscribeToPage(
        { collectionName, userId, after: progress.cursor, limit: pageSize },
        { onUpdate: (update) => enqueueUpdate(subscription, update), onError: handleError },
      ),
    };
    return subscription;
  }

  function enqueueUpdate(subscription: Subscription, update: PageUpdate): void {
    void pullMutex.runExclusive(async () => {
      // After a failure, storing a later update would move the cursor past what was not stored.
      if (subscription !== activeSubscription) return;
      await lifecycle.runWrite(() => storeUpdate(subscription, update)).catch(handleError);
    });
  }

  async function storeUpdate(subscription: Subscription, update: PageUpdate): Promise<void> {
    if (update.documents.length > 0) await storeDocuments(update.documents);
    subscription.recentPositions = [...subscription.recentPositions, ...update.documents]
      .slice(-1 - MAX_OVERLAP_COUNT)
      .map(({ version, id }) => ({ version, id }));
    await saveProgress({
      ...advancePullProgress(subscription.initialProgress, subscription.recentPositions),
      hasReachedEnd: progress.hasReachedEnd || !update.isFull,
    });
    statusStore.clearError(errorSource);
    retryTimer.resetDelay();
    if (update.isFull) {
      stop();
      resume();
    }
  }

  async function saveProgress(nextProgress: PullProgress): Promise<void> {
    if (isEqual(nextProgress, progress)) return;
    const json = JSON.stringify(nextProgress);
    await keyValueStore.setItem(progressKey, json).catch(throwStorageWriteError);
    progress = nextProgress;
    statusStore.setPullCompletion(collectionName, progress.hasReachedEnd);
  }

  function handleError(error: unknown): void {
    stop();
    if (!(error instanceof NetworkError)) statusStore.setError(errorSource, error);
    if (isConnected(context)) retryTimer.schedule();
  }

  return { resume, stop };
}
