import type { TestSession } from "./renderScreen";

export async function saveReadyNote({ library, services }: TestSession, id: string, body: string) {
  await library.memories.createNote({ id, title: "Reminders", area: "home", body });
  await services.remoteDatabase.completeProcessing(id);
}

/** Saves "memory-1" with `fileCount` small files. */
export async function saveMediaMemory({ library, services }: TestSession, fields, fileCount = 1) {
  const sourcePaths = Array.from({ length: fileCount }, (_, index) => `draft/${index}`);
  for (const path of sourcePaths) await services.fileStore.writeText(path, "bytes");
  await library.memories.createMediaMemory({
    id: "memory-1",
    title: "Sample",
    area: "home",
    sourcePaths,
    ...fields,
  });
}
