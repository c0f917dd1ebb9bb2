import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import type { MediaStore } from "../../types/mediaStore";
import { createHttpMediaStore, type FileTransfer, type MediaStoreOptions } from "./httpMediaStore";

// A failed download gives its HTTP status only in the error message; Android adds the colon.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

/** Transfers files natively, so that their bytes never enter the JavaScript heap. */
export function createNativeMediaStore(options: MediaStoreOptions): MediaStore {
  const transfer: FileTransfer = {
    async uploadFile(url, headers, localPath) {
      const file = new File(await options.fileStore.getUri(localPath));
      // An iOS background session waits for a connection instead of failing, which would stall sync.
      return file.upload(url, { httpMethod: "PUT", headers, sessionType: "foreground" });
    },

    async downloadFile(url, headers) {
      const destination = new File(Paths.cache, `download-${randomUUID()}`);
      try {
        await File.downloadFileAsync(url, destination, { headers });
        return { status: 200, body: destination.uri };
      } catch (error) {
        // Android writes straight to the destination, so an interrupted download leaves a part.
        if (destination.exists) destination.delete();
        const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
        if (!status) throw error;
        return { status: Number(status), body: "" };
      }
    },
  };
  return createHttpMediaStore({ ...options, transfer });
}
