import { attempt, sortBy } from "es-toolkit";
import { z } from "zod";

import { COLLECTIONS } from "../../../domain/collections";
import { parseTextParts, textPartSchema, type TextSection } from "../../../domain/textSection";
import type { RemoteDocument } from "../../types/remoteDatabase";
import { throwStorageWriteError } from "../sync/storageErrors";
import type { SyncContext } from "../sync/syncContext";
import { buildMemoryDirectoryPath } from "./memoryPaths";

// Sections are validated when they are pulled. Repeating that would double the time to open a text.
const storedPartSchema = textPartSchema
  .omit({ sectionsJson: true })
  .extend({ sections: z.array(z.custom<TextSection>()) });

type StoredPart = z.infer<typeof storedPartSchema>;

export function parsePulledPart({ fields }: RemoteDocument): StoredPart {
  const part = textPartSchema.parse(fields);
  return storedPartSchema.parse({ ...part, sections: parseTextParts([part]) });
}

export async function writeTextPart(context: SyncContext, part: StoredPart): Promise<void> {
  const path = `${buildTextDirectoryPath(context.userId, part.memoryId)}/${part.id}`;
  await context.fileStore.writeText(path, JSON.stringify(part)).catch(throwStorageWriteError);
}

/** Returns null unless every part of the memory's extracted text is on the device and readable. */
export async function readExtractedSections(
  context: SyncContext,
  memoryId: string,
): Promise<TextSection[] | null> {
  const directoryPath = buildTextDirectoryPath(context.userId, memoryId);
  const partIds = await context.fileStore.listDirectory(directoryPath);
  if (partIds.length === 0) return null;
  const parts: StoredPart[] = [];
  for (const partId of partIds) {
    const part = await readTextPart(context, directoryPath, partId);
    if (part?.partCount !== partIds.length) return null;
    parts.push(part);
  }
  return sortBy(parts, ["partIndex"]).flatMap((part) => part.sections);
}

export function clearTextPartErrors({ unreadableDocuments }: SyncContext, memoryId: string): void {
  for (const id of unreadableDocuments.getIds(COLLECTIONS.textParts)) {
    if (id.startsWith(`${memoryId}_`)) unreadableDocuments.removeId(COLLECTIONS.textParts, id);
  }
}

async function readTextPart(
  { fileStore, unreadableDocuments }: SyncContext,
  directoryPath: string,
  partId: string,
): Promise<StoredPart | null> {
  const json = await fileStore.readText(`${directoryPath}/${partId}`);
  const [, part] = attempt(() => storedPartSchema.parse(JSON.parse(json)));
  if (part) unreadableDocuments.removeId(COLLECTIONS.textParts, partId);
  else unreadableDocuments.addId(COLLECTIONS.textParts, partId);
  return part;
}

// Parts are files because one can exceed what an AsyncStorage row holds on Android.
function buildTextDirectoryPath(userId: string, memoryId: string): string {
  return `${buildMemoryDirectoryPath(userId, memoryId)}/text`;
}
