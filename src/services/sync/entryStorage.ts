import { attempt, isEqual } from "es-toolkit";

import type { SyncedRecord } from "../../../domain/record";
import type { CollectionDefinition } from "./collectionDefinition";
import { buildEntrySchema, type Entry } from "./entry";
import { createUnreadableValueError } from "./storageErrors";
import type { SyncContext } from "./syncContext";

export type EntryTransition<T> = {
  id: string;
  previousEntry: Entry<T> | null;
  entry: Entry<T> | null;
};

/** Stores one collection's entries as JSON, one AsyncStorage key each. */
type EntryStorage<T> = {
  getIds(): Promise<ReadonlySet<string>>;
  /** Rejects if the entry is unreadable. */
  readEntry(id: string): Promise<Entry<T> | null>;
  /** Omits missing entries, and unreadable ones, which the sync status shows. */
  readEntries(ids: string[]): Promise<Map<string, Entry<T>>>;
  /** True if reading the entry has failed since it was last written. */
  isUnreadable(id: string): boolean;
  writeTransitions(transitions: EntryTransition<T>[]): Promise<void>;
};

export function createEntryStorage<T extends SyncedRecord>(
  { openKeyDirectory, unreadableDocuments }: SyncContext,
  { name, recordSchema }: CollectionDefinition<T>,
): EntryStorage<T> {
  const directory = openKeyDirectory("records", name);
  const entrySchema = buildEntrySchema(recordSchema);
  const unreadableIds = unreadableDocuments.getIds(name);

  async function readEntries(ids: string[]): Promise<Map<string, Entry<T>>> {
    const entries = new Map<string, Entry<T>>();
    for (const [id, json] of await directory.readValues(ids)) {
      const [, entry] = attempt(() => entrySchema.parse(JSON.parse(json)));
      if (entry) entries.set(id, entry);
      else unreadableDocuments.addId(name, id);
    }
    return entries;
  }

  return {
    readEntries,
    getIds: directory.getIds,
    isUnreadable: (id) => unreadableIds.has(id),
    async readEntry(id) {
      const entry = (await readEntries([id])).get(id) ?? null;
      if (!entry && unreadableIds.has(id)) throw createUnreadableValueError(name, id);
      return entry;
    },
    async writeTransitions(transitions) {
      await directory.writeValues(
        transitions
          .filter(({ previousEntry, entry }) => entry && !isEqual(entry, previousEntry))
          .map(({ id, entry }) => [id, JSON.stringify(entry)]),
      );
      await directory.removeValues(transitions.filter(({ entry }) => !entry).map(({ id }) => id));
      for (const { id } of transitions) unreadableDocuments.removeId(name, id);
    },
  };
}
