import type { ErrorReporter } from "../../src/types/backend";
import type { LibraryServices } from "../../src/types/libraryServices";
import { createInMemoryFileStore } from "./blobFileStore";
import { createFakeDocumentStore, type FakeDocumentStore } from "./fakeDocumentStore";
import { createFakeMediaStore, type FakeMediaStore } from "./fakeMediaStore";
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakeRemoteDatabase, type FakeRemoteDatabase } from "./fakeRemoteDatabase";
import { createInMemoryKeyValueStore } from "./inMemoryKeyValueStore";
import { createInMemoryObjectStore, type InMemoryObjectStore } from "./inMemoryObjectStore";
import { createInMemorySqlDatabaseProvider } from "./inMemorySqlDatabaseProvider";

type FakeBackend = { documentStore: FakeDocumentStore; objectStore: InMemoryObjectStore };

type FakeLibraryServices = LibraryServices & {
  backend: FakeBackend;
  networkMonitor: FakeNetworkMonitor;
  remoteDatabase: FakeRemoteDatabase;
  mediaStore: FakeMediaStore;
  errorReporter: ErrorReporter & { getReportedErrors(): unknown[] };
};

export function createFakeBackend(): FakeBackend {
  return { documentStore: createFakeDocumentStore(), objectStore: createInMemoryObjectStore() };
}

/** One device, all in memory. Pass its `backend` to create a second device. */
export function createFakeLibraryServices(backend = createFakeBackend()): FakeLibraryServices {
  const fileStore = createInMemoryFileStore();
  const networkMonitor = createFakeNetworkMonitor();
  const reportedErrors: unknown[] = [];
  return {
    backend,
    fileStore,
    networkMonitor,
    keyValueStore: createInMemoryKeyValueStore(),
    sqlDatabaseProvider: createInMemorySqlDatabaseProvider(),
    remoteDatabase: createFakeRemoteDatabase(backend.documentStore, networkMonitor),
    mediaStore: createFakeMediaStore(backend.objectStore, fileStore, networkMonitor),
    errorReporter: {
      reportError: (error) => void reportedErrors.push(error),
      getReportedErrors: () => [...reportedErrors],
    },
  };
}
