import { Semaphore } from "async-mutex";

import type { SyncedRecord } from "../../../domain/record";
import type { EntryStore } from "./entryStore";
import { pushEntry, type PushOutcome } from "./pushEntry";
import { createRetryTimer } from "./retryTimer";
import { isConnected, type SyncContext } from "./syncContext";
import type { SyncWorker } from "./syncWorker";

const MAX_CONCURRENT_COMMIT_COUNT = 6;

/** Sends each entry in the outbox independently, so that a slow or failing one blocks no other. */
export function createPushWorker<T extends SyncedRecord>(
  context: SyncContext,
  store: EntryStore<T>,
): SyncWorker {
  const { lifecycle, statusStore } = context;
  const errorSource = `push/${store.definition.name}`;
  const commitSemaphore = new Semaphore(MAX_CONCURRENT_COMMIT_COUNT);
  const activeIds = new Set<string>();
  const delayedIds = new Set<string>();
  const retryTimer = createRetryTimer(() => void startPushes([...delayedIds]));
  let resumeCount = 0;

  async function attemptPush(id: string): Promise<PushOutcome> {
    try {
      return await pushEntry(context, store, commitSemaphore, id);
    } catch (error) {
      statusStore.setError(`${errorSource}/${id}`, error);
      return "failed";
    }
  }

  async function runPush(id: string): Promise<void> {
    const initialResumeCount = resumeCount;
    activeIds.add(id);
    const outcome = await attemptPush(id);
    activeIds.delete(id);

    if (outcome === "progressed") retryTimer.resetDelay();
    if (outcome === "progressed" || resumeCount !== initialResumeCount) {
      void startPushes([id]);
    } else if (outcome === "unreachable" && isConnected(context)) {
      delayedIds.add(id);
      retryTimer.schedule();
    }
  }

  /** `ids` defaults to the whole outbox. */
  function startPushes(ids?: string[]): Promise<void> {
    return statusStore.runMonitored(errorSource, () => store.outbox.announceIds(ids));
  }

  store.outbox.subscribe(({ ids, pendingIds }) => {
    for (const id of ids) {
      delayedIds.delete(id);
      if (!pendingIds.has(id)) statusStore.clearError(`${errorSource}/${id}`);
      else if (lifecycle.isOpen() && !activeIds.has(id)) void runPush(id);
    }
  });

  return {
    resume() {
      resumeCount += 1;
      retryTimer.cancel();
      retryTimer.resetDelay();
      void startPushes();
    },
    stop: retryTimer.cancel,
  };
}
