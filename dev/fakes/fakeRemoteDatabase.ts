import { NetworkError, UserFacingError } from "../../domain/errors";
import type { NetworkMonitor, Unsubscribe } from "../../src/types/backend";
import type { PageObserver, PageQuery, RemoteDatabase } from "../../src/types/remoteDatabase";
import type { FakeDocumentStore } from "./fakeDocumentStore";
import { createFakeProcessing, type FakeProcessing } from "./fakeProcessing";

export type FakeRemoteDatabase = RemoteDatabase &
  FakeDocumentStore &
  FakeProcessing & {
    /** Refuses this device's writes with `userMessage`. Null accepts them again. */
    setWriteRefusal(userMessage: string | null): void;
    /** Documents that this device's subscriptions have received. */
    getPulledDocumentCount(): number;
  };

/** One device's connection to `store`. */
export function createFakeRemoteDatabase(
  store: FakeDocumentStore,
  networkMonitor: NetworkMonitor,
): FakeRemoteDatabase {
  let refusalMessage: string | null = null;
  let pulledDocumentCount = 0;

  const runTransaction: RemoteDatabase["runTransaction"] = async (address, computeOutcome) => {
    const { collectionName, id } = address;
    assertOnline(networkMonitor);
    const document = store.getDocument(collectionName, id);
    const { write, result } = await computeOutcome(document);
    assertOnline(networkMonitor);
    const hasChanged = store.getDocument(collectionName, id) !== document;
    if (hasChanged) return runTransaction(address, computeOutcome);
    if (write && refusalMessage !== null) {
      throw new UserFacingError(`write refused for id=${id}`, refusalMessage);
    }
    if (write?.type === "set") store.setDocument(collectionName, id, write.fields);
    if (write?.type === "update") store.updateDocument(collectionName, id, write.fields);
    return result;
  };

  function subscribeToPage(query: PageQuery, observer: PageObserver): Unsubscribe {
    let deliveredVersion = 0;
    let isSubscribed = true;

    async function deliverUpdate(): Promise<void> {
      // Firestore never calls an observer synchronously.
      await Promise.resolve();
      if (!isSubscribed || !networkMonitor.isOnline()) return;
      const page = store.readPage(query);
      const documents = page.filter(({ version }) => version > deliveredVersion);
      deliveredVersion = documents.at(-1)?.version ?? deliveredVersion;
      pulledDocumentCount += documents.length;
      observer.onUpdate({ documents, isFull: page.length === query.limit });
    }

    const unsubscribe = store.subscribeToWrites((collectionName) => {
      if (collectionName === query.collectionName) void deliverUpdate();
    });
    void deliverUpdate();
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  return {
    ...store,
    ...createFakeProcessing(store),
    runTransaction,
    subscribeToPage,
    getClockOffsetMs: async () => 0,
    getPulledDocumentCount: () => pulledDocumentCount,
    setWriteRefusal(userMessage) {
      refusalMessage = userMessage;
    },
  };
}

export function assertOnline(networkMonitor: NetworkMonitor): void {
  if (!networkMonitor.isOnline()) throw new NetworkError("request failed: isOnline=false");
}
