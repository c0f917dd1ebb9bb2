import type { FileStore, KeyValueStore, SqlDatabaseProvider } from "../types/storage";

/** Every AsyncStorage key and FileStore path that holds a user's data is built here. */
export function buildUserPath(userId: string, ...segments: string[]): string {
  return ["users", userId, ...segments].join("/");
}

export const NOTE_DRAFTS_SEGMENT = "note-drafts";
export const DISMISSED_SUGGESTIONS_SEGMENT = "dismissed-suggestions";

/** Returns the keys of the device-only values that are deleted with their memory. */
export function buildMemoryValueKeys(userId: string, memoryId: string): string[] {
  return [NOTE_DRAFTS_SEGMENT, DISMISSED_SUGGESTIONS_SEGMENT].map((segment) =>
    buildUserPath(userId, segment, memoryId),
  );
}

export function buildIndexDatabaseName(userId: string): string {
  return `index-${userId}.db`;
}

type DeviceStorage = {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  sqlDatabaseProvider: SqlDatabaseProvider;
};

/** Removes the user's records, drafts, files and index. Their Library must be closed. */
export async function clearUserStorage(storage: DeviceStorage, userId: string): Promise<void> {
  const userPath = buildUserPath(userId);
  await storage.sqlDatabaseProvider.deleteDatabase(buildIndexDatabaseName(userId));
  const keys = await storage.keyValueStore.getAllKeys();
  await storage.keyValueStore.multiRemove(keys.filter((key) => key.startsWith(`${userPath}/`)));
  await storage.fileStore.deletePath(userPath);
}
