import { Mutex } from "async-mutex";
import { attempt, isEqual, isNotNil } from "es-toolkit";

import type { SyncedRecord } from "../../../domain/record";
import type { Unsubscribe } from "../../types/backend";
import type { RecordChange } from "../../types/library";
import { createEmitter } from "../createEmitter";
import type { CollectionDefinition, RecordTransition } from "./collectionDefinition";
import { buildEntrySchema, type Entry, type LiveEntry } from "./entry";
import { buildEditedRecord, createEntry, deleteEntry, isEntryPending } from "./entryTransitions";
import { createOutbox, type Outbox } from "./outbox";
import { createUnreadableValueError } from "./storageErrors";
import type { SyncContext } from "./syncContext";

/** Returns its argument to leave the entry as it is, or null to forget the record on this device. */
export type EntryUpdater<T> = (entry: Entry<T> | null) => Entry<T> | null;

/** The offline copy of one collection. */
export type EntryStore<T> = {
  definition: CollectionDefinition<T>;
  outbox: Outbox;
  /** Waits for the write in progress. Includes the ids of deleted records. */
  listIds(): Promise<string[]>;
  /** Rejects if the entry is unreadable. */
  readEntry(id: string): Promise<Entry<T> | null>;
  /** Omits missing and deleted records, and unreadable ones, which the sync status shows. */
  readRecords(ids: string[]): Promise<T[]>;
  findDeletedIds(ids: string[]): Promise<Set<string>>;
  /** Does nothing if the record's id exists or was deleted. */
  insertRecord(record: T): Promise<void>;
  /** Also deletes an unreadable record. */
  deleteRecord(id: string): Promise<void>;
  /** Rejects if the entry is unreadable. */
  updateEntry(id: string, updater: EntryUpdater<T>): Promise<void>;
  /** Does nothing if the record is missing or deleted. */
  updateLiveEntry(id: string, updater: (entry: LiveEntry<T>) => Entry<T>): Promise<void>;
  /** An unreadable entry counts as missing, unless it has unsent changes: then it is skipped. */
  updateEntries(updaters: Map<string, EntryUpdater<T>>): Promise<void>;
  getVisibleRecord(entry: Entry<T> | null): T | null;
  subscribe(listener: (changes: RecordChange<T>[]) => void): Unsubscribe;
};

type EntryTransition<T> = { id: string; previousEntry: Entry<T> | null; entry: Entry<T> | null };

