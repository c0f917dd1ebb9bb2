import { cloneDeep, sortBy } from "es-toolkit";

import { createEmitter } from "../../src/services/createEmitter";
import type { Unsubscribe } from "../../src/types/backend";
import type { DocumentFields, PageQuery, RemoteDocument } from "../../src/types/remoteDatabase";

const VERSION_STEP_MICROSECONDS = 1_000;

/** The fake server's documents, without rules. Several fake devices can share one. */
export type FakeDocumentStore = {
  getDocument(collectionName: string, id: string): RemoteDocument | null;
  /** In version order. */
  listDocuments(collectionName: string): RemoteDocument[];
  readPage(query: PageQuery): RemoteDocument[];
  /** `version` defaults to one above every other. Documents of one collection cannot share one. */
  setDocument(collectionName: string, id: string, fields: DocumentFields, version?: number): void;
  updateDocument(collectionName: string, id: string, fields: DocumentFields): void;
  subscribeToWrites(listener: (collectionName: string) => void): Unsubscribe;
};

export function createFakeDocumentStore(): FakeDocumentStore {
  const collections = new Map<string, Map<string, RemoteDocument>>();
  const emitter = createEmitter<string>();
  let latestVersion = 0;

  function getCollection(collectionName: string): Map<string, RemoteDocument> {
    const documents = collections.get(collectionName) ?? new Map<string, RemoteDocument>();
    collections.set(collectionName, documents);
    return documents;
  }

  const store: FakeDocumentStore = {
    getDocument: (collectionName, id) => getCollection(collectionName).get(id) ?? null,
    listDocuments: (collectionName) =>
      sortBy([...getCollection(collectionName).values()], ["version"]),
    readPage: ({ collectionName, userId, after, limit }) =>
      store
        .listDocuments(collectionName)
        .filter(({ fields, version }) => fields.userId === userId && version > after.version)
        .slice(0, limit),
    setDocument(collectionName, id, fields, version = latestVersion + VERSION_STEP_MICROSECONDS) {
      latestVersion = Math.max(latestVersion, version);
      getCollection(collectionName).set(id, { id, version, fields: cloneDeep(fields) });
      emitter.emit(collectionName);
    },
    updateDocument(collectionName, id, fields) {
      const currentFields = store.getDocument(collectionName, id)?.fields;
      store.setDocument(collectionName, id, { ...currentFields, ...fields });
    },
    subscribeToWrites: emitter.subscribe,
  };
  return store;
}
