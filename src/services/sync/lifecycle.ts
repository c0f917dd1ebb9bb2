export type Lifecycle = {
  /** False from the moment that `close` is called. */
  isOpen(): boolean;
  /** Runs a write to the device's storage. Rejects once `close` has resolved. */
  runWrite<Result>(write: () => Promise<Result>): Promise<Result>;
  /** Waits for the writes in progress, and for those that they start. */
  close(): Promise<void>;
};

/** Ensures that a late network response cannot write to storage that sign-out has cleared. */
export function createLifecycle(): Lifecycle {
  const activeWrites = new Set<Promise<unknown>>();
  let state: "open" | "closing" | "closed" = "open";
  return {
    isOpen: () => state === "open",
    async runWrite(write) {
      if (state === "closed") throw new Error("runWrite was called with state=closed");
      const activeWrite = write();
      activeWrites.add(activeWrite);
      try {
        return await activeWrite;
      } finally {
        activeWrites.delete(activeWrite);
      }
    },
    async close() {
      state = "closing";
      while (activeWrites.size > 0) await Promise.allSettled([...activeWrites]);
      state = "closed";
    },
  };
}
