import { Mutex } from "async-mutex";

import type { Library } from "../../types/library";
import type { LibraryServices } from "../../types/libraryServices";
import { openMemoryIndex } from "../search/openMemoryIndex";
import { openPullWorker, type PullTarget } from "../sync/pullWorker";
import { createPushWorker } from "../sync/pushWorker";
import { createRecordPullTarget } from "../sync/recordPullTarget";
import { refetchUnreadableDocuments } from "../sync/refetchUnreadableDocuments";
import { createSyncContext } from "../sync/syncContext";
import { createSyncedCollection } from "../sync/syncedCollection";
import type { SyncWorker } from "../sync/syncWorker";
import { createLibraryStores, type LibraryStores } from "./libraryStores";
import { createMediaCache } from "./mediaCache";
import { createMediaMemoryCreator } from "./mediaMemoryCreator";
import { readMemoryBatches } from "./memoryContent";
import { createMemoryJournal, type MemoryJournal } from "./memoryJournal";
import { createMemoryService } from "./memoryService";
import { reconcileMemories } from "./reconcileMemories";
import { createTextPartPullTarget } from "./textPartPullTarget";

/** Needs no network and reads no record. Recovery and sync continue in the background. */
export async function openLibrary(services: LibraryServices, userId: string): Promise<Library> {
  const context = createSyncContext(services, userId);
  const journal = createMemoryJournal(context, (memories) =>
    reconcileMemories(stores, memoryIndex, memories),
  );
  const stores = createLibraryStores(context, journal);
  const mediaMemoryCreator = createMediaMemoryCreator(stores);
  const pullTargets = createPullTargets(stores, journal);
  const workers = await openSyncWorkers(stores, pullTargets);
  const memoryIndex = await openMemoryIndex({
    sqlDatabaseProvider: services.sqlDatabaseProvider,
    errorReporter: services.errorReporter,
    userId,
    readAllMemories: () => readMemoryBatches(stores),
  });

  function resumeSync(): void {
    void journal.recover();
    void mediaMemoryCreator.removeAbandonedFiles();
    for (const target of pullTargets) void refetchUnreadableDocuments(context, target);
    for (const worker of workers) worker.resume();
  }

  const unsubscribeFromNetwork = services.networkMonitor.subscribe(resumeSync);
  resumeSync();

  const { getStatus, subscribe } = context.statusStore;
  return {
    memories: createMemoryService(stores, mediaMemoryCreator),
    memoryIndex,
    mediaCache: createMediaCache(stores),
    tasks: createSyncedCollection(stores.tasks, userId),
    questions: createSyncedCollection(stores.questions, userId),
    sync: { getStatus, subscribe, retrySync: resumeSync },
    async close() {
      unsubscribeFromNetwork();
      for (const worker of workers) worker.stop();
      await context.lifecycle.close();
      await memoryIndex.close();
    },
  };
}

function createPullTargets(
  { context, memories, corrections, tasks, questions }: LibraryStores,
  journal: MemoryJournal,
): PullTarget[] {
  return [
    createTextPartPullTarget(context, journal),
    createRecordPullTarget(context, corrections),
    createRecordPullTarget(context, memories),
    createRecordPullTarget(context, tasks),
    createRecordPullTarget(context, questions),
  ];
}

async function openSyncWorkers(
  { context, memories, corrections, tasks, questions }: LibraryStores,
  pullTargets: PullTarget[],
): Promise<SyncWorker[]> {
  const pullMutex = new Mutex();
  return [
    ...(await Promise.all(pullTargets.map((target) => openPullWorker(context, pullMutex, target)))),
    createPushWorker(context, memories),
    createPushWorker(context, corrections),
    createPushWorker(context, tasks),
    createPushWorker(context, questions),
  ];
}
