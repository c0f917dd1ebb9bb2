import { isEqual, sum } from "es-toolkit";

import { getUserMessage } from "../../../domain/errors";
import type { ErrorReporter } from "../../types/backend";
import type { SyncMonitor, SyncStatus } from "../../types/library";
import { createEmitter } from "../createEmitter";
import type { Lifecycle } from "./lifecycle";

export const DEFAULT_SYNC_ERROR_MESSAGE = "Something went wrong while syncing. Try again.";

export type SyncStatusStore = Pick<SyncMonitor, "getStatus" | "subscribe"> & {
  setPendingCount(collectionName: string, pendingCount: number): void;
  setPullCompletion(collectionName: string, isComplete: boolean): void;
  /** Reports `error`, and shows it until the operation that `source` names succeeds. */
  setError(source: string, error: unknown): void;
  clearError(source: string): void;
  /** Runs background work and sets or clears the error of `source`. Never rejects. */
  runMonitored(source: string, operation: () => Promise<void>): Promise<void>;
};

export function createSyncStatusStore(
  errorReporter: ErrorReporter,
  lifecycle: Lifecycle,
): SyncStatusStore {
  const emitter = createEmitter();
  const pendingCounts = new Map<string, number>();
  const pullCompletions = new Map<string, boolean>();
  const errorMessages = new Map<string, string>();
  let status: SyncStatus = { pendingCount: 0, hasCompletedFirstPull: false, errorMessage: null };

  function updateStatus(fields: Partial<SyncStatus>): void {
    const nextStatus = { ...status, ...fields };
    if (isEqual(nextStatus, status)) return;
    status = nextStatus;
    emitter.emit();
  }

  function showOldestError(): void {
    const [errorMessage = null] = errorMessages.values();
    updateStatus({ errorMessage });
  }

  function setError(source: string, error: unknown): void {
    // Closing the library interrupts background work, which is not a fault.
    if (!lifecycle.isOpen()) return;
    if (!errorMessages.has(source)) errorReporter.reportError(error);
    errorMessages.set(source, getUserMessage(error, DEFAULT_SYNC_ERROR_MESSAGE));
    showOldestError();
  }

  function clearError(source: string): void {
    if (errorMessages.delete(source)) showOldestError();
  }

  return {
    getStatus: () => status,
    subscribe: emitter.subscribe,
    setError,
    clearError,
    setPendingCount(collectionName, pendingCount) {
      pendingCounts.set(collectionName, pendingCount);
      updateStatus({ pendingCount: sum([...pendingCounts.values()]) });
    },
    setPullCompletion(collectionName, isComplete) {
      pullCompletions.set(collectionName, isComplete);
      updateStatus({ hasCompletedFirstPull: [...pullCompletions.values()].every(Boolean) });
    },
    runMonitored: (source, operation) =>
      operation().then(
        () => clearError(source),
        (error: unknown) => setError(source, error),
      ),
  };
}
