import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";

import type { FileStore } from "../types/storage";

export const fileStore: FileStore = {
  getUri: async (path) => getFile(path).uri,

  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readText: async (path) => getFile(path).text(),

  readBytes: async (path, offset, length) =>
    runWithHandle(getFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  writeText: (path, text) => writeThroughTemporaryFile(path, async (file) => file.write(text)),

  async appendBytes(path, bytes) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS, `File.write` with `append` raises an Objective-C exception on a full disk.
    runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  async importFile(sourceUri, path) {
    const source = new File(sourceUri);
    // A file outside the cache belongs to the user or to another app, and must stay where it is.
    if (source.uri.startsWith(Paths.cache.uri)) await moveToPath(source, path);
    else await writeThroughTemporaryFile(path, (file) => source.copy(file));
  },

  copyFile: (sourcePath, destinationPath) =>
    writeThroughTemporaryFile(destinationPath, (file) => getFile(sourcePath).copy(file)),

  moveFile: async (sourcePath, destinationPath) => moveToPath(getFile(sourcePath), destinationPath),

  async deletePath(path) {
    // `exists` is false when the entry is of the other type.
    const entries = [getFile(path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },
};

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveToPath(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

async function writeThroughTemporaryFile(
  path: string,
  write: (file: File) => Promise<void>,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await write(temporaryFile);
    await moveToPath(temporaryFile, path);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  action: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return action(handle);
  } finally {
    handle.close();
  }
}
