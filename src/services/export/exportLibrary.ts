import { AbortError, sortBy } from "es-toolkit";

import { UserFacingError } from "../../../domain/errors";
import { FILE_EXTENSIONS } from "../../../domain/media";
import type { Memory } from "../../../domain/memory";
import { summarizeMemory } from "../../../domain/memorySummary";
import type { SyncedRecord } from "../../../domain/record";
import type { Library, MediaCache } from "../../types/library";
import type { MemoryIndex } from "../../types/memoryIndex";
import type { FileStore } from "../../types/storage";
import { buildUserPath } from "../userStorage";
import { createBaseNameGenerator } from "./createBaseNameGenerator";
import { createZipWriter, type ZipWriter } from "./createZipWriter";
import { formatMemoryMarkdown } from "./formatMemoryMarkdown";

const PAGE_SIZE = 2_000;
// A deletion between two reads moves later rows to lower offsets; the overlap still finds them.
const PAGE_OVERLAP = 500;

export type ExportProgress = { completedCount: number; totalCount: number };

export type ExportOptions = {
  userId: string;
  library: Library;
  fileStore: FileStore;
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
};

export type ExportResult = {
  /** FileStore path of the archive. The caller deletes it. */
  path: string;
  /** Titles of the memories whose media could not be downloaded. Their text is in the archive. */
  missingMediaTitles: string[];
};

/** Writes the whole library as one ZIP. A failed or aborted export leaves no file. */
export async function exportLibrary(options: ExportOptions): Promise<ExportResult> {
  const { userId, library, fileStore, signal } = options;
  const directoryPath = buildUserPath(userId, "exports");
  // Removes the archive of an export during which the app was closed.
  await fileStore.deletePath(directoryPath);
  const path = `${directoryPath}/${Date.now()}.zip`;
  const zip = createZipWriter(fileStore, path, signal);
  try {
    const missingMediaTitles = await addMemories(zip, options);
    await zip.addText("tasks.json", formatRecords(await library.tasks.listRecords()));
    await zip.addText("questions.json", formatRecords(await library.questions.listRecords()));
    if (missingMediaTitles.length > 0) {
      const heading = "The original files of these memories couldn't be downloaded:\n";
      await zip.addText("missing-files.txt", [heading, ...missingMediaTitles, ""].join("\n"));
    }
    await zip.finish();
    return { path, missingMediaTitles };
  } catch (error) {
    await fileStore.deletePath(path);
    throw error;
  }
}

/** Returns the titles of the memories whose media is missing. */
async function addMemories(zip: ZipWriter, options: ExportOptions): Promise<string[]> {
  const { library, signal, onProgress } = options;
  const memoryIds = await listMemoryIds(library.memoryIndex);
  const generateBaseName = createBaseNameGenerator();
  const missingMediaTitles: string[] = [];
  for (const [index, memoryId] of memoryIds.entries()) {
    if (signal?.aborted) throw new AbortError();
    onProgress?.({ completedCount: index, totalCount: memoryIds.length });
    const content = await library.memories.getMemoryContent(memoryId);
    if (!content) continue;
    const { displayTitle, createdAt } = summarizeMemory(content.memory, content.memoryText.text);
    const baseName = generateBaseName(displayTitle, createdAt);
    const entryNames = await addMedia(zip, library.mediaCache, content.memory, baseName);
    if (!entryNames) missingMediaTitles.push(displayTitle);
    const mediaPaths = entryNames?.map((entryName) => `../${entryName}`) ?? [];
    const markdown = formatMemoryMarkdown(content, displayTitle, mediaPaths);
    await zip.addText(`memories/${baseName}.md`, markdown);
  }
  return missingMediaTitles;
}

async function listMemoryIds(memoryIndex: MemoryIndex): Promise<string[]> {
  const memoryIds = new Set<string>();
  for (let offset = 0; ; offset += PAGE_SIZE - PAGE_OVERLAP) {
    const summaries = await memoryIndex.listMemories({ area: null, offset, limit: PAGE_SIZE });
    for (const { id } of summaries) memoryIds.add(id);
    if (summaries.length < PAGE_SIZE) return [...memoryIds];
  }
}

/** Returns the names of the added entries, or null if the media could not be downloaded. */
async function addMedia(
  zip: ZipWriter,
  mediaCache: MediaCache,
  memory: Memory,
  baseName: string,
): Promise<string[] | null> {
  if (!memory.mediaMime) return [];
  const sourcePaths = await mediaCache.getOriginalPaths(memory).catch((error: unknown) => {
    if (error instanceof UserFacingError) return null;
    throw error;
  });
  if (!sourcePaths) return null;
  const entryNames: string[] = [];
  for (const [index, sourcePath] of sourcePaths.entries()) {
    const pageSuffix = sourcePaths.length > 1 ? `/page-${String(index + 1).padStart(2, "0")}` : "";
    const entryName = `media/${baseName}${pageSuffix}.${FILE_EXTENSIONS[memory.mediaMime]}`;
    await zip.addFile(entryName, sourcePath);
    entryNames.push(entryName);
  }
  return entryNames;
}

/** Oldest first, with timestamps (the fields whose name ends in "At" or "Until") in ISO 8601. */
function formatRecords(records: SyncedRecord[]): string {
  return JSON.stringify(
    sortBy(records, ["createdAt"]),
    (key, value: unknown) =>
      typeof value === "number" && /(At|Until)$/.test(key) ? new Date(value).toJSON() : value,
    2,
  );
}
