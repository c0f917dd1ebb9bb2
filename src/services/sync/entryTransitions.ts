import { isEqual, mapValues, pickBy } from "es-toolkit";

import type { SyncedRecord } from "../../../domain/record";
import type { DocumentFields } from "../../types/remoteDatabase";
import type { DeletedEntry, Entry, LiveEntry } from "./entry";
import { generateId } from "./generateId";
import type { ServerState } from "./serverState";

export function createEntry<T>(record: T): LiveEntry<T> {
  return {
    type: "live",
    baseRecord: record,
    version: null,
    fieldUpdatedAt: {},
    sentChange: null,
    unsentEdits: {},
    pushState: { status: "idle" },
    fileUploadedAt: {},
  };
}

export function deleteEntry<T>(entry: Entry<T> | null): DeletedEntry {
  if (entry?.type === "deleted") return entry;
  return { type: "deleted", deletedAt: Date.now(), isPending: true };
}

export function hasUnsentEdits<T>(entry: LiveEntry<T>): boolean {
  return Object.keys(entry.unsentEdits).length > 0;
}

export function isEntryPending<T>(entry: Entry<T> | null): boolean {
  if (entry?.type !== "live") return entry?.isPending ?? false;
  return entry.version === null || entry.sentChange !== null || hasUnsentEdits(entry);
}

/** Returns the record with the edits that the server has not confirmed. */
export function buildEditedRecord<T extends SyncedRecord>(entry: LiveEntry<T>): T {
  const edits = { ...entry.sentChange?.edits, ...entry.unsentEdits };
  const editTimes = Object.values(edits).map((edit) =>
    "editedAt" in edit ? edit.editedAt : edit.timestamp,
  );
  return {
    ...entry.baseRecord,
    ...mapValues(edits, (edit) => edit.value),
    updatedAt: Math.max(entry.baseRecord.updatedAt, ...editTimes),
  };
}

/** Returns `entry` itself if no value in `fields` differs. */
export function editEntry<T extends SyncedRecord>(
  entry: LiveEntry<T>,
  fields: DocumentFields,
): LiveEntry<T> {
  const currentFields: DocumentFields = buildEditedRecord(entry);
  const changedFields = pickBy(
    fields,
    (value, field) => value !== undefined && !isEqual(value, currentFields[field]),
  );
  if (Object.keys(changedFields).length === 0) return entry;

  const newEdits = mapValues(changedFields, (value, field) => {
    const previousEdit = entry.unsentEdits[field];
    return {
      value,
      baseValue: previousEdit ? previousEdit.baseValue : currentFields[field],
      editedAt: Date.now(),
      baseTimestamp: Math.max(
        entry.fieldUpdatedAt[field] ?? 0,
        entry.sentChange?.edits[field]?.timestamp ?? 0,
      ),
    };
  });
  return { ...entry, unsentEdits: { ...entry.unsentEdits, ...newEdits } };
}

export function setPushState<T>(
  entry: LiveEntry<T>,
  pushState: LiveEntry<T>["pushState"],
): LiveEntry<T> {
  return isEntryPending(entry) ? { ...entry, pushState } : entry;
}

/**
 * Turns the unsent edits into the change to send, unless an earlier change is still unconfirmed or
 * `clockOffsetMs` is null. An edit is timestamped after every edit that the device had seen.
 */
export function beginPush<T>(entry: LiveEntry<T>, clockOffsetMs: number | null): LiveEntry<T> {
  const sendingEntry = setPushState(entry, { status: "sending" });
  // Later edits are combined with a refused change, because they may correct it.
  const isChangeUnconfirmed = entry.sentChange !== null && entry.pushState.status !== "failed";
  if (isChangeUnconfirmed || clockOffsetMs === null) return sendingEntry;
  const edits = mapValues(entry.unsentEdits, ({ editedAt, baseTimestamp, ...edit }, field) => ({
    value: edit.value,
    baseValue: (entry.sentChange?.edits[field] ?? edit).baseValue,
    timestamp: Math.max(Math.min(editedAt, Date.now()) + clockOffsetMs, baseTimestamp + 1),
  }));
  const sentChange = { id: generateId(), edits: { ...entry.sentChange?.edits, ...edits } };
  return { ...sendingEntry, sentChange, unsentEdits: {} };
}

/** `serverState` is what the transaction left, with the version that it read. */
export function completePush<T>(entry: Entry<T>, serverState: ServerState<T>): Entry<T> {
  // A pull may have delivered this commit, or a later one, before the response arrived.
  const isOutdated =
    entry.type === "live" &&
    serverState.type === "live" &&
    serverState.version < (entry.version ?? 0);
  const nextEntry = isOutdated ? entry : replaceServerState(entry, serverState);
  if (nextEntry.type === "deleted") return nextEntry;
  return { ...nextEntry, sentChange: null, pushState: { status: "idle" }, fileUploadedAt: {} };
}

export function applyPulledState<T>(entry: Entry<T> | null, serverState: ServerState<T>): Entry<T> {
  const isKnown =
    entry?.type === "live" &&
    serverState.type === "live" &&
    serverState.version <= (entry.version ?? 0);
  if (isKnown) return entry;
  const nextEntry = replaceServerState(entry, serverState);
  if (nextEntry.type === "deleted" || isEntryPending(nextEntry)) return nextEntry;
  return { ...nextEntry, pushState: { status: "idle" }, fileUploadedAt: {} };
}

/** A deletion wins over every edit, on whichever side it happened. */
function replaceServerState<T>(entry: Entry<T> | null, serverState: ServerState<T>): Entry<T> {
  if (serverState.type === "deleted") {
    return { type: "deleted", deletedAt: serverState.deletedAt, isPending: false };
  }
  if (entry?.type === "deleted") return entry;
  const { record, version, fieldUpdatedAt, recentChangeIds } = serverState;
  const { sentChange, ...localState } = entry ?? createEntry(record);
  const isChangeConfirmed = sentChange !== null && recentChangeIds.includes(sentChange.id);
  return {
    ...localState,
    baseRecord: record,
    version,
    fieldUpdatedAt,
    sentChange: isChangeConfirmed ? null : sentChange,
  };
}
