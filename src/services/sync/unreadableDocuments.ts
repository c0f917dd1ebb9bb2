import { memoize } from "es-toolkit";

import { createUnreadableValueError } from "./storageErrors";
import type { SyncStatusStore } from "./syncStatusStore";

/** The documents whose copy on this device is damaged. The sync status shows an error for each. */
export type UnreadableDocuments = {
  getIds(collectionName: string): ReadonlySet<string>;
  addId(collectionName: string, id: string): void;
  removeId(collectionName: string, id: string): void;
};

export function createUnreadableDocuments(statusStore: SyncStatusStore): UnreadableDocuments {
  const getIds = memoize<(collectionName: string) => Set<string>>(() => new Set());
  return {
    getIds,
    addId(collectionName, id) {
      getIds(collectionName).add(id);
      const error = createUnreadableValueError(collectionName, id);
      statusStore.setError(`read/${collectionName}/${id}`, error);
    },
    removeId(collectionName, id) {
      if (getIds(collectionName).delete(id)) statusStore.clearError(`read/${collectionName}/${id}`);
    },
  };
}
