import { createFirestoreDatabase } from "../../src/adapters/firebase/firestoreDatabase";
import type { LibraryServices } from "../../src/types/libraryServices";
import { buildFunctionsBaseUrl, LOOPBACK_HOST } from "../addresses";
import { createInMemoryFileStore } from "../fakes/blobFileStore";
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from "../fakes/fakeNetworkMonitor";
import { createFetchMediaStore } from "../fakes/fetchMediaStore";
import { createInMemoryKeyValueStore } from "../fakes/inMemoryKeyValueStore";
import { createInMemorySqlDatabaseProvider } from "../fakes/inMemorySqlDatabaseProvider";
import type { SignedInClient } from "./emulatorClient";

export type NodeLibraryServices = LibraryServices & { networkMonitor: FakeNetworkMonitor };

/** One device whose storage is in memory and whose server is the emulators. */
export function createNodeLibraryServices({
  auth,
  firestore,
}: SignedInClient): NodeLibraryServices {
  const fileStore = createInMemoryFileStore();
  const mediaUrl = `${buildFunctionsBaseUrl(LOOPBACK_HOST)}/media`;
  return {
    fileStore,
    keyValueStore: createInMemoryKeyValueStore(),
    sqlDatabaseProvider: createInMemorySqlDatabaseProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    remoteDatabase: createFirestoreDatabase(firestore),
    mediaStore: createFetchMediaStore({ auth, mediaUrl, fileStore }),
    errorReporter: { reportError: console.error },
  };
}
