import type { SyncedRecord } from "../../../domain/record";
import type { RemoteDocument } from "../../types/remoteDatabase";
import type { EntryStore, EntryUpdater } from "./entryStore";
import { applyPulledState } from "./entryTransitions";
import type { PullTarget } from "./pullWorker";
import { parseServerState } from "./serverState";
import type { SyncContext } from "./syncContext";

export const RECORD_PAGE_SIZE = 250;

export function createRecordPullTarget<T extends SyncedRecord>(
  context: SyncContext,
  store: EntryStore<T>,
): PullTarget {
  function buildUpdater(document: RemoteDocument): [string, EntryUpdater<T>] {
    const serverState = parseServerState(store.definition.recordSchema, document);
    return [document.id, (entry) => applyPulledState(entry, serverState)];
  }

  return {
    collectionName: store.definition.name,
    pageSize: RECORD_PAGE_SIZE,
    storeDocuments: (documents) =>
      store.updateEntries(new Map(parseDocuments(context, documents, buildUpdater))),
  };
}

/** Reports and skips each document that `parse` rejects, so that it cannot stop the pull. */
export function parseDocuments<Parsed>(
  { errorReporter }: SyncContext,
  documents: RemoteDocument[],
  parse: (document: RemoteDocument) => Parsed,
): Parsed[] {
  return documents.flatMap((document) => {
    try {
      return [parse(document)];
    } catch (cause) {
      errorReporter.reportError(new Error(`invalid document: id=${document.id}`, { cause }));
      return [];
    }
  });
}
