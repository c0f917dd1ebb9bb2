import { attempt } from "es-toolkit";

import { COLLECTIONS } from "../../../domain/collections";
import {
  parseTextParts,
  textPartSchema,
  type TextPart,
  type TextSection,
} from "../../../domain/textSection";
import { throwStorageWriteError } from "../sync/storageErrors";
import type { SyncContext } from "../sync/syncContext";
import { buildMemoryDirectoryPath } from "./memoryPaths";

// Parts are files because one can exceed what an AsyncStorage row holds on Android.
function buildTextDirectoryPath(userId: string, memoryId: string): string {
  return `${buildMemoryDirectoryPath(userId, memoryId)}/text`;
}

export async function writeTextPart(context: SyncContext, part: TextPart): Promise<void> {
  const path = `${buildTextDirectoryPath(context.userId, part.memoryId)}/${part.id}`;
  await context.fileStore.writeText(path, JSON.stringify(part)).catch(throwStorageWriteError);
}

/** Returns null unless every part of the memory's extracted text is on the device and readable. */
export async function readExtractedSections(
  context: SyncContext,
  memoryId: string,
): Promise<TextSection[] | null> {
  const { fileStore, unreadableDocuments, userId } = context;
  const directoryPath = buildTextDirectoryPath(userId, memoryId);
  const partIds = await fileStore.listDirectory(directoryPath);
  const fileContents = await Promise.all(
    partIds.map((partId) => fileStore.readText(`${directoryPath}/${partId}`)),
  );
  const [error, sections] = attempt(() => {
    const parts = fileContents.map((json) => textPartSchema.parse(JSON.parse(json)));
    return parts.length === parts[0]?.partCount ? parseTextParts(parts) : null;
  });
  if (error) for (const partId of partIds) unreadableDocuments.addId(COLLECTIONS.textParts, partId);
  else clearTextPartErrors(context, memoryId);
  return sections;
}

export function clearTextPartErrors({ unreadableDocuments }: SyncContext, memoryId: string): void {
  for (const id of unreadableDocuments.getIds(COLLECTIONS.textParts)) {
    if (id.startsWith(`${memoryId}_`)) unreadableDocuments.removeId(COLLECTIONS.textParts, id);
  }
}
