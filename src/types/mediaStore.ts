import type { MediaMime } from "../../domain/media";

export type LocalMediaFile = {
  id: string;
  mime: MediaMime;
  sizeBytes: number;
  /** FileStore path. */
  localPath: string;
  pageIndex: number;
};

/**
 * Remote storage for the signed-in user's media. Calls reject with NetworkError when the server
 * cannot be reached, and with UserFacingError when it fails or refuses.
 */
export interface MediaStore {
  /** Returns the file's remoteUrl. Repeating a call is harmless. */
  put(file: LocalMediaFile, memoryId: string): Promise<string>;
  /** Downloads the file and returns a temporary URI for `FileStore.importFile`. */
  get(url: string): Promise<string>;
  delete(url: string): Promise<void>;
}
