const MAX_INLINE_LENGTH = 1_024;
const FILE_MARKER = null;

/**
 * Behaves like AsyncStorage on iOS. Short values are in a manifest and long ones in files. Reads
 * come from memory, which a write changes even if the disk rejects it.
 */
export function createSimulatedIosStorage() {
  const disk = { manifest: new Map(), files: new Map() };
  let manifest = new Map();
  let fileCache = new Map();

  function readValue(key) {
    if (manifest.get(key) !== FILE_MARKER) return manifest.get(key) ?? null;
    return fileCache.get(key) ?? disk.files.get(key) ?? null;
  }

  function writeManifest(changedKey) {
    if (storage.isDiskFull(changedKey, "manifest")) throw new Error("manifest write failed");
    storage.manifestWriteCount += 1;
    disk.manifest = new Map(manifest);
  }

  const storage = {
    manifestWriteCount: 0,
    isDiskFull: (() => false) as (key: string, destination: "manifest" | "file") => boolean,
    discardMemory() {
      manifest = new Map(disk.manifest);
      fileCache = new Map();
    },

    getItem: async (key) => readValue(key),
    getAllKeys: async () => [...manifest.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async setItem(key, value) {
      if (value.length <= MAX_INLINE_LENGTH) {
        disk.files.delete(key);
        manifest.set(key, value);
        return writeManifest(key);
      }
      fileCache.set(key, value);
      if (storage.isDiskFull(key, "file")) throw new Error("file write failed");
      disk.files.set(key, value);
      if (manifest.get(key) === FILE_MARKER) return;
      manifest.set(key, FILE_MARKER);
      writeManifest(key);
    },
    async removeItem(key) {
      disk.files.delete(key);
      if (manifest.delete(key)) writeManifest(key);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}
