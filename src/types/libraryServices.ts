import type { ErrorReporter, NetworkMonitor } from "./backend";
import type { MediaStore } from "./mediaStore";
import type { RemoteDatabase } from "./remoteDatabase";
import type { FileStore, KeyValueStore, SqlDatabaseProvider } from "./storage";

export type LibraryServices = {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  sqlDatabaseProvider: SqlDatabaseProvider;
  networkMonitor: NetworkMonitor;
  remoteDatabase: RemoteDatabase;
  mediaStore: MediaStore;
  errorReporter: ErrorReporter;
};
