import { buildMemory } from "../../dev/fakes/buildMemory";
import { createInMemoryObjectStore } from "../../dev/fakes/inMemoryObjectStore";
import { JPEG_MIME, type MediaMime } from "../../domain/media";
import type { MemoryKind } from "../../domain/memory";
import type { TextSection } from "../../domain/textSection";
import { buildObjectKey } from "../../functions/src/media/objectKeys";
import type { ExtractedUnit } from "../../functions/src/processing/extractor";
import { openExtractor } from "../../functions/src/processing/openExtractor";
import { splitSection } from "../../functions/src/processing/splitSection";

const FILE_ID = "file";

/** Runs the production extractor over a whole file, without Firestore. */
export async function extractMedia(
  bytes: Uint8Array,
  mime: MediaMime | null,
): Promise<{ units: ExtractedUnit[]; sections: TextSection[] }> {
  const memory = buildMemory({ kind: getMemoryKind(mime), mediaMime: mime, mediaIds: [FILE_ID] });
  const objectStore = createInMemoryObjectStore();
  const objectKey = buildObjectKey({ userId: memory.userId, memoryId: memory.id }, FILE_ID);
  await objectStore.putObject(objectKey, { bytes, mime: mime ?? "" });

  const extractor = await openExtractor(objectStore, memory);
  const units: ExtractedUnit[] = [];
  try {
    while (units.length < extractor.unitCount) {
      units.push(await extractor.extractUnit(units.length));
    }
  } finally {
    await extractor.close();
  }
  return { units, sections: units.flatMap((unit) => unit.sections).flatMap(splitSection) };
}

function getMemoryKind(mime: MediaMime | null): MemoryKind {
  if (mime === JPEG_MIME) return "photo";
  return mime?.startsWith("audio/") ? "voice" : "document";
}
