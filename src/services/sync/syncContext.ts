import { NetworkError } from "../../../domain/errors";
import type { LibraryServices } from "../../types/libraryServices";
import { createKeyDirectoryOpener, type KeyDirectory } from "./keyDirectory";
import { createLifecycle, type Lifecycle } from "./lifecycle";
import { createSyncStatusStore, type SyncStatusStore } from "./syncStatusStore";
import { createUnreadableDocuments, type UnreadableDocuments } from "./unreadableDocuments";

/** What every part of one open library shares. */
export type SyncContext = LibraryServices & {
  userId: string;
  lifecycle: Lifecycle;
  statusStore: SyncStatusStore;
  unreadableDocuments: UnreadableDocuments;
  openKeyDirectory(...segments: string[]): KeyDirectory;
};

export function createSyncContext(services: LibraryServices, userId: string): SyncContext {
  const lifecycle = createLifecycle();
  const statusStore = createSyncStatusStore(services.errorReporter, lifecycle);
  return {
    ...services,
    userId,
    lifecycle,
    statusStore,
    unreadableDocuments: createUnreadableDocuments(statusStore),
    openKeyDirectory: createKeyDirectoryOpener(services.keyValueStore, userId),
  };
}

export function isConnected({ lifecycle, networkMonitor }: SyncContext): boolean {
  return lifecycle.isOpen() && networkMonitor.isOnline();
}

/** A closed library must send nothing, because another user may have signed in. */
export function assertConnected(context: SyncContext): void {
  if (!isConnected(context)) throw new NetworkError("device is offline or library is closed");
}
