import { attempt } from "es-toolkit";

import {
  parseTextParts,
  textPartSchema,
  type TextPart,
  type TextSection,
} from "../../../domain/textSection";
import { createUnreadableValueError, throwStorageWriteError } from "../sync/storageErrors";
import type { SyncContext } from "../sync/syncContext";
import { buildMemoryDirectoryPath } from "./memoryPaths";

// Parts are files because one can exceed what an AsyncStorage row holds on Android.
function buildTextDirectoryPath(userId: string, memoryId: string): string {
  return `${buildMemoryDirectoryPath(userId, memoryId)}/text`;
}

export async function writeTextPart(context: SyncContext, part: TextPart): Promise<void> {
  const path = `${buildTextDirectoryPath(context.userId, part.memoryId)}/${part.partIndex}.json`;
  await context.fileStore.writeText(path, JSON.stringify(part)).catch(throwStorageWriteError);
}

/** Returns null unless every part of the memory's extracted text is on the device and readable. */
export async function readExtractedSections(
  { fileStore, statusStore, userId }: SyncContext,
  memoryId: string,
): Promise<TextSection[] | null> {
  const directoryPath = buildTextDirectoryPath(userId, memoryId);
  const fileNames = await fileStore.listDirectory(directoryPath);
  const fileContents = await Promise.all(
    fileNames.map((fileName) => fileStore.readText(`${directoryPath}/${fileName}`)),
  );
  const [error, sections] = attempt(() => {
    const parts = fileContents.map((json) => textPartSchema.parse(JSON.parse(json)));
    return parts.length === parts[0]?.partCount ? parseTextParts(parts) : null;
  });
  const key = `textParts/${memoryId}`;
  if (error) statusStore.setError(key, createUnreadableValueError(key));
  return sections;
}
