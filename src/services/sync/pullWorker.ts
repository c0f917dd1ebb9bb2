import type { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit";

import { NetworkError } from "../../../domain/errors";
import type { Unsubscribe } from "../../types/backend";
import type { PageUpdate, RemoteDocument } from "../../types/remoteDatabase";
import { buildUserPath } from "../userStorage";
import {
  computeSafeCursor,
  MAX_COMMIT_DELAY_MS,
  parsePullProgress,
  type PullProgress,
} from "./pullProgress";
import { refetchUnreadableDocuments } from "./refetchUnreadableDocuments";
import { createRetryTimer } from "./retryTimer";
import { isConnected, type SyncContext } from "./syncContext";
import type { SyncWorker } from "./syncWorker";
import { writeValues } from "./writeValues";

export type PullTarget = {
  collectionName: string;
  pageSize: number;
  /** Must be idempotent: a document is delivered again until the cursor has passed it. */
  storeDocuments(documents: RemoteDocument[]): Promise<void>;
};

type PullWorker = SyncWorker & {
  /** Resolves when the documents up to `version` are stored, or the worker has stopped. */
  waitForVersion(version: number): Promise<void>;
};

type Subscription = {
  /** Device time. */
  startedAt: number;
  isUpToDate: boolean;
  unsubscribe: Unsubscribe;
};

/**
 * Listens to the page after the stored cursor, and moves to the next page whenever it is full. The
 * workers share `pullMutex`, so that updates are stored in the order in which the server sent them.
 * A full page waits for the earlier documents of `precedingWorker`.
 */
export async function openPullWorker(
  context: SyncContext,
  pullMutex: Mutex,
  { collectionName, pageSize, storeDocuments }: PullTarget,
  precedingWorker?: PullWorker,
): Promise<PullWorker> {
  const { keyValueStore, lifecycle, remoteDatabase, statusStore, userId } = context;
  const progressKey = buildUserPath(userId, "cursors", collectionName);
  const errorSource = `pull/${collectionName}`;
  const retryTimer = createRetryTimer(updateSubscription);
  const waiters: (() => void)[] = [];
  let progress = parsePullProgress(await keyValueStore.getItem(progressKey));
  let activeSubscription: Subscription | null = null;
  statusStore.setPullCompletion(collectionName, progress.hasReachedEnd);

  function stop(): void {
    retryTimer.cancel();
    activeSubscription?.unsubscribe();
    activeSubscription = null;
    notifyWaiters();
  }

  function updateSubscription(): void {
    if (!isConnected(context)) return stop();
    activeSubscription ??= subscribeToNextPage();
  }

  function subscribeToNextPage(): Subscription {
    const subscription: Subscription = {
      startedAt: Date.now(),
      isUpToDate: false,
      unsubscribe: remoteDatabase.subscribeToPage(
        { collectionName, userId, after: progress.cursor, limit: pageSize },
        { onUpdate: (update) => enqueueUpdate(subscription, update), onError: handleError },
      ),
    };
    return subscription;
  }

  async function enqueueUpdate(subscription: Subscription, update: PageUpdate): Promise<void> {
    if (update.isFull) {
      // No later update may overtake the page while it waits.
      subscription.unsubscribe();
      await precedingWorker?.waitForVersion(update.documents.at(-1)?.version ?? 0);
    }
    await pullMutex.runExclusive(async () => {
      // After a failure, storing a later update would move the cursor past what was not stored.
      if (subscription !== activeSubscription) return;
      await storeUpdate(subscription, update).catch(handleError);
    });
  }

  async function storeUpdate(subscription: Subscription, update: PageUpdate): Promise<void> {
    const lastDocument = update.documents.at(-1);
    let { cursor } = progress;
    if (lastDocument) {
      await lifecycle.runWrite(() => storeDocuments(update.documents));
      const clockOffsetMs = await remoteDatabase.getClockOffsetMs();
      cursor = computeSafeCursor(lastDocument, subscription.startedAt + clockOffsetMs);
    }
    await saveProgress({ cursor, hasReachedEnd: progress.hasReachedEnd || !update.isFull });
    statusStore.clearError(errorSource);
    retryTimer.resetDelay();
    subscription.isUpToDate = !update.isFull;
    if (subscription.isUpToDate) return notifyWaiters();
    stop();
    // Reading recent documents again at once would not move the cursor past them.
    if (cursor.id === lastDocument?.id) updateSubscription();
    else retryTimer.schedule(MAX_COMMIT_DELAY_MS);
  }

  async function saveProgress(nextProgress: PullProgress): Promise<void> {
    if (isEqual(nextProgress, progress)) return;
    const json = JSON.stringify(nextProgress);
    await lifecycle.runWrite(() => writeValues(keyValueStore, [[progressKey, json]]));
    progress = nextProgress;
    statusStore.setPullCompletion(collectionName, progress.hasReachedEnd);
  }

  function handleError(error: unknown): void {
    stop();
    if (!(error instanceof NetworkError)) statusStore.setError(errorSource, error);
    if (isConnected(context)) retryTimer.schedule();
  }

  async function waitForVersion(version: number): Promise<void> {
    while (activeSubscription?.isUpToDate === false && progress.cursor.version < version) {
      await new Promise<void>((resolve) => waiters.push(resolve));
    }
  }

  function notifyWaiters(): void {
    for (const resolve of waiters.splice(0)) resolve();
  }

  return {
    stop,
    waitForVersion,
    resume() {
      void refetchUnreadableDocuments(context, collectionName, storeDocuments);
      updateSubscription();
    },
  };
}
