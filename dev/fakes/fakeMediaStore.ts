import { UserFacingError } from "../../domain/errors";
import { buildMediaUrl } from "../../domain/media";
import type { NetworkMonitor } from "../../src/types/backend";
import type { MediaStore } from "../../src/types/mediaStore";
import type { FileStore } from "../../src/types/storage";
import { assertOnline } from "./fakeRemoteDatabase";
import type { InMemoryObjectStore, StoreBehavior } from "./inMemoryObjectStore";

// A MediaStore serves only the signed-in user, so every key has the same first segment.
const OWNER_ID = "owner";

export type FakeMediaStore = MediaStore & {
  setBehavior(behavior: StoreBehavior): Promise<void>;
  /** The remoteUrl of every stored file. */
  listUrls(): Promise<string[]>;
};

export function createFakeMediaStore(
  objectStore: InMemoryObjectStore,
  fileStore: FileStore,
  networkMonitor: NetworkMonitor,
): FakeMediaStore {
  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    assertOnline(networkMonitor);
    const result = await request().catch((cause: unknown) => {
      const userMessage = "File storage isn't available. Try again.";
      throw new UserFacingError("object store request failed", userMessage, { cause });
    });
    // The response to a slow request is lost if the device went offline meanwhile.
    assertOnline(networkMonitor);
    return result;
  }

  return {
    async put({ id, localPath, mime, sizeBytes }, memoryId) {
      const url = buildMediaUrl(memoryId, id);
      const bytes = await fileStore.readBytes(localPath, 0, sizeBytes);
      await sendRequest(() => objectStore.putObject(OWNER_ID + url, { bytes, mime }));
      return url;
    },
    async get(url) {
      const object = await sendRequest(() => objectStore.getObject(OWNER_ID + url));
      if (!object) throw new UserFacingError(`no file at url=${url}`, "This file can't be found.");
      return URL.createObjectURL(new Blob([new Uint8Array(object.bytes)]));
    },
    delete: (url) => sendRequest(() => objectStore.deleteObjects([OWNER_ID + url])),
    setBehavior: (behavior) => objectStore.setBehavior(OWNER_ID, behavior),
    async listUrls() {
      const keys = await objectStore.listKeys("");
      return keys.map((key) => key.slice(OWNER_ID.length));
    },
  };
}
