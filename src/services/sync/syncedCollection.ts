import type { SyncedRecord } from "../../../domain/record";
import type { RecordFields, SyncedCollection } from "../../types/library";
import type { EntryStore } from "./entryStore";
import { createEntry, editEntry } from "./entryTransitions";

export function buildNewRecordFields(id: string, userId: string): SyncedRecord {
  const now = Date.now();
  return { id, userId, createdAt: now, updatedAt: now, deletedAt: null };
}

export function createSyncedCollection<T extends SyncedRecord>(
  store: EntryStore<T>,
  userId: string,
): SyncedCollection<T> {
  function buildRecord(id: string, fields: RecordFields<T>): T {
    return store.definition.recordSchema.parse({ ...fields, ...buildNewRecordFields(id, userId) });
  }

  return {
    getRecord: async (id) => store.getVisibleRecord(await store.readEntry(id)),
    listRecords: async () => store.readRecords([...(await store.getIds())]),
    createRecord: async (id, fields) => store.insertRecord(buildRecord(id, fields)),
    updateRecord: (id, fields) => store.updateLiveEntry(id, (entry) => editEntry(entry, fields)),
    deleteRecord: store.deleteRecord,
    // Version 0 lets any pulled version replace the record.
    storeServerRecord: (record) =>
      store.updateEntry(record.id, (entry) => entry ?? { ...createEntry(record), version: 0 }),
    subscribe: store.subscribe,
  };
}
