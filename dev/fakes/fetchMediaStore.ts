import {
  createHttpMediaStore,
  type FileTransfer,
  type MediaStoreOptions,
} from "../../src/adapters/media/httpMediaStore";
import type { MediaStore } from "../../src/types/mediaStore";

/** Calls the `media` function from a browser or Node, with a FileStore whose URIs are `blob:` URLs. */
export function createFetchMediaStore(options: MediaStoreOptions): MediaStore {
  const transfer: FileTransfer = {
    async uploadFile(url, headers, localPath) {
      const localFile = await fetch(await options.fileStore.getUri(localPath));
      const body = await localFile.arrayBuffer();
      const response = await fetch(url, { method: "PUT", headers, body });
      return { status: response.status, body: await response.text() };
    },

    async downloadFile(url, headers) {
      const response = await fetch(url, { headers });
      const body = response.ok ? URL.createObjectURL(await response.blob()) : await response.text();
      return { status: response.status, body };
    },
  };
  return createHttpMediaStore({ ...options, transfer });
}
