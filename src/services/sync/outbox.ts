import type { Unsubscribe } from "../../types/backend";
import { createEmitter } from "../createEmitter";
import { MARKER_VALUE } from "./keyDirectory";
import type { SyncContext } from "./syncContext";

type OutboxEvent = { ids: string[]; pendingIds: ReadonlySet<string> };

/** One durable marker for each record with changes to send. The changes are in the record's entry. */
export type Outbox = {
  getIds(): Promise<ReadonlySet<string>>;
  addIds(ids: string[]): Promise<void>;
  removeIds(ids: string[]): Promise<void>;
  /** Publishes the pending count and notifies the subscribers. `ids` defaults to every pending id. */
  announceIds(ids?: string[]): Promise<void>;
  subscribe(listener: (event: OutboxEvent) => void): Unsubscribe;
};

export function createOutbox(context: SyncContext, collectionName: string): Outbox {
  const directory = context.openKeyDirectory("outbox", collectionName);
  const emitter = createEmitter<OutboxEvent>();

  return {
    getIds: directory.getIds,
    async announceIds(ids) {
      const pendingIds = await directory.getIds();
      context.statusStore.setPendingCount(collectionName, pendingIds.size);
      emitter.emit({ ids: ids ?? [...pendingIds], pendingIds });
    },
    subscribe: emitter.subscribe,
    async addIds(ids) {
      const pendingIds = await directory.getIds();
      const newIds = ids.filter((id) => !pendingIds.has(id));
      await directory.writeValues(newIds.map((id) => [id, MARKER_VALUE]));
    },
    async removeIds(ids) {
      const pendingIds = await directory.getIds();
      await directory.removeValues(ids.filter((id) => pendingIds.has(id)));
    },
  };
}
