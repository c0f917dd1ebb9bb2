import type { Unsubscribe } from "../../types/backend";
import { createEmitter } from "../createEmitter";
import { openStoredSet } from "./storedSet";
import type { SyncContext } from "./syncContext";

type OutboxEvent = { ids: string[]; pendingIds: ReadonlySet<string> };

/** The ids of the records with changes to send. The changes are in each record's entry. */
export type Outbox = {
  getIds(): Promise<ReadonlySet<string>>;
  addIds(ids: string[]): Promise<void>;
  removeIds(ids: string[]): Promise<void>;
  /** Publishes the pending count and notifies the subscribers. `ids` defaults to every pending id. */
  announceIds(ids?: string[]): Promise<void>;
  subscribe(listener: (event: OutboxEvent) => void): Unsubscribe;
};

export function createOutbox(context: SyncContext, collectionName: string): Outbox {
  const storedIds = openStoredSet(context, "outbox", collectionName);
  const emitter = createEmitter<OutboxEvent>();

  return {
    getIds: storedIds.getItems,
    addIds: storedIds.addItems,
    removeIds: storedIds.removeItems,
    async announceIds(ids) {
      const pendingIds = await storedIds.getItems();
      context.statusStore.setPendingCount(collectionName, pendingIds.size);
      emitter.emit({ ids: ids ?? [...pendingIds], pendingIds });
    },
    subscribe: emitter.subscribe,
  };
}
