import { memoize, uniq } from "es-toolkit";

import type { FileStore } from "../../src/types/storage";

/** A flat map from path to content: a Map in tests, IndexedDB in the browser preview. */
interface BlobStorage {
  get(path: string): Promise<Blob | undefined>;
  set(path: string, blob: Blob): Promise<void>;
  delete(path: string): Promise<void>;
  keys(): Promise<string[]>;
  /** The default filters `keys`. */
  listDescendants?(directoryPath: string): string[];
}

/** A FileStore whose URIs are `blob:` URLs. `importFile` accepts `blob:` and `data:` URLs. */
export function createBlobFileStore(storage: BlobStorage): FileStore {
  async function readBlob(path: string): Promise<Blob> {
    const blob = await storage.get(path);
    if (!blob) throw new Error(`no file at path=${path}`);
    return blob;
  }

  async function listDescendants(directoryPath: string): Promise<string[]> {
    if (storage.listDescendants) return storage.listDescendants(directoryPath);
    return (await storage.keys()).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
    getSizeBytes: async (path) => (await storage.get(path))?.size ?? null,
    async listDirectory(directoryPath) {
      const paths = await listDescendants(directoryPath);
      return uniq(paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, "")));
    },
    readText: async (path) => (await readBlob(path)).text(),
    async readBytes(path, offset, length) {
      const blob = await readBlob(path);
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },
    writeText: (path, text) => storage.set(path, new Blob([text])),
    async appendBytes(path, bytes) {
      const existingBlob = (await storage.get(path)) ?? new Blob([]);
      await storage.set(path, new Blob([existingBlob, new Uint8Array(bytes)]));
    },
    importFile: async (sourceUri, path) => storage.set(path, await (await fetch(sourceUri)).blob()),
    copyFile: async (sourcePath, destinationPath) =>
      storage.set(destinationPath, await readBlob(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      await storage.set(destinationPath, await readBlob(sourcePath));
      await storage.delete(sourcePath);
    },
    async deletePath(path) {
      for (const filePath of [path, ...(await listDescendants(path))])
        await storage.delete(filePath);
    },
  };
}

/** As on a device, listing or deleting a directory costs nothing for the files outside it. */
export function createInMemoryFileStore(): FileStore {
  const blobs = new Map<string, Blob>();
  const getDescendantPaths = memoize<(directoryPath: string) => Set<string>>(() => new Set());
  const listAncestorSets = (path: string): Set<string>[] =>
    [...path.matchAll(/\//g)].map(({ index }) => getDescendantPaths(path.slice(0, index)));

  return createBlobFileStore({
    get: async (path) => blobs.get(path),
    async set(path, blob) {
      blobs.set(path, blob);
      for (const descendantPaths of listAncestorSets(path)) descendantPaths.add(path);
    },
    async delete(path) {
      blobs.delete(path);
      for (const descendantPaths of listAncestorSets(path)) descendantPaths.delete(path);
    },
    keys: async () => [...blobs.keys()],
    listDescendants: (directoryPath) => [...getDescendantPaths(directoryPath)],
  });
}
