/** Background work that runs while a library is open. */
export type SyncWorker = {
  /** Starts or repeats what is outstanding. Called at launch, on a network change and by Retry. */
  resume(): void;
  stop(): void;
};