export function createEntryStore<T extends SyncedRecord>(
  context: SyncContext,
  definition: CollectionDefinition<T>,
): EntryStore<T> {
  const { lifecycle, statusStore } = context;
  const directory = context.openKeyDirectory("records", definition.name);
  const outbox = createOutbox(context, definition.name);
  const entrySchema = buildEntrySchema(definition.recordSchema);
  const emitter = createEmitter<RecordChange<T>[]>();
  const mutex = new Mutex();
  const unreadableIds = new Set<string>();
  const buildKey = (id: string): string => `records/${definition.name}/${id}`;

  function getVisibleRecord(entry: Entry<T> | null): T | null {
    if (entry?.type !== "live") return null;
    return definition.buildVisibleRecord?.(entry) ?? buildEditedRecord(entry);
  }

  async function readEntries(ids: string[]): Promise<Map<string, Entry<T>>> {
    const entries = new Map<string, Entry<T>>();
    for (const [id, json] of await directory.readValues(ids)) {
      const [, entry] = attempt(() => entrySchema.parse(JSON.parse(json)));
      if (entry) {
        entries.set(id, entry);
      } else {
        unreadableIds.add(id);
        statusStore.setError(buildKey(id), createUnreadableValueError(buildKey(id)));
      }
    }
    return entries;
  }

  async function readEntry(id: string): Promise<Entry<T> | null> {
    const entry = (await readEntries([id])).get(id) ?? null;
    if (!entry && unreadableIds.has(id)) throw createUnreadableValueError(buildKey(id));
    return entry;
  }

  function listVisibleTransitions(transitions: EntryTransition<T>[]): RecordTransition<T>[] {
    return transitions.flatMap(({ id, previousEntry, entry }) => {
      const previousRecord = getVisibleRecord(previousEntry);
      const record = getVisibleRecord(entry);
      const isUnchanged = previousEntry?.type === entry?.type && isEqual(previousRecord, record);
      return isUnchanged ? [] : [{ id, previousRecord, record }];
    });
  }

  /** The outbox is written first, so a kill cannot leave a pending entry that is never sent. */
  async function storeTransitions(transitions: EntryTransition<T>[]): Promise<void> {
    const selectIds = (predicate: (entry: Entry<T> | null) => boolean): string[] =>
      transitions.filter(({ entry }) => predicate(entry)).map(({ id }) => id);
    await outbox.addIds(selectIds(isEntryPending));
    await directory.writeValues(
      transitions
        .filter(({ previousEntry, entry }) => entry && !isEqual(entry, previousEntry))
        .map(({ id, entry }) => [id, JSON.stringify(entry)]),
    );
    await directory.removeValues(selectIds((entry) => entry === null));
    for (const { id } of transitions) {
      if (unreadableIds.delete(id)) statusStore.clearError(buildKey(id));
    }
    await outbox.removeIds(selectIds((entry) => !isEntryPending(entry)));
  }

  function writeEntries(computeTransitions: () => Promise<EntryTransition<T>[]>): Promise<void> {
    return lifecycle.runWrite(async () => {
      const { transitions, changes, finishWrite } = await mutex.runExclusive(async () => {
        const transitions = await computeTransitions();
        const changes = listVisibleTransitions(transitions);
        const finishWrite = await definition.prepareWrite?.(changes);
        await storeTransitions(transitions);
        return { transitions, changes, finishWrite };
      });
      await finishWrite?.();
      outbox.announceIds(transitions.map(({ id }) => id));
      if (changes.length > 0) emitter.emit(changes.map(({ id, record }) => ({ id, record })));
    });
  }

  function updateEntry(id: string, updater: EntryUpdater<T>): Promise<void> {
    return writeEntries(async () => {
      const previousEntry = await readEntry(id);
      const entry = updater(previousEntry);
      // An invalid value would make the entry unreadable, here and on every other device.
      if (entry?.type === "live") definition.recordSchema.parse(buildEditedRecord(entry));
      return [{ id, previousEntry, entry }];
    });
  }

  return {
    definition,
    outbox,
    readEntry,
    async readRecords(ids) {
      const entries = await readEntries(ids);
      return [...entries.values()].map(getVisibleRecord).filter(isNotNil);
    },
    async findDeletedIds(ids) {
      const entries = await readEntries(ids);
      return new Set(ids.filter((id) => entries.get(id)?.type === "deleted"));
    },
    insertRecord: (record) => updateEntry(record.id, (entry) => entry ?? createEntry(record)),
    deleteRecord: (id) =>
      writeEntries(async () => {
        const previousEntry = (await readEntries([id])).get(id) ?? null;
        return [{ id, previousEntry, entry: deleteEntry(previousEntry) }];
      }),
    getVisibleRecord,
    updateEntry,
    subscribe: emitter.subscribe,
    listIds: () => mutex.runExclusive(async () => [...(await directory.getIds())]),
    updateLiveEntry: (id, updater) =>
      updateEntry(id, (entry) => (entry?.type === "live" ? updater(entry) : entry)),
    updateEntries: (updaters) =>
      writeEntries(async () => {
        const entries = await readEntries([...updaters.keys()]);
        const pendingIds = await outbox.getIds();
        return [...updaters]
          .filter(([id]) => !(unreadableIds.has(id) && pendingIds.has(id)))
          .map(([id, updater]) => {
            const previousEntry = entries.get(id) ?? null;
            return { id, previousEntry, entry: updater(previousEntry) };
          });
      }),
  };
}
