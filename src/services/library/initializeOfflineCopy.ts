import { throwStorageWriteError } from "../sync/storageErrors";
import type { SyncContext } from "../sync/syncContext";
import { buildIndexDatabaseName, buildUserPath } from "../userStorage";

const FORMAT_VERSION = "1";

/** Does nothing if the user already has an offline copy on this device. */
export async function initializeOfflineCopy(context: SyncContext): Promise<void> {
  const { keyValueStore, sqlDatabaseProvider, userId } = context;
  const versionKey = buildUserPath(userId, "formatVersion");
  if ((await keyValueStore.getItem(versionKey)) !== null) return;
  // An iOS backup restores the index but not AsyncStorage, which would leave rows without a record.
  await sqlDatabaseProvider.deleteDatabase(buildIndexDatabaseName(userId));
  await keyValueStore.setItem(versionKey, FORMAT_VERSION).catch(throwStorageWriteError);
}
