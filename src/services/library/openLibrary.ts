import { Mutex } from "async-mutex";

import type { Library } from "../../types/library";
import type { LibraryServices } from "../../types/libraryServices";
import { openMemoryIndex } from "../search/openMemoryIndex";
import { openPullWorker } from "../sync/pullWorker";
import { createPushWorker } from "../sync/pushWorker";
import { createRecordPullTarget } from "../sync/recordPullTarget";
import { createSyncContext } from "../sync/syncContext";
import { createSyncedCollection } from "../sync/syncedCollection";
import type { SyncWorker } from "../sync/syncWorker";
import { initializeOfflineCopy } from "./initializeOfflineCopy";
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
  await initializeOfflineCopy(context);
  const journal = createMemoryJournal(context, (memories) =>
    reconcileMemories(stores, memoryIndex, memories),
  );
  const stores = createLibraryStores(context, journal);
  const mediaMemoryCreator = createMediaMemoryCreator(stores);
  const workers = await openSyncWorkers(stores, journal);
  const memoryIndex = await openMemoryIndex({
    sqlDatabaseProvider: services.sqlDatabaseProvider,
    errorReporter: services.errorReporter,
    userId,
    readAllMemories: () => readMemoryBatches(stores),
  });

  function resumeSync(): void {
    void journal.recover();
    void mediaMemoryCreator.removeAbandonedFiles();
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

async function openSyncWorkers(
  { context, memories, corrections, tasks, questions }: LibraryStores,
  journal: MemoryJournal,
): Promise<SyncWorker[]> {
  const pullMutex = new Mutex();
  const textPartTarget = createTextPartPullTarget(context, journal);
  const textPartWorker = await openPullWorker(context, pullMutex, textPartTarget);
  const recordWorkers = await Promise.all([
    openPullWorker(context, pullMutex, createRecordPullTarget(context, corrections)),
    // A memory that is stored after its text parts is indexed only once.
    openPullWorker(context, pullMutex, createRecordPullTarget(context, memories), textPartWorker),
    openPullWorker(context, pullMutex, createRecordPullTarget(context, tasks)),
    openPullWorker(context, pullMutex, createRecordPullTarget(context, questions)),
  ]);
  return [
    textPartWorker,
    ...recordWorkers,
    createPushWorker(context, memories),
    createPushWorker(context, corrections),
    createPushWorker(context, tasks),
    createPushWorker(context, questions),
  ];
}
