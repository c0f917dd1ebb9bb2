import type { Unsubscribe } from "../../types/backend";
import { createEmitter } from "../createEmitter";
import type { SyncContext } from "./syncContext";

const MARKER_VALUE = "1";

/** One durable marker for each record with changes to send. The changes are in the record's entry. */
export type Outbox = {
  getIds(): Promise<ReadonlySet<string>>;
  addIds(ids: string[]): Promise<void>;
  /** Never rejects: a marker that remains is removed when the push finds nothing to send. */
  removeIds(ids: string[]): Promise<void>;
  /** Tells the subscribers that the entries of `ids` were written. */
  announceIds(ids: string[]): void;
  subscribe(listener: (ids: string[]) => void): Unsubscribe;
};

export function createOutbox(context: SyncContext, collectionName: string): Outbox {
  const directory = context.openKeyDirectory("outbox", collectionName);
  const emitter = createEmitter<string[]>();

  async function publishIds(): Promise<ReadonlySet<string>> {
    const pendingIds = await directory.getIds();
    context.statusStore.setPendingCount(collectionName, pendingIds.size);
    return pendingIds;
  }

  return {
    getIds: publishIds,
    announceIds: emitter.emit,
    subscribe: emitter.subscribe,
    async addIds(ids) {
      const pendingIds = await directory.getIds();
      const newIds = ids.filter((id) => !pendingIds.has(id));
      await directory.writeValues(newIds.map((id) => [id, MARKER_VALUE]));
    },
    async removeIds(ids) {
      const pendingIds = await directory.getIds();
      await directory
        .removeValues(ids.filter((id) => pendingIds.has(id)))
        .catch((error: unknown) => context.errorReporter.reportError(error));
      await publishIds();
    },
  };
}
