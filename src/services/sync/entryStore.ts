import { Mutex } from "async-mutex";
import { isEqual, isNotNil, partition } from "es-toolkit";

import type { SyncedRecord } from "../../../domain/record";
import type { Unsubscribe } from "../../types/backend";
import type { RecordChange } from "../../types/library";
import { createEmitter } from "../createEmitter";
import type { CollectionDefinition, RecordTransition } from "./collectionDefinition";
import type { Entry, LiveEntry } from "./entry";
import { createEntryStorage, type EntryTransition } from "./entryStorage";
import { buildEditedRecord, createEntry, deleteEntry, isEntryPending } from "./entryTransitions";
import { createOutbox, type Outbox } from "./outbox";
import type { SyncContext } from "./syncContext";

/** Returns its argument to leave the entry as it is, or null to forget the record on this device. */
export type EntryUpdater<T> = (entry: Entry<T> | null) => Entry<T> | null;

type EntryUpdaters<T> = Map<string, EntryUpdater<T>>;
type TransitionSource<T> = () => Promise<EntryTransition<T>[]>;

/** The offline copy of one collection. */
export type EntryStore<T> = {
  definition: CollectionDefinition<T>;
  outbox: Outbox;
  /** Waits for the write in progress. Includes the ids of deleted records. */
  getIds(): Promise<ReadonlySet<string>>;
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
  updateEntries(updaters: EntryUpdaters<T>): Promise<void>;
  getVisibleRecord(entry: Entry<T> | null): T | null;
  subscribe(listener: (changes: RecordChange<T>[]) => void): Unsubscribe;
};

export function createEntryStore<T extends SyncedRecord>(
  context: SyncContext,
  definition: CollectionDefinition<T>,
): EntryStore<T> {
  const storage = createEntryStorage(context, definition);
  const outbox = createOutbox(context, definition.name);
  const emitter = createEmitter<RecordChange<T>[]>();
  const mutex = new Mutex();

  function getVisibleRecord(entry: Entry<T> | null): T | null {
    if (entry?.type !== "live") return null;
    return definition.buildVisibleRecord?.(entry) ?? buildEditedRecord(entry);
  }

  function listVisibleChanges(transitions: EntryTransition<T>[]): RecordTransition<T>[] {
    return transitions.flatMap(({ id, previousEntry, entry }) => {
      const previousRecord = getVisibleRecord(previousEntry);
      const record = getVisibleRecord(entry);
      const isUnchanged = previousEntry?.type === entry?.type && isEqual(previousRecord, record);
      return isUnchanged ? [] : [{ id, previousRecord, record }];
    });
  }

  async function applyTransitions(computeTransitions: TransitionSource<T>): Promise<void> {
    const releaseLock = await mutex.acquire();
    let finishWrite: (() => Promise<void>) | undefined;
    try {
      const transitions = await computeTransitions();
      const changes = listVisibleChanges(transitions);
      const [pending, settled] = partition(transitions, ({ entry }) => isEntryPending(entry));
      finishWrite = await definition.prepareWrite?.(changes);
      // The outbox is written first, so a kill cannot leave a pending entry that is never sent.
      await outbox.addIds(listIds(pending));
      await storage.writeTransitions(transitions);
      if (changes.length > 0) emitter.emit(changes.map(({ id, record }) => ({ id, record })));
      await outbox.removeIds(listIds(settled));
      await outbox.announceIds(listIds(transitions));
    } finally {
      releaseLock();
      await finishWrite?.();
    }
  }

  function writeEntries(computeTransitions: TransitionSource<T>): Promise<void> {
    return context.lifecycle.runWrite(() => applyTransitions(computeTransitions));
  }

  function updateEntry(id: string, updater: EntryUpdater<T>): Promise<void> {
    return writeEntries(async () => {
      const previousEntry = await storage.readEntry(id);
      const entry = updater(previousEntry);
      // An invalid value would make the entry unreadable, here and on every other device.
      if (entry?.type === "live") definition.recordSchema.parse(buildEditedRecord(entry));
      return [{ id, previousEntry, entry }];
    });
  }

  async function runUpdaters(updaters: EntryUpdaters<T>): Promise<EntryTransition<T>[]> {
    const entries = await storage.readEntries([...updaters.keys()]);
    return [...updaters].map(([id, updater]) => {
      const previousEntry = entries.get(id) ?? null;
      return { id, previousEntry, entry: updater(previousEntry) };
    });
  }

  return {
    definition,
    outbox,
    getVisibleRecord,
    updateEntry,
    readEntry: storage.readEntry,
    subscribe: emitter.subscribe,
    getIds: () => mutex.runExclusive(storage.getIds),
    async readRecords(ids) {
      const entries = await storage.readEntries(ids);
      return [...entries.values()].map(getVisibleRecord).filter(isNotNil);
    },
    async findDeletedIds(ids) {
      const entries = await storage.readEntries(ids);
      return new Set(ids.filter((id) => entries.get(id)?.type === "deleted"));
    },
    insertRecord: (record) => updateEntry(record.id, (entry) => entry ?? createEntry(record)),
    deleteRecord: (id) => writeEntries(() => runUpdaters(new Map([[id, deleteEntry]]))),
    updateLiveEntry: (id, updater) =>
      updateEntry(id, (entry) => (entry?.type === "live" ? updater(entry) : entry)),
    updateEntries: (updaters) =>
      writeEntries(async () => {
        const transitions = await runUpdaters(updaters);
        const pendingIds = await outbox.getIds();
        return transitions.filter(({ id }) => !(storage.isUnreadable(id) && pendingIds.has(id)));
      }),
  };
}

function listIds(transitions: { id: string }[]): string[] {
  return transitions.map(({ id }) => id);
}
