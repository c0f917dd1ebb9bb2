import { mapValues } from "es-toolkit";

import type { SyncedRecord, Tombstone } from "../../../domain/record";
import type {
  DocumentAddress,
  RemoteDocument,
  TransactionOutcome,
} from "../../types/remoteDatabase";
import type { CollectionDefinition } from "./collectionDefinition";
import type { Change, Entry, LiveEntry, MergeState } from "./entry";
import { buildEditedRecord } from "./entryTransitions";
import { parseServerState, type LiveServerState, type ServerState } from "./serverState";

// firestore.rules has the same limit.
const MAX_RECENT_CHANGE_COUNT = 20;

type Commit<T> = TransactionOutcome<ServerState<T>>;

/** Returns the write that brings `document` up to date with `entry`. Repeating it changes nothing. */
export async function computeCommit<T extends SyncedRecord>(
  definition: CollectionDefinition<T>,
  { id, userId }: DocumentAddress,
  entry: Entry<T>,
  document: RemoteDocument | null,
): Promise<Commit<T>> {
  const serverState = document && parseServerState(definition.recordSchema, document);
  if (serverState?.type === "deleted") return { write: null, result: serverState };
  if (entry.type === "deleted") {
    const tombstone: Tombstone = { id, userId, deletedAt: entry.deletedAt };
    return { write: { type: "set", fields: tombstone }, result: entry };
  }
  if (!serverState) return computeCreation(entry);
  if (!entry.sentChange || serverState.recentChangeIds.includes(entry.sentChange.id)) {
    return { write: null, result: serverState };
  }
  return computeUpdate(definition, serverState, entry.sentChange);
}

function computeCreation<T extends SyncedRecord>(entry: LiveEntry<T>): Commit<T> {
  const { sentChange } = entry;
  const record = buildEditedRecord({ ...entry, unsentEdits: {} });
  const mergeState: MergeState = {
    fieldUpdatedAt: mapValues(sentChange?.edits ?? {}, (edit) => edit.timestamp),
    recentChangeIds: sentChange ? [sentChange.id] : [],
  };
  return {
    write: { type: "set", fields: { ...record, ...mergeState } },
    result: { type: "live", record, version: 0, ...mergeState },
  };
}

async function computeUpdate<T extends SyncedRecord>(
  definition: CollectionDefinition<T>,
  serverState: LiveServerState<T>,
  change: Change,
): Promise<Commit<T>> {
  const { record: serverRecord, fieldUpdatedAt, recentChangeIds } = serverState;
  const latestEdits = Object.fromEntries(
    Object.entries(change.edits).filter(
      ([field, edit]) => edit.timestamp >= (fieldUpdatedAt[field] ?? 0),
    ),
  );
  const latestValues = mapValues(latestEdits, (edit) => edit.value);
  const timestamps = mapValues(latestEdits, (edit) => edit.timestamp);
  const fields = {
    ...((await definition.resolveChange?.({ serverRecord, latestValues, change })) ?? latestValues),
    updatedAt: Math.max(serverRecord.updatedAt, ...Object.values(timestamps)),
  };
  const mergeState: MergeState = {
    fieldUpdatedAt: { ...fieldUpdatedAt, ...timestamps },
    recentChangeIds: [...recentChangeIds, change.id].slice(-MAX_RECENT_CHANGE_COUNT),
  };
  return {
    write: { type: "update", fields: { ...fields, ...mergeState } },
    result: { ...serverState, ...mergeState, record: { ...serverRecord, ...fields } },
  };
}
