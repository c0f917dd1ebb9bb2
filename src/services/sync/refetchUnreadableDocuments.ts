import type { RemoteDocument } from "../../types/remoteDatabase";
import { isConnected, type SyncContext } from "./syncContext";

/** Stores the server's version of each damaged document. Never rejects. */
export function refetchUnreadableDocuments(
  context: SyncContext,
  collectionName: string,
  storeDocuments: (documents: RemoteDocument[]) => Promise<void>,
): Promise<void> {
  const { lifecycle, remoteDatabase, statusStore, unreadableDocuments, userId } = context;
  return statusStore.runMonitored(`refetch/${collectionName}`, async () => {
    for (const id of [...unreadableDocuments.getIds(collectionName)]) {
      if (!isConnected(context)) return;
      const document = await remoteDatabase.runTransaction(
        { collectionName, userId, id },
        async (result) => ({ write: null, result }),
      );
      if (document) await lifecycle.runWrite(() => storeDocuments([document]));
    }
  });
}
